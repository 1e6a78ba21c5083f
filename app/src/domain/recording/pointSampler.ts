import { calculateDistanceM } from '@waypost/common';

import { SECOND_MS } from '../time';
import { calculateDetourM, type TrackPoint } from './activityRecord';
import type { AccurateFix } from './fixFilter';

const AVERAGING_WINDOW_MS = 4 * SECOND_MS;
const MIN_DISPLACEMENT_M = 5;
const MOVING_DISPLACEMENT_PER_ACCURACY = 1.5;
/** Noise has longer to drift while the user stands still, so leaving that state takes more. */
const STATIONARY_DISPLACEMENT_PER_ACCURACY = 2;
export const STATIONARY_TIMEOUT_MS = 30 * SECOND_MS;
/** Noise alone seldom makes a detour longer than this share of the minimum displacement. */
const CORNER_DETOUR_PER_DISPLACEMENT = 2 / 3;
/** Bounds the work for one fix after a long rest. */
const MAX_SKIPPED_POINT_COUNT = 60;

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
    /** The means since the last point, which were too close to it. */
    private skippedPoints: TrackPoint[] = [];

    /** Returns the points that follow `lastPoint`: none until the user has moved enough. */
    samplePoints(fix: AccurateFix, lastPoint: TrackPoint | undefined): TrackPoint[] {
        this.window = [...this.window.filter(({ t }) => fix.t - t < AVERAGING_WINDOW_MS), fix];
        const point = this.calculateMeanPoint();
        if (!lastPoint) {
            return [point];
        }
        if (point.t <= lastPoint.t) {
            return [];
        }
        const accuracyM = calculateMean(this.window.map((windowFix) => windowFix.accuracyM));
        const displacementPerAccuracy =
            fix.t - lastPoint.t > STATIONARY_TIMEOUT_MS
                ? STATIONARY_DISPLACEMENT_PER_ACCURACY
                : MOVING_DISPLACEMENT_PER_ACCURACY;
        const minDisplacementM = Math.max(MIN_DISPLACEMENT_M, accuracyM * displacementPerAccuracy);
        if (calculateDistanceM(lastPoint, point) < minDisplacementM) {
            this.skippedPoints = [...this.skippedPoints, point].slice(-MAX_SKIPPED_POINT_COUNT);
            return [];
        }
        const corner = this.findCorner(
            lastPoint,
            point,
            minDisplacementM * CORNER_DETOUR_PER_DISPLACEMENT,
        );
        this.skippedPoints = [];
        return corner ? [corner, point] : [point];
    }

    /** The skipped point at the apex of a sharp turn, which a straight line would cut off. */
    private findCorner(from: TrackPoint, to: TrackPoint, minDetourM: number): TrackPoint | null {
        let corner: TrackPoint | null = null;
        let maxDetourM = minDetourM;
        for (const point of this.skippedPoints) {
            const detourM = calculateDetourM(from, point, to);
            if (detourM > maxDetourM && point.t < to.t) {
                corner = point;
                maxDetourM = detourM;
            }
        }
        return corner;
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
