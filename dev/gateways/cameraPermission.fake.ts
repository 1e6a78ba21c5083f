import type { CameraPermissionGateway } from '../../app/src/gateways/cameraPermission.gateway';
import type { FakeEnvironment } from './fakeEnvironment';

export class FakeCameraPermissionGateway implements CameraPermissionGateway {
    constructor(private readonly environment: FakeEnvironment) {}
}
