import { createSampleRecord } from '../../../../dev/recording/createSampleRecord';
import { convertOffset } from '../../../../dev/recording/simulateMovement';

function measureAscentM(altitudesM: number[]) {
    const line = altitudesM.map((altitudeM, index) => ({
        ...convertOffset([index * 20, 0]),
        altitudeM,
    }));
    return createSampleRecord([line]).ascentM;
}

it('does not count a leap of two points as a climb', () => {
    expect(measureAscentM([500, 500, 500, 380, 400, 500, 500, 500])).toBe(0);
});

it('counts all of a steady climb', () => {
    expect(measureAscentM([500, 510, 520, 530, 540, 550])).toBe(50);
});
