import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { COLORS } from './colors';

/** Strokes behind the fill, so that overlapping subpaths share one outline. */
export function Shape({ path, color }: { path: string; color: string }): ReactElement {
    return (
        <G>
            <Path
                d={path}
                fill={color}
                stroke={COLORS.outline}
                strokeWidth={1.5}
                strokeLinejoin="round"
            />
            <Path d={path} fill={color} />
        </G>
    );
}

interface StrokeProps {
    path: string;
    color?: string;
    width?: number;
    isDashed?: boolean;
}

export function Stroke({
    path,
    color = COLORS.outline,
    width = 0.7,
    isDashed = false,
}: StrokeProps): ReactElement {
    return (
        <Path
            d={path}
            fill="none"
            stroke={color}
            strokeWidth={width}
            strokeLinecap="round"
            strokeLinejoin="round"
            strokeDasharray={isDashed ? [width * 2, width * 2.5] : undefined}
        />
    );
}
