import { Emitter, type Unsubscribe } from '../../app/src/domain/observableValue';
import type { NetworkGateway } from '../../app/src/gateways/network.gateway';

/** `stalled` is a connection on which requests never get a response. */
export type NetworkMode = 'online' | 'offline' | 'stalled' | 'captivePortal';

export class FakeNetworkGateway implements NetworkGateway {
    private readonly reconnections = new Emitter();

    constructor(public mode: NetworkMode) {}

    onReconnect(listener: () => void): Unsubscribe {
        return this.reconnections.subscribe(listener);
    }

    setMode(mode: NetworkMode): void {
        const wasOffline = this.mode === 'offline';
        this.mode = mode;
        if (wasOffline && mode !== 'offline') {
            this.reconnections.emit();
        }
    }
}
