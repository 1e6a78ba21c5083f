import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import type { Line } from '../../domain/map/lines';
import { createLinePath, PATH_UNITS_PER_POINT } from '../../domain/map/svgPath';
import { calculateMetresPerPoint, projectToScreen, type Viewport } from '../../domain/map/viewport';
import { memoizeByReference } from '../../domain/memoizeByReference';
import type { MapCircle, MapMarker, MapStroke } from '../../gateways/map.gateway';
import { MIN_TOUCH_SIZE } from '../../theme';
import { Touchable } from '../ui';
import { PeakLabels } from './PeakLabels';
import { MARKER_FRAME_WIDTH, useStyles } from './style';
import { PATH_TRANSFORM, TerrainLayer } from './TerrainLayer';
import { useTerrain } from './useTerrain';

function Marker({
    marker,
    viewport,
}: {
    marker: MapMarker;
    viewport: Viewport;
}): ReactElement | null {
    const styles = useStyles();
    const { x, y } = projectToScreen(marker, viewport);
    if (x < 0 || y < 0 || x > viewport.width || y > viewport.height) {
        return null;
    }
    const { title, image, zIndex, isSelected, onPress } = marker;
    const frame = { left: x - MARKER_FRAME_WIDTH / 2, top: y - MIN_TOUCH_SIZE / 2, zIndex };
    return (
        <View style={[styles.markerFrame, frame]}>
            {onPress ? (
                <Touchable
                    aria-label={title}
                    aria-selected={isSelected}
                    onPress={onPress}
                    style={styles.markerTarget}
                >
                    {image}
                </Touchable>
            ) : (
                <View accessible role="img" aria-label={title} style={styles.passiveMarker}>
                    {image}
                </View>
            )}
        </View>
    );
}

function Circle({ circle, viewport }: { circle: MapCircle; viewport: Viewport }): ReactElement {
    const { x, y } = projectToScreen(circle, viewport);
    const radius = circle.radiusM / calculateMetresPerPoint(circle.lat, viewport.zoom);
    const frame = { left: x - radius, top: y - radius, width: 2 * radius, height: 2 * radius };
    return (
        <View
            style={[
                useStyles().circle,
                { ...frame, borderRadius: radius, backgroundColor: circle.color },
            ]}
        />
    );
}

interface MapDrawingProps {
    /** Keep the object between renders: a new one redraws the terrain. */
    viewport: Viewport;
    strokes: readonly MapStroke[];
    markers: readonly MapMarker[];
    circle?: MapCircle | null;
    hasPeakLabels: boolean;
    /** The height at the top that gets no labels, such as that of the status bar. */
    topInset?: number;
}

/** The layers of one viewport, which fill a parent of the viewport's size. */
export function MapDrawing({
    viewport,
    strokes,
    markers,
    circle,
    hasPeakLabels,
    topInset = 0,
}: MapDrawingProps): ReactElement {
    const styles = useStyles();
    const { terrain } = useTerrain(viewport);
    const getLinePath = useMemo(
        () => memoizeByReference((line: Line) => createLinePath(line, viewport)),
        [viewport],
    );
    return (
        <>
            <View aria-hidden style={styles.decoration}>
                {terrain && <TerrainLayer terrain={terrain} viewport={viewport} />}
                <Svg width={viewport.width} height={viewport.height} style={styles.drawing}>
                    <G transform={PATH_TRANSFORM} fill="none" strokeLinejoin="round">
                        {strokes.map(({ key, coordinates, color, width, lineCap }) => (
                            <Path
                                key={key}
                                d={getLinePath(coordinates)}
                                fill="none"
                                stroke={color}
                                strokeWidth={width * PATH_UNITS_PER_POINT}
                                strokeLinecap={lineCap}
                            />
                        ))}
                    </G>
                    {terrain && hasPeakLabels && (
                        <PeakLabels
                            terrain={terrain}
                            viewport={viewport}
                            topInset={topInset}
                            listObstacles={() => [
                                ...[...new Set(strokes.map((stroke) => stroke.coordinates))].flat(),
                                ...markers,
                            ]}
                        />
                    )}
                </Svg>
            </View>
            {circle && <Circle circle={circle} viewport={viewport} />}
            <View style={styles.overlay}>
                {markers.map((marker) => (
                    <Marker key={marker.key} marker={marker} viewport={viewport} />
                ))}
            </View>
        </>
    );
}
