import { memo, type ReactElement, type ReactNode } from 'react';
import Svg, { G, Path, type NumberProp } from 'react-native-svg';

import { ARTWORK_COLORS, type Shape } from './kit';

function renderShape(shape: Shape, key: number): ReactNode {
    if (Array.isArray(shape)) {
        return shape.map(renderShape);
    }
    if ('children' in shape) {
        return (
            <G key={key} transform={shape.transform} opacity={shape.opacity}>
                {shape.children.map(renderShape)}
            </G>
        );
    }
    const color = ARTWORK_COLORS[shape.color];
    return shape.strokeWidth === undefined ? (
        <Path key={key} d={shape.path} fill={color} />
    ) : (
        <Path
            key={key}
            d={shape.path}
            fill="none"
            stroke={color}
            strokeWidth={shape.strokeWidth}
            strokeLinecap="round"
            strokeLinejoin="round"
        />
    );
}

interface ShapeCanvasProps {
    shape: Shape;
    viewBox: string;
    width: NumberProp;
    height: NumberProp;
}

/** Paints `shape` so that `viewBox` covers the canvas. Screen readers skip it. */
export const ShapeCanvas = memo(function ShapeCanvas({
    shape,
    ...svgProps
}: ShapeCanvasProps): ReactElement {
    return (
        <Svg aria-hidden preserveAspectRatio="xMidYMid slice" {...svgProps}>
            {renderShape(shape, 0)}
        </Svg>
    );
});
