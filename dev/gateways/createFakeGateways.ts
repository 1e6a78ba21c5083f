import type { AppConfig } from '../../app/src/gateways/appConfig';
import type { FakeEnvironment } from './fakeEnvironment';
import { FakeAudioGateway } from './audio.fake';
import { FakeBatteryGateway } from './battery.fake';
import { FakeBrightnessGateway } from './brightness.fake';
import { FakeCameraPermissionGateway } from './cameraPermission.fake';
import type { FakeClockGateway } from './clock.fake';
import { FakeCompassGateway } from './compass.fake';
import { FakeFileStorageGateway } from './fileStorage.fake';
import { FakeHapticsGateway } from './haptics.fake';
import { FakeHttpGateway } from './http.fake';
import { FakeKeepAwakeGateway } from './keepAwake.fake';
import { FakeKeyValueStorageGateway } from './keyValueStorage.fake';
import type { FakeLifecycleGateway } from './lifecycle.fake';
import { FakeLinkingGateway } from './linking.fake';
import { FakeLocationGateway } from './location.fake';
import { FakeMediaLibraryGateway } from './mediaLibrary.fake';
import type { FakeNetworkGateway } from './network.fake';
import { FakeNotificationGateway } from './notification.fake';
import { FakePedometerGateway } from './pedometer.fake';
import { FakePushGateway } from './push.fake';
import { FakeSharingGateway } from './sharing.fake';
import { FakeSpeechGateway } from './speech.fake';
import { FakeSystemGateway } from './system.fake';
import { FakeVolumeGateway } from './volume.fake';

export interface FakeGateways {
    config: AppConfig;
    audio: FakeAudioGateway;
    battery: FakeBatteryGateway;
    brightness: FakeBrightnessGateway;
    cameraPermission: FakeCameraPermissionGateway;
    clock: FakeClockGateway;
    compass: FakeCompassGateway;
    fileStorage: FakeFileStorageGateway;
    haptics: FakeHapticsGateway;
    http: FakeHttpGateway;
    keepAwake: FakeKeepAwakeGateway;
    keyValueStorage: FakeKeyValueStorageGateway;
    lifecycle: FakeLifecycleGateway;
    linking: FakeLinkingGateway;
    location: FakeLocationGateway;
    mediaLibrary: FakeMediaLibraryGateway;
    network: FakeNetworkGateway;
    notifications: FakeNotificationGateway;
    pedometer: FakePedometerGateway;
    push: FakePushGateway;
    sharing: FakeSharingGateway;
    speech: FakeSpeechGateway;
    system: FakeSystemGateway;
    volume: FakeVolumeGateway;
}

const DEFAULT_CONFIG: AppConfig = {
    apiBaseUrl: 'http://localhost:3000',
    appVersion: '1.0.0',
    platform: 'ios',
    tileUrlTemplate: null,
    isNativeMapAvailable: false,
};

export function createFakeGateways(
    environment: FakeEnvironment,
    config: Partial<AppConfig> = {},
): FakeGateways {
    const notifications = new FakeNotificationGateway(environment);
    return {
        config: { ...DEFAULT_CONFIG, ...config },
        audio: new FakeAudioGateway(environment),
        battery: new FakeBatteryGateway(environment),
        brightness: new FakeBrightnessGateway(),
        cameraPermission: new FakeCameraPermissionGateway(environment),
        clock: environment.clock,
        compass: new FakeCompassGateway(environment),
        fileStorage: new FakeFileStorageGateway(environment),
        haptics: new FakeHapticsGateway(environment),
        http: new FakeHttpGateway(environment),
        keepAwake: new FakeKeepAwakeGateway(),
        keyValueStorage: new FakeKeyValueStorageGateway(environment),
        lifecycle: environment.lifecycle,
        linking: new FakeLinkingGateway(environment),
        location: new FakeLocationGateway(environment),
        mediaLibrary: new FakeMediaLibraryGateway(environment),
        network: environment.network,
        notifications,
        pedometer: new FakePedometerGateway(environment),
        push: new FakePushGateway(environment, notifications),
        sharing: new FakeSharingGateway(environment),
        speech: new FakeSpeechGateway(environment),
        system: new FakeSystemGateway(),
        volume: new FakeVolumeGateway(environment),
    };
}
