import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import type { Fix } from '../../domain/fix';
import type { Listener, Unsubscribe } from '../../domain/observableValue';
import { SECOND_MS } from '../../domain/time';
import type {
    LocationAccess,
    LocationGateway,
    LocationTaskHandler,
    LocationUpdateOptions,
} from '../location.gateway';
import { convertPermission } from './convertPermission';

/** Android tasks discard each other's fixes, so tracking and recording share this one. */
const LOCATION_TASK_NAME = 'waypost-location';

/** Native code forwards the system's placeholders for unknown values: zero or a negative number. */
function convertLocation({ coords, timestamp, mocked }: Location.LocationObject): Fix {
    const { accuracy, altitude, altitudeAccuracy, speed } = coords;
    const isAltitudeUnknown = altitude === 0 && (altitudeAccuracy ?? 0) <= 0;
    return {
        lat: coords.latitude,
        lng: coords.longitude,
        t: Math.round(timestamp),
        accuracyM: accuracy !== null && accuracy > 0 ? accuracy : null,
        altitudeM: isAltitudeUnknown ? null : altitude,
        speedMps: speed !== null && speed >= 0 ? speed : null,
        isMocked: mocked ?? false,
    };
}

function createRequestOptions(intervalMs: number): Location.LocationOptions {
    return {
        accuracy: Location.Accuracy.High,
        timeInterval: intervalMs,
        // With a distance filter, a person who lies still produces no fixes and so no uploads.
        ...(Platform.OS === 'android' && { distanceInterval: 0 }),
    };
}

/** Call at module scope of the entry file: the system unregisters a task that is not defined. */
export function defineLocationTask(handleFixes: LocationTaskHandler): void {
    TaskManager.defineTask<{ locations: Location.LocationObject[] }>(
        LOCATION_TASK_NAME,
        ({ data, error }) => handleFixes(error ? [] : data.locations.map(convertLocation)),
    );
}

export class ExpoLocationGateway implements LocationGateway {
    async getAccess(): Promise<LocationAccess> {
        const [foreground, background, isServiceEnabled] = await Promise.all([
            Location.getForegroundPermissionsAsync(),
            Location.getBackgroundPermissionsAsync(),
            Location.hasServicesEnabledAsync(),
        ]);
        return {
            foreground: convertPermission(foreground),
            background: convertPermission(background),
            isPrecise:
                foreground.granted &&
                (foreground.ios?.accuracy === 'full' || foreground.android?.accuracy === 'fine'),
            isServiceEnabled,
        };
    }

    async requestForegroundPermission(): Promise<void> {
        await Location.requestForegroundPermissionsAsync();
    }

    async requestBackgroundPermission(): Promise<void> {
        await Location.requestBackgroundPermissionsAsync();
    }

    async getCurrentFix(): Promise<Fix> {
        return convertLocation(
            await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }),
        );
    }

    async getLastKnownFix(): Promise<Fix | null> {
        const location = await Location.getLastKnownPositionAsync();
        return location && convertLocation(location);
    }

    async watchFixes(listener: Listener<Fix>): Promise<Unsubscribe> {
        const subscription = await Location.watchPositionAsync(
            createRequestOptions(SECOND_MS),
            (location) => listener(convertLocation(location)),
        );
        return () => subscription.remove();
    }

    startUpdates(options: LocationUpdateOptions): Promise<void> {
        const { intervalMs, notificationTitle, notificationBody } = options;
        return Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, {
            ...createRequestOptions(intervalMs),
            activityType: Location.ActivityType.Fitness,
            // The native default is true, although the documented default is false.
            pausesUpdatesAutomatically: false,
            // Without the indicator, iOS 16.4 and later can suspend updates.
            showsBackgroundLocationIndicator: true,
            deferredUpdatesDistance: 0,
            deferredUpdatesInterval: 0,
            // Without a foreground service, Android reports a few fixes an hour.
            foregroundService: { notificationTitle, notificationBody, killServiceOnDestroy: false },
        });
    }

    async stopUpdates(): Promise<void> {
        if (await TaskManager.isTaskRegisteredAsync(LOCATION_TASK_NAME)) {
            await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
        }
    }
}
