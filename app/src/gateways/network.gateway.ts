import type { Unsubscribe } from '../domain/observableValue';

export interface NetworkGateway {
    /** Calls `listener` when the phone regains a connection. The API may still be unreachable. */
    onReconnect(listener: () => void): Unsubscribe;
}
