import { calculateDistanceM, type Coordinate, type NearestResult } from '@waypost/common';

/** Lists `items` with their distances, the nearest to `origin` first. */
export function sortByDistance<Item extends Coordinate>(
    origin: Coordinate,
    items: readonly Item[],
): NearestResult<Item>[] {
    return items
        .map((item) => ({ item, distanceM: calculateDistanceM(origin, item) }))
        .sort((first, second) => first.distanceM - second.distanceM);
}
