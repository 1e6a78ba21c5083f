import { AMENITY_RADIUS_M, type Trail } from '@waypost/common';
import { useMemo } from 'react';

import { findAmenitiesAlong, type TrailAmenity } from '../../domain/trails/trailAmenities';
import { useCollection } from '../../providers/useCollection';

export function useTrailAmenities(trail: Trail): TrailAmenity[] {
    const amenities = useCollection('amenities').items;
    return useMemo(
        () => findAmenitiesAlong(trail, amenities, AMENITY_RADIUS_M),
        [trail, amenities],
    );
}
