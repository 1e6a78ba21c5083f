import type { TripPlan } from '@waypost/common';

import { HOUR_MS, MINUTE_MS } from '../time';
import type { ActivityRoute } from './activityRecord';

/** The listed time leaves out rests, so the return is planned this much later. */
const RETURN_MARGIN_MS = HOUR_MS;
const RETURN_ROUNDING_MS = 15 * MINUTE_MS;
const MAX_TRAIL_NAME_LENGTH = 200;

export interface PlannedRoute extends ActivityRoute {
    estMinutes?: number;
}

/** Keeps the return time of `currentPlan` when that is the later one. */
export function createTripPlan(
    route: PlannedRoute,
    nowMs: number,
    currentPlan: TripPlan = {},
): TripPlan {
    const plan = {
        ...currentPlan,
        trailId: route.id,
        trailName: route.name.slice(0, MAX_TRAIL_NAME_LENGTH),
    };
    if (route.estMinutes === undefined) {
        return plan;
    }
    const estimateMs = nowMs + route.estMinutes * MINUTE_MS + RETURN_MARGIN_MS;
    const returnMs = Math.max(
        Math.ceil(estimateMs / RETURN_ROUNDING_MS) * RETURN_ROUNDING_MS,
        currentPlan.plannedReturnAt ? Date.parse(currentPlan.plannedReturnAt) : 0,
    );
    return { ...plan, plannedReturnAt: new Date(returnMs).toISOString() };
}
