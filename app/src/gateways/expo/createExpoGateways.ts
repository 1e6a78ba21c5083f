import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Gateways } from '../gateways';
import { ExpoAudioGateway } from './audio.expo';
import { ExpoBatteryGateway } from './battery.expo';
import { ExpoBrightnessGateway } from './brightness.expo';
import { ExpoCameraPermissionGateway } from './cameraPermission.expo';
import { ExpoClockGateway } from './clock.expo';
import { ExpoCompassGateway } from './compass.expo';
import { ExpoFileStorageGateway } from './fileStorage.expo';
import { ExpoHapticsGateway } from './haptics.expo';
import { ExpoHttpGateway } from './http.expo';
import { ExpoKeepAwakeGateway } from './keepAwake.expo';
import { ExpoLifecycleGateway } from './lifecycle.expo';
import { ExpoLinkingGateway } from './linking.expo';
import { ExpoLocationGateway } from './location.expo';
import { ExpoMediaLibraryGateway } from './mediaLibrary.expo';
import { ExpoNetworkGateway } from './network.expo';
import { ExpoNotificationGateway } from './notification.expo';
import { ExpoPedometerGateway } from './pedometer.expo';
import { ExpoPushGateway } from './push.expo';
import { readAppConfig } from './readAppConfig';
import { ExpoSharingGateway } from './sharing.expo';
import { ExpoSpeechGateway } from './speech.expo';
import { ExpoSystemGateway } from './system.expo';
import { ExpoVolumeGateway } from './volume.expo';

export function createExpoGateways(): Gateways {
    const base = {
        clock: new ExpoClockGateway(),
        config: readAppConfig(),
        http: new ExpoHttpGateway(),
        keyValueStorage: AsyncStorage,
    };
    return {
        ...base,
        audio: new ExpoAudioGateway(),
        battery: new ExpoBatteryGateway(),
        brightness: new ExpoBrightnessGateway(),
        cameraPermission: new ExpoCameraPermissionGateway(),
        compass: new ExpoCompassGateway(),
        fileStorage: new ExpoFileStorageGateway(),
        haptics: new ExpoHapticsGateway(),
        keepAwake: new ExpoKeepAwakeGateway(),
        lifecycle: new ExpoLifecycleGateway(),
        linking: new ExpoLinkingGateway(),
        location: new ExpoLocationGateway(),
        mediaLibrary: new ExpoMediaLibraryGateway(),
        network: new ExpoNetworkGateway(),
        notifications: new ExpoNotificationGateway(),
        pedometer: new ExpoPedometerGateway(),
        push: new ExpoPushGateway(base),
        sharing: new ExpoSharingGateway(),
        speech: new ExpoSpeechGateway(),
        system: new ExpoSystemGateway(),
        volume: new ExpoVolumeGateway(),
    };
}
