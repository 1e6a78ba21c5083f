import type { FakeEnvironment } from './fakeEnvironment';
import { FakeCameraGateway } from './camera.fake';
import { FakeMapGateway } from './map.fake';
import { FakeTorchGateway } from './torch.fake';
import { FakeViewCaptureGateway } from './viewCapture.fake';

export interface FakeViewGateways {
    camera: FakeCameraGateway;
    map: FakeMapGateway;
    torch: FakeTorchGateway;
    viewCapture: FakeViewCaptureGateway;
}

export function createFakeViewGateways(environment: FakeEnvironment): FakeViewGateways {
    return {
        camera: new FakeCameraGateway(environment),
        map: new FakeMapGateway(),
        torch: new FakeTorchGateway(environment),
        viewCapture: new FakeViewCaptureGateway(environment),
    };
}
