import { calculateDistanceM, convertToCoordinate, type Path } from '@waypost/common';

export type Waypoint = [lng: number, lat: number, elevationM: number];

const MAX_SEGMENT_LENGTH_M = 60;
const MAX_OFFSET_M = 70;

/** A repeatable value from -1 to 1 for a position. */
function getNoise([lng, lat]: Waypoint): number {
    return Math.sin(lng * 129_898 + lat * 782_330);
}

/** Returns the positions after `start` up to `end`, bending the line at each midpoint. */
function subdivideSegment(start: Waypoint, end: Waypoint, curvature: number): Waypoint[] {
    const lengthM = calculateDistanceM(convertToCoordinate(start), convertToCoordinate(end));
    if (lengthM <= MAX_SEGMENT_LENGTH_M) {
        return [end];
    }
    const [lngDelta, latDelta] = [end[0] - start[0], end[1] - start[1]];
    const straightMidpoint: Waypoint = [start[0] + lngDelta / 2, start[1] + latDelta / 2, 0];
    const offset = getNoise(straightMidpoint) * Math.min(curvature, MAX_OFFSET_M / lengthM);
    const midpoint: Waypoint = [
        Number((straightMidpoint[0] - latDelta * offset).toFixed(6)),
        Number((straightMidpoint[1] + lngDelta * offset).toFixed(6)),
        Math.max(1, Math.round((start[2] + end[2]) / 2 + offset * lengthM * curvature)),
    ];
    return [
        ...subdivideSegment(start, midpoint, curvature),
        ...subdivideSegment(midpoint, end, curvature),
    ];
}

/**
 * Joins `waypoints` with invented bends, so the line is not fit for navigation. `curvature` is the
 * largest sideways offset as a share of a segment's length.
 */
export function createWindingPath(waypoints: Waypoint[], curvature: number): Path {
    const coordinates = waypoints.flatMap((waypoint, index) => {
        const previous = waypoints[index - 1];
        return previous ? subdivideSegment(previous, waypoint, curvature) : [waypoint];
    });
    return { type: 'LineString', coordinates };
}
