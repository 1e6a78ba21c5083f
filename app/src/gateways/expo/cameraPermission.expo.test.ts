import { Camera } from 'expo-camera';

import { ExpoCameraPermissionGateway } from './cameraPermission.expo';

jest.mock('expo-camera', () => ({
    Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));

beforeEach(() => jest.resetAllMocks());

it('reads the permission without requesting it', async () => {
    const response = { status: 'undetermined', canAskAgain: true };
    jest.mocked(Camera.getCameraPermissionsAsync).mockResolvedValue(response as never);

    expect(await new ExpoCameraPermissionGateway().getPermission()).toBe('undetermined');
    expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

it('reports a denial that cannot be requested again as blocked', async () => {
    const response = { status: 'denied', canAskAgain: false };
    jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValue(response as never);

    expect(await new ExpoCameraPermissionGateway().requestPermission()).toBe('blocked');
});
