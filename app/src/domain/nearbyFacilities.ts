import type { Coordinate, Facility, FacilityType, NearestResult } from '@waypost/common';

import { sortByDistance } from './sortByDistance';

/** Lists the facilities of `type`, the nearest to `origin` first. */
export function sortFacilitiesByDistance(
    facilities: readonly Facility[],
    type: FacilityType,
    origin: Coordinate,
): NearestResult<Facility>[] {
    return sortByDistance(
        origin,
        facilities.filter((facility) => facility.type === type),
    );
}
