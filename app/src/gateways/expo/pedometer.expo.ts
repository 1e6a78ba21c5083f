import type { PedometerGateway } from '../pedometer.gateway';

export class ExpoPedometerGateway implements PedometerGateway {}
