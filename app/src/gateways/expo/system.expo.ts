import { getRandomValues } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { Appearance } from 'react-native';

import type { ColorScheme, SystemGateway } from '../system.gateway';

export class ExpoSystemGateway implements SystemGateway {
    constructor() {
        void SplashScreen.preventAutoHideAsync();
    }

    getLanguageTags(): string[] {
        return getLocales().map((locale) => locale.languageTag);
    }

    setColorScheme(colorScheme: ColorScheme | null): void {
        Appearance.setColorScheme(colorScheme ?? 'unspecified');
    }

    hideSplashScreen(): void {
        SplashScreen.hide();
    }

    /** `getRandomBytes` would fall back to `Math.random` in a development build. */
    generateRandomBytes(byteCount: number): Uint8Array {
        return getRandomValues(new Uint8Array(byteCount));
    }
}
