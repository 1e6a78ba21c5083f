import type { ReactElement, Ref } from 'react';
import { Image, PixelRatio, View } from 'react-native';

import { getFrameSize, SAVED_PHOTO_WIDTH_PX } from '../../domain/arCamera/photoFrame';
import type { CameraPhoto } from '../../gateways/camera.gateway';
import { FilterOverlay, type Overlay } from './FilterOverlay';
import { useStyles } from './style';

/** A photo and the overlay that was on screen when the shutter was pressed. */
export interface Capture {
    photo: CameraPhoto;
    overlay: Overlay;
}

interface PhotoCompositionProps {
    /** The view to capture. */
    ref: Ref<View>;
    capture: Capture;
    displayWidth: number;
    onLoad: () => void;
    onError: () => void;
}

/** Laid out at the saved photo's size, because a view is captured at its own size in pixels. */
export function PhotoComposition({
    ref,
    capture: { photo, overlay },
    displayWidth,
    onLoad,
    onError,
}: PhotoCompositionProps): ReactElement {
    const styles = useStyles();
    const size = getFrameSize(SAVED_PHOTO_WIDTH_PX / PixelRatio.get());
    const isSideways = photo.rotationDegrees % 180 !== 0;
    const imageSize = isSideways ? { width: size.height, height: size.width } : size;
    return (
        <View
            style={[
                styles.reducedView,
                size,
                { transform: [{ scale: displayWidth / size.width }] },
            ]}
        >
            <View
                ref={ref}
                testID="photo-composition"
                collapsable={false}
                style={[styles.composition, styles.centered, size]}
            >
                <Image
                    testID="captured-photo"
                    source={{ uri: photo.uri }}
                    resizeMode="cover"
                    fadeDuration={0}
                    onLoad={onLoad}
                    onError={onError}
                    style={[imageSize, { transform: [{ rotate: `${photo.rotationDegrees}deg` }] }]}
                />
                <FilterOverlay overlay={overlay} width={size.width} />
            </View>
        </View>
    );
}
