export type ViewCaptureGateway = object;
