import type { CameraPermissionGateway } from '../../app/src/gateways/cameraPermission.gateway';
import type { PermissionStatus } from '../../app/src/gateways/permission';
import type { FakeEnvironment } from './fakeEnvironment';

export class FakeCameraPermissionGateway implements CameraPermissionGateway {
    constructor(private readonly environment: FakeEnvironment) {}

    async getPermission(): Promise<PermissionStatus> {
        return this.environment.permissions.getStatus('camera');
    }

    async requestPermission(): Promise<PermissionStatus> {
        const status = this.environment.permissions.requestPermission('camera');
        this.environment.eventLog.addEvent('permission', `Camera: ${status}`);
        return status;
    }
}
