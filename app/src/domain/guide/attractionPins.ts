import type { Attraction } from '@waypost/common';

import type { MapPin } from '../map/mapPin';
import { groupByLocation } from './attractions';

export interface AttractionPin extends MapPin {
    attractions: Attraction[];
}

/** One pin for each location. A shared pin shows the first rank and a plus sign. */
export function createAttractionPins(attractions: readonly Attraction[]): AttractionPin[] {
    return groupByLocation(attractions).map((group) => {
        const [{ id, lat, lng, list, rank }] = group;
        return {
            id,
            lat,
            lng,
            kind: list,
            title: group.map(({ title }) => title).join(', '),
            label: group.length > 1 ? `${rank}+` : String(rank),
            attractions: group,
        };
    });
}
