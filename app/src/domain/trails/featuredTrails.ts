import type { Coordinate, Trail } from '@waypost/common';

import { getPathStart } from '../map/lines';
import { sortByDistance } from '../sortByDistance';
import { listRegions } from './trailSearch';

export interface FeaturedTrail {
    trail: Trail;
    /** From the user to the start; null when the position is unknown. */
    distanceM: number | null;
}

const MAX_TRAIL_COUNT = 6;
const MAX_SUGGESTED_DIFFICULTY = 3;

/** The nearest trails, or without a position, each region's longest that is not difficult. */
export function selectFeaturedTrails(
    trails: readonly Trail[],
    position: Coordinate | null,
): FeaturedTrail[] {
    if (position) {
        const starts = trails.map((trail) => ({ ...getPathStart(trail.path), trail }));
        return sortByDistance(position, starts)
            .slice(0, MAX_TRAIL_COUNT)
            .map(({ item, distanceM }) => ({ trail: item.trail, distanceM }));
    }
    const candidates = trails
        .filter(({ difficulty }) => difficulty !== null && difficulty <= MAX_SUGGESTED_DIFFICULTY)
        .sort((first, second) => second.distanceKm - first.distanceKm);
    return listRegions(candidates)
        .slice(0, MAX_TRAIL_COUNT)
        .flatMap((region) => candidates.find((trail) => trail.region === region) ?? [])
        .map((trail) => ({ trail, distanceM: null }));
}
