import { Pedometer } from 'expo-sensors';
import { Platform } from 'react-native';

import { ExpoPedometerGateway } from './pedometer.expo';

jest.mock('expo-sensors', () => ({
    Pedometer: {
        isAvailableAsync: jest.fn(),
        getPermissionsAsync: jest.fn(),
        getStepCountAsync: jest.fn(),
        watchStepCount: jest.fn(),
    },
}));

const pedometerModule = jest.mocked(Pedometer);
const gateway = new ExpoPedometerGateway();

it('has a history only on iOS, because the query throws on Android', () => {
    expect(gateway.hasHistory).toBe(Platform.OS === 'ios');
});

it('reports the permission as blocked on a phone without a step sensor', async () => {
    pedometerModule.isAvailableAsync.mockResolvedValue(false);

    expect(await gateway.getPermission()).toBe('blocked');
});

it('reports the permission of a phone with a step sensor', async () => {
    pedometerModule.isAvailableAsync.mockResolvedValue(true);
    pedometerModule.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });

    expect(await gateway.getPermission()).toBe('denied');
});

it('queries the history with dates', async () => {
    pedometerModule.getStepCountAsync.mockResolvedValue({ steps: 12 });

    expect(await gateway.countSteps(1000, 9000)).toBe(12);
    expect(pedometerModule.getStepCountAsync).toHaveBeenCalledWith(new Date(1000), new Date(9000));
});

it('leaves out the step that Android reports on subscription', () => {
    const listener = jest.fn();
    gateway.watchSteps(listener);

    pedometerModule.watchStepCount.mock.calls[0][0]({ steps: 11 });

    expect(listener).toHaveBeenCalledWith(Platform.OS === 'android' ? 10 : 11);
});
