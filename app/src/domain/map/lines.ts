import { convertToCoordinate, getPathLines, type Coordinate, type Path } from '@waypost/common';

import { memoizeByReference } from '../memoizeByReference';

export type Line = readonly Coordinate[];

const CHUNK_SEGMENT_COUNT = 200;

export const convertPathToLines = memoizeByReference((path: Path): Line[] =>
    getPathLines(path).map((line) => line.map(convertToCoordinate)),
);

/** The vertex at `fraction` (0 to 1) of the way through the path's vertices. */
function getPathVertex(path: Path, fraction: number): Coordinate {
    const positions = path.type === 'LineString' ? path.coordinates : path.coordinates.flat();
    const position = positions[Math.round(fraction * (positions.length - 1))];
    if (!position) {
        throw new RangeError(`path must have a position, received ${JSON.stringify(path)}`);
    }
    return convertToCoordinate(position);
}

export function getPathStart(path: Path): Coordinate {
    return getPathVertex(path, 0);
}

/** Where a route's pin goes. Routes often share a start, but seldom a middle. */
export function getPathMidpoint(path: Path): Coordinate {
    return getPathVertex(path, 0.5);
}

export function getPathFinish(path: Path): Coordinate {
    return getPathVertex(path, 1);
}

const chunksByFirstPoint = new WeakMap<Coordinate, Line>();

/**
 * Splits a growing line into chunks that share their end points. A chunk with the same point
 * objects at both ends is the same array as in the previous call, so the map redraws only the last.
 */
export function splitIntoChunks(line: Line): Line[] {
    const chunks: Line[] = [];
    for (let startIndex = 0; startIndex < line.length - 1; startIndex += CHUNK_SEGMENT_COUNT) {
        const endIndex = Math.min(startIndex + CHUNK_SEGMENT_COUNT, line.length - 1);
        const firstPoint = line[startIndex] as Coordinate;
        let chunk = chunksByFirstPoint.get(firstPoint);
        if (chunk?.length !== endIndex - startIndex + 1 || chunk.at(-1) !== line[endIndex]) {
            chunk = line.slice(startIndex, endIndex + 1);
            chunksByFirstPoint.set(firstPoint, chunk);
        }
        chunks.push(chunk);
    }
    return chunks;
}
