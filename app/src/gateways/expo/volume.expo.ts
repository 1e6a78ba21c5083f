import { Platform } from 'react-native';
import { VolumeManager } from 'react-native-volume-manager';

import type { VolumeGateway } from '../volume.gateway';

/** Stands in for a volume that iOS does not report, so that restoring it does not mute the phone. */
const ASSUMED_VOLUME = 0.5;

export class ExpoVolumeGateway implements VolumeGateway {
    async getVolume(): Promise<number> {
        const { volume } = await VolumeManager.getVolume();
        // On iOS the value is a hidden slider's, which is 0 until the system has set it.
        return Platform.OS === 'ios' && volume === 0 ? ASSUMED_VOLUME : volume;
    }

    setVolume(volume: number): Promise<void> {
        // On iOS, `showUI: false` also hides the system's volume indicator from then on.
        return VolumeManager.setVolume(volume, { type: 'music', showUI: true });
    }
}
