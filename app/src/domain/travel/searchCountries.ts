import type { Consulate } from '@waypost/common';

import { createSearch, normalizeSearchText } from '../search';
import { getCountryAliases } from './countryAliases';

export interface CountryItem {
    countryCode: string;
    country: string;
    city?: string | null;
    searchTerms?: string[];
}

function listSearchTexts(item: CountryItem): (string | null | undefined)[] {
    return [
        item.country,
        item.city,
        ...getCountryAliases(item.countryCode),
        ...(item.searchTerms ?? []),
    ];
}

const LATIN_LETTER = /[a-z]/;

/** "UK" is not in Fukuoka, nor "USA" in Busan. Chinese has no spaces, so it matches anywhere. */
function containsWordStart(text: string, word: string): boolean {
    let index = text.indexOf(word);
    while (index > 0 && LATIN_LETTER.test(text.charAt(index - 1))) {
        index = text.indexOf(word, index + 1);
    }
    return index !== -1;
}

/** Lists a country whose whole name is the query first: "UK" is Britain before it is Ukraine. */
export function createCountrySearch<Item extends CountryItem>(
    items: readonly Item[],
): (query: string) => Item[] {
    const search = createSearch(items, listSearchTexts, containsWordStart);
    const countryNames = new Map(items.map(({ countryCode, country }) => [countryCode, country]));
    const countryCodesByName = new Map(
        [...countryNames].flatMap(([countryCode, country]) =>
            [country, ...getCountryAliases(countryCode)].map(
                (name) => [normalizeSearchText(name), countryCode] as const,
            ),
        ),
    );
    return (query) => {
        const matches = search(query);
        const exactCode = countryCodesByName.get(normalizeSearchText(query).trim());
        return [
            ...matches.filter((item) => item.countryCode === exactCode),
            ...matches.filter((item) => item.countryCode !== exactCode),
        ];
    };
}

const EMBASSY_NAME = /embassy|大使[館馆]/i;

/** By country, each country's embassy first, then by city. */
export function sortConsulates(consulates: readonly Consulate[]): Consulate[] {
    // Sort keys are compared as plain strings because `localeCompare` is very slow on Hermes.
    return consulates
        .map((consulate) => ({
            consulate,
            sortKey: normalizeSearchText(
                [consulate.country, EMBASSY_NAME.test(consulate.name) ? 0 : 1, consulate.city].join(
                    '\n',
                ),
            ),
        }))
        .sort(
            (first, second) =>
                Number(first.sortKey > second.sortKey) - Number(first.sortKey < second.sortKey),
        )
        .map(({ consulate }) => consulate);
}

/** The first item of each country. */
export function listDistinctCountries<Item extends CountryItem>(items: readonly Item[]): Item[] {
    const itemsByCode = new Map<string, Item>();
    for (const item of items) {
        if (!itemsByCode.has(item.countryCode)) {
            itemsByCode.set(item.countryCode, item);
        }
    }
    return [...itemsByCode.values()];
}
