export type CompassGateway = object;
