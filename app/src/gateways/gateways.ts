import type { AppConfig } from './appConfig';
import type { AudioGateway } from './audio.gateway';
import type { BatteryGateway } from './battery.gateway';
import type { BrightnessGateway } from './brightness.gateway';
import type { CameraGateway } from './camera.gateway';
import type { CameraPermissionGateway } from './cameraPermission.gateway';
import type { ClockGateway } from './clock.gateway';
import type { CompassGateway } from './compass.gateway';
import type { FileStorageGateway } from './fileStorage.gateway';
import type { HapticsGateway } from './haptics.gateway';
import type { HttpGateway } from './http.gateway';
import type { KeepAwakeGateway } from './keepAwake.gateway';
import type { KeyValueStorageGateway } from './keyValueStorage.gateway';
import type { LifecycleGateway } from './lifecycle.gateway';
import type { LinkingGateway } from './linking.gateway';
import type { LocationGateway } from './location.gateway';
import type { MapGateway } from './map.gateway';
import type { MediaLibraryGateway } from './mediaLibrary.gateway';
import type { NetworkGateway } from './network.gateway';
import type { NotificationGateway } from './notification.gateway';
import type { PedometerGateway } from './pedometer.gateway';
import type { PushGateway } from './push.gateway';
import type { SharingGateway } from './sharing.gateway';
import type { SpeechGateway } from './speech.gateway';
import type { SystemGateway } from './system.gateway';
import type { TorchGateway } from './torch.gateway';
import type { ViewCaptureGateway } from './viewCapture.gateway';
import type { VolumeGateway } from './volume.gateway';

/** Everything that the app needs from the phone, apart from views. */
export interface Gateways {
    config: AppConfig;
    audio: AudioGateway;
    battery: BatteryGateway;
    brightness: BrightnessGateway;
    cameraPermission: CameraPermissionGateway;
    clock: ClockGateway;
    compass: CompassGateway;
    fileStorage: FileStorageGateway;
    haptics: HapticsGateway;
    http: HttpGateway;
    keepAwake: KeepAwakeGateway;
    keyValueStorage: KeyValueStorageGateway;
    lifecycle: LifecycleGateway;
    linking: LinkingGateway;
    location: LocationGateway;
    mediaLibrary: MediaLibraryGateway;
    network: NetworkGateway;
    notifications: NotificationGateway;
    pedometer: PedometerGateway;
    push: PushGateway;
    sharing: SharingGateway;
    speech: SpeechGateway;
    system: SystemGateway;
    volume: VolumeGateway;
}

/** The capabilities that render or capture native views. Services do not use them. */
export interface ViewGateways {
    camera: CameraGateway;
    map: MapGateway;
    torch: TorchGateway;
    viewCapture: ViewCaptureGateway;
}
