export type BatteryGateway = object;
