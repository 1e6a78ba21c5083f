import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Marker } from 'react-native-maps';
import ViewShot, { type CaptureOptions } from 'react-native-view-shot';

import type { MapMarker } from '../map.gateway';

/** By `imageKey`: a data URI, or null when the capture failed. */
type ImageUris = Record<string, string | null>;

/** iOS loads a data URI at the screen's scale, but a PNG file at scale 1. */
const CAPTURE_OPTIONS: CaptureOptions = {
    format: 'png',
    result: 'data-uri',
    useRenderInContext: true,
};
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

const styles = StyleSheet.create({ captureView: { position: 'absolute' } });

/**
 * Converts the markers' views to bitmaps, because markers with child views clip or vanish on
 * Android. Render `captureViews` behind the map.
 */
export function useMarkerImages(markers: readonly MapMarker[]): {
    imageUris: ImageUris;
    captureViews: ReactElement;
} {
    const [imageUris, setImageUris] = useState<ImageUris>({});
    const pendingImages = new Map(
        markers
            .filter(({ imageKey }) => !(imageKey in imageUris))
            .map(({ imageKey, image }) => [imageKey, image]),
    );

    function storeImageUri(imageKey: string, uri: string | null): void {
        setImageUris((previousUris) => ({ ...previousUris, [imageKey]: uri }));
    }

    const captureViews = (
        <View style={StyleSheet.absoluteFill} aria-hidden>
            {[...pendingImages].map(([imageKey, image]) => (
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
    return { imageUris, captureViews };
}

interface ImageMarkerProps {
    marker: MapMarker;
    /** Undefined until the capture ends. Null shows the platform's pin, with the title on a press. */
    imageUri: string | null | undefined;
}

export function ImageMarker({ marker, imageUri }: ImageMarkerProps): ReactElement | null {
    if (imageUri === undefined) {
        return null;
    }
    return (
        <Marker
            coordinate={{ latitude: marker.lat, longitude: marker.lng }}
            title={marker.title}
            zIndex={marker.zIndex}
            tracksViewChanges={false}
            onPress={marker.onPress}
            {...(imageUri !== null && { image: { uri: imageUri }, anchor: CENTER_ANCHOR })}
        />
    );
}
