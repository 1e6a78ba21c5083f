import type { LocationGateway } from '../location.gateway';

export class ExpoLocationGateway implements LocationGateway {}
