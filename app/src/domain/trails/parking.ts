import {
    findNearest,
    type BikeParking,
    type Coordinate,
    type NearestResult,
} from '@waypost/common';

import { sortByDistance } from '../sortByDistance';

/** Further than this, a site is of no use to someone at the end of a route. */
const MAX_ROUTE_END_DISTANCE_M = 1000;

/** At most 4 characters: "944", "1.2k" or "42k". Rounds down, so that it never overstates. */
export function abbreviateSpaceCount(spaceCount: number): string {
    if (spaceCount < 1000) {
        return String(spaceCount);
    }
    const thousands =
        spaceCount < 10_000 ? Math.floor(spaceCount / 100) / 10 : Math.floor(spaceCount / 1000);
    return `${thousands}k`;
}

export function findParkingNear(
    routeEnd: Coordinate,
    sites: readonly BikeParking[],
): NearestResult<BikeParking> | null {
    const nearest = findNearest(routeEnd, sites);
    return nearest && nearest.distanceM <= MAX_ROUTE_END_DISTANCE_M ? nearest : null;
}

/** The nearest to `origin` first, or without an origin, the largest first. */
export function orderParkingSites(
    sites: readonly BikeParking[],
    origin: Coordinate | null,
): BikeParking[] {
    return origin
        ? sortByDistance(origin, sites).map(({ item }) => item)
        : [...sites].sort((first, second) => second.spaces - first.spaces);
}
