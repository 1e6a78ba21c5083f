import { convertToCoordinate, getPathLines, type Coordinate, type Path } from '@waypost/common';

import { memoizeByReference } from '../memoizeByReference';

export type Line = readonly Coordinate[];

const CHUNK_SEGMENT_COUNT = 200;

export const convertPathToLines = memoizeByReference((path: Path): Line[] =>
    getPathLines(path).map((line) => line.map(convertToCoordinate)),
);

/** The schema of a path guarantees a first position. */
export function getPathStart(path: Path): Coordinate {
    const position = getPathLines(path)[0]?.[0];
    if (!position) {
        throw new RangeError(`path must have a position, received ${JSON.stringify(path)}`);
    }
    return convertToCoordinate(position);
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
