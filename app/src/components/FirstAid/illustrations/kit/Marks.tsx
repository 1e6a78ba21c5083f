import type { ReactElement } from 'react';
import { Circle, G, Path, Rect, Text } from 'react-native-svg';

import { COLORS } from './colors';
import { calculateAngle, createTransform, interpolatePoint, type Point } from './geometry';
import { Stroke } from './Shape';

interface ArrowProps {
    from: Point;
    /** The control point of a curved arrow. */
    via?: Point;
    to: Point;
    width?: number;
}

/** A motion arrow, with a white casing that separates it from the figures. */
export function Arrow({
    from,
    to,
    via = interpolatePoint(from, to, 0.5),
    width = 3.5,
}: ArrowProps): ReactElement {
    const shaftPath = `M${from.join(' ')}Q${via.join(' ')} ${to.join(' ')}`;
    return (
        <G>
            <Stroke path={shaftPath} color={COLORS.cloth} width={width * 1.5} />
            <Path
                d="M-0.5-1.7L2.4 0L-0.5 1.7Z"
                transform={createTransform(to, calculateAngle(via, to), false, width)}
                fill={COLORS.arrow}
                stroke={COLORS.cloth}
                strokeWidth={0.25}
                strokeLinejoin="round"
            />
            <Stroke path={shaftPath} color={COLORS.arrow} width={width} />
        </G>
    );
}

/** Marks where to press or strike. */
export function Target({ center, radius }: { center: Point; radius: number }): ReactElement {
    return (
        <Circle
            cx={center[0]}
            cy={center[1]}
            r={radius}
            fill={COLORS.arrow}
            fillOpacity={0.3}
            stroke={COLORS.arrow}
            strokeWidth={radius / 7}
        />
    );
}

/** A count or a measurement, which needs no translation. */
export function Measure({
    center,
    text,
    size = 11,
}: {
    center: Point;
    text: string;
    size?: number;
}): ReactElement {
    const width = size * (text.length * 0.58 + 1.1);
    return (
        <G transform={createTransform(center)}>
            <Rect
                x={-width / 2}
                y={-size * 0.85}
                width={width}
                height={size * 1.7}
                rx={size * 0.85}
                fill={COLORS.cloth}
            />
            <Text
                y={size * 0.36}
                fontSize={size}
                fontWeight="bold"
                fontFamily="sans-serif"
                textAnchor="middle"
                fill={COLORS.outline}
            >
                {text}
            </Text>
        </G>
    );
}

/** Covers everything below `y`. */
export function Ground({ y }: { y: number }): ReactElement {
    return <Rect x={-200} y={y} width={700} height={200} fill={COLORS.ground} opacity={0.3} />;
}
