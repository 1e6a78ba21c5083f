import { z } from 'zod';

import { defineItem, text, type ServedItem } from './defineItem';

/** The phrasebook's languages as BCP 47 tags. Putonghua is `cmn` and Cantonese is `yue`. */
export const PHRASE_LANGUAGE_CODES = [
    'ja',
    'ko',
    'th',
    'vi',
    'id',
    'ms',
    'fil',
    'hi',
    'ar',
    'tr',
    'ru',
    'fr',
    'de',
    'es',
    'it',
    'pt',
    'el',
    'en',
    'cmn',
    'yue',
] as const;
export type PhraseLanguageCode = (typeof PHRASE_LANGUAGE_CODES)[number];

export const storedPhraseSchema = defineItem({
    languageCode: z.enum(PHRASE_LANGUAGE_CODES),
    category: z.enum(['daily', 'emergency']),
    sourceText: text,
    translation: z.string().trim().min(1).max(1000),
    romanization: z.string().trim().min(1).max(1000).nullable(),
});
export type StoredPhrase = z.infer<typeof storedPhraseSchema>;
export type Phrase = ServedItem<StoredPhrase>;
