import type { Coordinate } from '@waypost/common';
import { memo, type ReactElement } from 'react';
import { G, Path, Text, type GProps } from 'react-native-svg';

import { PEAK_FONT_SIZE, PEAK_TEXT_OFFSET, placePeakLabels } from '../../domain/map/peakLabels';
import { thinPoints } from '../../domain/map/plane';
import type { Terrain } from '../../domain/map/terrain';
import { projectToScreen, type Viewport } from '../../domain/map/viewport';
import { FONT_FAMILY, useTheme } from '../../theme';

/** A triangle around the origin. */
const SUMMIT_PATH = 'M0 -4L4.5 4H-4.5Z';
const BASELINE_OFFSET = 4;
const OBSTACLE_SPACING_PT = 6;

interface PeakLabelsProps {
    terrain: Terrain;
    viewport: Viewport;
    topInset: number;
    /** The coordinates that labels avoid. A change alone does not move the labels. */
    listObstacles: () => Coordinate[];
}

export const PeakLabels = memo(
    function PeakLabels({
        terrain,
        viewport,
        topInset,
        listObstacles,
    }: PeakLabelsProps): ReactElement {
        const { colors } = useTheme();
        const obstacles = thinPoints(
            listObstacles().map((coordinate) => projectToScreen(coordinate, viewport)),
            OBSTACLE_SPACING_PT,
        );
        // react-native-svg has no `paint-order`, so the halo is a separate pass.
        const passes: GProps[] = [
            { fill: colors.land, stroke: colors.land, strokeWidth: 2.5, strokeOpacity: 0.8 },
            { fill: colors.text, fillOpacity: 0.8 },
        ];
        return (
            <G strokeLinejoin="round">
                {placePeakLabels(terrain.peaks, viewport, obstacles, topInset).map(
                    ({ name, point, side }) =>
                        passes.map((paint, passIndex) => (
                            <G
                                key={`${point.x},${point.y},${passIndex}`}
                                transform={`translate(${point.x} ${point.y})`}
                                {...paint}
                            >
                                <Path d={SUMMIT_PATH} />
                                <Text
                                    x={side === 'right' ? PEAK_TEXT_OFFSET : -PEAK_TEXT_OFFSET}
                                    y={BASELINE_OFFSET}
                                    textAnchor={side === 'right' ? 'start' : 'end'}
                                    fontFamily={FONT_FAMILY}
                                    fontSize={PEAK_FONT_SIZE}
                                >
                                    {name}
                                </Text>
                            </G>
                        )),
                )}
            </G>
        );
    },
    (previous, next) => previous.terrain === next.terrain && previous.viewport === next.viewport,
);
