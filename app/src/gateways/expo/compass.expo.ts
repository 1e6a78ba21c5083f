import type { CompassGateway } from '../compass.gateway';

export class ExpoCompassGateway implements CompassGateway {}
