import { VolumeManager } from 'react-native-volume-manager';

import type { VolumeGateway } from '../volume.gateway';

export class ExpoVolumeGateway implements VolumeGateway {
    async getVolume(): Promise<number> {
        return (await VolumeManager.getVolume()).volume;
    }

    setVolume(volume: number): Promise<void> {
        // On iOS, `showUI: false` also hides the system's volume indicator from then on.
        return VolumeManager.setVolume(volume, { type: 'music', showUI: true });
    }
}
