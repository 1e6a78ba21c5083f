import type { VolumeGateway } from '../../app/src/gateways/volume.gateway';
import type { FakeEnvironment } from './fakeEnvironment';

export class FakeVolumeGateway implements VolumeGateway {
    constructor(private readonly environment: FakeEnvironment) {}
}
