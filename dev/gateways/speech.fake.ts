import type { SpeechGateway } from '../../app/src/gateways/speech.gateway';
import type { FakeEnvironment } from './fakeEnvironment';

export class FakeSpeechGateway implements SpeechGateway {
    constructor(private readonly environment: FakeEnvironment) {}
}
