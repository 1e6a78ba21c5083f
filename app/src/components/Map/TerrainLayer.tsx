import { memo, useId, type ReactElement } from 'react';
import Svg, { Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { PATH_UNITS_PER_POINT } from '../../domain/map/svgPath';
import { calculateMainlandEdgeY, createTerrainPaths, type Terrain } from '../../domain/map/terrain';
import type { Viewport } from '../../domain/map/viewport';
import { useTheme } from '../../theme';

export const PATH_TRANSFORM = `scale(${1 / PATH_UNITS_PER_POINT})`;

/** Contour bands are translucent, so the ground darkens with each 50 m of height. */
const CONTOUR_FILL_OPACITY = { light: 0.1, dark: 0.085 };
/** Land and sea are close in the dark theme, so the shore gets a clearer line. */
const SHORE_OPACITY = 0.6;
/** Further out, contour lines would merge into a blur. */
const MIN_CONTOUR_LINE_ZOOM = 11.5;
const MAINLAND_FADE_PT = 16;

interface TerrainLayerProps {
    terrain: Terrain;
    viewport: Viewport;
}

/** Plain land north of the data, which fades into the drawing so that the cut is not a shore. */
function Mainland({ terrain, viewport }: TerrainLayerProps): ReactElement | null {
    const { colors } = useTheme();
    const gradientId = useId();
    const bottom = calculateMainlandEdgeY(terrain, viewport) + MAINLAND_FADE_PT;
    if (bottom <= 0) {
        return null;
    }
    // The opaque part also hides the shore line that runs along the cut.
    const fadeTop = bottom - MAINLAND_FADE_PT + 1;
    return (
        <>
            <Defs>
                <LinearGradient
                    id={gradientId}
                    gradientUnits="userSpaceOnUse"
                    x1={0}
                    x2={0}
                    y1={fadeTop}
                    y2={bottom}
                >
                    <Stop offset={0} stopColor={colors.land} />
                    <Stop offset={1} stopColor={colors.land} stopOpacity={0} />
                </LinearGradient>
            </Defs>
            <Rect width={viewport.width} height={bottom} fill={`url(#${gradientId})`} />
        </>
    );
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
            <Mainland terrain={terrain} viewport={viewport} />
        </Svg>
    );
});
