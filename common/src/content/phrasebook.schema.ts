import { z } from 'zod';

import { defineItem, text, type ServedItem } from './defineItem';

export const storedPhraseSchema = defineItem({
    /** BCP 47 tag of `translation`. */
    languageCode: z.string().min(2).max(20),
    category: z.enum(['daily', 'emergency']),
    sourceText: text,
    translation: z.string().trim().min(1).max(1000),
    romanization: z.string().trim().min(1).max(1000).nullable(),
});
export type StoredPhrase = z.infer<typeof storedPhraseSchema>;
export type Phrase = ServedItem<StoredPhrase>;
