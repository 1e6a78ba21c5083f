import type { LocalizedText } from '@waypost/common';

export function defineText(en: string, zhHant: string, zhHans: string): LocalizedText {
    return { en, 'zh-Hant': zhHant, 'zh-Hans': zhHans };
}
