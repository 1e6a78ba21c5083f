import {
    AMENITY_RADIUS_M,
    AMENITY_TYPES,
    calculateAscentM,
    calculatePathLengthM,
    getPathLines,
    PathIndex,
    type Coordinate,
    type Path,
    type StoredAmenity,
    type StoredDistancePost,
    type StoredTrail,
} from '@waypost/common';

export const DISTANCE_POST_RADIUS_M = 50;

/** Fitted to the listed times of the long trails, which Naismith's rule underestimates. */
const MINUTES_PER_KM = 16;
const MINUTES_PER_ASCENT_M = 0.15;
/** Typical of Hong Kong's trails. Assuming level ground would understate the walking time. */
const ASSUMED_ASCENT_M_PER_KM = 60;
const ASSUMED_STEEP_ASCENT_M_PER_KM = 90;
const MIN_STEEP_DIFFICULTY = 4;

const ELEVATION_NOISE_M = 5;
const MIN_ELEVATION_COVERAGE = 0.8;
const MIN_DISTANCE_KM = 0.01;
/** Wider than both radii at Hong Kong's latitude. */
const BOUNDS_MARGIN_DEGREES = 0.003;

export interface Waymarks {
    amenities: StoredAmenity[];
    distancePosts: StoredDistancePost[];
}

export function convertToKm(lengthM: number): number {
    return Math.max(MIN_DISTANCE_KM, Math.round(lengthM / 10) / 100);
}

export function calculateDistanceKm(path: Path): number {
    return convertToKm(calculatePathLengthM(path));
}

/** Returns null when too few positions have an elevation. Exporters write 0 for "none". */
export function calculatePathAscentM(path: Path): number | null {
    const lines = getPathLines(path);
    const elevationLines = lines.map((line) => line.flatMap((position) => position.slice(2, 3)));
    const elevationsM = elevationLines.flat();
    const coverage = elevationsM.length / lines.flat().length;
    if (coverage < MIN_ELEVATION_COVERAGE || elevationsM.every((value) => value === 0)) {
        return null;
    }
    return Math.round(
        elevationLines.reduce((sumM, line) => sumM + calculateAscentM(line, ELEVATION_NOISE_M), 0),
    );
}

export function estimateWalkingMinutes({
    distanceKm,
    ascentM,
    difficulty,
}: Pick<StoredTrail, 'distanceKm' | 'ascentM' | 'difficulty'>): number {
    const isSteep = difficulty !== null && difficulty >= MIN_STEEP_DIFFICULTY;
    const assumedAscentM =
        distanceKm * (isSteep ? ASSUMED_STEEP_ASCENT_M_PER_KM : ASSUMED_ASCENT_M_PER_KM);
    const minutes =
        distanceKm * MINUTES_PER_KM + (ascentM ?? assumedAscentM) * MINUTES_PER_ASCENT_M;
    return Math.max(1, Math.round(minutes));
}

/** Returns a cheap test that rejects most points before the exact distance is calculated. */
function createBoundsFilter(path: Path): (point: Coordinate) => boolean {
    let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
    for (const [lng, lat] of getPathLines(path).flat()) {
        west = Math.min(west, lng - BOUNDS_MARGIN_DEGREES);
        east = Math.max(east, lng + BOUNDS_MARGIN_DEGREES);
        south = Math.min(south, lat - BOUNDS_MARGIN_DEGREES);
        north = Math.max(north, lat + BOUNDS_MARGIN_DEGREES);
    }
    return ({ lat, lng }) => lat >= south && lat <= north && lng >= west && lng <= east;
}

export function findTrailWaymarks(
    path: Path,
    { amenities, distancePosts }: Waymarks,
): Pick<StoredTrail, 'facilities' | 'distancePostIds'> {
    const pathIndex = new PathIndex(path);
    const isInBounds = createBoundsFilter(path);
    const nearbyTypes = amenities
        .filter(isInBounds)
        .filter((amenity) => pathIndex.findNearestProjection(amenity).distanceM <= AMENITY_RADIUS_M)
        .map((amenity) => amenity.type);
    const distancePostIds = distancePosts
        .filter(isInBounds)
        .map((post) => ({ id: post.id, ...pathIndex.findNearestProjection(post) }))
        .filter((post) => post.distanceM <= DISTANCE_POST_RADIUS_M)
        .sort((first, second) => first.distanceAlongM - second.distanceAlongM)
        .map((post) => post.id);
    return {
        facilities: AMENITY_TYPES.filter((type) => nearbyTypes.includes(type)),
        distancePostIds,
    };
}
