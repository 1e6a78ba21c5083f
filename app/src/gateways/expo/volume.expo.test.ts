import { Platform } from 'react-native';
import { VolumeManager } from 'react-native-volume-manager';

import { ExpoVolumeGateway } from './volume.expo';

jest.mock('react-native-volume-manager', () => ({
    VolumeManager: {
        getVolume: jest.fn(async () => ({ volume: 0.25, ring: 1 })),
        setVolume: jest.fn(),
    },
}));

it('reads the media volume', async () => {
    expect(await new ExpoVolumeGateway().getVolume()).toBe(0.25);
});

it('takes 0 as unknown only on iOS', async () => {
    jest.mocked(VolumeManager.getVolume).mockResolvedValueOnce({ volume: 0 });

    expect(await new ExpoVolumeGateway().getVolume()).toBe(Platform.OS === 'ios' ? 0.5 : 0);
});

it('sets the media volume and leaves the system’s indicator enabled', async () => {
    await new ExpoVolumeGateway().setVolume(1);

    expect(VolumeManager.setVolume).toHaveBeenCalledWith(1, { type: 'music', showUI: true });
});
