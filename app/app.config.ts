import type { ExpoConfig } from 'expo/config';

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
const applicationId = process.env.APP_ID || 'hk.waypost.app';
const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY || undefined;

// Expo sets NODE_ENV to "production" when it bundles a release.
if (process.env.NODE_ENV === 'production' && !apiUrl.startsWith('https://')) {
    throw new Error(
        `EXPO_PUBLIC_API_URL must start with https:// in a release build, received "${apiUrl}"`,
    );
}

const TEAL = '#264653';

const FONT_DEFINITIONS = [
    { weight: 400, name: '400Regular' },
    { weight: 500, name: '500Medium' },
    { weight: 700, name: '700Bold' },
].map(({ weight, name }) => ({
    weight,
    path: `../node_modules/@expo-google-fonts/dm-sans/${name}/DMSans_${name}.ttf`,
}));

const MOTION_PERMISSION = 'Waypost counts your steps while you record a hike.';
const NO_MICROPHONE = { microphonePermission: false, recordAudioAndroid: false };

const config: ExpoConfig = {
    name: 'Waypost',
    slug: 'waypost',
    scheme: 'waypost',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/brand/icon.png',
    locales: { 'zh-Hant': './locales/zh-Hant.json', 'zh-Hans': './locales/zh-Hans.json' },
    extra: { hasGoogleMapsKey: Boolean(googleMapsApiKey) },
    ios: {
        bundleIdentifier: applicationId,
        entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
        infoPlist: {
            CFBundleAllowMixedLocalizations: true,
            NSAppTransportSecurity: {
                NSAllowsArbitraryLoads: false,
                NSAllowsLocalNetworking: true,
            },
        },
    },
    android: {
        package: applicationId,
        googleServicesFile: process.env.GOOGLE_SERVICES_FILE || undefined,
        // A backup would keep the tracking session and its positions after they are deleted.
        allowBackup: false,
        adaptiveIcon: {
            foregroundImage: './assets/brand/adaptive-icon.png',
            monochromeImage: './assets/brand/monochrome-icon.png',
            backgroundColor: '#DDF3EE',
        },
        permissions: [
            'android.permission.ACTIVITY_RECOGNITION',
            'android.permission.RECEIVE_BOOT_COMPLETED',
        ],
        blockedPermissions: [
            'android.permission.READ_EXTERNAL_STORAGE',
            'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
            'android.permission.RECORD_AUDIO',
            'android.permission.SYSTEM_ALERT_WINDOW',
            'android.permission.WRITE_SETTINGS',
        ],
    },
    plugins: [
        ['expo-audio', { ...NO_MICROPHONE, enableBackgroundPlayback: true }],
        [
            'expo-camera',
            {
                ...NO_MICROPHONE,
                cameraPermission:
                    'Waypost uses the camera for the SOS flashlight and for AR photos.',
                barcodeScannerEnabled: false,
            },
        ],
        [
            'expo-font',
            {
                ios: { fonts: FONT_DEFINITIONS.map(({ path }) => path) },
                android: { fonts: [{ fontFamily: 'DM Sans', fontDefinitions: FONT_DEFINITIONS }] },
            },
        ],
        ['expo-localization', { supportedLocales: ['en', 'zh-Hant', 'zh-Hans'] }],
        [
            'expo-location',
            {
                locationWhenInUsePermission:
                    'Waypost uses your location to record your route, show nearby help and tell you where you are in an emergency.',
                locationAlwaysAndWhenInUsePermission:
                    'With hiker tracking on, Waypost records your location while the screen is locked so that rescuers can find you.',
                locationAlwaysPermission: false,
                motionUsagePermission: MOTION_PERMISSION,
                isIosBackgroundLocationEnabled: true,
                isAndroidBackgroundLocationEnabled: true,
                androidForegroundServiceIcon: './assets/brand/notification-icon.png',
            },
        ],
        [
            'expo-media-library',
            {
                photosPermission: false,
                savePhotosPermission: 'Waypost saves the AR photos that you take to your library.',
                granularPermissions: [],
            },
        ],
        ['expo-notifications', { icon: './assets/brand/notification-icon.png', color: TEAL }],
        ['expo-sensors', { motionPermission: MOTION_PERMISSION }],
        [
            'expo-splash-screen',
            {
                image: './assets/brand/splash-icon.png',
                imageWidth: 160,
                backgroundColor: '#E4ECEA',
                dark: { backgroundColor: '#0D1516' },
            },
        ],
        ['react-native-maps', { androidGoogleMapsApiKey: googleMapsApiKey }],
    ],
};

export default config;
