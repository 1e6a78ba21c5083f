import type { PermissionStatus } from './permission';

/** The torch needs this permission too. */
export interface CameraPermissionGateway {
    getPermission(): Promise<PermissionStatus>;
    requestPermission(): Promise<PermissionStatus>;
}
