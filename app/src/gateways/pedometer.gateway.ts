export type PedometerGateway = object;
