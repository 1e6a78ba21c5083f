import type { ViewGateways } from '../gateways';
import { ExpoCameraGateway } from './camera.expo';
import { ExpoMapGateway } from './map.expo';
import { ExpoTorchGateway } from './torch.expo';
import { ExpoViewCaptureGateway } from './viewCapture.expo';

export function createExpoViewGateways(): ViewGateways {
    return {
        camera: new ExpoCameraGateway(),
        map: new ExpoMapGateway(),
        torch: new ExpoTorchGateway(),
        viewCapture: new ExpoViewCaptureGateway(),
    };
}
