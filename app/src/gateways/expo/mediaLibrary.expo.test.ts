import { Asset, requestPermissionsAsync } from 'expo-media-library';

import { ExpoMediaLibraryGateway } from './mediaLibrary.expo';

jest.mock('expo-media-library', () => ({
    Asset: { create: jest.fn() },
    requestPermissionsAsync: jest.fn(),
}));

it('requests write-only access and no media type', async () => {
    jest.mocked(requestPermissionsAsync).mockResolvedValue({ status: 'granted' } as never);

    expect(await new ExpoMediaLibraryGateway().requestWritePermission()).toBe('granted');
    expect(requestPermissionsAsync).toHaveBeenCalledWith(true, []);
});

it('saves an image without an album', async () => {
    await new ExpoMediaLibraryGateway().saveImage('file:///photo.jpg');

    expect(Asset.create).toHaveBeenCalledWith('file:///photo.jpg');
});
