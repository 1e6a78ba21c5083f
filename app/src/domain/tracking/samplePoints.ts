import { trackingPointSchema, type TrackingPoint } from '@waypost/common';

import type { Fix } from '../fix';
import { MINUTE_MS } from '../time';
import { isDue, POINT_INTERVAL_MS } from './schedule';
import type { SessionClock } from './sessionClock';

const MAX_DELIVERY_LAG_MS = MINUTE_MS;

export interface SamplerState {
    /** On the session clock. */
    nextPointAtMs: number;
    /** The `t` of the previous batch's newest fix, if that was older than a delivery explains. */
    laggingFixTimeMs: number | null;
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

/**
 * Keeps one valid point every 30 s from `fixes`, which are in time order, and puts each `t` on
 * the session clock.
 *
 * Android can stamp fixes with satellite time, which differs from a wrong phone clock. One lagging
 * fix is a cached one and keeps its age. Fixes that lie in the future, or that keep lagging, are
 * on another clock, and the newest of them counts as current.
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
    const isLagging = lagMs > MAX_DELIVERY_LAG_MS;
    const keepsLagging = isLagging && newestFix.t > (sampler.laggingFixTimeMs ?? Infinity);
    const fixOffsetMs = clock.offsetMs + (lagMs < 0 || keepsLagging ? lagMs : 0);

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
    return { sampler: { nextPointAtMs, laggingFixTimeMs: isLagging ? newestFix.t : null }, points };
}
