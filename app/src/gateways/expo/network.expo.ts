import NetInfo from '@react-native-community/netinfo';

import type { Unsubscribe } from '../../domain/observableValue';
import type { NetworkGateway } from '../network.gateway';

export class ExpoNetworkGateway implements NetworkGateway {
    constructor() {
        // By default, NetInfo on iOS polls a Google address to test reachability.
        NetInfo.configure({ reachabilityShouldRun: () => false });
    }

    onReconnect(listener: () => void): Unsubscribe {
        let wasConnected: boolean | null = null;
        return NetInfo.addEventListener(({ isConnected }) => {
            if (isConnected && wasConnected === false) {
                listener();
            }
            wasConnected = isConnected;
        });
    }
}
