import fc from 'fast-check';

import { advanceOffTrailState, ON_TRAIL } from './offTrail';

function listWarningIndexes(distancesM: number[]) {
    let state = ON_TRAIL;
    return distancesM.flatMap((distanceM, index) => {
        const wasWarned = state.isWarned;
        state = advanceOffTrailState(state, distanceM);
        return state.isWarned && !wasWarned ? [index] : [];
    });
}

const distancesArbitrary = fc.array(fc.constantFrom(0, 30, 31, 50, 51, 80, 200), {
    size: 'medium',
});

it('does not count a fix at exactly 50 m', () => {
    expect(listWarningIndexes([60, 60, 50, 60, 60])).toEqual([]);
});

it('counts a fix at exactly 30 m as being back', () => {
    expect(listWarningIndexes([60, 60, 60, 30, 60, 60, 60])).toEqual([2, 6]);
});

it('warns once between returns to 30 m, at the first run of 3 fixes beyond 50 m', () => {
    const property = fc.property(distancesArbitrary, (distancesM) => {
        const zones = distancesM.map((m) => (m > 50 ? 'F' : m > 30 ? 'M' : 'N')).join('');
        const expectedIndexes = [...zones.matchAll(/FFF[^N]*/g)].map(({ index }) => index + 2);

        expect(listWarningIndexes(distancesM)).toEqual(expectedIndexes);
    });

    fc.assert(property, { seed: 4, numRuns: 500 });
});
