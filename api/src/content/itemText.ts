import {
    findTitleText,
    localizeText,
    PHRASE_LANGUAGE_NAMES,
    type PhraseLanguageCode,
} from '@waypost/common';

import { fillSimplifiedChinese } from './simplifiedChinese';

/** An item of any collection. */
export interface ContentItem {
    id: string;
    [field: string]: unknown;
}

const MAX_LABEL_LENGTH = 120;

export function findItemLabel(item: Record<string, unknown>): string | undefined {
    const labelText = findTitleText(item);
    return labelText && localizeText(labelText, 'en').slice(0, MAX_LABEL_LENGTH);
}

export function getItemLabel(item: ContentItem): string {
    return findItemLabel(item) ?? item.id;
}

/** Folds letter case, accents and character width, and removes control characters. */
export function normalizeSearchText(text: string): string {
    return text
        .normalize('NFKD')
        .replace(/[\u0300-\u036f]/g, '')
        .replace(/\p{Cc}/gu, ' ')
        .toLowerCase();
}

function listStrings(value: unknown): string[] {
    if (typeof value === 'string') {
        return [value];
    }
    if (typeof value !== 'object' || value === null || 'coordinates' in value) {
        return [];
    }
    return Object.values(value).flatMap(listStrings);
}

export function createSearchText(item: ContentItem): string {
    const languageName = PHRASE_LANGUAGE_NAMES[item.languageCode as PhraseLanguageCode];
    return normalizeSearchText(listStrings([fillSimplifiedChinese(item), languageName]).join(' '));
}
