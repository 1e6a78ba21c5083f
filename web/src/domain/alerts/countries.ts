import type { LocalizedText } from '@waypost/common';

const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
/** Region codes that name a group of countries or a test locale. */
const NON_COUNTRY_CODES = ['EU', 'EZ', 'QO', 'UN', 'XA', 'XB', 'ZZ'];

function getRegionName(code: string, locale: string): string | undefined {
    return new Intl.DisplayNames(locale, { type: 'region', fallback: 'none' }).of(code);
}

function isCountryCode(code: string): boolean {
    const isCanonical = new Intl.Locale('und', { region: code }).region === code;
    return isCanonical && !NON_COUNTRY_CODES.includes(code);
}

/** Every country and territory that the browser knows, by English name. */
export function listCountryOptions(): { value: string; label: string }[] {
    return LETTERS.flatMap((first) => LETTERS.map((second) => first + second))
        .filter(isCountryCode)
        .map((code) => ({ value: code, label: getRegionName(code, 'en') ?? '' }))
        .filter(({ label }) => label !== '')
        .sort((first, second) => first.label.localeCompare(second.label, 'en'));
}

export function getCountryName(code: string): LocalizedText {
    return {
        en: getRegionName(code, 'en') ?? code,
        'zh-Hant': getRegionName(code, 'zh-Hant-HK') ?? code,
        'zh-Hans': getRegionName(code, 'zh-Hans') ?? code,
    };
}
