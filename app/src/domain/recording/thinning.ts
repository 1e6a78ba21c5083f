import { calculateLineLengthM, type Coordinate } from '@waypost/common';

import { sumBy } from './activityFigures';
import { calculateDetourM } from './activityRecord';

type Line<Point> = readonly Point[];

/**
 * Removes up to `maxRemovalCount` of the points that add least to the shape. Only every second
 * point is a candidate, so the neighbours that a detour was measured against stay.
 */
function removeStraightestPoints<Point extends Coordinate>(
    lines: readonly Line<Point>[],
    maxRemovalCount: number,
): Line<Point>[] {
    const candidates: { point: Point; detourM: number }[] = [];
    for (const line of lines) {
        for (let index = 1; index < line.length - 1; index += 2) {
            const [previous, point, next] = line.slice(index - 1, index + 2) as [
                Point,
                Point,
                Point,
            ];
            candidates.push({ point, detourM: calculateDetourM(previous, point, next) });
        }
    }
    // Sparing half of the candidates in each pass keeps the corners until last.
    const removedPoints = new Set(
        candidates
            .sort((first, second) => first.detourM - second.detourM)
            .slice(0, Math.min(maxRemovalCount, Math.ceil(candidates.length / 2)))
            .map(({ point }) => point),
    );
    return lines.map((line) => line.filter((point) => !removedPoints.has(point)));
}

function selectLongestLines<Point extends Coordinate>(
    lines: readonly Line<Point>[],
    maxLineCount: number,
): readonly Line<Point>[] {
    if (lines.length <= maxLineCount) {
        return lines;
    }
    const longestLines = new Set(
        lines
            .map((line) => ({ line, lengthM: calculateLineLengthM(line) }))
            .sort((first, second) => second.lengthM - first.lengthM)
            .slice(0, maxLineCount)
            .map(({ line }) => line),
    );
    return lines.filter((line) => longestLines.has(line));
}

/**
 * Reduces `lines` to at most `maxPointCount` points in total. Each line keeps both ends; when the
 * ends alone would exceed the limit, the shortest lines are left out.
 */
export function thinLines<Point extends Coordinate>(
    lines: readonly Line<Point>[],
    maxPointCount: number,
): readonly Line<Point>[] {
    let thinnedLines = selectLongestLines(lines, Math.floor(maxPointCount / 2));
    const countExcessPoints = (): number =>
        sumBy(thinnedLines, (line) => line.length) - maxPointCount;
    while (countExcessPoints() > 0) {
        thinnedLines = removeStraightestPoints(thinnedLines, countExcessPoints());
    }
    return thinnedLines;
}
