import { PHRASE_LANGUAGES } from '../../app/src/domain/travel/phraseLanguages';
import type { Voice } from '../../app/src/domain/travel/selectVoice';
import type { SpeechGateway } from '../../app/src/gateways/speech.gateway';
import type { FakeEnvironment } from './fakeEnvironment';

export const UTTERANCE_DURATION_MS = 2000;

export class FakeSpeechGateway implements SpeechGateway {
    /** A voice for every phrasebook language except Filipino, which iPhones lack too. */
    voices: Voice[] = Object.values(PHRASE_LANGUAGES)
        .map(({ voiceTags: [languageTag] }) => ({ id: `fake-${languageTag}`, languageTag }))
        .filter(({ languageTag }) => languageTag !== 'fil-PH');
    private endUtterance: (() => void) | null = null;

    constructor(private readonly environment: FakeEnvironment) {}

    async listVoices(): Promise<Voice[]> {
        return this.voices;
    }

    speak(text: string, voice: Voice): Promise<void> {
        this.endUtterance?.();
        this.environment.eventLog.addEvent('speech', `${voice.languageTag} ${text}`);
        return new Promise((resolve) => {
            this.endUtterance = resolve;
            this.environment.clock.setTimer(resolve, UTTERANCE_DURATION_MS);
        });
    }

    async stop(): Promise<void> {
        this.endUtterance?.();
    }
}
