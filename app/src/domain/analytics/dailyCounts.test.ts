import { incrementCount } from './dailyCounts';

const NOW_MS = Date.parse('2027-01-11T00:30:00+08:00');
const TODAY = { day: '2027-01-11', name: 'app.open', count: 1 } as const;

it('counts under the date in Hong Kong', () => {
    expect(incrementCount([], 'app.open', NOW_MS)).toEqual([TODAY]);
});

it.each([
    [1, 2],
    [500, 500],
])('increments a count of %d to %d', (count, expectedCount) => {
    expect(incrementCount([{ ...TODAY, count }], 'app.open', NOW_MS)).toEqual([
        { ...TODAY, count: expectedCount },
    ]);
});

it('keeps only the last 7 days', () => {
    const counts = ['2027-01-04', '2027-01-05', '2027-01-12'].map((day) => ({ ...TODAY, day }));

    expect(incrementCount(counts, 'app.open', NOW_MS).map(({ day }) => day)).toEqual([
        '2027-01-05',
        '2027-01-11',
    ]);
});
