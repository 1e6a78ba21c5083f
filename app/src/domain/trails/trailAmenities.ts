import { PathIndex, type Amenity, type Trail } from '@waypost/common';

export interface TrailAmenity {
    amenity: Amenity;
    distanceAlongM: number;
}

/** The amenities within `radiusM` of a trail, in walking order, measured on its published length. */
export function findAmenitiesAlong(
    { path, distanceKm }: Pick<Trail, 'path' | 'distanceKm'>,
    amenities: readonly Amenity[],
    radiusM: number,
): TrailAmenity[] {
    const pathIndex = new PathIndex(path);
    const scale = (distanceKm * 1000) / (pathIndex.lengthM || 1);
    return amenities
        .filter((amenity) => pathIndex.findProjectionsWithin(amenity, radiusM).length > 0)
        .map((amenity) => ({
            amenity,
            distanceAlongM: pathIndex.findNearestProjection(amenity).distanceAlongM * scale,
        }))
        .sort((first, second) => first.distanceAlongM - second.distanceAlongM);
}
