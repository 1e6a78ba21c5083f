import { PathIndex, type Amenity, type Path } from '@waypost/common';

export interface TrailAmenity {
    amenity: Amenity;
    distanceAlongM: number;
}

/** The amenities within `radiusM` of `path`, in walking order. */
export function findAmenitiesAlong(
    path: Path,
    amenities: readonly Amenity[],
    radiusM: number,
): TrailAmenity[] {
    const pathIndex = new PathIndex(path);
    return amenities
        .filter((amenity) => pathIndex.findProjectionsWithin(amenity, radiusM).length > 0)
        .map((amenity) => ({
            amenity,
            distanceAlongM: pathIndex.findNearestProjection(amenity).distanceAlongM,
        }))
        .sort((first, second) => first.distanceAlongM - second.distanceAlongM);
}
