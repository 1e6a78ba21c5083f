import { AppState } from 'react-native';

import type { Listener, Unsubscribe } from '../../domain/observableValue';
import type { LifecycleGateway } from '../lifecycle.gateway';

export class ExpoLifecycleGateway implements LifecycleGateway {
    isInForeground(): boolean {
        return AppState.currentState === 'active';
    }

    onForegroundChange(listener: Listener<boolean>): Unsubscribe {
        // iOS passes through `inactive` on its way to `background`, which is one change here.
        let wasInForeground = this.isInForeground();
        const subscription = AppState.addEventListener('change', (state) => {
            const isInForeground = state === 'active';
            if (isInForeground !== wasInForeground) {
                wasInForeground = isInForeground;
                listener(isInForeground);
            }
        });
        return () => subscription.remove();
    }
}
