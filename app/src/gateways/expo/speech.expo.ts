import type { SpeechGateway } from '../speech.gateway';

export class ExpoSpeechGateway implements SpeechGateway {}
