import { getPathLines, type Path, type Position } from '@waypost/common';

/** About 0.1 m. */
const PATH_DECIMAL_COUNT = 6;

function roundTo(value: number, decimalCount: number): number {
    // Adding 0 turns -0 into the 0 that JSON stores.
    return Math.round(value * 10 ** decimalCount) / 10 ** decimalCount + 0;
}

export function roundPosition([lng, lat]: Position, decimalCount: number): Position {
    return [roundTo(lng, decimalCount), roundTo(lat, decimalCount)];
}

function compactLine(line: Position[]): Position[] {
    return line.map((position) => [
        ...roundPosition(position, PATH_DECIMAL_COUNT),
        ...position.slice(2, 3).map((elevationM) => roundTo(elevationM, 1)),
    ]);
}

/** Drops the digits that no map can show, and stores a single line as a LineString. */
export function compactPath(path: Path): Path {
    const lines = getPathLines(path).map(compactLine);
    return lines.length === 1
        ? { type: 'LineString', coordinates: lines.flat() }
        : { type: 'MultiLineString', coordinates: lines };
}
