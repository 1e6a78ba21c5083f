/** A point of a plane whose y axis points down. */
export interface Point {
    x: number;
    y: number;
}

export interface Size {
    width: number;
    height: number;
}

export interface Box {
    left: number;
    top: number;
    right: number;
    bottom: number;
}

/** The box of an empty list overlaps nothing. */
export function calculateBoundingBox(points: readonly Point[]): Box {
    let left = Infinity;
    let top = Infinity;
    let right = -Infinity;
    let bottom = -Infinity;
    for (const { x, y } of points) {
        left = x < left ? x : left;
        right = x > right ? x : right;
        top = y < top ? y : top;
        bottom = y > bottom ? y : bottom;
    }
    return { left, top, right, bottom };
}

export function createBoxAround({ x, y }: Point, radius: number): Box {
    return { left: x - radius, top: y - radius, right: x + radius, bottom: y + radius };
}

/** A negative `margin` shrinks the box. */
export function expandBox({ left, top, right, bottom }: Box, margin: number): Box {
    return {
        left: left - margin,
        top: top - margin,
        right: right + margin,
        bottom: bottom + margin,
    };
}

export function doBoxesOverlap(first: Box, second: Box): boolean {
    return (
        first.left <= second.right &&
        second.left <= first.right &&
        first.top <= second.bottom &&
        second.top <= first.bottom
    );
}

export function doesBoxContain(outer: Box, inner: Box): boolean {
    return (
        outer.left <= inner.left &&
        outer.top <= inner.top &&
        inner.right <= outer.right &&
        inner.bottom <= outer.bottom
    );
}

/** Keeps both ends, and each point that is at least `minSpacing` from the last one kept. */
export function thinPoints(points: readonly Point[], minSpacing: number): Point[] {
    const minSquaredSpacing = minSpacing * minSpacing;
    const lastIndex = points.length - 1;
    let keptX = Infinity;
    let keptY = Infinity;
    return points.filter(({ x, y }, index) => {
        const squaredSpacing = (x - keptX) * (x - keptX) + (y - keptY) * (y - keptY);
        if (squaredSpacing < minSquaredSpacing && index < lastIndex) {
            return false;
        }
        keptX = x;
        keptY = y;
        return true;
    });
}

/** One bit for each side of `box` that `point` is beyond, as in Cohen–Sutherland clipping. */
function calculateOutcode({ x, y }: Point, box: Box): number {
    return (x < box.left ? 1 : x > box.right ? 2 : 0) | (y < box.top ? 4 : y > box.bottom ? 8 : 0);
}

/**
 * Drops each point that is beyond the same side of `box` as both of its neighbours. The part of a
 * line or of a filled ring inside `box` does not change.
 */
export function dropHiddenPoints(points: readonly Point[], box: Box): Point[] {
    const keptPoints: Point[] = [];
    let keptOutcode = 0;
    let candidate: Point | null = null;
    let candidateOutcode = 0;
    for (const point of points) {
        const outcode = calculateOutcode(point, box);
        if (candidate && (keptOutcode & candidateOutcode & outcode) === 0) {
            keptPoints.push(candidate);
            keptOutcode = candidateOutcode;
        }
        candidate = point;
        candidateOutcode = outcode;
    }
    if (candidate) {
        keptPoints.push(candidate);
    }
    return keptPoints;
}
