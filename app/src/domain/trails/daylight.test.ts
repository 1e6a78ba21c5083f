import { MINUTE_MS } from '../time';
import { forecastDaylight } from './daylight';

const OBSERVATORY = { lat: 22.302, lng: 114.174 };

function parseHongKongTime(text) {
    return Date.parse(`${text}:00+08:00`);
}

function forecastWalk(startTime, durationMinutes) {
    return forecastDaylight(parseHongKongTime(startTime), durationMinutes, OBSERVATORY);
}

it.each([
    ['2027-06-21T09:00', '2027-06-21T19:10'],
    ['2027-12-22T09:00', '2027-12-22T17:45'],
    ['2027-12-22T00:05', '2027-12-22T17:45'],
    ['2027-12-22T23:55', '2027-12-23T17:45'],
])('from %s the next sunset is within 3 minutes of %s', (startTime, expectedTime) => {
    const errorMs = forecastWalk(startTime, 60).sunsetMs - parseHongKongTime(expectedTime);

    expect(Math.abs(errorMs)).toBeLessThan(3 * MINUTE_MS);
});

// On 22 December the sun rises at about 06:58 and sets at about 17:45.
it.each([
    ['09:00', 180, 'daylight'],
    ['14:00', 180, 'nearSunset'],
    ['15:00', 180, 'afterSunset'],
    ['09:00', 24 * 60, 'afterSunset'],
    ['18:30', 30, 'startsInDark'],
    ['05:00', 180, 'startsInDark'],
])('a start at %s for %d minutes is %s', (startTime, durationMinutes, expectedStatus) => {
    expect(forecastWalk(`2027-12-22T${startTime}`, durationMinutes).status).toBe(expectedStatus);
});

it('finishes after the walking time', () => {
    expect(forecastWalk('2027-12-22T09:41', 165).finishMs).toBe(
        parseHongKongTime('2027-12-22T12:26'),
    );
});
