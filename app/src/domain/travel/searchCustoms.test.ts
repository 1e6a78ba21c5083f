import { COLLECTIONS, LANGUAGES, localizeItem, type Language } from '@waypost/common';
import { BUNDLED_CONTENT } from '@waypost/content';

import { createCustomsSearch, type CustomsFilter } from './searchCustoms';

function findArticleIds(filter: Partial<CustomsFilter>, language: Language = 'en') {
    const articles = BUNDLED_CONTENT.customs().map((article) =>
        localizeItem(article, language, COLLECTIONS.customs.searchFields),
    );
    return createCustomsSearch(articles)({
        query: '',
        direction: null,
        status: null,
        ...filter,
    }).map(({ id }) => id);
}

describe.each(LANGUAGES)('in %s', (language) => {
    it.each([
        ['vape', 'alternative-smoking-products'],
        ['CBD', 'cannabis'],
        ['奶粉', 'powdered-formula'],
        ['cash', 'cash'],
        ['电子烟', 'alternative-smoking-products'],
    ])('finds "%s" under %s', (query, expected) => {
        expect(findArticleIds({ query }, language)).toContain(expected);
    });
});

it('lists an article controlled in both directions under export', () => {
    expect(findArticleIds({ direction: 'export' })).toContain('cash');
});

it('leaves an import-only article out of export', () => {
    expect(findArticleIds({ direction: 'export' })).not.toContain('liquor');
});

it('filters by status', () => {
    expect(findArticleIds({ query: 'tobacco', status: 'prohibited' })).toEqual([
        'alternative-smoking-products',
        'smokeless-tobacco',
    ]);
});
