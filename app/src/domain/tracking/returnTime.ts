import type { TripPlan } from '@waypost/common';

import { MINUTE_MS } from '../time';

export const RETURN_TIME_STEP_MS = 15 * MINUTE_MS;

/** Rounds `timeMs` to a quarter hour after `nowMs` and, where one fits, not after `latestMs`. */
export function clampReturnTimeMs(timeMs: number, nowMs: number, latestMs: number): number {
    const firstStep = Math.floor(nowMs / RETURN_TIME_STEP_MS) + 1;
    const lastStep = Math.floor(latestMs / RETURN_TIME_STEP_MS);
    const step = Math.round(timeMs / RETURN_TIME_STEP_MS);
    return Math.max(firstStep, Math.min(step, lastStep)) * RETURN_TIME_STEP_MS;
}

/** Converts the planned return time between the phone's clock and the session clock. */
export function shiftTripPlan(tripPlan: TripPlan, deltaMs: number): TripPlan {
    if (!tripPlan.plannedReturnAt || deltaMs === 0) {
        return tripPlan;
    }
    const returnAtMs = Date.parse(tripPlan.plannedReturnAt) + deltaMs;
    return { ...tripPlan, plannedReturnAt: new Date(returnAtMs).toISOString() };
}
