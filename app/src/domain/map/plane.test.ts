import fc from 'fast-check';

import { PROPERTY_PARAMETERS } from '../../../../test/fixtures/arbitraries';
import { dropHiddenPoints, thinPoints } from './plane';

const BOX = { left: 0, top: 0, right: 100, bottom: 100 };

function createPointArbitrary(min, max) {
    return fc.record({ x: fc.integer({ min, max }), y: fc.integer({ min, max }) });
}

const pointsArbitrary = fc.array(createPointArbitrary(-300, 400), { minLength: 3, maxLength: 60 });

function isInsideRing({ x, y }, ring) {
    const crossedEdges = ring.filter((start, index) => {
        const end = ring[(index + 1) % ring.length];
        const crossingX = start.x + ((y - start.y) * (end.x - start.x)) / (end.y - start.y);
        return start.y > y !== end.y > y && x < crossingX;
    });
    return crossedEdges.length % 2 === 1;
}

describe('dropHiddenPoints', () => {
    it('preserves the even-odd fill inside the box', () => {
        fc.assert(
            fc.property(pointsArbitrary, createPointArbitrary(1, 99), (ring, point) => {
                expect(isInsideRing(point, dropHiddenPoints(ring, BOX))).toBe(
                    isInsideRing(point, ring),
                );
            }),
            { ...PROPERTY_PARAMETERS, numRuns: 1000 },
        );
    });

    it('reduces a run beyond one side to its ends', () => {
        const points = [50, 150, 200, 300, 160, 60].map((x) => ({ x, y: 50 }));

        expect(dropHiddenPoints(points, BOX).map(({ x }) => x)).toEqual([50, 150, 160, 60]);
    });
});

describe('thinPoints', () => {
    it('keeps both ends', () => {
        fc.assert(
            fc.property(pointsArbitrary, (points) => {
                const keptPoints = thinPoints(points, 200);

                expect(keptPoints[0]).toBe(points[0]);
                expect(keptPoints.at(-1)).toBe(points.at(-1));
            }),
            PROPERTY_PARAMETERS,
        );
    });

    it('leaves each point within the spacing of a kept point', () => {
        fc.assert(
            fc.property(pointsArbitrary, (points) => {
                const keptPoints = thinPoints(points, 200);

                for (const { x, y } of points) {
                    const distances = keptPoints.map((kept) => Math.hypot(kept.x - x, kept.y - y));
                    expect(Math.min(...distances)).toBeLessThan(200);
                }
            }),
            PROPERTY_PARAMETERS,
        );
    });

    it('drops points closer than the spacing', () => {
        const points = [0, 1, 2, 3, 4, 5].map((x) => ({ x, y: 0 }));

        expect(thinPoints(points, 2).map(({ x }) => x)).toEqual([0, 2, 4, 5]);
    });
});
