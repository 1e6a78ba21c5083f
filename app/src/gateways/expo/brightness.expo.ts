import { Mutex } from 'async-mutex';
import {
    getBrightnessAsync,
    restoreSystemBrightnessAsync,
    setBrightnessAsync,
} from 'expo-brightness';
import { Platform } from 'react-native';

import type { BrightnessGateway } from '../brightness.gateway';

const MAX_BRIGHTNESS = 1;

export class ExpoBrightnessGateway implements BrightnessGateway {
    private readonly mutex = new Mutex();
    /** Android overrides only the app's window. iOS changes the screen's own value. */
    private restoreUserBrightness?: () => Promise<void>;

    maximizeBrightness(): Promise<void> {
        return this.runInOrder(async () => {
            this.restoreUserBrightness ??= await createRestoreFunction();
            await setBrightnessAsync(MAX_BRIGHTNESS);
        });
    }

    restoreBrightness(): Promise<void> {
        return this.runInOrder(async () => {
            await this.restoreUserBrightness?.();
            this.restoreUserBrightness = undefined;
        });
    }

    /** The calls reject on Android when the app has no activity, and so no window to change. */
    private runInOrder(operation: () => Promise<void>): Promise<void> {
        return this.mutex.runExclusive(operation).catch(() => undefined);
    }
}

async function createRestoreFunction(): Promise<() => Promise<void>> {
    if (Platform.OS === 'android') {
        return restoreSystemBrightnessAsync;
    }
    const userBrightness = await getBrightnessAsync();
    return () => setBrightnessAsync(userBrightness);
}
