export type SpeechGateway = object;
