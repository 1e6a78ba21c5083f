import type { Listener, Unsubscribe } from '../domain/observableValue';

export interface LifecycleGateway {
    isInForeground(): boolean;
    onForegroundChange(listener: Listener<boolean>): Unsubscribe;
}
