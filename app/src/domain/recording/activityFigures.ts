import { calculateAscentM, calculateDistanceM } from '@waypost/common';

import { SECOND_MS } from '../time';
import { KMH_PER_MPS, type ActivityFigures, type TrackSegment } from './activityRecord';

const MIN_MOVING_SPEED_MPS = 0.25;
/** A leg that is slower than the previous one by more than this factor contains a stop. */
const MAX_SLOWDOWN_FACTOR = 3;
/** Position noise dominates a speed measured over less than this distance or time. */
const SPEED_WINDOW = { distanceM: 50, durationS: 5 };
/** Satellite altitude wanders by several metres on level ground. */
const ASCENT_THRESHOLD_M = 10;

/** The step from one point to the next. */
interface Leg {
    distanceM: number;
    durationS: number;
}

function listLegs(segment: TrackSegment): Leg[] {
    return segment.slice(1).map((to, fromIndex) => {
        const from = segment[fromIndex] ?? to;
        return { distanceM: calculateDistanceM(from, to), durationS: (to.t - from.t) / SECOND_MS };
    });
}

function calculateMovingTimeS(legs: Leg[]): number {
    let movingTimeS = 0;
    let previousSpeedMps = 0;
    for (const { distanceM, durationS } of legs) {
        const minSpeedMps = Math.max(MIN_MOVING_SPEED_MPS, previousSpeedMps / MAX_SLOWDOWN_FACTOR);
        const legMovingTimeS = Math.min(durationS, distanceM / minSpeedMps);
        movingTimeS += legMovingTimeS;
        previousSpeedMps = legMovingTimeS > 0 ? distanceM / legMovingTimeS : 0;
    }
    return movingTimeS;
}

function calculateMaxSpeedMps(legs: Leg[]): number {
    let maxSpeedMps = 0;
    let distanceM = 0;
    let durationS = 0;
    for (const leg of legs) {
        distanceM += leg.distanceM;
        durationS += leg.durationS;
        if (distanceM >= SPEED_WINDOW.distanceM && durationS >= SPEED_WINDOW.durationS) {
            maxSpeedMps = Math.max(maxSpeedMps, distanceM / durationS);
            distanceM = 0;
            durationS = 0;
        }
    }
    return maxSpeedMps;
}

function calculateTotalAscentM(segments: readonly TrackSegment[]): number | null {
    const altitudeSeries = segments.map((segment) =>
        segment.map(({ altitudeM }) => altitudeM).filter((altitudeM) => altitudeM !== undefined),
    );
    return altitudeSeries.some((altitudesM) => altitudesM.length > 0)
        ? sumBy(altitudeSeries, (altitudesM) => calculateAscentM(altitudesM, ASCENT_THRESHOLD_M))
        : null;
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
    return items.reduce((sum, item) => sum + getValue(item), 0);
}

function roundToTenth(value: number): number {
    return Math.round(value * 10) / 10;
}

/** Nothing between two segments is counted. */
export function calculateFigures(segments: readonly TrackSegment[]): ActivityFigures {
    const segmentLegs = segments.map(listLegs);
    const distanceM = sumBy(segmentLegs.flat(), (leg) => leg.distanceM);
    const movingTimeS = sumBy(segmentLegs, calculateMovingTimeS);
    const avgSpeedMps = movingTimeS > 0 ? distanceM / movingTimeS : 0;
    const maxSpeedMps = Math.max(avgSpeedMps, ...segmentLegs.map(calculateMaxSpeedMps));
    const ascentM = calculateTotalAscentM(segments);
    return {
        distanceM: roundToTenth(distanceM),
        movingTimeS: Math.round(movingTimeS),
        avgSpeedKmh: roundToTenth(avgSpeedMps * KMH_PER_MPS),
        maxSpeedKmh: roundToTenth(maxSpeedMps * KMH_PER_MPS),
        ascentM: ascentM === null ? null : Math.round(ascentM),
    };
}
