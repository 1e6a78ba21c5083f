import { memo, useImperativeHandle, useRef, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Circle, Polyline, UrlTile, type LatLng, type Region } from 'react-native-maps';

import type { Line } from '../../domain/map/lines';
import type { Size } from '../../domain/map/plane';
import {
    calculateWorldBox,
    MAX_ZOOM,
    projectToWorld,
    unprojectFromWorld,
    WORLD_WIDTH_AT_ZOOM_0,
    type Camera,
} from '../../domain/map/viewport';
import { SECOND_MS } from '../../domain/time';
import type { MapGateway, MapStroke, TileMapProps } from '../map.gateway';
import { useNativeMarkers } from './mapMarkers.expo';

/** Must equal the pixel width of the tile images, because upscaling crops by it. */
const TILE_SIZE_PX = 512;
const CAMERA_ANIMATION_MS = 300;

function convertToRegion(camera: Camera, size: Size): Region {
    const { left, top, right, bottom } = calculateWorldBox({ ...camera, ...size });
    const northWest = unprojectFromWorld({ x: left, y: top });
    const southEast = unprojectFromWorld({ x: right, y: bottom });
    const { lat, lng } = unprojectFromWorld(camera.center);
    return {
        latitude: lat,
        longitude: lng,
        latitudeDelta: northWest.lat - southEast.lat,
        longitudeDelta: southEast.lng - northWest.lng,
    };
}

function convertToCamera(region: Region, size: Size): Camera {
    const worldWidth = (size.width * 360) / region.longitudeDelta;
    return {
        center: projectToWorld({ lat: region.latitude, lng: region.longitude }),
        zoom: Math.log2(worldWidth / WORLD_WIDTH_AT_ZOOM_0),
    };
}

function convertToLatLngs(line: Line): LatLng[] {
    return line.map(({ lat, lng }) => ({ latitude: lat, longitude: lng }));
}

/** Memoized, so that a new fix sends only the changed strokes to the native map. */
const StrokePolyline = memo(function StrokePolyline(
    props: Omit<MapStroke, 'key'> & { zIndex: number },
): ReactElement {
    return (
        <Polyline
            coordinates={convertToLatLngs(props.coordinates)}
            strokeColor={props.color}
            strokeWidth={props.width}
            lineCap={props.lineCap}
            lineJoin="round"
            zIndex={props.zIndex}
        />
    );
});

function TileMap({
    ref,
    size,
    initialCamera,
    strokes,
    markers,
    circle,
    tileOverlay,
    backgroundColor,
    onDrag,
    onCameraChange,
}: TileMapProps): ReactElement {
    const mapRef = useRef<MapView>(null);
    const requestedCameraRef = useRef(initialCamera);
    const { markerElements, captureViews } = useNativeMarkers(markers);

    function moveCamera(camera: Camera): void {
        requestedCameraRef.current = camera;
        mapRef.current?.animateToRegion(convertToRegion(camera, size), CAMERA_ANIMATION_MS);
    }
    useImperativeHandle(ref, () => ({ moveCamera }));

    return (
        <View style={StyleSheet.absoluteFill}>
            {captureViews}
            <View style={[StyleSheet.absoluteFill, { backgroundColor }]} />
            <MapView
                ref={mapRef}
                style={StyleSheet.absoluteFill}
                initialRegion={convertToRegion(initialCamera, size)}
                // iOS has no "none"; there, `shouldReplaceMapContent` hides the base map.
                mapType={Platform.OS === 'android' ? 'none' : 'standard'}
                rotateEnabled={false}
                pitchEnabled={false}
                toolbarEnabled={false}
                moveOnMarkerPress={false}
                // Android ignores a camera move that arrives before this event.
                onMapReady={() => moveCamera(requestedCameraRef.current)}
                onPanDrag={onDrag}
                onDoublePress={onDrag}
                onRegionChangeComplete={(region) => onCameraChange(convertToCamera(region, size))}
            >
                <UrlTile
                    urlTemplate={tileOverlay.urlTemplate}
                    tileSize={TILE_SIZE_PX}
                    maximumNativeZ={MAX_ZOOM}
                    tileCachePath={tileOverlay.cacheDirectoryUri}
                    tileCacheMaxAge={tileOverlay.refreshAgeMs / SECOND_MS}
                    offlineMode={tileOverlay.isOffline}
                    shouldReplaceMapContent
                    zIndex={-1}
                />
                {strokes.map(({ key, ...stroke }, strokeIndex) => (
                    <StrokePolyline key={key} {...stroke} zIndex={strokeIndex} />
                ))}
                {circle && (
                    <Circle
                        center={{ latitude: circle.lat, longitude: circle.lng }}
                        radius={circle.radiusM}
                        fillColor={circle.color}
                        strokeColor={circle.color}
                        zIndex={strokes.length}
                    />
                )}
                {markerElements}
            </MapView>
        </View>
    );
}

export class ExpoMapGateway implements MapGateway {
    readonly TileMap = TileMap;
}
