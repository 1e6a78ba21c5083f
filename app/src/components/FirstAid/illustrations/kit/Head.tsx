import type { ReactElement } from 'react';
import { Circle, G } from 'react-native-svg';

import { CASUALTY, COLORS, type Outfit } from './colors';
import { createTransform, type Point } from './geometry';
import { Shape, Stroke } from './Shape';

interface HeadProps {
    outfit: Outfit;
    center: Point;
    /** At 0 the head is upright, and a profile faces right. */
    angle?: number;
    view: 'profile' | 'front' | 'back';
}

const EARS = 'M-10-2c-4-1-4 6 0 6ZM10-2v6c4 0 4-7 0-6Z';
const FACE = 'M0-13C7-13 10.5-8 10.5-1C10.5 7 6 13.5 0 13.5S-10.5 7-10.5-1C-10.5-8-7-13 0-13Z';

function Profile({ outfit }: { outfit: Outfit }): ReactElement {
    return (
        <G>
            <Shape
                color={outfit.skin}
                path="M0-13C7-13 11-9 11-3L11 -1L14 4L11.3 5.2L11.5 8C11.5 12 10 14 7 14C3 14-1 12-4 9C-9 8-12 4-12-2C-12-9-7-13 0-13Z"
            />
            <Shape
                color={COLORS.hair}
                path="M10.5-7C10-13 4-15-1-14.5C-9-14-13.5-8-13-1C-12.5 4-10 7-7 8L-4 0L0 0L2-6C5-6 8-6 10.5-7Z"
            />
            <Shape color={outfit.skin} path="M-1 0C-2-2-5-1.5-5 1.5S-2 6-1 4Z" />
            <Stroke path="M8 8.5H11.3" />
            {outfit === CASUALTY ? (
                <Stroke path="M5.5-0.5q1.7 1.5 3.4 0" />
            ) : (
                <Circle cx={7.5} cy={-0.5} r={1} fill={COLORS.outline} />
            )}
        </G>
    );
}

function Face({ outfit }: { outfit: Outfit }): ReactElement {
    return (
        <G>
            <Shape color={outfit.skin} path={EARS + FACE} />
            <Shape
                color={COLORS.hair}
                path="M-10.5-1C-13-10-7-15 0-15S13-10 10.5-1L8-6C3-5-3-6-6-8Z"
            />
            <Stroke path="M-1 5.5q1 0.8 2 0M-2.3 9H2.3" />
            {outfit === CASUALTY ? (
                <Stroke path="M-6.3 1q1.8 1.6 3.6 0M2.7 1q1.8 1.6 3.6 0" />
            ) : (
                <Stroke path="M-4.3 1v0.4M4.3 1v0.4" width={2} />
            )}
        </G>
    );
}

export function Head({ outfit, center, angle = 0, view }: HeadProps): ReactElement {
    return (
        <G transform={createTransform(center, angle)}>
            {view === 'profile' && <Profile outfit={outfit} />}
            {view === 'front' && <Face outfit={outfit} />}
            {view === 'back' && (
                <G>
                    <Shape color={outfit.skin} path={EARS} />
                    <Shape color={COLORS.hair} path="M0-13a11 12 0 0 1 0 24a11 12 0 0 1 0-24Z" />
                </G>
            )}
        </G>
    );
}
