export type VolumeGateway = object;
