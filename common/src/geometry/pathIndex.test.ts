import fc from 'fast-check';

import {
    coordinateArbitrary,
    lineArbitrary,
    PROPERTY_PARAMETERS,
} from '../../../test/fixtures/arbitraries';
import { calculateDistanceM } from './distance';
import { calculateLineLengthM } from './path';
import { PathIndex } from './pathIndex';

function createIndex(line) {
    return new PathIndex({
        type: 'LineString',
        coordinates: line.map(({ lat, lng }) => [lng, lat]),
    });
}

/** The distance to the nearest of 201 evenly spaced points on each segment. */
function sampleDistanceM(coordinate, line) {
    const distancesM = line.slice(1).flatMap((end, index) =>
        Array.from({ length: 201 }, (_, step) =>
            calculateDistanceM(coordinate, {
                lat: line[index].lat + ((end.lat - line[index].lat) * step) / 200,
                lng: line[index].lng + ((end.lng - line[index].lng) * step) / 200,
            }),
        ),
    );
    return Math.min(...distancesM);
}

it('finds a point at least as near as any sampled point of the path', () => {
    fc.assert(
        fc.property(lineArbitrary, coordinateArbitrary, (line, coordinate) => {
            const { distanceM } = createIndex(line).findNearestProjection(coordinate);

            // The index measures on a plane, which is accurate to 0.5% across Hong Kong.
            expect(distanceM).toBeLessThanOrEqual(sampleDistanceM(coordinate, line) * 1.005 + 0.01);
        }),
        PROPERTY_PARAMETERS,
    );
});

it('reports no distance for the vertices of the path', () => {
    fc.assert(
        fc.property(lineArbitrary, (line) => {
            const index = createIndex(line);

            line.forEach((vertex) =>
                expect(index.findNearestProjection(vertex).distanceM).toBeLessThan(0.01),
            );
        }),
        PROPERTY_PARAMETERS,
    );
});

it('returns a nearest point that lies on the path', () => {
    fc.assert(
        fc.property(lineArbitrary, coordinateArbitrary, (line, coordinate) => {
            const index = createIndex(line);

            const { nearestPoint } = index.findNearestProjection(coordinate);

            expect(index.findNearestProjection(nearestPoint).distanceM).toBeLessThan(0.01);
        }),
        PROPERTY_PARAMETERS,
    );
});

it('keeps the distance along the path within its length', () => {
    fc.assert(
        fc.property(lineArbitrary, coordinateArbitrary, (line, coordinate) => {
            const { distanceAlongM } = createIndex(line).findNearestProjection(coordinate);

            expect(distanceAlongM).toBeGreaterThanOrEqual(0);
            expect(distanceAlongM).toBeLessThanOrEqual(calculateLineLengthM(line) + 0.01);
        }),
        PROPERTY_PARAMETERS,
    );
});

describe('a path with a gap', () => {
    // 0.01° of latitude is 1,112 m.
    const index = new PathIndex({
        type: 'MultiLineString',
        coordinates: [
            [
                [114, 22.3],
                [114, 22.31],
            ],
            [
                [114, 22.33],
                [114, 22.34],
            ],
        ],
    });

    it('does not count the gap in its length', () => {
        expect(index.lengthM).toBeCloseTo(2224, 0);
    });

    it('does not treat the gap as part of the path', () => {
        const { distanceM } = index.findNearestProjection({ lat: 22.32, lng: 114 });

        expect(distanceM).toBeCloseTo(1112, 0);
    });
});
