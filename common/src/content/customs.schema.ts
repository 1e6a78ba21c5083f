import { z } from 'zod';

import { defineItem, text, type ServedItem } from './defineItem';

export const storedCustomsArticleSchema = defineItem({
    name: text,
    category: text,
    direction: z.enum(['import', 'export', 'both']),
    status: z.enum(['controlled', 'prohibited']),
    description: text,
    /** What a traveller who has the article should do. */
    advice: text,
    /** The words that travellers search for; they are not shown. */
    keywords: text.nullable(),
});
export type StoredCustomsArticle = z.infer<typeof storedCustomsArticleSchema>;
export type CustomsArticle = ServedItem<StoredCustomsArticle>;
