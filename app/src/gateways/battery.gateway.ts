import type { Unsubscribe } from '../domain/observableValue';

export interface BatteryStatus {
    /** A whole number from 0 to 100; null when the phone does not report it. */
    percent: number | null;
    /** Low Power Mode on iOS, Battery Saver on Android. */
    isSaverOn: boolean;
}

export interface BatteryGateway {
    getStatus(): Promise<BatteryStatus>;
    /** Android reports only large level changes, so read the status whenever it matters. */
    onChange(listener: () => void): Unsubscribe;
}
