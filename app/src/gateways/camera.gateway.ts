export type CameraGateway = object;
