import { z } from 'zod';

import { defineItem, text, type ServedItem } from './defineItem';

export const storedCustomsArticleSchema = defineItem({
    category: text,
    direction: z.enum(['import', 'export', 'both']),
    status: z.enum(['controlled', 'prohibited']),
    description: text,
});
export type StoredCustomsArticle = z.infer<typeof storedCustomsArticleSchema>;
export type CustomsArticle = ServedItem<StoredCustomsArticle>;
