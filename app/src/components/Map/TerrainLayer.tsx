import { memo, type ReactElement } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { PATH_UNITS_PER_POINT } from '../../domain/map/svgPath';
import { createTerrainPaths, type Terrain } from '../../domain/map/terrain';
import type { Viewport } from '../../domain/map/viewport';
import { useTheme } from '../../theme';

export const PATH_TRANSFORM = `scale(${1 / PATH_UNITS_PER_POINT})`;

/** Contour bands are translucent, so the ground darkens with each 50 m of height. */
const CONTOUR_FILL_OPACITY = { light: 0.1, dark: 0.085 };
/** Land and sea are close in the dark theme, so the shore gets a clearer line. */
const SHORE_OPACITY = 0.6;
/** Further out, contour lines would merge into a blur. */
const MIN_CONTOUR_LINE_ZOOM = 11.5;

interface TerrainLayerProps {
    terrain: Terrain;
    viewport: Viewport;
}

/** An SVG of its own, because a change to any element repaints the whole of its SVG. */
export const TerrainLayer = memo(function TerrainLayer({
    terrain,
    viewport,
}: TerrainLayerProps): ReactElement {
    const { colors, isDark } = useTheme();
    const { width, height, zoom } = viewport;
    const outline = {
        stroke: colors.contour,
        strokeOpacity: 0.25,
        strokeWidth: PATH_UNITS_PER_POINT / 2,
    };
    const paints = {
        land: { ...outline, strokeOpacity: SHORE_OPACITY, fill: colors.land },
        water: { ...outline, strokeOpacity: SHORE_OPACITY, fill: colors.sea },
        contour: {
            ...outline,
            fill: colors.contour,
            fillOpacity: CONTOUR_FILL_OPACITY[isDark ? 'dark' : 'light'],
            stroke: zoom >= MIN_CONTOUR_LINE_ZOOM ? colors.contour : 'none',
        },
    };
    return (
        <Svg width={width} height={height}>
            <Rect width={width} height={height} fill={colors.sea} />
            <G transform={PATH_TRANSFORM}>
                {createTerrainPaths(terrain, viewport).map(({ key, kind, pathData }) => (
                    <Path key={key} d={pathData} fillRule="evenodd" {...paints[kind]} />
                ))}
            </G>
        </Svg>
    );
});
