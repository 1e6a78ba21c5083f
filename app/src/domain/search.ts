/** Folds case, accents, width and punctuation, so that "cote d’ivoire" matches "Côte d'Ivoire". */
export function normalizeSearchText(text: string): string {
    return text
        .normalize('NFKD')
        .replace(/[\u0300-\u036f'’.]/g, '')
        .toLowerCase();
}

/**
 * Returns a function that filters `items` to those whose texts contain every word of a query.
 * The texts are normalized once, so each call costs one substring scan.
 */
export function createSearch<Item>(
    items: readonly Item[],
    getTexts: (item: Item) => readonly (string | null | undefined)[],
    containsWord = (text: string, word: string): boolean => text.includes(word),
): (query: string) => Item[] {
    const entries = items.map((item) => ({
        item,
        text: normalizeSearchText(getTexts(item).join('\n')),
    }));
    return (query) => {
        const words = normalizeSearchText(query).split(/\s+/);
        return entries
            .filter(({ text }) => words.every((word) => containsWord(text, word)))
            .map(({ item }) => item);
    };
}
