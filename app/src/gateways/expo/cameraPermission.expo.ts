import { Camera } from 'expo-camera';

import type { CameraPermissionGateway } from '../cameraPermission.gateway';
import type { PermissionStatus } from '../permission';
import { convertPermission } from './convertPermission';

export class ExpoCameraPermissionGateway implements CameraPermissionGateway {
    async getPermission(): Promise<PermissionStatus> {
        return convertPermission(await Camera.getCameraPermissionsAsync());
    }

    async requestPermission(): Promise<PermissionStatus> {
        return convertPermission(await Camera.requestCameraPermissionsAsync());
    }
}
