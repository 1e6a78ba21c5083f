import type { BatteryGateway } from '../../app/src/gateways/battery.gateway';
import type { FakeEnvironment } from './fakeEnvironment';

export class FakeBatteryGateway implements BatteryGateway {
    constructor(private readonly environment: FakeEnvironment) {}
}
