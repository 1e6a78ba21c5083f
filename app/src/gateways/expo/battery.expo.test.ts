import * as Battery from 'expo-battery';

import { ExpoBatteryGateway } from './battery.expo';

jest.mock('expo-battery', () => ({ getPowerStateAsync: jest.fn() }));

it.each([
    [0.824, 82],
    [0, 0],
    [-1, null],
])('reports the level %d as percent %s', async (batteryLevel, percent) => {
    jest.mocked(Battery.getPowerStateAsync).mockResolvedValue({
        batteryLevel,
        batteryState: 1,
        lowPowerMode: true,
    });

    expect(await new ExpoBatteryGateway().getStatus()).toEqual({ percent, isSaverOn: true });
});
