import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Marker, type MapMarkerProps } from 'react-native-maps';
import ViewShot, { type CaptureOptions } from 'react-native-view-shot';

import type { MapMarker } from '../map.gateway';

/** By `imageKey`: a data URI, or null when the capture failed. */
type ImageUris = Record<string, string | null>;

const CAPTURE_OPTIONS: CaptureOptions = { format: 'png', result: 'data-uri' };
/** Each capture draws on the UI thread, so hundreds at once would stall the map. */
const MAX_CONCURRENT_CAPTURE_COUNT = 8;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

const styles = StyleSheet.create({ captureView: { position: 'absolute' } });

function createMarkerProps({ lat, lng, title, zIndex, onPress }: MapMarker): MapMarkerProps {
    return { coordinate: { latitude: lat, longitude: lng }, title, zIndex, onPress };
}

/** The key remounts a marker whose look changes, so that the map centres its new size. */
function renderViewMarker(marker: MapMarker): ReactElement {
    return (
        <Marker key={`${marker.key}-${marker.imageKey}`} {...createMarkerProps(marker)}>
            {marker.image}
        </Marker>
    );
}

/** Without `imageUri`, the platform's pin shows, with the title on a press. */
function renderBitmapMarker(marker: MapMarker, imageUri?: string | null): ReactElement {
    return (
        <Marker
            key={`${marker.key}-${marker.imageKey}`}
            {...createMarkerProps(marker)}
            tracksViewChanges={false}
            {...(imageUri ? { image: { uri: imageUri }, anchor: CENTER_ANCHOR } : {})}
        />
    );
}

interface NativeMarkers {
    /** The children of the map. */
    markerElements: ReactElement[];
    /** Render it behind the map. */
    captureViews: ReactElement | null;
}

/**
 * Markers with child views clip or vanish on Android, so there each view is captured as a bitmap.
 * iOS needs the views: it loads the `image` prop through `RCTBridge.currentBridge`, which is nil.
 */
export function useNativeMarkers(markers: readonly MapMarker[]): NativeMarkers {
    const [imageUris, setImageUris] = useState<ImageUris>({});
    if (Platform.OS === 'ios') {
        return { markerElements: markers.map(renderViewMarker), captureViews: null };
    }

    function storeImageUri(imageKey: string, uri: string | null): void {
        setImageUris((previousUris) => ({ ...previousUris, [imageKey]: uri }));
    }

    const pendingImages = new Map(
        markers
            .filter(({ imageKey }) => !(imageKey in imageUris))
            .map(({ imageKey, image }) => [imageKey, image]),
    );
    const captureViews = (
        <View style={StyleSheet.absoluteFill} aria-hidden>
            {[...pendingImages].slice(0, MAX_CONCURRENT_CAPTURE_COUNT).map(([imageKey, image]) => (
                <ViewShot
                    key={imageKey}
                    style={styles.captureView}
                    captureMode="mount"
                    options={CAPTURE_OPTIONS}
                    onCapture={(uri) => storeImageUri(imageKey, uri)}
                    onCaptureFailure={() => storeImageUri(imageKey, null)}
                >
                    {image}
                </ViewShot>
            ))}
        </View>
    );
    const markerElements = markers
        .filter(({ imageKey }) => imageKey in imageUris)
        .map((marker) => renderBitmapMarker(marker, imageUris[marker.imageKey]));
    return { markerElements, captureViews };
}
