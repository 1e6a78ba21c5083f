import {
    calculateDistanceM,
    type Attraction,
    type AttractionList,
    type Coordinate,
} from '@waypost/common';

/** Attractions closer together than this share a map pin and a camera label. */
const SHARED_LOCATION_RADIUS_M = 25;

export type PermitStatus = 'required' | 'notRequired' | 'unknown';

export function getPermitStatus({
    isPermitRequired,
}: Pick<Attraction, 'isPermitRequired'>): PermitStatus {
    if (isPermitRequired === null) {
        return 'unknown';
    }
    return isPermitRequired ? 'required' : 'notRequired';
}

export function sortByRank<Item extends { rank: number }>(items: readonly Item[]): Item[] {
    return [...items].sort((first, second) => first.rank - second.rank);
}

export function listAttractions(
    attractions: readonly Attraction[],
    list: AttractionList,
): Attraction[] {
    return sortByRank(attractions.filter((attraction) => attraction.list === list));
}

/** Groups the items at one location, such as the dishes of a market, and keeps their order. */
export function groupByLocation<Item extends Coordinate>(
    items: readonly Item[],
): [Item, ...Item[]][] {
    const groups: [Item, ...Item[]][] = [];
    for (const item of items) {
        const group = groups.find(
            ([first]) => calculateDistanceM(first, item) <= SHARED_LOCATION_RADIUS_M,
        );
        if (group) {
            group.push(item);
        } else {
            groups.push([item]);
        }
    }
    return groups;
}
