import { forward } from 'mgrs';

import type { Coordinate } from './distance';

const DIGITS_PER_AXIS = 3;
const MGRS_MIN_LAT = -80;
const MGRS_MAX_LAT = 84;

/**
 * The 100 m grid reference that Hong Kong's maps and distance posts use, such as "KK 158 617":
 * MGRS without the zone. Returns null in the polar regions, which MGRS does not cover.
 */
export function formatGridReference({ lat, lng }: Coordinate): string | null {
    if (lat < MGRS_MIN_LAT || lat > MGRS_MAX_LAT) {
        return null;
    }
    return forward([lng, lat], DIGITS_PER_AXIS).replace(
        /^\d+[A-Z]([A-Z]{2})(\d{3})(\d{3})$/,
        '$1 $2 $3',
    );
}
