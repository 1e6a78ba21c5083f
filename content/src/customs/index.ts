import type { StoredCustomsArticle } from '@waypost/common';

export const CUSTOMS_ARTICLES: StoredCustomsArticle[] = [];
