import {
    DISTRICT_IDS,
    DISTRICTS,
    findNearest,
    type Coordinate,
    type DistrictId,
} from '@waypost/common';

/** Covers Hong Kong's remotest islands, and leaves out Macao. */
const MAX_DISTRICT_DISTANCE_M = 40_000;
const DISTRICT_POINTS = DISTRICT_IDS.map((id) => ({ id, ...DISTRICTS[id] }));

/** Returns null when `position` is far from Hong Kong. */
export function findNearestDistrictId(position: Coordinate): DistrictId | null {
    const nearest = findNearest(position, DISTRICT_POINTS);
    return nearest && nearest.distanceM <= MAX_DISTRICT_DISTANCE_M ? nearest.item.id : null;
}
