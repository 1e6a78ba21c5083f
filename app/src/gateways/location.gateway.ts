import type { Fix } from '../domain/fix';
import type { Listener, Unsubscribe } from '../domain/observableValue';
import type { PermissionStatus } from './permission';

export interface LocationAccess {
    /** "While using the app". */
    foreground: PermissionStatus;
    /** "Always". */
    background: PermissionStatus;
    /** False for approximate location, which the system also reports as granted. */
    isPrecise: boolean;
    /** The phone-wide location switch. */
    isServiceEnabled: boolean;
}

export interface LocationUpdateOptions {
    /** iOS ignores this and reports about one fix a second, so consumers throttle by `t`. */
    intervalMs: number;
    /** The text of Android's foreground service notification. */
    notificationTitle: string;
    notificationBody: string;
}

/** Calls can overlap. `fixes` is empty when the system reported an error in place of fixes. */
export type LocationTaskHandler = (fixes: Fix[]) => Promise<void>;

export interface LocationGateway {
    getAccess(): Promise<LocationAccess>;
    requestForegroundPermission(): Promise<void>;
    /** Request the foreground permission first: otherwise iOS grants a provisional "Always". */
    requestBackgroundPermission(): Promise<void>;
    /** Has no timeout. Rejects without the permission. */
    getCurrentFix(): Promise<Fix>;
    getLastKnownFix(): Promise<Fix | null>;
    /** Reports fixes only while the app is in the foreground. */
    watchFixes(listener: Listener<Fix>): Promise<Unsubscribe>;
    /** Starts or restarts the background task's updates. Android rejects this in the background. */
    startUpdates(options: LocationUpdateOptions): Promise<void>;
    /** Does nothing when no updates are registered. */
    stopUpdates(): Promise<void>;
}
