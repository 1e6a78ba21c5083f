import type { CameraGateway } from '../../app/src/gateways/camera.gateway';
import type { FakeEnvironment } from './fakeEnvironment';

export class FakeCameraGateway implements CameraGateway {
    constructor(private readonly environment: FakeEnvironment) {}
}
