import { createFix } from '../../../../dev/gateways/location.fake';
import { HOUR_MS } from '../time';
import { samplePoints, type SamplerState } from './samplePoints';

const START_MS = 1_800_000_000_000;
const POSITION = { lat: 22.3, lng: 114.2 };
const INITIAL_SAMPLER: SamplerState = { nextPointAtMs: START_MS, firstLaggingFix: null };

/** Delivers one fix at each time since the start, and returns the same measure for each point. */
function sampleStream(deliveryTimesMs: number[], getFixTimeMs = (timeMs: number) => timeMs) {
    let sampler = INITIAL_SAMPLER;
    return deliveryTimesMs.flatMap((timeMs) => {
        const fix = createFix({ ...POSITION, t: START_MS + getFixTimeMs(timeMs) });
        const result = samplePoints(sampler, [fix], { timeMs: START_MS + timeMs, offsetMs: 0 });
        sampler = result.sampler;
        return result.points.map(({ t }) => t - START_MS);
    });
}

function createTimes(count: number, intervalMs: number) {
    return Array.from({ length: count }, (_, index) => index * intervalMs);
}

it('keeps 120 points an hour from one fix a second', () => {
    expect(sampleStream(createTimes(3590, 1000))).toHaveLength(120);
});

it('keeps a fix that arrives slightly less than 30 s after the last', () => {
    expect(sampleStream([0, 29_900, 59_800])).toEqual([0, 29_900, 59_800]);
});

it('drops a cached fix from before the session, however often it is delivered', () => {
    expect(sampleStream([0, 30_000], () => -2 * HOUR_MS)).toEqual([]);
});

it('treats fixes as current when their clock is 3 h ahead of the phone', () => {
    expect(sampleStream([0, 30_000], (timeMs) => timeMs + 3 * HOUR_MS)).toEqual([0, 30_000]);
});

it('treats fixes as current, from the second on, when their clock is 3 h behind', () => {
    const timesMs = sampleStream([0, 30_000, 60_000], (timeMs) => timeMs - 3 * HOUR_MS);

    expect(timesMs).toEqual([30_000, 60_000]);
});

it('keeps the times of delayed fixes that arrive one after another', () => {
    const fixTimesMs = [0, 30_000, 60_000];

    const timesMs = sampleStream([600_000, 600_001, 600_002], (timeMs) => fixTimesMs[timeMs % 10]);

    expect(timesMs).toEqual(fixTimesMs);
});

it('does not take the second of two cached fixes for a current one', () => {
    const timesMs = sampleStream([0, 30_000], (timeMs) => (timeMs === 0 ? -2 : -1) * HOUR_MS);

    expect(timesMs).toEqual([]);
});

it('skips an invalid fix and keeps the valid ones of its batch', () => {
    const fixes = [
        createFix({ lat: NaN, lng: 114.2, t: START_MS }),
        createFix({ ...POSITION, t: START_MS + 1000, accuracyM: null }),
    ];

    const { points } = samplePoints(INITIAL_SAMPLER, fixes, {
        timeMs: START_MS + 1000,
        offsetMs: 0,
    });

    expect(points).toEqual([{ ...POSITION, t: START_MS + 1000 }]);
});
