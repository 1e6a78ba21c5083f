export type CameraPermissionGateway = object;
