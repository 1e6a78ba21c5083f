import type { ViewCaptureGateway } from '../../app/src/gateways/viewCapture.gateway';
import type { FakeEnvironment } from './fakeEnvironment';

export class FakeViewCaptureGateway implements ViewCaptureGateway {
    constructor(private readonly environment: FakeEnvironment) {}
}
