import type { Path, Position } from '../fields';
import { calculateDistanceM, type Coordinate } from './distance';

export function convertToCoordinate(position: Position): Coordinate {
    return { lat: position[1], lng: position[0] };
}

export function getPathLines(path: Path): Position[][] {
    return path.type === 'LineString' ? [path.coordinates] : path.coordinates;
}

export function calculateLineLengthM(line: readonly Coordinate[]): number {
    let lengthM = 0;
    let previous: Coordinate | undefined;
    for (const coordinate of line) {
        lengthM += previous ? calculateDistanceM(previous, coordinate) : 0;
        previous = coordinate;
    }
    return lengthM;
}

/** The gaps between the lines of a MultiLineString are not counted. */
export function calculatePathLengthM(path: Path): number {
    return getPathLines(path).reduce(
        (totalM, line) => totalM + calculateLineLengthM(line.map(convertToCoordinate)),
        0,
    );
}

/** Sums the climbs of an elevation series, ignoring changes smaller than `thresholdM` as noise. */
export function calculateAscentM(elevationsM: readonly number[], thresholdM: number): number {
    let ascentM = 0;
    let referenceM = elevationsM[0] ?? 0;
    for (const elevationM of elevationsM) {
        if (elevationM - referenceM >= thresholdM) {
            ascentM += elevationM - referenceM;
        }
        if (Math.abs(elevationM - referenceM) >= thresholdM) {
            referenceM = elevationM;
        }
    }
    return ascentM;
}
