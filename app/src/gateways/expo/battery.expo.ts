import type { BatteryGateway } from '../battery.gateway';

export class ExpoBatteryGateway implements BatteryGateway {}
