import { nativeApplicationVersion } from 'expo-application';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { AppConfig } from '../appConfig';

const DEVELOPMENT_API_PORT = 3000;

/** A development build finds the API on the computer that runs Metro. */
function getDevelopmentApiUrl(): string {
    const [host] = (Constants.expoConfig?.hostUri ?? 'localhost').split(':');
    return `http://${host}:${process.env.EXPO_PUBLIC_API_PORT ?? DEVELOPMENT_API_PORT}`;
}

/** app.config.ts has checked these settings at build time. */
export function readAppConfig(): AppConfig {
    const platform = Platform.OS === 'ios' ? 'ios' : 'android';
    return {
        apiBaseUrl: (process.env.EXPO_PUBLIC_API_URL || getDevelopmentApiUrl()).replace(/\/$/, ''),
        appVersion: nativeApplicationVersion ?? 'unknown',
        platform,
        tileUrlTemplate: process.env.EXPO_PUBLIC_TILE_URL || null,
        isNativeMapAvailable:
            platform === 'ios' || Constants.expoConfig?.extra?.hasGoogleMapsKey === true,
    };
}
