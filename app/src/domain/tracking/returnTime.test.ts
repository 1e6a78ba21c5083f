import { clampReturnTimeMs } from './returnTime';

function parseTime(time: string) {
    return Date.parse(`2027-01-11T${time}:00+08:00`);
}

it.each([
    ['13:07', '13:00'],
    ['08:00', '09:15'],
    ['23:00', '18:00'],
])('at 09:00, with 18:10 as the latest time, turns %s into %s', (time, expectedTime) => {
    const timeMs = clampReturnTimeMs(parseTime(time), parseTime('09:00'), parseTime('18:10'));

    expect(timeMs).toBe(parseTime(expectedTime));
});
