import { calculateAxisMaximum } from './usage';

it.each([
    [0, 2],
    [3, 4],
    [10, 10],
    [81, 100],
    [4100, 6000],
])('gives a maximum count of %d an axis up to %d', (value, expected) => {
    expect(calculateAxisMaximum(value)).toBe(expected);
});
