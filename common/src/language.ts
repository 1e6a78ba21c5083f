import { z } from 'zod';

export const LANGUAGES = ['en', 'zh-Hant', 'zh-Hans'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

export const MAX_TEXT_LENGTH = 10_000;

/** One text in the languages that it has been written in. */
export const localizedTextSchema = z
    .partialRecord(languageSchema, z.string().trim().min(1).max(MAX_TEXT_LENGTH))
    .refine((text) => Object.keys(text).length > 0, 'must have text in at least one language');
export type LocalizedText = z.infer<typeof localizedTextSchema>;

const FALLBACK_ORDER: Record<Language, readonly Language[]> = {
    en: ['en', 'zh-Hant', 'zh-Hans'],
    'zh-Hant': ['zh-Hant', 'zh-Hans', 'en'],
    'zh-Hans': ['zh-Hans', 'zh-Hant', 'en'],
};

/** Returns `text` in `language`, or in the closest language that it has. */
export function localizeText(text: LocalizedText, language: Language): string {
    return FALLBACK_ORDER[language].map((candidate) => text[candidate]).find(Boolean) ?? '';
}

export function isLocalizedText(value: unknown): value is LocalizedText {
    return (
        typeof value === 'object' &&
        value !== null &&
        LANGUAGES.some((language) => language in value)
    );
}
