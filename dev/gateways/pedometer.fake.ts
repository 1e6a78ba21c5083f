import type { PedometerGateway } from '../../app/src/gateways/pedometer.gateway';
import type { FakeEnvironment } from './fakeEnvironment';

export class FakePedometerGateway implements PedometerGateway {
    constructor(private readonly environment: FakeEnvironment) {}
}
