import {
    localizeText,
    PHRASE_LANGUAGE_CODES,
    type LocalizedText,
    type PhraseLanguageCode,
    type StoredPhrase,
} from '@waypost/common';

import {
    DAILY_SOURCE_TEXTS,
    EMERGENCY_SOURCE_TEXTS,
    type PhraseKey,
    type PhraseTranslations,
} from './sourceTexts';
import { ARABIC } from './translations/arabic';
import { CANTONESE } from './translations/cantonese';
import { FILIPINO } from './translations/filipino';
import { FRENCH } from './translations/french';
import { GERMAN } from './translations/german';
import { GREEK } from './translations/greek';
import { HINDI } from './translations/hindi';
import { INDONESIAN } from './translations/indonesian';
import { ITALIAN } from './translations/italian';
import { JAPANESE } from './translations/japanese';
import { KOREAN } from './translations/korean';
import { MALAY } from './translations/malay';
import { PORTUGUESE } from './translations/portuguese';
import { PUTONGHUA } from './translations/putonghua';
import { RUSSIAN } from './translations/russian';
import { SPANISH } from './translations/spanish';
import { THAI } from './translations/thai';
import { TURKISH } from './translations/turkish';
import { VIETNAMESE } from './translations/vietnamese';

/** English has no table: its translation is the English source text. */
const TRANSLATIONS: Record<Exclude<PhraseLanguageCode, 'en'>, PhraseTranslations> = {
    ja: JAPANESE,
    ko: KOREAN,
    th: THAI,
    vi: VIETNAMESE,
    id: INDONESIAN,
    ms: MALAY,
    fil: FILIPINO,
    hi: HINDI,
    ar: ARABIC,
    tr: TURKISH,
    ru: RUSSIAN,
    fr: FRENCH,
    de: GERMAN,
    es: SPANISH,
    it: ITALIAN,
    pt: PORTUGUESE,
    el: GREEK,
    cmn: PUTONGHUA,
    yue: CANTONESE,
};

function listPhrases(
    languageCode: PhraseLanguageCode,
    category: StoredPhrase['category'],
    sourceTexts: Record<string, LocalizedText>,
): StoredPhrase[] {
    return Object.entries(sourceTexts).map(([key, sourceText]) => {
        const [translation, romanization = null] =
            languageCode === 'en'
                ? [localizeText(sourceText, 'en')]
                : TRANSLATIONS[languageCode][key as PhraseKey];
        // Phones store favourites by this id, so a key must never be renamed.
        return {
            id: `${languageCode}-${key}`,
            languageCode,
            category,
            sourceText,
            translation,
            romanization,
        };
    });
}

export const PHRASES: StoredPhrase[] = PHRASE_LANGUAGE_CODES.flatMap((languageCode) => [
    ...listPhrases(languageCode, 'daily', DAILY_SOURCE_TEXTS),
    ...listPhrases(languageCode, 'emergency', EMERGENCY_SOURCE_TEXTS),
]);
