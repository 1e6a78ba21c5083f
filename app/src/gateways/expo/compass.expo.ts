import { watchHeadingAsync } from 'expo-location';
import { DeviceMotion, type DeviceMotionMeasurement } from 'expo-sensors';
import { Platform } from 'react-native';

import { calculateBackCameraHeading, normalizeDegrees } from '../../domain/arCamera/heading';
import type { Listener, Unsubscribe } from '../../domain/observableValue';
import type { CompassGateway } from '../compass.gateway';

const UPDATE_INTERVAL_MS = 60;
/** Magnetic north is about 3° west of true north in Hong Kong. */
const MAGNETIC_DECLINATION_DEGREES = -3;

function convertMagneticHeading(degrees: number): number {
    return normalizeDegrees(degrees + MAGNETIC_DECLINATION_DEGREES);
}

async function watchIosHeading(listener: Listener<number>): Promise<Unsubscribe> {
    // `trueHeading` is negative until the phone has a position.
    const subscription = await watchHeadingAsync(({ trueHeading, magHeading }) =>
        listener(trueHeading >= 0 ? trueHeading : convertMagneticHeading(magHeading)),
    );
    return () => subscription.remove();
}

/** expo-location's Android heading follows the phone's top edge, which here points at the sky. */
async function watchAndroidHeading(listener: Listener<number>): Promise<Unsubscribe> {
    if (!(await DeviceMotion.isAvailableAsync())) {
        throw new Error('DeviceMotion is unavailable: the phone has no rotation vector sensor');
    }
    DeviceMotion.setUpdateInterval(UPDATE_INTERVAL_MS);
    // Events lack `rotation` until that sensor's first reading.
    const subscription = DeviceMotion.addListener(
        ({ rotation }: Partial<DeviceMotionMeasurement>) => {
            if (rotation) {
                listener(convertMagneticHeading(calculateBackCameraHeading(rotation)));
            }
        },
    );
    return () => subscription.remove();
}

export class ExpoCompassGateway implements CompassGateway {
    watchHeading(listener: Listener<number>): Promise<Unsubscribe> {
        return Platform.OS === 'ios' ? watchIosHeading(listener) : watchAndroidHeading(listener);
    }
}
