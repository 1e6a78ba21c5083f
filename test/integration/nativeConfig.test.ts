import { APP_DIRECTORY, runExpo } from '../../dev/runExpo';

function introspectConfig(apiUrl: string) {
    return runExpo(APP_DIRECTORY, ['config', '--type', 'introspect', '--json'], {
        EXPO_PUBLIC_API_URL: apiUrl,
    });
}

let infoPlist;
let manifest;

function listAndroidPermissions({ isRemoved }: { isRemoved: boolean }) {
    return manifest['uses-permission']
        .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
        .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
        .sort();
}

beforeAll(async () => {
    const { ios, android } = JSON.parse(await introspectConfig('https://api.waypost.example'))
        ._internal.modResults;
    infoPlist = ios.infoPlist;
    manifest = android.manifest.manifest;
});

describe('iOS', () => {
    it('has the background modes for tracking and the whistle', () => {
        expect(infoPlist.UIBackgroundModes).toEqual(expect.arrayContaining(['location', 'audio']));
    });

    it.each([
        'NSLocationWhenInUseUsageDescription',
        'NSLocationAlwaysAndWhenInUseUsageDescription',
        'NSMotionUsageDescription',
        'NSCameraUsageDescription',
        'NSPhotoLibraryAddUsageDescription',
    ])('explains %s in its own words', (key) => {
        expect(infoPlist[key]).toContain('Waypost');
    });

    it.each(['NSMicrophoneUsageDescription', 'NSPhotoLibraryUsageDescription'])(
        'does not declare %s',
        (key) => {
            expect(infoPlist).not.toHaveProperty(key);
        },
    );

    it('refuses arbitrary HTTP loads', () => {
        expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
    });
});

describe('Android', () => {
    it('declares exactly the permissions that features use', () => {
        expect(listAndroidPermissions({ isRemoved: false })).toEqual([
            'ACCESS_BACKGROUND_LOCATION',
            'ACCESS_COARSE_LOCATION',
            'ACCESS_FINE_LOCATION',
            'ACTIVITY_RECOGNITION',
            'CAMERA',
            'FOREGROUND_SERVICE',
            'FOREGROUND_SERVICE_LOCATION',
            'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
            'INTERNET',
            'MODIFY_AUDIO_SETTINGS',
            'RECEIVE_BOOT_COMPLETED',
            'VIBRATE',
            'WRITE_EXTERNAL_STORAGE',
        ]);
    });

    it('removes the permissions that libraries add without need', () => {
        expect(listAndroidPermissions({ isRemoved: true })).toEqual([
            'READ_EXTERNAL_STORAGE',
            'READ_MEDIA_VISUAL_USER_SELECTED',
            'RECORD_AUDIO',
            'SYSTEM_ALERT_WINDOW',
            'WRITE_SETTINGS',
        ]);
    });

    it('disables backup', () => {
        expect(manifest.application[0].$['android:allowBackup']).toBe('false');
    });
});

it('refuses a release build whose API address is not HTTPS', async () => {
    await expect(introspectConfig('http://api.waypost.example')).rejects.toThrow(
        'must start with https://',
    );
});
