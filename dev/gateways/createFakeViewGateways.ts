import type { FakeEnvironment } from './fakeEnvironment';
import { FakeCameraGateway } from './camera.fake';
import { FakeMapGateway } from './map.fake';
import { FakeViewCaptureGateway } from './viewCapture.fake';

export interface FakeViewGateways {
    camera: FakeCameraGateway;
    map: FakeMapGateway;
    viewCapture: FakeViewCaptureGateway;
}

export function createFakeViewGateways(environment: FakeEnvironment): FakeViewGateways {
    return {
        camera: new FakeCameraGateway(environment),
        map: new FakeMapGateway(),
        viewCapture: new FakeViewCaptureGateway(environment),
    };
}
