import { watchHeadingAsync } from 'expo-location';
import { DeviceMotion } from 'expo-sensors';
import { Platform } from 'react-native';

import { ExpoCompassGateway } from './compass.expo';

jest.mock('expo-location', () => ({ watchHeadingAsync: jest.fn() }));
jest.mock('expo-sensors', () => ({
    DeviceMotion: {
        isAvailableAsync: jest.fn(),
        setUpdateInterval: jest.fn(),
        addListener: jest.fn(),
    },
}));

const subscription = { remove: jest.fn() };
const listener = jest.fn();

function watchHeading(platform) {
    jest.replaceProperty(Platform, 'OS', platform);
    return new ExpoCompassGateway().watchHeading(listener);
}

beforeEach(() => {
    jest.clearAllMocks();
    jest.mocked(watchHeadingAsync).mockResolvedValue(subscription);
    jest.mocked(DeviceMotion.isAvailableAsync).mockResolvedValue(true);
    jest.mocked(DeviceMotion.addListener).mockReturnValue(subscription);
});

afterEach(() => jest.restoreAllMocks());

it.each([
    [120, 120],
    [-1, 358],
])(
    'reports an iOS trueHeading of %d with a magHeading of 1 as %d',
    async (trueHeading, expected) => {
        await watchHeading('ios');

        jest.mocked(watchHeadingAsync).mock.calls[0][0]({
            trueHeading,
            magHeading: 1,
            accuracy: 3,
        });

        expect(listener).toHaveBeenCalledWith(expected);
    },
);

it('reports magnetic east on Android as 87° from true north', async () => {
    await watchHeading('android');
    const rotation = { alpha: -Math.PI / 2, beta: Math.PI / 2, gamma: 0 };

    jest.mocked(DeviceMotion.addListener).mock.calls[0][0]({ rotation } as never);

    expect(listener).toHaveBeenCalledWith(expect.closeTo(87));
});

it('ignores an Android event without a rotation', async () => {
    await watchHeading('android');

    jest.mocked(DeviceMotion.addListener).mock.calls[0][0]({} as never);

    expect(listener).not.toHaveBeenCalled();
});

it('rejects on an Android phone without the sensors', async () => {
    jest.mocked(DeviceMotion.isAvailableAsync).mockResolvedValue(false);

    await expect(watchHeading('android')).rejects.toThrow('DeviceMotion is unavailable');
});

it.each(['ios', 'android'])('removes its subscription on %s', async (platform) => {
    const unsubscribe = await watchHeading(platform);

    unsubscribe();

    expect(subscription.remove).toHaveBeenCalledTimes(1);
});
