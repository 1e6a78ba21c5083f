import * as Speech from 'expo-speech';

import type { Voice } from '../../domain/travel/selectVoice';
import type { SpeechGateway } from '../speech.gateway';
import { setPlaybackAudioMode } from './audio.expo';

/** A little slower than usual, for a listener in a noisy street. */
const SPEECH_RATE = 0.9;

export class ExpoSpeechGateway implements SpeechGateway {
    async listVoices(): Promise<Voice[]> {
        const voices = await Speech.getAvailableVoicesAsync();
        return voices.map(({ identifier, language }) => ({
            id: identifier,
            languageTag: language,
        }));
    }

    async speak(text: string, voice: Voice): Promise<void> {
        // Utterances queue, and the silent switch mutes them unless the audio mode is set.
        await Promise.all([Speech.stop(), setPlaybackAudioMode()]);
        await new Promise<void>((resolve, reject) =>
            Speech.speak(text, {
                // Android ignores a `language` that has a region, so the voice decides.
                voice: voice.id,
                language: voice.languageTag,
                rate: SPEECH_RATE,
                onDone: () => resolve(),
                onStopped: () => resolve(),
                onError: reject,
            }),
        );
    }

    stop(): Promise<void> {
        return Speech.stop();
    }
}
