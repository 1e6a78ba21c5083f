import type { LocalizedText } from '@waypost/common';

/** Splits "English|Traditional Chinese". The API derives the Simplified Chinese. */
export function parseSampleText(text: string): LocalizedText {
    const [en, traditional] = text.split('|');
    return traditional ? { en, 'zh-Hant': traditional } : { en };
}

export function createSampleId(text: string): string {
    const [english = ''] = text.split('|');
    return `sample-${english.toLowerCase().replace(/'/g, '').replace(/\W+/g, '-').replace(/-$/, '')}`;
}
