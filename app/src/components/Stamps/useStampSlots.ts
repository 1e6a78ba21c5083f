import { isStampSpot, type Attraction } from '@waypost/common';

import { useCollection, type Collection } from '../../providers/useCollection';
import { useAppSelector } from '../../store/useAppSelector';

export interface StampSlot {
    spot: Attraction;
    index: number;
    collectedAt: string | null;
}

interface StampSlots {
    attractions: Collection<'attractions'>;
    slots: StampSlot[];
    collectedCount: number;
}

/** One slot for each current stamp spot. */
export function useStampSlots(): StampSlots {
    const attractions = useCollection('attractions');
    const stamps = useAppSelector((state) => state.stamps.stamps);
    const slots = attractions.items.filter(isStampSpot).map((spot, index) => ({
        spot,
        index,
        collectedAt: stamps.find((stamp) => stamp.attractionId === spot.id)?.collectedAt ?? null,
    }));
    return { attractions, slots, collectedCount: slots.filter((slot) => slot.collectedAt).length };
}
