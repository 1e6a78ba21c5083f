export interface Coordinate {
    lat: number;
    lng: number;
}

export const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Haversine distance. */
export function calculateDistanceM(from: Coordinate, to: Coordinate): number {
    const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
    const lngSine = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
    const latCosines =
        Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
    const haversine = latSine * latSine + latCosines * lngSine * lngSine;
    return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Initial bearing in degrees clockwise from true north, from 0 up to 360. */
export function calculateBearingDegrees(from: Coordinate, to: Coordinate): number {
    const fromLat = from.lat * RADIANS_PER_DEGREE;
    const toLat = to.lat * RADIANS_PER_DEGREE;
    const lngDelta = (to.lng - from.lng) * RADIANS_PER_DEGREE;
    const east = Math.sin(lngDelta) * Math.cos(toLat);
    const north =
        Math.cos(fromLat) * Math.sin(toLat) -
        Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lngDelta);
    return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}

const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;
export type CompassPoint = (typeof COMPASS_POINTS)[number];

export function getCompassPoint(bearingDegrees: number): CompassPoint {
    return COMPASS_POINTS[Math.round(bearingDegrees / 45) % COMPASS_POINTS.length] ?? 'n';
}

export interface NearestResult<Item> {
    item: Item;
    distanceM: number;
}

/** Returns null when `items` is empty. */
export function findNearest<Item extends Coordinate>(
    origin: Coordinate,
    items: readonly Item[],
): NearestResult<Item> | null {
    // Over a few degrees, planar distance ranks like haversine distance and needs no trigonometry.
    const lngScale = Math.cos(origin.lat * RADIANS_PER_DEGREE);
    let nearestItem: Item | null = null;
    let minSquaredDegrees = Infinity;
    items.forEach((item) => {
        const north = item.lat - origin.lat;
        const east = (item.lng - origin.lng) * lngScale;
        const squaredDegrees = north * north + east * east;
        if (squaredDegrees < minSquaredDegrees) {
            minSquaredDegrees = squaredDegrees;
            nearestItem = item;
        }
    });
    return nearestItem && { item: nearestItem, distanceM: calculateDistanceM(origin, nearestItem) };
}
