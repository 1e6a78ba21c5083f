import { Asset, requestPermissionsAsync } from 'expo-media-library';

import type { MediaLibraryGateway } from '../mediaLibrary.gateway';
import type { PermissionStatus } from '../permission';
import { convertPermission } from './convertPermission';

export class ExpoMediaLibraryGateway implements MediaLibraryGateway {
    async requestWritePermission(): Promise<PermissionStatus> {
        const isWriteOnly = true;
        return convertPermission(await requestPermissionsAsync(isWriteOnly, []));
    }

    async saveImage(fileUri: string): Promise<void> {
        // Adding the asset to an album would need read access.
        await Asset.create(fileUri);
    }
}
