/** The settings of one build of the app. */
export interface AppConfig {
    /** The API's address, without a trailing slash. */
    apiBaseUrl: string;
    appVersion: string;
    platform: 'ios' | 'android';
    /** A raster tile URL with `{z}`, `{x}`, `{y}` and the access token; null without a token. */
    tileUrlTemplate: string | null;
    /** False on Android without a Google Maps key, where mounting the native map crashes. */
    isNativeMapAvailable: boolean;
}
