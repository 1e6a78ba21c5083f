import type { Coordinate, Path, Position } from '@waypost/common';

/** About 10 cm. */
const DEGREE_DECIMAL_COUNT = 6;

export type Lines = Position[][];

export interface PointAddress {
    lineIndex: number;
    pointIndex: number;
}

export function roundDegrees(degrees: number): number {
    return Number(degrees.toFixed(DEGREE_DECIMAL_COUNT));
}

export function createPosition({ lat, lng }: Coordinate, elevationM?: number): Position {
    const position: Position = [roundDegrees(lng), roundDegrees(lat)];
    return elevationM === undefined ? position : [...position, elevationM];
}

function replaceLine(lines: Lines, lineIndex: number, line: Position[]): Lines {
    return lines.toSpliced(lineIndex, 1, line).filter(({ length }) => length > 0);
}

/**
 * Inserts a point so that it has `address`; one past the last line starts a new line. The point
 * takes its neighbours' mean elevation, so that a correction does not erase the route's ascent.
 */
export function insertPoint(lines: Lines, address: PointAddress, coordinate: Coordinate): Lines {
    const { lineIndex, pointIndex } = address;
    const line = lines[lineIndex] ?? [];
    const beforeM = (line[pointIndex - 1] ?? line[0] ?? lines.at(-1)?.at(-1))?.[2];
    const afterM = line[pointIndex]?.[2] ?? beforeM;
    const elevationM =
        beforeM === undefined || afterM === undefined
            ? undefined
            : Math.round((beforeM + afterM) / 2);
    const position = createPosition(coordinate, elevationM);
    return replaceLine(lines, lineIndex, line.toSpliced(pointIndex, 0, position));
}

/** The point keeps its elevation. */
export function movePoint(lines: Lines, address: PointAddress, coordinate: Coordinate): Lines {
    const line = lines[address.lineIndex] ?? [];
    const position = createPosition(coordinate, line[address.pointIndex]?.[2]);
    return replaceLine(lines, address.lineIndex, line.with(address.pointIndex, position));
}

export function removePoint(lines: Lines, { lineIndex, pointIndex }: PointAddress): Lines {
    return replaceLine(lines, lineIndex, (lines[lineIndex] ?? []).toSpliced(pointIndex, 1));
}

export function reverseLines(lines: Lines): Lines {
    return lines.map((line) => line.toReversed()).toReversed();
}

/** Null when there are no lines. */
export function createPath(lines: Lines): Path | null {
    const [firstLine, ...otherLines] = lines;
    if (!firstLine) {
        return null;
    }
    return otherLines.length === 0
        ? { type: 'LineString', coordinates: firstLine }
        : { type: 'MultiLineString', coordinates: lines };
}
