import {
    getBrightnessAsync,
    restoreSystemBrightnessAsync,
    setBrightnessAsync,
} from 'expo-brightness';
import { Platform } from 'react-native';

import { ExpoBrightnessGateway } from './brightness.expo';

jest.mock('expo-brightness', () => ({
    getBrightnessAsync: jest.fn(),
    restoreSystemBrightnessAsync: jest.fn(),
    setBrightnessAsync: jest.fn(),
}));

afterEach(() => {
    jest.restoreAllMocks();
    jest.resetAllMocks();
});

it('restores the value from before the first of two calls on iOS', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    jest.mocked(getBrightnessAsync).mockResolvedValueOnce(0.3).mockResolvedValue(1);
    const gateway = new ExpoBrightnessGateway();

    await Promise.all([
        gateway.maximizeBrightness(),
        gateway.maximizeBrightness(),
        gateway.restoreBrightness(),
    ]);

    expect(jest.mocked(setBrightnessAsync).mock.calls).toEqual([[1], [1], [0.3]]);
});

it('removes the window’s override on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const gateway = new ExpoBrightnessGateway();
    await gateway.maximizeBrightness();

    await gateway.restoreBrightness();

    expect(restoreSystemBrightnessAsync).toHaveBeenCalledTimes(1);
});

it('resolves when the system refuses the change', async () => {
    jest.mocked(setBrightnessAsync).mockRejectedValue(new Error('no activity'));

    await expect(new ExpoBrightnessGateway().maximizeBrightness()).resolves.toBeUndefined();
});
