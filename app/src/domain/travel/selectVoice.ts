import type { PhraseLanguageCode } from '@waypost/common';

import { PHRASE_LANGUAGES } from './phraseLanguages';

export interface Voice {
    id: string;
    languageTag: string;
}

/** Android's voices that need a connection, and iOS's novelty and low-quality voices. */
const LAST_RESORT_VOICE_ID = /network|speech\.synthesis\.voice|eloquence/i;

function hasTag({ languageTag }: Voice, tag: string): boolean {
    return `${languageTag.replace('_', '-')}-`.toLowerCase().startsWith(`${tag.toLowerCase()}-`);
}

/** Returns null when no voice speaks the language; a phone would then use another language's. */
export function selectVoice(
    voices: readonly Voice[],
    languageCode: PhraseLanguageCode,
): Voice | null {
    const candidates = PHRASE_LANGUAGES[languageCode].voiceTags.flatMap((tag) =>
        voices.filter((voice) => hasTag(voice, tag)),
    );
    return candidates.find(({ id }) => !LAST_RESORT_VOICE_ID.test(id)) ?? candidates[0] ?? null;
}
