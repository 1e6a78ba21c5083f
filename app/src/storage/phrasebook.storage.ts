import { PHRASE_LANGUAGE_CODES } from '@waypost/common';
import { z } from 'zod';

import type { StoredValueFormat } from './storedValue';

const preferencesSchema = z.object({
    languageCode: z.enum(PHRASE_LANGUAGE_CODES).catch('ja'),
    /** Kept apart from the phrases, so that a content update cannot change them. */
    favouriteIds: z.array(z.string()).catch([]),
});
export type PhrasebookPreferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PHRASEBOOK_PREFERENCES: PhrasebookPreferences = preferencesSchema.parse({});

export const PHRASEBOOK_FORMAT: StoredValueFormat<PhrasebookPreferences> = {
    key: 'phrasebook',
    schema: preferencesSchema,
};
