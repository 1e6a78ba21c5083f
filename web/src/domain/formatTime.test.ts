import { formatDateTimeInput, formatDuration, parseDateTimeInput } from './formatTime';

it.each([
    [-500, '0 s'],
    [59_999, '59 s'],
    [60_000, '1 min'],
    [3_900_000, '1 h 5 min'],
    [90_000_000, '1 d 1 h'],
])('formats %d ms as %s', (durationMs, expected) => {
    expect(formatDuration(durationMs)).toBe(expected);
});

it('fills a datetime input in Hong Kong time', () => {
    expect(formatDateTimeInput('2027-01-10T17:30:00Z')).toBe('2027-01-11T01:30');
});

it('reads a datetime input as Hong Kong time', () => {
    expect(parseDateTimeInput('2027-01-11T01:30')).toBe('2027-01-11T01:30:00+08:00');
});
