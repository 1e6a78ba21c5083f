export type LocationGateway = object;
