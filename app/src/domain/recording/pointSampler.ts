import { calculateDistanceM } from '@waypost/common';

import { SECOND_MS } from '../time';
import type { TrackPoint } from './activityRecord';
import type { AccurateFix } from './fixFilter';

const AVERAGING_WINDOW_MS = 4 * SECOND_MS;
const MIN_DISPLACEMENT_M = 5;
const MOVING_DISPLACEMENT_PER_ACCURACY = 1.5;
/** Noise has longer to drift while the user stands still, so leaving that state takes more. */
const STATIONARY_DISPLACEMENT_PER_ACCURACY = 2;
export const STATIONARY_TIMEOUT_MS = 30 * SECOND_MS;

function calculateMean(values: number[]): number {
    return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** Rounds to about 10 cm, which keeps stored points short. */
export function roundPoint({ lat, lng, t, altitudeM }: TrackPoint): TrackPoint {
    return {
        lat: Math.round(lat * 1e6) / 1e6,
        lng: Math.round(lng * 1e6) / 1e6,
        t: Math.round(t),
        altitudeM: altitudeM === undefined ? undefined : Math.round(altitudeM * 10) / 10,
    };
}

/** Turns noisy fixes into points that are far enough apart for the noise not to add distance. */
export class PointSampler {
    private window: AccurateFix[] = [];

    /** Returns the point that follows `lastPoint`, or null if the user has not moved enough. */
    samplePoint(fix: AccurateFix, lastPoint: TrackPoint | undefined): TrackPoint | null {
        this.window = [...this.window.filter(({ t }) => fix.t - t < AVERAGING_WINDOW_MS), fix];
        const point = this.calculateMeanPoint();
        if (!lastPoint) {
            return point;
        }
        const isStationary = fix.t - lastPoint.t > STATIONARY_TIMEOUT_MS;
        const minDisplacementM = Math.max(
            MIN_DISPLACEMENT_M,
            calculateMean(this.window.map(({ accuracyM }) => accuracyM)) *
                (isStationary
                    ? STATIONARY_DISPLACEMENT_PER_ACCURACY
                    : MOVING_DISPLACEMENT_PER_ACCURACY),
        );
        const hasMoved = calculateDistanceM(lastPoint, point) >= minDisplacementM;
        return hasMoved && point.t > lastPoint.t ? point : null;
    }

    private calculateMeanPoint(): TrackPoint {
        const altitudesM = this.window
            .map(({ altitudeM }) => altitudeM)
            .filter((altitudeM) => altitudeM !== undefined);
        return roundPoint({
            lat: calculateMean(this.window.map(({ lat }) => lat)),
            lng: calculateMean(this.window.map(({ lng }) => lng)),
            t: calculateMean(this.window.map(({ t }) => t)),
            altitudeM: altitudesM.length > 0 ? calculateMean(altitudesM) : undefined,
        });
    }
}
