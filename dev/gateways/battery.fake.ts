import { ObservableValue, type Unsubscribe } from '../../app/src/domain/observableValue';
import type { BatteryGateway, BatteryStatus } from '../../app/src/gateways/battery.gateway';
import { haltProcess } from './accessDisk';
import type { FakeEnvironment } from './fakeEnvironment';

export class FakeBatteryGateway implements BatteryGateway {
    readonly status = new ObservableValue<BatteryStatus>({ percent: 82, isSaverOn: false });

    constructor(private readonly environment: FakeEnvironment) {}

    async getStatus(): Promise<BatteryStatus> {
        return this.environment.isKilled ? haltProcess() : this.status.get();
    }

    onChange(listener: () => void): Unsubscribe {
        return this.status.subscribe(listener);
    }
}
