import { trackingPointSchema, type TrackingPoint } from '@waypost/common';

import type { Fix } from '../fix';
import { MINUTE_MS, SECOND_MS } from '../time';
import { isDue, POINT_INTERVAL_MS } from './schedule';
import type { SessionClock } from './sessionClock';

const MAX_DELIVERY_LAG_MS = MINUTE_MS;
/** Delayed fixes arrive together, so a lag that lasts this long is not a delay. */
const MIN_CLOCK_LAG_DURATION_MS = 20 * SECOND_MS;

/** A fix that was older than a delivery explains. */
interface LaggingFix {
    t: number;
    /** The phone's time at delivery minus `t`. */
    lagMs: number;
}

export interface SamplerState {
    /** On the session clock. */
    nextPointAtMs: number;
    /** The first of the latest fixes that all lag by about the same time. */
    firstLaggingFix: LaggingFix | null;
}

export interface SamplerResult {
    sampler: SamplerState;
    points: TrackingPoint[];
}

/** Rounds to 0.1 m of position and 1 m of accuracy and altitude, which keeps uploads small. */
function convertToPoint({ lat, lng, accuracyM, altitudeM }: Fix, t: number): TrackingPoint {
    return {
        lat: Number(lat.toFixed(6)),
        lng: Number(lng.toFixed(6)),
        t,
        ...(accuracyM !== null && { accuracyM: Math.ceil(accuracyM) }),
        ...(altitudeM !== null && { altitudeM: Math.round(altitudeM) }),
    };
}

function findFirstLaggingFix(earlierFix: LaggingFix | null, fix: LaggingFix): LaggingFix | null {
    if (fix.lagMs <= MAX_DELIVERY_LAG_MS) {
        return null;
    }
    const hasSameLag = earlierFix && Math.abs(fix.lagMs - earlierFix.lagMs) <= MAX_DELIVERY_LAG_MS;
    return hasSameLag ? earlierFix : fix;
}

/** True when both clocks have advanced since `firstFix`, which rules out a cache and a delay. */
function hasLastingLag(firstFix: LaggingFix, fix: LaggingFix): boolean {
    const elapsedMs = fix.t + fix.lagMs - (firstFix.t + firstFix.lagMs);
    return fix.t > firstFix.t && elapsedMs >= MIN_CLOCK_LAG_DURATION_MS;
}

/**
 * Keeps one valid point every 30 s from `fixes`, which are in time order, and puts each `t` on
 * the session clock.
 *
 * Android can stamp fixes with satellite time, which differs from a wrong phone clock. Fixes that
 * lie in the future, or that keep a constant lag, are on another clock, and the newest of them
 * counts as current. Any other lagging fix is cached or delayed, and keeps its age.
 */
export function samplePoints(
    sampler: SamplerState,
    fixes: readonly Fix[],
    clock: SessionClock,
): SamplerResult {
    const newestFix = fixes.at(-1);
    if (!newestFix) {
        return { sampler, points: [] };
    }
    const lagMs = clock.timeMs - clock.offsetMs - newestFix.t;
    const laggingFix = { t: newestFix.t, lagMs };
    const firstLaggingFix = findFirstLaggingFix(sampler.firstLaggingFix, laggingFix);
    const isOnOtherClock =
        lagMs < 0 || (firstLaggingFix !== null && hasLastingLag(firstLaggingFix, laggingFix));
    const fixOffsetMs = clock.offsetMs + (isOnOtherClock ? lagMs : 0);

    const points: TrackingPoint[] = [];
    let { nextPointAtMs } = sampler;
    for (const fix of fixes) {
        const t = Math.round(fix.t + fixOffsetMs);
        const point = isDue(nextPointAtMs, t)
            ? trackingPointSchema.safeParse(convertToPoint(fix, t)).data
            : undefined;
        if (point) {
            points.push(point);
            nextPointAtMs = Math.max(nextPointAtMs, t) + POINT_INTERVAL_MS;
        }
    }
    return { sampler: { nextPointAtMs, firstLaggingFix }, points };
}
