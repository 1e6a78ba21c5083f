import type { Attraction, Coordinate } from '@waypost/common';

import type { MapPin } from '../map/mapPin';
import { groupByLocation } from './attractions';

/** About 1.5 km. */
const MAP_MARGIN_DEGREES = 0.014;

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

/** The area for a map to fit, wide enough that a single pin has recognisable surroundings. */
export function listSurroundings(pins: readonly Coordinate[]): Coordinate[] {
    return pins.flatMap(({ lat, lng }) => [
        { lat: lat - MAP_MARGIN_DEGREES, lng: lng - MAP_MARGIN_DEGREES },
        { lat: lat + MAP_MARGIN_DEGREES, lng: lng + MAP_MARGIN_DEGREES },
    ]);
}
