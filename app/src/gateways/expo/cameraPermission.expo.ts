import type { CameraPermissionGateway } from '../cameraPermission.gateway';

export class ExpoCameraPermissionGateway implements CameraPermissionGateway {}
