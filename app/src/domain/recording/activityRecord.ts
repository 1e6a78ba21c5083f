import { calculateDistanceM, type Coordinate, type GpxPoint, type Path } from '@waypost/common';

import { SECOND_MS } from '../time';

export const ACTIVITY_KINDS = ['hike', 'ride'] as const;
export type ActivityKind = (typeof ACTIVITY_KINDS)[number];

/** A shorter activity is saved only after a question. */
export const MIN_RECORD_DISTANCE_M = 50;
export const MAX_RECORD_POINT_COUNT = 20_000;
export const KMH_PER_MPS = 3.6;

/** The trail or cycle route that an activity follows. */
export interface ActivityRoute {
    id: string;
    name: string;
    path: Path;
}

export type TrackPoint = GpxPoint;
/** The points between two breaks in a recording. */
export type TrackSegment = readonly TrackPoint[];

export interface ActivityFigures {
    distanceM: number;
    movingTimeS: number;
    avgSpeedKmh: number;
    maxSpeedKmh: number;
    /** Null when the phone reported no altitudes. */
    ascentM: number | null;
}

/** An activity without its points. */
export interface ActivitySummary extends ActivityFigures {
    id: string;
    kind: ActivityKind;
    trailId: string | null;
    routeName: string | null;
    startedAt: string;
    endedAt: string;
    /** The phone's time zone at `startedAt`. */
    utcOffsetMinutes: number;
    /** Excludes pauses. */
    durationS: number;
    /** Null for a ride, and without the motion permission. */
    steps: number | null;
    isStepCountPartial: boolean;
    /** A few points of each segment, for thumbnails. */
    outline: Coordinate[][];
}

export interface ActivityTrack {
    points: TrackPoint[];
    /** The index in `points` at which each segment starts. */
    segmentStartIndexes: number[];
}

export type ActivityRecord = ActivitySummary & ActivityTrack;

export function joinSegments(segments: readonly TrackSegment[]): ActivityTrack {
    const segmentStartIndexes: number[] = [];
    let pointCount = 0;
    for (const segment of segments) {
        segmentStartIndexes.push(pointCount);
        pointCount += segment.length;
    }
    return { points: segments.flat(), segmentStartIndexes };
}

export function splitSegments({ points, segmentStartIndexes }: ActivityTrack): TrackSegment[] {
    return segmentStartIndexes.map((startIndex, segmentIndex) =>
        points.slice(startIndex, segmentStartIndexes[segmentIndex + 1]),
    );
}

/** `to.t` must be later than `from.t`. */
export function calculateSpeedMps(from: TrackPoint, to: TrackPoint): number {
    return (calculateDistanceM(from, to) * SECOND_MS) / (to.t - from.t);
}

/** How much shorter a line becomes without `point`. */
export function calculateDetourM(
    previous: Coordinate,
    point: Coordinate,
    next: Coordinate,
): number {
    return (
        calculateDistanceM(previous, point) +
        calculateDistanceM(point, next) -
        calculateDistanceM(previous, next)
    );
}
