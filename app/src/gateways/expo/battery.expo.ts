import * as Battery from 'expo-battery';

import type { Unsubscribe } from '../../domain/observableValue';
import type { BatteryGateway, BatteryStatus } from '../battery.gateway';

export class ExpoBatteryGateway implements BatteryGateway {
    async getStatus(): Promise<BatteryStatus> {
        const { batteryLevel, lowPowerMode } = await Battery.getPowerStateAsync();
        return {
            percent: batteryLevel < 0 ? null : Math.round(batteryLevel * 100),
            isSaverOn: lowPowerMode,
        };
    }

    onChange(listener: () => void): Unsubscribe {
        const subscriptions = [
            Battery.addBatteryLevelListener(listener),
            Battery.addLowPowerModeListener(listener),
        ];
        return () => subscriptions.forEach((subscription) => subscription.remove());
    }
}
