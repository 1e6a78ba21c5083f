import type { Coordinate } from '@waypost/common';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import type { Box, Size } from '../../domain/map/plane';
import { calculateExtent } from '../../domain/map/viewport';
import type { MapViewProps } from '../../gateways/map.gateway';
import { useViewGateways } from '../../providers/ServicesProvider';
import { MIN_TOUCH_SIZE, SPACING, useTheme } from '../../theme';
import { IconButton } from '../ui';
import { DraggableTerrainMap } from './DraggableTerrainMap';
import { MapButtons } from './MapButtons';
import {
    createDotMarker,
    createEndMarkers,
    createStrokes,
    listMainCoordinates,
    REGULAR_SIZES,
    type MapContent,
} from './mapContent';
import { DataCredit, MapboxCredit } from './MapCredits';
import { CREDIT_HEIGHT, useStyles } from './style';
import { useMapCamera } from './useMapCamera';
import { useMeasuredSize } from './useMeasuredSize';
import { usePinMarkers, type PinOptions } from './usePinMarkers';
import { useTerrain } from './useTerrain';
import { useTileOverlay } from './useTileOverlay';

const FIT_MARGIN_PT = 24;
const BUTTON_PITCH = MIN_TOUCH_SIZE + SPACING.sm;
const POSITION_DOT_SIZE = 22;
/** Below this uncovered height, the zoom buttons would crowd the map. */
const MIN_HEIGHT_FOR_ZOOM_BUTTONS = 5 * MIN_TOUCH_SIZE + SPACING.xl;

export interface MapPosition extends Coordinate {
    accuracyM: number | null;
}

export interface RouteMapProps extends MapContent, PinOptions {
    position?: MapPosition | null;
    isFollowingInitially?: boolean;
    /** Defaults to the route, or else the other routes and `pins`. A new extent refits the map. */
    fitTo?: readonly Coordinate[];
    /** When given, a map that the user has moved refits for a new key, and not for a new extent. */
    fitKey?: string;
    /** The heights that a banner or a panel covers. */
    insets?: { top?: number; bottom?: number };
    /** Buttons above the map's own. */
    controls?: ReactNode;
    /** The credit for the routes or pins. */
    attribution?: string;
    /** Makes the map a preview that cannot be dragged, so that it can scroll with a page. */
    onExpand?: () => void;
}

/** Leaves out the recording, because each of its points would refit the map. */
function useFitExtent({ fitTo, route, otherRoutes, pins }: RouteMapProps): Box | null {
    return useMemo(() => {
        const coordinates = fitTo ?? listMainCoordinates({ route, otherRoutes, pins });
        return coordinates.length > 0 ? calculateExtent(coordinates) : null;
    }, [fitTo, route, otherRoutes, pins]);
}

function MeasuredRouteMap({ size, ...props }: RouteMapProps & { size: Size }): ReactElement {
    const { position = null, insets = {}, onExpand } = props;
    const { top = 0, bottom = 0 } = insets;
    const { t } = useTranslation('map');
    const styles = useStyles();
    const { colors, isDark } = useTheme();
    const { TileMap } = useViewGateways().map;

    const [creditsSize, handleCreditsLayout] = useMeasuredSize();
    const creditsTop = bottom + SPACING.xs + (creditsSize?.height ?? CREDIT_HEIGHT);
    const isPreview = onExpand !== undefined;
    const hasZoomButtons =
        !isPreview && size.height - top - creditsTop >= MIN_HEIGHT_FOR_ZOOM_BUTTONS;
    const buttonCount = 1 + (hasZoomButtons ? 2 : 0) + (props.controls ? 1 : 0);
    const [mapCamera, mapRef] = useMapCamera({
        extent: useFitExtent(props),
        fitKey: props.fitKey,
        size,
        padding: {
            left: FIT_MARGIN_PT,
            top: top + FIT_MARGIN_PT,
            right: FIT_MARGIN_PT,
            bottom: creditsTop + FIT_MARGIN_PT - SPACING.sm,
        },
        buttonsSize: { width: BUTTON_PITCH, height: buttonCount * BUTTON_PITCH },
        position,
        selection: [...(props.pins ?? []), ...(props.clusteredPins?.pins ?? [])].find(
            ({ id }) => id === props.selectedPinId,
        ),
        isFollowingInitially: props.isFollowingInitially ?? false,
    });
    const { camera } = mapCamera;
    const tileOverlay = useTileOverlay(camera);
    const terrainAttribution = useTerrain({ ...camera, ...size }).attribution;

    const viewProps: MapViewProps = {
        size,
        initialCamera: camera,
        strokes: createStrokes(props, colors, REGULAR_SIZES),
        markers: [
            ...createEndMarkers(props, REGULAR_SIZES, t, position !== null),
            ...usePinMarkers(props, mapCamera, size),
            ...(position ? [createDotMarker('position', position, POSITION_DOT_SIZE, t)] : []),
        ],
        circle: position?.accuracyM
            ? { ...position, radiusM: position.accuracyM, color: `${colors.recordedLine}33` }
            : null,
        onDrag: mapCamera.releaseCamera,
        onCameraChange: mapCamera.setCamera,
    };

    return (
        <>
            <View
                aria-hidden={isPreview}
                style={isPreview ? styles.decoration : StyleSheet.absoluteFill}
            >
                {tileOverlay ? (
                    // iOS cannot leave offline mode in place, and marker images follow the theme.
                    <TileMap
                        key={`${tileOverlay.isOffline}-${isDark}`}
                        ref={mapRef}
                        {...viewProps}
                        tileOverlay={tileOverlay}
                        backgroundColor={colors.land}
                    />
                ) : (
                    <DraggableTerrainMap
                        ref={mapRef}
                        {...viewProps}
                        isPreview={isPreview}
                        topInset={top}
                    />
                )}
            </View>
            {onExpand && (
                <Pressable
                    accessible={false}
                    aria-hidden
                    onPress={onExpand}
                    style={StyleSheet.absoluteFill}
                />
            )}
            <View
                onLayout={handleCreditsLayout}
                style={[styles.credits, { bottom: bottom + SPACING.xs }]}
            >
                <DataCredit
                    attributions={[tileOverlay ? null : terrainAttribution, props.attribution]}
                />
                {tileOverlay && <MapboxCredit />}
            </View>
            <View style={[styles.buttonColumn, { bottom: creditsTop + SPACING.sm }]}>
                {props.controls}
                {onExpand ? (
                    <IconButton
                        variant="map"
                        icon="arrow-expand"
                        label={t('expand')}
                        onPress={onExpand}
                    />
                ) : (
                    <MapButtons
                        mapCamera={mapCamera}
                        hasPosition={position !== null}
                        hasZoomButtons={hasZoomButtons}
                    />
                )}
            </View>
        </>
    );
}

/** The interactive map, which fills its parent. It shows tiles, cached tiles or the terrain. */
export function RouteMap(props: RouteMapProps): ReactElement {
    const [size, handleLayout] = useMeasuredSize();
    return (
        <View testID="route-map" onLayout={handleLayout} style={useStyles().fillingMap}>
            {size && <MeasuredRouteMap {...props} size={size} />}
        </View>
    );
}
