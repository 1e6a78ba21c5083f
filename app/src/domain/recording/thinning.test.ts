import { calculateLineLengthM } from '@waypost/common';
import fc from 'fast-check';

import {
    createSampleRecord,
    createWindingLine,
} from '../../../../dev/recording/createSampleRecord';
import { convertOffset, samplePositions } from '../../../../dev/recording/simulateMovement';
import { thinLines } from './thinning';

const offsetArbitrary = fc.tuple(fc.nat(1000), fc.nat(1000));
const lineArbitrary = fc.array(offsetArbitrary.map(convertOffset), { minLength: 2, maxLength: 60 });
const linesArbitrary = fc.array(lineArbitrary, { minLength: 1, maxLength: 5 });

it('keeps exactly as many points as the limit allows', () => {
    const property = fc.property(
        linesArbitrary,
        fc.integer({ min: 10, max: 80 }),
        (lines, limit) => {
            expect(thinLines(lines, limit).flat()).toHaveLength(
                Math.min(limit, lines.flat().length),
            );
        },
    );

    fc.assert(property, { seed: 4 });
});

it('keeps both ends of each line and the order of its points', () => {
    const property = fc.property(linesArbitrary, (lines) => {
        thinLines(lines, 10).forEach((thinnedLine, lineIndex) => {
            const line = lines[lineIndex];
            expect([thinnedLine[0], thinnedLine.at(-1)]).toEqual([line[0], line.at(-1)]);
            expect(thinnedLine).toEqual(line.filter((point) => thinnedLine.includes(point)));
        });
    });

    fc.assert(property, { seed: 4 });
});

it('keeps the corners of any line, and so its length within 1%', () => {
    const cornersArbitrary = fc.uniqueArray(offsetArbitrary, { minLength: 3, selector: String });
    const property = fc.property(cornersArbitrary, (corners) => {
        const line = samplePositions(corners.map(convertOffset), 5);

        const [thinnedLine] = thinLines([line], 4 * corners.length);

        expect(calculateLineLengthM(thinnedLine)).toBeGreaterThan(
            0.99 * calculateLineLengthM(line),
        );
    });

    fc.assert(property, { seed: 4 });
});

it('leaves out the shortest lines when their ends exceed the limit', () => {
    const lines = [100, 10, 50].map((eastM) => [convertOffset([0, 0]), convertOffset([eastM, 0])]);

    expect(thinLines(lines, 4)).toEqual([lines[0], lines[2]]);
});

it('caps a record at 20,000 points and keeps the distance of all 30,000', () => {
    const line = createWindingLine(30_000);

    const record = createSampleRecord([line], { durationS: 150_000 });

    expect(record.points).toHaveLength(20_000);
    expect(record.distanceM / calculateLineLengthM(line)).toBeCloseTo(1, 3);
});
