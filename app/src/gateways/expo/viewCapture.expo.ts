import type { ViewCaptureGateway } from '../viewCapture.gateway';

export class ExpoViewCaptureGateway implements ViewCaptureGateway {}
