import { BRAND_COLORS, type GuideDrawing } from '@waypost/common';

/** The brand colours and the tints that the drawings add. They are the same in both themes. */
export const ARTWORK_COLORS = {
    ...BRAND_COLORS,
    sky: '#CDEAF0',
    paleMint: '#DDF3EE',
    peach: '#FCDDC0',
    blush: '#F9CFD3',
    sea: '#5DB7C4',
    deepSea: '#3A93A6',
    farHill: '#9CCDB8',
    leaf: '#5C9A68',
    grass: '#B5D383',
    cream: '#FFF6E2',
    sand: '#EFD9A7',
    orange: '#E98A3C',
    salmon: '#F2947E',
    clay: '#BF5B3F',
    wood: '#8A5636',
    darkWood: '#573324',
    brick: '#A9B8B6',
    stone: '#7F9497',
};
export type ArtworkColor = keyof typeof ARTWORK_COLORS;

interface PathShape {
    path: string;
    color: ArtworkColor;
    /** Undefined for a filled path. */
    strokeWidth?: number;
}

interface ShapeGroup {
    children: Shape[];
    transform?: string;
    opacity?: number;
}

/** An array is painted in order, the first element at the back. */
export type Shape = PathShape | ShapeGroup | Shape[];

export function fillPath(color: ArtworkColor, path: string): Shape {
    return { color, path };
}

export function strokePath(color: ArtworkColor, strokeWidth: number, path: string): Shape {
    return { color, strokeWidth, path };
}

export function drawRect(
    color: ArtworkColor,
    x: number,
    y: number,
    width: number,
    height: number,
    radius = 0,
): Shape {
    const innerWidth = width - 2 * radius;
    const innerHeight = height - 2 * radius;
    return fillPath(
        color,
        `M${x + radius} ${y}h${innerWidth}q${radius} 0 ${radius} ${radius}` +
            `v${innerHeight}q0 ${radius} ${-radius} ${radius}` +
            `h${-innerWidth}q${-radius} 0 ${-radius} ${-radius}` +
            `v${-innerHeight}q0 ${-radius} ${radius} ${-radius}Z`,
    );
}

export function drawOval(
    color: ArtworkColor,
    x: number,
    y: number,
    radiusX: number,
    radiusY = radiusX,
): Shape {
    const arc = `a${radiusX} ${radiusY} 0 1 0`;
    return fillPath(color, `M${x - radiusX} ${y}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0Z`);
}

/** `points` is a path of moves only, such as `M10 20M14 22`. */
export function drawDots(color: ArtworkColor, diameter: number, points: string): Shape {
    return strokePath(color, diameter, points.replace(/M[^M]+/g, '$&h.01'));
}

/** Moves the origin of `shape` to (`x`, `y`). */
export function placeShape(shape: Shape, x: number, y: number, scale = 1, degrees = 0): Shape {
    return {
        children: [shape],
        transform: `translate(${x} ${y}) rotate(${degrees}) scale(${scale})`,
    };
}

export function repeatShape(shape: Shape, count: number, stepX: number, stepY = 0): Shape {
    return Array.from({ length: count }, (_, index) =>
        placeShape(shape, index * stepX, index * stepY),
    );
}

/** Returns `shape` together with its reflection in the vertical line at `axisX`. */
export function mirrorShape(shape: Shape, axisX = 80): Shape {
    return [shape, { children: [shape], transform: `matrix(-1 0 0 1 ${2 * axisX} 0)` }];
}

export function fadeShape(opacity: number, shape: Shape): Shape {
    return { children: [shape], opacity };
}

/** Each drawing is a function, so that only the drawings on screen are built. */
export type Drawings = Partial<Record<GuideDrawing, () => Shape>>;
