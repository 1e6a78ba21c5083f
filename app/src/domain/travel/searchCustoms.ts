import type { CustomsArticle } from '@waypost/common';

import { createSearch } from '../search';

export interface CustomsFilter {
    query: string;
    direction: 'import' | 'export' | null;
    status: CustomsArticle['status'] | null;
}

/** The results are grouped by category, in the order that the categories first appear. */
export function createCustomsSearch(
    articles: readonly CustomsArticle[],
): (filter: CustomsFilter) => CustomsArticle[] {
    const categories = [...new Set(articles.map(({ category }) => category))];
    const groupedArticles = categories.flatMap((category) =>
        articles.filter((article) => article.category === category),
    );
    const search = createSearch(groupedArticles, (article) => [
        article.name,
        article.category,
        article.description,
        article.keywords,
        ...(article.searchTerms ?? []),
    ]);
    return ({ query, direction, status }) =>
        search(query)
            .filter(
                (article) => direction === null || [direction, 'both'].includes(article.direction),
            )
            .filter((article) => status === null || article.status === status);
}
