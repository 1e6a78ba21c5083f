import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwakeGateway } from '../keepAwake.gateway';

export class ExpoKeepAwakeGateway implements KeepAwakeGateway {
    keepScreenOn(tag: string): () => void {
        // Both calls reject on Android when the app has no activity, and so no screen to keep on.
        activateKeepAwakeAsync(tag).catch(() => undefined);
        return () => void deactivateKeepAwake(tag).catch(() => undefined);
    }
}
