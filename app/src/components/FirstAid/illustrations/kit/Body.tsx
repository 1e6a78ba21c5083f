import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { COLORS, type Outfit } from './colors';
import {
    calculateAngle,
    calculateLength,
    createSegmentPath,
    createTransform,
    interpolatePoint,
    type Point,
} from './geometry';
import { Hand, type HandShape } from './Hand';
import { Shape, Stroke } from './Shape';

interface ArmProps {
    outfit: Outfit;
    shoulder: Point;
    elbow: Point;
    wrist: Point;
    hand?: HandShape;
}

export function Arm({ outfit, shoulder, elbow, wrist, hand }: ArmProps): ReactElement {
    const forearmPath = createSegmentPath(elbow, wrist, 5.2, 3.5);
    const sleeveLength = calculateLength(shoulder, elbow) * 0.55;
    return (
        <G>
            <Shape
                color={outfit.skin}
                path={createSegmentPath(shoulder, elbow, 6.2, 5) + forearmPath}
            />
            {hand && (
                <Hand
                    wrist={wrist}
                    color={outfit.skin}
                    angle={calculateAngle(elbow, wrist)}
                    {...hand}
                />
            )}
            {/* Hides the hand's outline at the wrist. */}
            <Circle cx={wrist[0]} cy={wrist[1]} r={3.4} fill={outfit.skin} />
            <G transform={createTransform(shoulder, calculateAngle(shoulder, elbow))}>
                <Path
                    d={`M0-7.2L${sleeveLength}-6.5V6.5L0 7.2A7.2 7.2 0 0 1 0-7.2Z`}
                    fill={outfit.shirt}
                />
                <Stroke path={`M0-7.5L${sleeveLength}-6.8V6.8L0 7.5`} />
            </G>
        </G>
    );
}

interface LegProps {
    outfit: Outfit;
    hip: Point;
    knee: Point;
    ankle: Point;
    /** The direction of the toes. Defaults to a right angle with the shin, anticlockwise. */
    footAngle?: number;
    isFootFlipped?: boolean;
}

export function Leg({
    outfit,
    hip,
    knee,
    ankle,
    footAngle,
    isFootFlipped,
}: LegProps): ReactElement {
    return (
        <G>
            <G
                transform={createTransform(
                    ankle,
                    footAngle ?? calculateAngle(knee, ankle) - 90,
                    isFootFlipped,
                )}
            >
                <Shape color={COLORS.shoe} path="M-5 0H5L9 4C14 5 18 6 18 10H-6Z" />
                <Stroke path="M-5.7 8H17.5" width={0.5} />
            </G>
            <Shape
                color={outfit.trousers}
                path={
                    createSegmentPath(hip, knee, 10.5, 7.5) +
                    createSegmentPath(knee, interpolatePoint(knee, ankle, 0.95), 7.5, 5)
                }
            />
        </G>
    );
}

interface TorsoProps {
    outfit: Outfit;
    /** The midpoints of the shoulders and of the hips. */
    shoulders: Point;
    hips: Point;
    view: 'front' | 'profile';
}

/** The torso runs along the x axis from the shoulders, and a profile's chest is at negative y. */
function createTorsoPath(view: TorsoProps['view'], length: number): string {
    const waist = length * 0.7;
    return view === 'front'
        ? `M-9-6C-7-14-7-22 2-23C16-20 ${waist - 8}-17 ${waist}-17L${length}-19Q${length + 3} 0 ${length} 19L${waist} 17C${waist - 8} 17 16 20 2 23C-7 22-7 14-9 6Q-2 0-9-6Z`
        : `M-7-6C0-12 8-15 18-14.5S${waist} -11.5 ${length}-12Q${length + 2} 0 ${length} 12C${waist} 10 24 13 12 13C2 13-6 11-9 5Z`;
}

export function Torso({ outfit, shoulders, hips, view }: TorsoProps): ReactElement {
    return (
        <G transform={createTransform(shoulders, calculateAngle(shoulders, hips))}>
            <Shape color={outfit.skin} path={createSegmentPath([-17, 0], [-3, 0], 4.8, 5.5)} />
            <Shape
                color={outfit.shirt}
                path={createTorsoPath(view, calculateLength(shoulders, hips))}
            />
        </G>
    );
}
