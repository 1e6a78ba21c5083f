import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import { createSegmentPath, createTransform, type Point } from './geometry';
import { Shape, Stroke } from './Shape';

export type HandPose = 'open' | 'edge' | 'fist' | 'twoFingers' | 'thumbOut';

export interface HandShape {
    pose: HandPose;
    /** The direction of the fingers. */
    angle?: number;
    /** Moves the thumb from the anticlockwise side of the fingers to the clockwise side. */
    isFlipped?: boolean;
}

const PALM = 'M0-3.6L4-5H11V5H4L0 3.6Z';
const FINGER_OFFSETS = [-3.75, -1.25, 1.25, 3.75];

function createFingersPath(tipPositions: number[]): string {
    return FINGER_OFFSETS.map((y, index) =>
        createSegmentPath([9, y], [tipPositions[index] ?? 0, y], 1.25, 1.2),
    ).join('');
}

function createThumbPath(tip: Point): string {
    return createSegmentPath([3.5, -2.5], tip, 2.3, 1.4);
}

/** Each hand has its wrist at the origin and points along the x axis. */
const PATHS: Record<HandPose, { outline: string; creases: string }> = {
    open: {
        outline: PALM + createFingersPath([18, 19.5, 18.5, 16]) + createThumbPath([10.5, -8]),
        creases: 'M12-2.5H18M12 0H18.5M12 2.5H16.5',
    },
    edge: {
        outline:
            createSegmentPath([1, 0], [10, 0], 3.8, 2.8) +
            createSegmentPath([10, 0], [19, 1], 2.8, 1.5),
        creases: 'M4 0.5Q8 0 11.5 2',
    },
    fist: {
        outline: PALM + createFingersPath([12, 12.5, 12, 11.5]) + createThumbPath([9, -5.5]),
        creases: 'M9-2.5H13M9 0H13M9 2.5H12.5M5.5-3.5L10-4',
    },
    twoFingers: {
        outline: PALM + createFingersPath([19, 19.5, 12, 11.5]) + createThumbPath([9, -5.5]),
        creases: 'M12-2.5H19M9.5 0H13M9.5 2.5H12.5',
    },
    thumbOut: {
        outline:
            PALM +
            createFingersPath([14, 15, 14, 13]) +
            createSegmentPath([4, -2.5], [10, -14], 2.8, 1.7),
        creases: 'M11-2.5H14.5M11 0H15M11 2.5H14',
    },
};

export function Hand({
    wrist,
    color,
    pose,
    angle,
    isFlipped,
}: HandShape & { wrist: Point; color: string }): ReactElement {
    return (
        <G transform={createTransform(wrist, angle, isFlipped)}>
            <Shape path={PATHS[pose].outline} color={color} />
            <Stroke path={PATHS[pose].creases} width={0.5} />
        </G>
    );
}
