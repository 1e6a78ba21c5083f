import { PathIndex } from '@waypost/common';
import fc from 'fast-check';

import {
    addNoise,
    convertOffset,
    createPath,
    samplePositions,
    type Offset,
} from '../../../../dev/recording/simulateMovement';
import { advanceRouteProgress, calculateRemainingM, type RouteProgress } from './routeProgress';

const STEP_M = 20;
const ROUTES: Record<string, Offset[]> = {
    line: [
        [0, 0],
        [2000, 0],
    ],
    loop: [
        [0, 0],
        [500, 0],
        [500, 500],
        [0, 500],
        [0, 0],
    ],
    outAndBack: [
        [0, 0],
        [1000, 0],
        [0, 0],
    ],
    loopWithStem: [
        [0, 0],
        [400, 0],
        [700, 0],
        [700, 300],
        [400, 300],
        [400, 0],
        [0, 0],
    ],
    figureOfEight: [
        [0, 0],
        [300, 0],
        [300, 300],
        [600, 300],
        [600, 0],
        [300, 0],
        [300, -300],
        [0, -300],
        [0, 0],
    ],
};

function listRemainingM(routeOffsets: Offset[], walkOffsets: Offset[], seed = 0, deviationM = 0) {
    const route = new PathIndex(createPath(routeOffsets));
    const positions = samplePositions(walkOffsets.map(convertOffset), STEP_M);
    let progress: RouteProgress | null = null;
    return addNoise(positions, { deviationM, correlation: 0.5, seed }).map((position) => {
        progress = advanceRouteProgress(progress, route, position, STEP_M);
        return calculateRemainingM(progress, route);
    });
}

describe.each(Object.entries(ROUTES))('on a %s', (_, offsets) => {
    const { lengthM } = new PathIndex(createPath(offsets));

    it.each([
        ['forward', offsets],
        ['in reverse', [...offsets].reverse()],
    ])('walked %s with noise, the rest of the route remains within 50 m', (__, walk) => {
        const property = fc.property(fc.nat(), (seed) => {
            const errorsM = listRemainingM(offsets, walk, seed, 3).map((remainingM, index) =>
                Math.abs(remainingM - (lengthM - index * STEP_M)),
            );

            expect(Math.max(...errorsM)).toBeLessThan(50);
        });

        fc.assert(property, { seed: 4, numRuns: 20 });
    });
});

it('gives the whole length before the user reaches the route', () => {
    expect(
        listRemainingM(ROUTES.line, [
            [900, 300],
            [900, 200],
        ]).at(-1),
    ).toBeCloseTo(2000, 0);
});

it('follows a user who joins near the finish and walks towards it', () => {
    expect(
        listRemainingM(ROUTES.line, [
            [1500, 0],
            [1600, 0],
        ]).at(-1),
    ).toBeCloseTo(400, 0);
});

it.each(['line', 'outAndBack'])('gives the way to the start after turning back on a %s', (name) => {
    const walk: Offset[] = [
        [0, 0],
        [600, 0],
        [300, 0],
    ];

    expect(listRemainingM(ROUTES[name], walk).at(-1)).toBeCloseTo(300, 0);
});
