import { isLocalizedText, localizeText, type Language } from '../language';
import type { ServedItem } from './defineItem';

function localizeValue(value: unknown, language: Language): unknown {
    if (Array.isArray(value)) {
        return value.map((element) => localizeValue(element, language));
    }
    if (isLocalizedText(value)) {
        return localizeText(value, language);
    }
    // A GeoJSON geometry has no text, and copying its coordinates would dominate the run time.
    if (typeof value !== 'object' || value === null || 'coordinates' in value) {
        return value;
    }
    return Object.fromEntries(
        Object.entries(value).map(([key, field]) => [key, localizeValue(field, language)]),
    );
}

function listOtherTranslations(value: unknown, language: Language): string[] {
    if (!isLocalizedText(value)) {
        return [];
    }
    const displayedText = localizeText(value, language);
    return Object.values(value).filter((translation) => translation !== displayedText);
}

/** Converts a stored item to the form that the API serves in `language`. */
export function localizeItem<StoredItem extends object>(
    item: StoredItem,
    language: Language,
    searchFields: readonly string[] = [],
): ServedItem<StoredItem> {
    const servedItem = localizeValue(item, language) as ServedItem<StoredItem>;
    if (searchFields.length === 0) {
        return servedItem;
    }
    const searchTerms = Object.entries(item)
        .filter(([key]) => searchFields.includes(key))
        .flatMap(([, field]) => listOtherTranslations(field, language));
    return { ...servedItem, searchTerms: [...new Set(searchTerms)] };
}
