import { serializeGpx } from '@waypost/common';

import { describeTrackedHike } from '../support/describeTrackedHike';

const START_MS = Date.parse('2026-11-07T09:00:00+08:00');
/** Two hours at one point every 10 s. */
const STEP_COUNT = 720;

/** A winding walk from 22.40, 114.30 to 22.42, 114.35. */
function createHikeGpx() {
    const points = Array.from({ length: STEP_COUNT + 1 }, (_, index) => {
        const progress = index / STEP_COUNT;
        return {
            lat: 22.4 + 0.02 * progress + 0.003 * Math.sin(progress * 6 * Math.PI),
            lng: 114.3 + 0.05 * progress,
            altitudeM: 20 + 300 * Math.sin(progress * Math.PI),
            t: START_MS + index * 10_000,
        };
    });
    return serializeGpx('Test hike', [points]);
}

describeTrackedHike({
    readGpxText: async () => createHikeGpx(),
    expectedLastPosition: { lat: 22.42, lng: 114.35 },
});
