import type { Coordinate, PathIndex } from '@waypost/common';

import { OFF_TRAIL_DISTANCE_M } from './offTrail';

/** A pass of the route this much farther away than the nearest one may still be the user's. */
const PASS_TOLERANCE_M = 20;
/** A metre beside the route counts this many times more than a metre along it. */
const LATERAL_WEIGHT = 2;
/** After going back this far, the user is matched to a later pass of the same place, if any. */
const MAX_RETREAT_M = 50;
/** The assumed direction flips after the user has gone this far against it. */
const MAX_DIRECTION_SCORE_M = 150;
const INITIAL_DIRECTION_SCORE_M = 5;
/** Progress that exceeds the distance moved by more than this is a leap to another pass. */
const MAX_STEP_ERROR_M = 50;

/** Where the user is, measured from one end of the route. */
interface Progress {
    coveredM: number;
    maxCoveredM: number;
}

/**
 * A loop or an out-and-back line passes some places twice, so the nearest point does not tell how
 * much is left. Progress is therefore followed from both ends, and the one that grows is used.
 */
export interface RouteProgress {
    forward: Progress;
    reverse: Progress;
    /** Positive when the user follows the route in its own direction. */
    directionScoreM: number;
}

interface Candidate {
    coveredM: number;
    distanceM: number;
}

function clampMagnitude(value: number, limit: number): number {
    return Math.min(limit, Math.max(-limit, value));
}

function matchProgress(
    previous: Progress | undefined,
    candidates: Candidate[],
    movedM: number,
): Progress {
    const expectedM = previous ? previous.coveredM + movedM : 0;
    const maxCoveredM = previous?.maxCoveredM ?? 0;
    const calculateCost = ({ coveredM, distanceM }: Candidate): number =>
        Math.abs(coveredM - expectedM) + LATERAL_WEIGHT * distanceM;
    const forwardCandidates = candidates.filter(
        ({ coveredM }) => coveredM >= maxCoveredM - MAX_RETREAT_M,
    );
    const { coveredM } = (forwardCandidates.length > 0 ? forwardCandidates : candidates).reduce(
        (best, candidate) => (calculateCost(candidate) < calculateCost(best) ? candidate : best),
    );
    return {
        coveredM,
        maxCoveredM: forwardCandidates.length > 0 ? Math.max(maxCoveredM, coveredM) : coveredM,
    };
}

/** A leap to a later pass is what walking in the other direction looks like, so it is a loss. */
function calculateGainM(previous: Progress, next: Progress, movedM: number): number {
    const gainM = next.coveredM - previous.coveredM;
    return gainM > movedM + MAX_STEP_ERROR_M ? -movedM : clampMagnitude(gainM, movedM);
}

/** Returns `previous` while `position` is off the route. `movedM` is the distance since then. */
export function advanceRouteProgress(
    previous: RouteProgress | null,
    route: PathIndex,
    position: Coordinate,
    movedM: number,
): RouteProgress | null {
    const nearbyPasses = route.findProjectionsWithin(position, OFF_TRAIL_DISTANCE_M);
    if (nearbyPasses.length === 0) {
        return previous;
    }
    const nearestM = Math.min(...nearbyPasses.map(({ distanceM }) => distanceM));
    const passes = nearbyPasses.filter(({ distanceM }) => distanceM <= nearestM + PASS_TOLERANCE_M);
    const forward = matchProgress(
        previous?.forward,
        passes.map(({ distanceAlongM, distanceM }) => ({ coveredM: distanceAlongM, distanceM })),
        movedM,
    );
    const reverse = matchProgress(
        previous?.reverse,
        passes.map(({ distanceAlongM, distanceM }) => ({
            coveredM: route.lengthM - distanceAlongM,
            distanceM,
        })),
        movedM,
    );
    if (!previous) {
        const sign = forward.coveredM <= reverse.coveredM ? 1 : -1;
        return { forward, reverse, directionScoreM: sign * INITIAL_DIRECTION_SCORE_M };
    }
    const forwardGainM = calculateGainM(previous.forward, forward, movedM);
    const reverseGainM = calculateGainM(previous.reverse, reverse, movedM);
    const directionScoreM = clampMagnitude(
        previous.directionScoreM + (forwardGainM - reverseGainM) / 2,
        MAX_DIRECTION_SCORE_M,
    );
    return { forward, reverse, directionScoreM };
}

/** The whole route remains until the user has reached it. */
export function calculateRemainingM(progress: RouteProgress | null, route: PathIndex): number {
    if (!progress) {
        return route.lengthM;
    }
    const { coveredM } = progress.directionScoreM >= 0 ? progress.forward : progress.reverse;
    return Math.max(0, route.lengthM - coveredM);
}
