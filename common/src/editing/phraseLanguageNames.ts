import type { PhraseLanguageCode } from '../content';

/** The names by which editors choose and search for a phrase's language. */
export const PHRASE_LANGUAGE_NAMES: Record<PhraseLanguageCode, string> = {
    ja: 'Japanese',
    ko: 'Korean',
    th: 'Thai',
    vi: 'Vietnamese',
    id: 'Indonesian',
    ms: 'Malay',
    fil: 'Filipino',
    hi: 'Hindi',
    ar: 'Arabic',
    tr: 'Turkish',
    ru: 'Russian',
    fr: 'French',
    de: 'German',
    es: 'Spanish',
    it: 'Italian',
    pt: 'Portuguese',
    el: 'Greek',
    en: 'English',
    cmn: 'Putonghua',
    yue: 'Cantonese',
};
