import type { Coordinate } from '@waypost/common';

import { dropHiddenPoints, expandBox, thinPoints, type Box, type Point } from './plane';
import { calculateScale, calculateWorldBox, projectToWorld, type Viewport } from './viewport';

/** Paths use integers in a finer unit, because Hermes formats fractions several times slower. */
export const PATH_UNITS_PER_POINT = 8;

/** Wider than any stroke, so that the shortcuts which clipping creates stay invisible. */
const CLIP_MARGIN_PT = 16;
const LINE_SPACING_PT = 1.5;

/** In world units. */
export function calculateClipBox(viewport: Viewport): Box {
    return expandBox(calculateWorldBox(viewport), CLIP_MARGIN_PT / calculateScale(viewport.zoom));
}

/** Returns a function that formats world points as one SVG subpath, in path units. */
export function createPathFormatter(viewport: Viewport): (points: readonly Point[]) => string {
    const { left, top } = calculateWorldBox(viewport);
    const scale = calculateScale(viewport.zoom) * PATH_UNITS_PER_POINT;
    return (points) => {
        const values: number[] = [];
        for (const { x, y } of points) {
            values.push(Math.round((x - left) * scale), Math.round((y - top) * scale));
        }
        return points.length < 2 ? '' : `M${values.join(' ')}`;
    };
}

/** The SVG path data of a line, without detail that `viewport` cannot show. */
export function createLinePath(line: readonly Coordinate[], viewport: Viewport): string {
    const points = thinPoints(
        line.map(projectToWorld),
        LINE_SPACING_PT / calculateScale(viewport.zoom),
    );
    return createPathFormatter(viewport)(dropHiddenPoints(points, calculateClipBox(viewport)));
}
