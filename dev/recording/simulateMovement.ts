import {
    calculateDistanceM,
    EARTH_RADIUS_M,
    RADIANS_PER_DEGREE,
    type Coordinate,
    type Path,
} from '@waypost/common';

/** Metres east and north of an origin in Sai Kung. */
export type Offset = readonly [eastM: number, northM: number];

const ORIGIN = { lat: 22.4, lng: 114.3 };
const ROUNDING_ERROR_M = 0.001;
const METRES_PER_LAT_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

export function moveCoordinate({ lat, lng }: Coordinate, [eastM, northM]: Offset): Coordinate {
    return {
        lat: lat + northM / METRES_PER_LAT_DEGREE,
        lng: lng + eastM / (METRES_PER_LAT_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE)),
    };
}

export function convertOffset(offset: Offset): Coordinate {
    return moveCoordinate(ORIGIN, offset);
}

export function createPath(offsets: readonly Offset[]): Path {
    return {
        type: 'LineString',
        coordinates: offsets.map(convertOffset).map(({ lat, lng }) => [lng, lat]),
    };
}

/** The positions `stepM` apart along `line`, from its first point to its last. */
export function samplePositions(line: readonly Coordinate[], stepM: number): Coordinate[] {
    const positions: Coordinate[] = [];
    let nextM = 0;
    line.slice(1).forEach((to, fromIndex) => {
        const from = line[fromIndex] ?? to;
        const lengthM = calculateDistanceM(from, to);
        for (; nextM < lengthM - ROUNDING_ERROR_M; nextM += stepM) {
            positions.push({
                lat: from.lat + ((to.lat - from.lat) * nextM) / lengthM,
                lng: from.lng + ((to.lng - from.lng) * nextM) / lengthM,
            });
        }
        nextM -= lengthM;
    });
    return [...positions, ...line.slice(-1)];
}

/** A linear congruential generator of numbers between 0 and 1, both excluded. */
function createRandom(seed: number): () => number {
    let state = Math.imul(seed, 0x9e3779b1);
    return () => {
        state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
        return (state + 0.5) / 2 ** 32;
    };
}

export interface Noise {
    /** The standard deviation on each axis. */
    deviationM: number;
    /** Between consecutive errors: 0 for independent noise, near 1 for a slow drift. */
    correlation: number;
    seed: number;
}

export function addNoise(positions: readonly Coordinate[], noise: Noise): Coordinate[] {
    const { deviationM, correlation, seed } = noise;
    const random = createRandom(seed);
    const drawErrorM = (): number =>
        deviationM * Math.sqrt(-2 * Math.log(random())) * Math.cos(2 * Math.PI * random());
    const advanceErrorM = (errorM: number): number =>
        correlation * errorM + Math.sqrt(1 - correlation ** 2) * drawErrorM();
    let error: Offset = [drawErrorM(), drawErrorM()];
    return positions.map((position) => {
        error = [advanceErrorM(error[0]), advanceErrorM(error[1])];
        return moveCoordinate(position, error);
    });
}
