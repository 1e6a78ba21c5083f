import type { MapGateway } from '../map.gateway';

export class ExpoMapGateway implements MapGateway {}
