import { PHRASE_LANGUAGE_CODES, type PhraseLanguageCode } from '@waypost/common';

export interface PhraseLanguage {
    nativeName: string;
    /** The tags, or tag prefixes, under which phones list its voices; the best match first. */
    voiceTags: readonly [string, ...string[]];
    /** The destinations whose page offers this language. */
    countryCodes: readonly string[];
}

function defineLanguage(
    nativeName: string,
    voiceTags: PhraseLanguage['voiceTags'],
    countryCodes: string,
): PhraseLanguage {
    return { nativeName, voiceTags, countryCodes: countryCodes.split(' ') };
}

export const PHRASE_LANGUAGES: Record<PhraseLanguageCode, PhraseLanguage> = {
    ja: defineLanguage('日本語', ['ja-JP', 'ja'], 'JP'),
    ko: defineLanguage('한국어', ['ko-KR', 'ko'], 'KR KP'),
    th: defineLanguage('ไทย', ['th-TH', 'th'], 'TH'),
    vi: defineLanguage('Tiếng Việt', ['vi-VN', 'vi'], 'VN'),
    id: defineLanguage('Indonesia', ['id-ID', 'id', 'in'], 'ID'),
    ms: defineLanguage('Melayu', ['ms-MY', 'ms'], 'MY BN'),
    fil: defineLanguage('Filipino', ['fil-PH', 'fil', 'tl'], 'PH'),
    hi: defineLanguage('हिन्दी', ['hi-IN', 'hi'], 'IN'),
    ar: defineLanguage(
        'العربية',
        ['ar-SA', 'ar'],
        'AE BH DZ EG IQ JO KW LB LY MA MR OM PS QA SA SD SY TN YE',
    ),
    tr: defineLanguage('Türkçe', ['tr-TR', 'tr'], 'TR'),
    ru: defineLanguage('Русский', ['ru-RU', 'ru'], 'RU BY KG KZ'),
    fr: defineLanguage(
        'Français',
        ['fr-FR', 'fr'],
        'FR BE BF BI BJ CA CD CF CG CH CI CM DJ GA GN HT KM LU MA MC MG ML NC NE PF SN TD TG TN',
    ),
    de: defineLanguage('Deutsch', ['de-DE', 'de'], 'DE AT CH LI LU'),
    es: defineLanguage(
        'Español',
        ['es-ES', 'es'],
        'ES AR BO CL CO CR CU DO EC GQ GT HN MX NI PA PE PY SV UY VE',
    ),
    it: defineLanguage('Italiano', ['it-IT', 'it'], 'IT CH SM VA'),
    pt: defineLanguage('Português', ['pt-PT', 'pt'], 'PT AO BR CV GW MZ ST TL'),
    el: defineLanguage('Ελληνικά', ['el-GR', 'el'], 'GR CY'),
    en: defineLanguage(
        'English',
        ['en-GB', 'en-US', 'en'],
        'GB US AU CA FJ GH IE IN JM KE MT NG NZ PH SG UG ZA ZM ZW',
    ),
    // A bare `zh` is left out: it would let Putonghua and Cantonese stand in for each other.
    cmn: defineLanguage('普通话', ['zh-CN', 'cmn', 'zh-TW'], 'CN TW SG'),
    yue: defineLanguage('廣東話', ['zh-HK', 'yue'], 'HK MO'),
};

export function isRightToLeft(languageCode: PhraseLanguageCode): boolean {
    return languageCode === 'ar';
}

/** Falls back to English for a destination whose own language is not in the phrasebook. */
export function listDestinationLanguages(countryCode: string): PhraseLanguageCode[] {
    const languageCodes = PHRASE_LANGUAGE_CODES.filter((code) =>
        PHRASE_LANGUAGES[code].countryCodes.includes(countryCode),
    );
    return languageCodes.length > 0 ? languageCodes : ['en'];
}
