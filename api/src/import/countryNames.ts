import { countryCodeSchema, type Language, type LocalizedText } from '@waypost/common';

const LOCALES: Record<Language, string> = {
    en: 'en',
    'zh-Hant': 'zh-Hant-HK',
    'zh-Hans': 'zh-Hans',
};

const DISPLAY_NAMES = Object.entries(LOCALES).map(([language, locale]) => ({
    language,
    names: new Intl.DisplayNames(locale, { type: 'region', fallback: 'none' }),
}));

/** The common forms, where they differ from the names that Node has. */
const COMMON_NAMES: Record<string, LocalizedText> = {
    AE: { 'zh-Hant': '阿聯酋', 'zh-Hans': '阿联酋' },
    BA: { 'zh-Hant': '波黑', 'zh-Hans': '波黑' },
    CD: { en: 'DR Congo', 'zh-Hant': '剛果（金）' },
    CG: { en: 'Republic of the Congo', 'zh-Hant': '剛果（布）' },
    KR: { 'zh-Hant': '韓國' },
    KP: { 'zh-Hant': '朝鮮' },
    MM: { en: 'Myanmar' },
    NZ: { 'zh-Hant': '新西蘭' },
    PS: { en: 'Palestine', 'zh-Hant': '巴勒斯坦', 'zh-Hans': '巴勒斯坦' },
};

/** Returns undefined unless `countryCode` is an assigned ISO 3166-1 alpha-2 code. */
export function getCountryName(countryCode: string): LocalizedText | undefined {
    if (!countryCodeSchema.safeParse(countryCode).success) {
        return undefined;
    }
    // Intl also names retired codes such as UK, which no other collection would match.
    if (new Intl.Locale('und', { region: countryCode }).region !== countryCode) {
        return undefined;
    }
    const entries = DISPLAY_NAMES.map(({ language, names }) => [
        language,
        names.of(countryCode)?.replace(' & ', ' and ').replace('St. ', 'Saint '),
    ]);
    return entries.every(([, name]) => name)
        ? { ...Object.fromEntries(entries), ...COMMON_NAMES[countryCode] }
        : undefined;
}
