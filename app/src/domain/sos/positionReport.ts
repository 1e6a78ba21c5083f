import {
    calculateBearingDegrees,
    findNearest,
    formatGridReference,
    type DistancePost,
} from '@waypost/common';

import type { Fix } from '../fix';
import { MINUTE_MS } from '../time';
import { isOutsideHongKong } from './isOutsideHongKong';

/** Posts stand about 500 m apart, so a farther one belongs to another trail. */
const MAX_POST_DISTANCE_M = 500;
/** A less accurate fix could name the wrong post. */
const MAX_PRECISE_ACCURACY_M = 100;
const MAX_FRESH_AGE_MS = 2 * MINUTE_MS;
const COORDINATE_DECIMAL_COUNT = 5;

export interface NearbyPost {
    id: string;
    distanceM: number;
    /** From the user to the post. */
    bearingDegrees: number;
}

/** What the user tells rescuers and contacts about one fix. */
export interface PositionReport {
    fix: Fix;
    ageMs: number;
    isStale: boolean;
    isImprecise: boolean;
    coordinates: string;
    /** Null outside Hong Kong, where a reference without its zone is ambiguous. */
    gridReference: string | null;
    post: NearbyPost | null;
}

function findNearbyPost(fix: Fix, posts: readonly DistancePost[]): NearbyPost | null {
    const nearest = findNearest(fix, posts);
    if (!nearest || nearest.distanceM > MAX_POST_DISTANCE_M) {
        return null;
    }
    return {
        id: nearest.item.id,
        distanceM: nearest.distanceM,
        bearingDegrees: calculateBearingDegrees(fix, nearest.item),
    };
}

export function createPositionReport(
    fix: Fix,
    posts: readonly DistancePost[],
    nowMs: number,
): PositionReport {
    const ageMs = Math.max(0, nowMs - fix.t);
    const isImprecise = (fix.accuracyM ?? 0) > MAX_PRECISE_ACCURACY_M;
    return {
        fix,
        ageMs,
        isStale: ageMs >= MAX_FRESH_AGE_MS,
        isImprecise,
        coordinates: [fix.lat, fix.lng]
            .map((degrees) => degrees.toFixed(COORDINATE_DECIMAL_COUNT))
            .join(', '),
        gridReference: isOutsideHongKong(fix) ? null : formatGridReference(fix),
        post: isImprecise ? null : findNearbyPost(fix, posts),
    };
}
