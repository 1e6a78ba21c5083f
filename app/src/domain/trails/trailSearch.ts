import type { Trail } from '@waypost/common';

import { memoizeByReference } from '../memoizeByReference';
import { createSearch } from '../search';

/** Both limits are inclusive; null is no limit. */
export interface DistanceRange {
    minKm: number | null;
    maxKm: number | null;
}

export interface TrailFilter {
    query: string;
    region: string | null;
    /** Empty for any difficulty, including an unknown one. */
    difficulties: readonly number[];
    distance: DistanceRange;
}

export const DIFFICULTIES = [1, 2, 3, 4, 5] as const;
const ANY_DISTANCE: DistanceRange = { minKm: null, maxKm: null };
export const EMPTY_TRAIL_FILTER: TrailFilter = {
    query: '',
    region: null,
    difficulties: [],
    distance: ANY_DISTANCE,
};

/** Pads numbers so that "Trail 2" sorts before "Trail 10". `Intl.Collator` is slow on Hermes. */
function createSortKey(name: string): string {
    return name.toLowerCase().replace(/\d+/g, (digits) => digits.padStart(6, '0'));
}

function sortByName(trails: readonly Trail[]): Trail[] {
    return trails
        .map((trail) => ({ trail, sortKey: createSortKey(trail.name) }))
        .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
        .map(({ trail }) => trail);
}

const getTextSearch = memoizeByReference((trails: readonly Trail[]) =>
    createSearch(sortByName(trails), (trail) => [
        trail.name,
        trail.startName,
        trail.finishName,
        ...(trail.searchTerms ?? []),
    ]),
);

/** The matching trails in the order of their names. */
export function filterTrails(trails: readonly Trail[], filter: TrailFilter): Trail[] {
    const { query, region, difficulties, distance } = filter;
    const minKm = distance.minKm ?? 0;
    const maxKm = distance.maxKm ?? Infinity;
    return getTextSearch(trails)(query).filter(
        (trail) =>
            (region === null || trail.region === region) &&
            (difficulties.length === 0 || difficulties.includes(trail.difficulty ?? 0)) &&
            trail.distanceKm >= minKm &&
            trail.distanceKm <= maxKm,
    );
}

export function listRegions(trails: readonly Trail[]): string[] {
    return [...new Set(trails.map(({ region }) => region))].sort();
}

/** The limits that the distance filter offers. */
export const DISTANCE_LIMITS_KM = [2, 4, 6, 8, 10, 15, 20];

/** Sets one limit, and removes the other if the range would otherwise be empty. */
export function changeDistanceLimit(
    range: DistanceRange,
    limitName: keyof DistanceRange,
    limitKm: number | null,
): DistanceRange {
    const changedRange = { ...range, [limitName]: limitKm };
    const isEmpty = (changedRange.minKm ?? 0) >= (changedRange.maxKm ?? Infinity);
    return isEmpty ? { ...ANY_DISTANCE, [limitName]: limitKm } : changedRange;
}
