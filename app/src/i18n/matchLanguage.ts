import type { Language } from '@waypost/common';

function convertToLanguage(languageTag: string): Language | null {
    const [primarySubtag, ...subtags] = languageTag.toLowerCase().split('-');
    if (primarySubtag === 'en') {
        return 'en';
    }
    if (primarySubtag !== 'zh' && primarySubtag !== 'yue') {
        return null;
    }
    const isSimplified =
        !subtags.includes('hant') &&
        subtags.some((subtag) => ['hans', 'cn', 'sg'].includes(subtag));
    return isSimplified ? 'zh-Hans' : 'zh-Hant';
}

/** Returns the first of the phone's `languageTags` that the app supports, or English. */
export function matchLanguage(languageTags: readonly string[]): Language {
    return languageTags.map(convertToLanguage).find((language) => language !== null) ?? 'en';
}
