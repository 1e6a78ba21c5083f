import type { Attraction } from '@waypost/common';
import { useMemo } from 'react';

import { createAttractionPins } from '../../domain/guide/attractionPins';
import type { MapPin } from '../../domain/map/mapPin';
import { useCollection, type Collection } from '../../providers/useCollection';

interface AttractionResult {
    collection: Collection<'attractions'>;
    attraction: Attraction | undefined;
    pins: MapPin[];
}

export function useAttraction(attractionId: string): AttractionResult {
    const collection = useCollection('attractions');
    const attraction = collection.items.find(({ id }) => id === attractionId);
    const pins = useMemo(() => createAttractionPins(attraction ? [attraction] : []), [attraction]);
    return { collection, attraction, pins };
}
