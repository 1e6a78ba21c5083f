import { Pedometer } from 'expo-sensors';
import { Platform } from 'react-native';

import type { Listener, Unsubscribe } from '../../domain/observableValue';
import type { PedometerGateway } from '../pedometer.gateway';
import type { PermissionStatus } from '../permission';
import { convertPermission } from './convertPermission';

export class ExpoPedometerGateway implements PedometerGateway {
    readonly hasHistory = Platform.OS === 'ios';

    async getPermission(): Promise<PermissionStatus> {
        return (await Pedometer.isAvailableAsync())
            ? convertPermission(await Pedometer.getPermissionsAsync())
            : 'blocked';
    }

    async requestPermission(): Promise<PermissionStatus> {
        return (await Pedometer.isAvailableAsync())
            ? convertPermission(await Pedometer.requestPermissionsAsync())
            : 'blocked';
    }

    async countSteps(startMs: number, endMs: number): Promise<number> {
        const { steps } = await Pedometer.getStepCountAsync(new Date(startMs), new Date(endMs));
        return steps;
    }

    watchSteps(listener: Listener<number>): Unsubscribe {
        // Android reports 1 as soon as it subscribes, before any step is taken.
        const initialCount = Platform.OS === 'android' ? 1 : 0;
        const subscription = Pedometer.watchStepCount(({ steps }) =>
            listener(Math.max(0, steps - initialCount)),
        );
        return () => subscription.remove();
    }
}
