import type { AudioGateway } from '../../app/src/gateways/audio.gateway';
import type { FakeEnvironment } from './fakeEnvironment';

export class FakeAudioGateway implements AudioGateway {
    constructor(private readonly environment: FakeEnvironment) {}
}
