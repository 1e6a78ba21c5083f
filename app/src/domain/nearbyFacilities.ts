import {
    calculateDistanceM,
    type Coordinate,
    type Facility,
    type FacilityType,
    type NearestResult,
} from '@waypost/common';

/** Lists the facilities of `type`, the nearest to `origin` first. */
export function sortFacilitiesByDistance(
    facilities: readonly Facility[],
    type: FacilityType,
    origin: Coordinate,
): NearestResult<Facility>[] {
    return facilities
        .filter((facility) => facility.type === type)
        .map((facility) => ({ item: facility, distanceM: calculateDistanceM(origin, facility) }))
        .sort((first, second) => first.distanceM - second.distanceM);
}
