export const OFF_TRAIL_DISTANCE_M = 50;
const BACK_ON_TRAIL_DISTANCE_M = 30;
const WARNING_FIX_COUNT = 3;

export interface OffTrailState {
    /** Consecutive fixes beyond `OFF_TRAIL_DISTANCE_M`, counted until the warning. */
    offTrailFixCount: number;
    /** True from the warning until the user is back within `BACK_ON_TRAIL_DISTANCE_M`. */
    isWarned: boolean;
}

export const ON_TRAIL: OffTrailState = { offTrailFixCount: 0, isWarned: false };

/** A warning is due when `isWarned` turns true. Returns `state` itself when nothing changes. */
export function advanceOffTrailState(state: OffTrailState, distanceM: number): OffTrailState {
    if (state.isWarned) {
        return distanceM <= BACK_ON_TRAIL_DISTANCE_M ? ON_TRAIL : state;
    }
    if (distanceM <= OFF_TRAIL_DISTANCE_M) {
        return ON_TRAIL;
    }
    const offTrailFixCount = state.offTrailFixCount + 1;
    return { offTrailFixCount, isWarned: offTrailFixCount >= WARNING_FIX_COUNT };
}
