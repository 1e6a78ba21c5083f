import type { VolumeGateway } from '../volume.gateway';

export class ExpoVolumeGateway implements VolumeGateway {}
