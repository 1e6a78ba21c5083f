import type { CompassGateway } from '../../app/src/gateways/compass.gateway';
import type { FakeEnvironment } from './fakeEnvironment';

export class FakeCompassGateway implements CompassGateway {
    constructor(private readonly environment: FakeEnvironment) {}
}
