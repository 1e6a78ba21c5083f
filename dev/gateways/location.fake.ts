import type { LocationGateway } from '../../app/src/gateways/location.gateway';
import type { FakeEnvironment } from './fakeEnvironment';

export class FakeLocationGateway implements LocationGateway {
    constructor(private readonly environment: FakeEnvironment) {}
}
