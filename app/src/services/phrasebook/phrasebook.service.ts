import type { Phrase, PhraseLanguageCode } from '@waypost/common';
import { Mutex } from 'async-mutex';

import { ObservableValue } from '../../domain/observableValue';
import { selectVoice } from '../../domain/travel/selectVoice';
import type { Gateways } from '../../gateways/gateways';
import {
    DEFAULT_PHRASEBOOK_PREFERENCES,
    PHRASEBOOK_FORMAT,
    type PhrasebookPreferences,
} from '../../storage/phrasebook.storage';
import { StoredValue } from '../../storage/storedValue';

export interface PhrasebookState extends PhrasebookPreferences {
    speakingPhraseId: string | null;
}

export type SpeechResult = 'ended' | 'voiceMissing' | 'failed';

export class PhrasebookService {
    readonly state = new ObservableValue<PhrasebookState>({
        ...DEFAULT_PHRASEBOOK_PREFERENCES,
        speakingPhraseId: null,
    });
    private readonly storedPreferences: StoredValue<PhrasebookPreferences>;
    private readonly mutex = new Mutex();

    constructor(private readonly dependencies: Pick<Gateways, 'keyValueStorage' | 'speech'>) {
        this.storedPreferences = new StoredValue(dependencies.keyValueStorage, PHRASEBOOK_FORMAT);
    }

    async initialize(): Promise<void> {
        this.state.update(await this.readPreferences());
    }

    /** Takes effect even when it cannot be stored: a full disk must not block a phrase. */
    async selectLanguage(languageCode: PhraseLanguageCode): Promise<void> {
        this.state.update({ languageCode });
        await this.mutex
            .runExclusive(async () =>
                this.storedPreferences.write({ ...(await this.readPreferences()), languageCode }),
            )
            .catch(() => undefined);
    }

    /** Rejects, and changes nothing, when the favourites cannot be stored. */
    toggleFavourite(phraseId: string): Promise<void> {
        return this.mutex.runExclusive(async () => {
            const preferences = await this.readPreferences();
            const otherIds = preferences.favouriteIds.filter((id) => id !== phraseId);
            const favouriteIds = preferences.favouriteIds.includes(phraseId)
                ? otherIds
                : [...otherIds, phraseId];
            await this.storedPreferences.write({ ...preferences, favouriteIds });
            this.state.update({ favouriteIds });
        });
    }

    /** Resolves when the speech ends. Says nothing unless a voice speaks the phrase's language. */
    async speakPhrase({ id, languageCode, translation }: Phrase): Promise<SpeechResult> {
        const { speech } = this.dependencies;
        const isCurrent = (): boolean => this.state.get().speakingPhraseId === id;
        this.state.update({ speakingPhraseId: id });
        try {
            const voice = selectVoice(await speech.listVoices(), languageCode);
            if (!voice) {
                return 'voiceMissing';
            }
            if (isCurrent()) {
                await speech.speak(translation, voice);
            }
            return 'ended';
        } catch {
            return 'failed';
        } finally {
            if (isCurrent()) {
                this.state.update({ speakingPhraseId: null });
            }
        }
    }

    async stopSpeaking(): Promise<void> {
        if (this.state.get().speakingPhraseId !== null) {
            this.state.update({ speakingPhraseId: null });
            await this.dependencies.speech.stop();
        }
    }

    private async readPreferences(): Promise<PhrasebookPreferences> {
        return (await this.storedPreferences.read()) ?? DEFAULT_PHRASEBOOK_PREFERENCES;
    }
}
