import { calculateBearingDegrees, PathIndex, type Coordinate, type Path } from '@waypost/common';

import { advanceOffTrailState, ON_TRAIL, type OffTrailState } from './offTrail';
import { advanceRouteProgress, calculateRemainingM, type RouteProgress } from './routeProgress';

export interface RouteGuideState {
    offTrail: OffTrailState;
    progress: RouteProgress | null;
}

/** From the user to the nearest point of the route. */
export interface RouteOffset {
    distanceM: number;
    bearingDegrees: number;
}

export const INITIAL_GUIDE_STATE: RouteGuideState = { offTrail: ON_TRAIL, progress: null };

/** Compares the user's position with the route that the activity follows. */
export class RouteGuide {
    /** The way back from the last checked fix, from a warning until the user has returned. */
    warnedOffset: RouteOffset | null = null;
    private readonly route: PathIndex;

    constructor(
        path: Path,
        public state: RouteGuideState,
    ) {
        this.route = new PathIndex(path);
    }

    /** Applies the off-trail rule to an accepted fix. Returns true when a warning is due. */
    checkFix(fix: Coordinate): boolean {
        const previous = this.state.offTrail;
        const { distanceM, nearestPoint } = this.route.findNearestProjection(fix);
        const offTrail = advanceOffTrailState(previous, distanceM);
        this.state = { ...this.state, offTrail };
        this.warnedOffset = offTrail.isWarned
            ? { distanceM, bearingDegrees: calculateBearingDegrees(fix, nearestPoint) }
            : null;
        return offTrail.isWarned && !previous.isWarned;
    }

    advanceProgress(point: Coordinate, movedM: number): void {
        const progress = advanceRouteProgress(this.state.progress, this.route, point, movedM);
        this.state = { ...this.state, progress };
    }

    getRemainingM(): number {
        return calculateRemainingM(this.state.progress, this.route);
    }
}
