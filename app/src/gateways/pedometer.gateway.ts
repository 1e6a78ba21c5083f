import type { Listener, Unsubscribe } from '../domain/observableValue';
import type { PermissionStatus } from './permission';

export interface PedometerGateway {
    /** True on iOS, which keeps seven days of steps whether or not the app runs. */
    readonly hasHistory: boolean;
    /** Resolves "blocked" on a phone without a step sensor. */
    getPermission(): Promise<PermissionStatus>;
    requestPermission(): Promise<PermissionStatus>;
    /** Reads the history between two times of day. Rejects without `hasHistory`. */
    countSteps(startMs: number, endMs: number): Promise<number>;
    /**
     * Reports the total since this call, in the foreground only. On iOS the next report includes
     * the steps taken in the background; on Android it may not.
     */
    watchSteps(listener: Listener<number>): Unsubscribe;
}
