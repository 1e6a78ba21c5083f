import { calculatePathAscentM, estimateWalkingMinutes, findTrailWaymarks } from './routeFigures';

/** Runs north from 22.3 in steps of 0.001 degrees, which are 111 m. */
function createPath(elevationsM) {
    const coordinates = elevationsM.map((elevationM, index) => [
        114.2,
        22.3 + index / 1000,
        ...(elevationM === null ? [] : [elevationM]),
    ]);
    return { type: 'LineString', coordinates };
}

it('sums the climbs and ignores changes below 5 m', () => {
    expect(calculatePathAscentM(createPath([100, 103, 100, 150, 120, 140]))).toBe(50 + 20);
});

it.each([
    ['no elevations', [null, null]],
    ['only zeros', [0, 0]],
    ['few elevations', [100, 200, null, null]],
])('leaves the ascent of a path with %s unknown', (_form, elevationsM) => {
    expect(calculatePathAscentM(createPath(elevationsM))).toBeNull();
});

it('allows 16 min per km and 15 min per 100 m of ascent', () => {
    expect(estimateWalkingMinutes({ distanceKm: 10, ascentM: 400, difficulty: 3 })).toBe(160 + 60);
});

it.each([
    [3, 160 + 90],
    [4, 160 + 135],
])('assumes a typical ascent for an unknown one at difficulty %i', (difficulty, minutes) => {
    expect(estimateWalkingMinutes({ distanceKm: 10, ascentM: null, difficulty })).toBe(minutes);
});

describe('waymarks', () => {
    const path = createPath([0, 0, 0, 0]);

    it('lists the amenities within 200 m', () => {
        // 0.001 degrees of longitude are 103 m.
        const amenities = [
            { type: 'water', lat: 22.301, lng: 114.2019 },
            { type: 'toilet', lat: 22.301, lng: 114.2021 },
        ];

        const { facilities } = findTrailWaymarks(path, { amenities, distancePosts: [] });

        expect(facilities).toEqual(['water']);
    });

    it('lists the posts within 50 m in walking order', () => {
        const distancePosts = [
            { id: 'A1', lat: 22.303, lng: 114.2 },
            { id: 'A2', lat: 22.3, lng: 114.2004 },
            { id: 'B1', lat: 22.301, lng: 114.2006 },
        ];

        const { distancePostIds } = findTrailWaymarks(path, { amenities: [], distancePosts });

        expect(distancePostIds).toEqual(['A2', 'A1']);
    });
});
