import type { Coordinate } from '@waypost/common';
import fc from 'fast-check';

import { createFix } from '../../../../dev/gateways/location.fake';
import {
    addNoise,
    convertOffset,
    samplePositions,
} from '../../../../dev/recording/simulateMovement';
import { calculateFigures, sumBy } from './activityFigures';
import { TrackRecorder } from './trackRecorder';

function createFixAt(eastM: number, timeS: number, accuracyM: number | null = 10) {
    return createFix({ ...convertOffset([eastM, 0]), t: timeS * 1000, accuracyM });
}

function recordFixes(fixes: ReturnType<typeof createFix>[]) {
    const recorder = new TrackRecorder();
    const acceptedCount = fixes.flatMap((fix) => recorder.addFix(fix)).length;
    recorder.endSegment();
    return { recorder, acceptedCount, ...calculateFigures(recorder.getSegments()) };
}

/** One fix a second. */
function recordPositions(positions: Coordinate[]) {
    return recordFixes(
        positions.map((position, index) => createFix({ ...position, t: index * 1000 })),
    );
}

function walkEast(fromM: number, toM: number, speedKmh: number) {
    return samplePositions([convertOffset([fromM, 0]), convertOffset([toM, 0])], speedKmh / 3.6);
}

describe('the fix filter', () => {
    it.each([
        [30, 1],
        [30.1, 0],
        [null, 0],
    ])('with accuracyM %s accepts %d fixes', (accuracyM, expectedCount) => {
        expect(recordFixes([createFixAt(0, 0, accuracyM)]).acceptedCount).toBe(expectedCount);
    });

    // 60 km/h is 166.7 m in 10 s.
    it.each([
        [166, 2],
        [168, 1],
    ])('with a step of %d m in 10 s accepts %d fixes', (stepM, expectedCount) => {
        const fixes = [createFixAt(0, 0), createFixAt(stepM, 10)];

        expect(recordFixes(fixes).acceptedCount).toBe(expectedCount);
    });

    it('does not count a single spike', () => {
        const fixes = [0, 20, 900, 60].map((eastM, index) => createFixAt(eastM, index * 10));

        expect(recordFixes(fixes).distanceM).toBeCloseTo(60, 0);
    });

    it('does not take spikes that disagree with each other for a new reference', () => {
        const fixes = [0, 900, -900, 900, -900].map((eastM, index) => createFixAt(eastM, index));

        expect(recordFixes(fixes).acceptedCount).toBe(1);
    });

    it('counts both sides of a lasting jump, but not the jump', () => {
        const positions = [...walkEast(0, 100, 4), ...walkEast(3000, 3100, 4)];

        expect(recordPositions(positions).distanceM).toBeCloseTo(200, 0);
    });
});

describe.each([0, 0.9, 0.99])('with 3 m of noise and correlation %d', (correlation) => {
    function measureNoisyDistancesM(positions: Coordinate[]) {
        return Array.from(
            { length: 20 },
            (_, seed) =>
                recordPositions(addNoise(positions, { deviationM: 3, correlation, seed }))
                    .distanceM,
        );
    }

    it('counts at most 30 m for 10 min of standing still', () => {
        const distancesM = measureNoisyDistancesM(Array(600).fill(convertOffset([0, 0])));

        expect(Math.max(...distancesM)).toBeLessThanOrEqual(30);
    });

    it.each([
        { lengthM: 1000, speedKmh: 4, toleranceM: 50 },
        { lengthM: 300, speedKmh: 1.5, toleranceM: 30 },
    ])('measures $lengthM m at $speedKmh km/h within $toleranceM m', (walk) => {
        const distancesM = measureNoisyDistancesM(walkEast(0, walk.lengthM, walk.speedKmh));

        const errorsM = distancesM.map((distanceM) => Math.abs(distanceM - walk.lengthM));
        expect(Math.max(...errorsM)).toBeLessThanOrEqual(walk.toleranceM);
    });

    it('measures 20 switchbacks of 50 m within 10% on average', () => {
        // Each leg goes 48 m across and 14 m up the slope.
        const corners = Array.from({ length: 21 }, (_, index) =>
            convertOffset([(index % 2) * 48, index * 14]),
        );

        const distancesM = measureNoisyDistancesM(samplePositions(corners, 3 / 3.6));

        const meanM = sumBy(distancesM, (distanceM) => distanceM) / distancesM.length;
        expect(Math.abs(meanM - 1000)).toBeLessThanOrEqual(100);
    });
});

describe('the figures', () => {
    it('leave a 30 min rest out of the average speed', () => {
        const rest = Array(1800).fill(convertOffset([1000, 0]));

        const figures = recordPositions([
            ...walkEast(0, 1000, 4),
            ...rest,
            ...walkEast(1000, 2000, 4),
        ]);

        expect(Math.abs(figures.avgSpeedKmh - 4)).toBeLessThan(0.15);
    });

    it('give the speed of the fastest stretch as the maximum', () => {
        const positions = [...walkEast(0, 1000, 18), ...walkEast(1010, 1500, 36)];

        expect(recordPositions(positions).maxSpeedKmh).toBeCloseTo(36, 0);
    });

    it('count a climb but not altitude noise', () => {
        const fixes = [100, 104, 98, 103, 150, 120, 200].map((altitudeM, index) => ({
            ...createFixAt(index * 30, index * 30),
            altitudeM,
        }));

        expect(recordFixes(fixes).ascentM).toBe(50 + 80);
    });

    it('have no ascent without altitudes', () => {
        expect(recordPositions(walkEast(0, 100, 4)).ascentM).toBeNull();
    });
});

describe('for any fixes', () => {
    const fixesArbitrary = fc
        .array(
            fc.record({
                eastM: fc.integer({ min: -300, max: 300 }),
                delayS: fc.integer({ min: -2, max: 20 }),
                accuracyM: fc.integer({ min: 1, max: 40 }),
            }),
            { maxLength: 100, size: 'max' },
        )
        .map((steps) => {
            let timeS = 1000;
            return steps.map((step) =>
                createFixAt(step.eastM, (timeS += step.delayS), step.accuracyM),
            );
        });

    it('stores points in strictly increasing time', () => {
        const property = fc.property(fixesArbitrary, (fixes) => {
            const times = recordFixes(fixes)
                .recorder.getSegments()
                .flat()
                .map(({ t }) => t);

            expect(times).toEqual([...new Set(times)].sort((first, second) => first - second));
        });

        fc.assert(property, { seed: 4 });
    });

    it('has a live distance equal to the haversine sum of the stored points', () => {
        const property = fc.property(fixesArbitrary, (fixes) => {
            const { recorder, distanceM } = recordFixes(fixes);

            expect(recorder.distanceM).toBeCloseTo(distanceM, 0);
        });

        fc.assert(property, { seed: 4 });
    });

    it('restores the same line from its entries', () => {
        const property = fc.property(fixesArbitrary, (fixes) => {
            const { recorder } = recordFixes(fixes);

            const restored = new TrackRecorder(recorder.takeNewEntries());

            expect(restored.getSegments()).toEqual(recorder.getSegments());
        });

        fc.assert(property, { seed: 4 });
    });
});
