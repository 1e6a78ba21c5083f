import { CameraView, type CameraCapturedPicture } from 'expo-camera';
import { File } from 'expo-file-system';
import { Accelerometer } from 'expo-sensors';
import { useEffect, useImperativeHandle, useRef, type ReactElement, type RefObject } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { CameraGateway, CameraPhoto, ViewfinderProps } from '../camera.gateway';

const TILT_INTERVAL_MS = 200;
/** In g: the tilt at which expo-camera changes a photo's orientation. */
const TILT_THRESHOLD = Platform.OS === 'ios' ? 0.75 : 0.45;
/** An upright phone reads y = -1 on iOS and y = 1 on Android. */
const UPWARD_SIGN = Platform.OS === 'ios' ? -1 : 1;

interface Tilt {
    isRightEdgeUp: boolean;
    isUpsideDown: boolean;
}

/** Like the camera's orientation, each value is kept while the phone lies flat. */
function useTilt(): RefObject<Tilt> {
    const tiltRef = useRef<Tilt>({ isRightEdgeUp: true, isUpsideDown: false });
    useEffect(() => {
        Accelerometer.setUpdateInterval(TILT_INTERVAL_MS);
        const subscription = Accelerometer.addListener(({ x, y }) => {
            if (Math.abs(x) > TILT_THRESHOLD / 2) {
                tiltRef.current.isRightEdgeUp = x * UPWARD_SIGN > 0;
            }
            if (Math.abs(y) > TILT_THRESHOLD) {
                tiltRef.current.isUpsideDown = y * UPWARD_SIGN < 0;
            }
        });
        return () => subscription.remove();
    }, []);
    return tiltRef;
}

/** expo-camera turns a photo upright for the way the phone is held, but the filter does not turn. */
function getRotationDegrees(
    { width, height }: CameraCapturedPicture,
    tilt: Tilt,
): CameraPhoto['rotationDegrees'] {
    if (width > height) {
        return tilt.isRightEdgeUp ? 90 : 270;
    }
    return tilt.isUpsideDown ? 180 : 0;
}

function ExpoViewfinder({ ref, facing, onReady, onError }: ViewfinderProps): ReactElement {
    const cameraRef = useRef<CameraView>(null);
    const tiltRef = useTilt();
    useImperativeHandle(ref, () => ({
        async takePhoto() {
            const tilt = { ...tiltRef.current };
            const picture = await cameraRef.current?.takePictureAsync({
                quality: 0.95,
                exif: false,
            });
            if (!picture) {
                throw new Error(`takePictureAsync returned no picture for facing=${facing}`);
            }
            return { uri: picture.uri, rotationDegrees: getRotationDegrees(picture, tilt) };
        },
    }));
    return (
        <CameraView
            // iOS reports readiness once for each view, and not after a change of `facing`.
            key={facing}
            ref={cameraRef}
            facing={facing}
            mirror
            ratio="4:3"
            responsiveOrientationWhenOrientationLocked
            onCameraReady={onReady}
            onMountError={onError}
            style={StyleSheet.absoluteFill}
        />
    );
}

export class ExpoCameraGateway implements CameraGateway {
    readonly Viewfinder = ExpoViewfinder;

    deletePhoto({ uri }: CameraPhoto): void {
        const file = new File(uri);
        if (file.exists) {
            file.delete();
        }
    }
}
