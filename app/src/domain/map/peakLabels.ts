import { createBoxAround, doBoxesOverlap, doesBoxContain, expandBox } from './plane';
import type { Box, Point } from './plane';
import type { Peak } from './terrain';
import { convertWorldToScreen, type Viewport } from './viewport';

export interface PeakLabel {
    name: string;
    /** The summit, in screen points. */
    point: Point;
    /** The side of the summit that the name is on. */
    side: 'left' | 'right';
    box: Box;
}

export const PEAK_FONT_SIZE = 11;
/** The distance from the summit to the start of its name. */
export const PEAK_TEXT_OFFSET = 8;

/** Further out, a name would cover a whole district. */
const MIN_LABEL_ZOOM = 11;
const LABEL_SPACING_PT = 14;
const EDGE_MARGIN_PT = 4;
/** One label for each square of this side keeps the map legible. */
const SQUARE_SIDE_PER_LABEL_PT = 160;
/** A route over the summit touches the symbol. More obstacles mean that it runs through the name. */
const MAX_OBSTACLE_COUNT = 4;
const FIRST_IDEOGRAPH = '\u2E80';

/** SVG text cannot be measured before it is drawn. An ideograph is 1 em wide, a letter about 0.55. */
function estimateTextWidth(text: string): number {
    const widthEm = [...text].reduce(
        (totalEm, character) => totalEm + (character >= FIRST_IDEOGRAPH ? 1 : 0.55),
        0,
    );
    return widthEm * PEAK_FONT_SIZE;
}

function listPlacements(name: string, point: Point): PeakLabel[] {
    const symbolBox = createBoxAround(point, PEAK_FONT_SIZE / 2 + 1);
    const length = PEAK_TEXT_OFFSET + estimateTextWidth(name);
    return [
        { name, point, side: 'right', box: { ...symbolBox, right: point.x + length } },
        { name, point, side: 'left', box: { ...symbolBox, left: point.x - length } },
    ];
}

/**
 * Labels the highest visible peaks. Labels overlap neither each other nor the edge of the view,
 * and each takes the side that covers fewer `obstacles` (screen points, such as those of a route).
 */
export function placePeakLabels(
    peaks: readonly Peak[],
    viewport: Viewport,
    obstacles: readonly Point[] = [],
    topInset = 0,
): PeakLabel[] {
    const { width, height, zoom } = viewport;
    if (zoom < MIN_LABEL_ZOOM) {
        return [];
    }
    const viewBox = expandBox(
        { left: 0, top: topInset, right: width, bottom: height },
        -EDGE_MARGIN_PT,
    );
    const maxLabelCount = Math.ceil((width * height) / SQUARE_SIDE_PER_LABEL_PT ** 2);
    const obstacleBoxes = obstacles.map((point) => createBoxAround(point, EDGE_MARGIN_PT));
    const labels: PeakLabel[] = [];

    function hasRoom({ box }: PeakLabel): boolean {
        const spacedBox = expandBox(box, LABEL_SPACING_PT);
        return (
            doesBoxContain(viewBox, box) &&
            !labels.some((label) => doBoxesOverlap(label.box, spacedBox))
        );
    }

    function countObstacles({ box }: PeakLabel): number {
        return obstacleBoxes.filter((obstacleBox) => doBoxesOverlap(obstacleBox, box)).length;
    }

    for (const { name, point } of peaks) {
        if (labels.length === maxLabelCount) {
            break;
        }
        const [label] = listPlacements(name, convertWorldToScreen(point, viewport))
            .filter((label) => hasRoom(label) && countObstacles(label) <= MAX_OBSTACLE_COUNT)
            .sort((first, second) => countObstacles(first) - countObstacles(second));
        if (label) {
            labels.push(label);
        }
    }
    return labels;
}
