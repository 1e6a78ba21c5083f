import type { Voice } from '../domain/travel/selectVoice';

export interface SpeechGateway {
    /** Empty on Android when the speech engine failed to start. */
    listVoices(): Promise<Voice[]>;
    /** Ends any earlier utterance. Resolves when this one ends or is stopped; rejects if it fails. */
    speak(text: string, voice: Voice): Promise<void>;
    stop(): Promise<void>;
}
