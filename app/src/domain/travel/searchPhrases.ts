import type { Phrase, PhraseLanguageCode } from '@waypost/common';

import { createSearch } from '../search';

export function createPhraseSearch(
    phrases: readonly Phrase[],
    languageCode: PhraseLanguageCode,
): (query: string) => Phrase[] {
    return createSearch(
        phrases.filter((phrase) => phrase.languageCode === languageCode),
        (phrase) => [phrase.sourceText, phrase.translation, phrase.romanization],
    );
}
