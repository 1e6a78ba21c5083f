import {
    calculateBearingDegrees,
    RADIANS_PER_DEGREE,
    type Attraction,
    type Coordinate,
} from '@waypost/common';

import { groupByLocation, sortByRank } from '../guide/attractions';
import { sortByDistance } from '../sortByDistance';
import { calculateTurnDegrees } from './heading';
import { FRAME_SIZE, type CameraFacing } from './photoFrame';

/** Across the short side of a 26 mm-equivalent lens. The camera module does not report its own. */
const FIELD_OF_VIEW_DEGREES = 53;
export const MAX_LABEL_DISTANCE_M = 10_000;
/** Closer than this, the position's error decides the bearing. */
const MIN_LABEL_DISTANCE_M = 30;
const MAX_LABEL_COUNT = 4;

export interface NearbyAttraction {
    attraction: Attraction;
    distanceM: number;
    bearingDegrees: number;
}

export interface DirectionLabel extends NearbyAttraction {
    /** In frame units. */
    x: number;
}

export interface CameraPose {
    /** The back camera's bearing, whichever camera is in use. */
    headingDegrees: number;
    facing: CameraFacing;
}

/** One attraction for each location, nearest first. Dishes are not landmarks, so they are omitted. */
export function listNearbyAttractions(
    position: Coordinate,
    attractions: readonly Attraction[],
): NearbyAttraction[] {
    const landmarks = sortByRank(attractions.filter(({ list }) => list !== 'food'));
    return sortByDistance(
        position,
        groupByLocation(landmarks).map(([first]) => first),
    )
        .filter(
            ({ distanceM }) =>
                distanceM >= MIN_LABEL_DISTANCE_M && distanceM <= MAX_LABEL_DISTANCE_M,
        )
        .map(({ item, distanceM }) => ({
            attraction: item,
            distanceM,
            bearingDegrees: calculateBearingDegrees(position, item),
        }));
}

export function getLensHeading({ headingDegrees, facing }: CameraPose): number {
    return facing === 'back' ? headingDegrees : (headingDegrees + 180) % 360;
}

/** Returns the x of a bearing in frame units, or null when it is out of view. */
export function projectBearing(bearingDegrees: number, pose: CameraPose): number | null {
    const turnDegrees = calculateTurnDegrees(getLensHeading(pose), bearingDegrees);
    const halfViewDegrees = FIELD_OF_VIEW_DEGREES / 2;
    if (Math.abs(turnDegrees) > halfViewDegrees) {
        return null;
    }
    const offset =
        Math.tan(turnDegrees * RADIANS_PER_DEGREE) / Math.tan(halfViewDegrees * RADIANS_PER_DEGREE);
    // The front camera's picture is mirrored.
    return (FRAME_SIZE.width / 2) * (1 + (pose.facing === 'back' ? offset : -offset));
}

export function listDirectionLabels(
    nearbyAttractions: readonly NearbyAttraction[],
    pose: CameraPose,
): DirectionLabel[] {
    return nearbyAttractions
        .flatMap((nearby) => {
            const x = projectBearing(nearby.bearingDegrees, pose);
            return x === null ? [] : [{ ...nearby, x }];
        })
        .slice(0, MAX_LABEL_COUNT);
}
