import type {
    AmenityType,
    Attraction,
    Coordinate,
    CycleRouteKind,
    Facility,
} from '@waypost/common';

export type MapPinKind =
    | AmenityType
    | Attraction['list']
    | CycleRouteKind
    | Facility['type']
    | 'amenities'
    | 'trail'
    | 'parking';

export interface MapPin extends Coordinate {
    id: string;
    kind: MapPinKind;
    /** The pin's name for screen readers. */
    title: string;
    /** Up to 4 characters shown on the pin. */
    label?: string;
}
