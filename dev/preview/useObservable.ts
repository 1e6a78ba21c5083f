import { useSyncExternalStore } from 'react';

import type { ObservableValue } from '../../app/src/domain/observableValue';

export function useObservable<Value extends object>(observable: ObservableValue<Value>): Value {
    return useSyncExternalStore(
        (listener) => observable.subscribe(listener),
        () => observable.get(),
    );
}
