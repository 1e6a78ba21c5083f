export type AudioGateway = object;
