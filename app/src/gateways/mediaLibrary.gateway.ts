import type { PermissionStatus } from './permission';

/** Adds to the phone's gallery, and cannot read it. */
export interface MediaLibraryGateway {
    requestWritePermission(): Promise<PermissionStatus>;
    saveImage(fileUri: string): Promise<void>;
}
