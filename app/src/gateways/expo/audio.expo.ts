import type { AudioGateway } from '../audio.gateway';

export class ExpoAudioGateway implements AudioGateway {}
