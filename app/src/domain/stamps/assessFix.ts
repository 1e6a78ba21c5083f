import { calculateDistanceM, type Coordinate } from '@waypost/common';

import type { Fix } from '../fix';
import { SECOND_MS } from '../time';

export const COLLECTION_RADIUS_M = 100;
const MAX_ACCURACY_M = 50;
const MAX_FIX_AGE_MS = 30 * SECOND_MS;

export type FixAssessment = 'valid' | 'missing' | 'mocked' | 'stale' | 'inaccurate' | 'tooFar';

/** Whether `fix` shows that the phone is at `spot` now, and if not, why. */
export function assessFix(fix: Fix | null, spot: Coordinate, nowMs: number): FixAssessment {
    if (!fix) {
        return 'missing';
    }
    if (fix.isMocked) {
        return 'mocked';
    }
    // A fix from the future is as suspect as an old one: setting the clock back would produce it.
    if (Math.abs(nowMs - fix.t) > MAX_FIX_AGE_MS) {
        return 'stale';
    }
    const distanceM = calculateDistanceM(fix, spot);
    if (fix.accuracyM === null || fix.accuracyM > MAX_ACCURACY_M) {
        const isCertainlyFar = distanceM - (fix.accuracyM ?? 0) > COLLECTION_RADIUS_M;
        return isCertainlyFar ? 'tooFar' : 'inaccurate';
    }
    return distanceM > COLLECTION_RADIUS_M ? 'tooFar' : 'valid';
}
