import NetInfo from '@react-native-community/netinfo';

import { ExpoNetworkGateway } from './network.expo';

jest.mock('@react-native-community/netinfo', () => ({
    configure: jest.fn(),
    addEventListener: jest.fn(),
}));

const module = jest.mocked(NetInfo);

it('switches off the reachability requests to a third party', () => {
    new ExpoNetworkGateway().onReconnect(jest.fn());

    expect(module.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

it('reports only a change from disconnected to connected', () => {
    const listener = jest.fn();
    new ExpoNetworkGateway().onReconnect(listener);

    for (const isConnected of [true, true, false, true]) {
        module.addEventListener.mock.lastCall[0]({ isConnected } as never);
    }

    expect(listener).toHaveBeenCalledTimes(1);
});
