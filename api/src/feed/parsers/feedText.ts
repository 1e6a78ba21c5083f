import { LANGUAGES, type Language, type LocalizedText } from '@waypost/common';

/** Splits `text` into its non-blank lines, with runs of white space collapsed. */
export function splitLines(text: string): string[] {
    return text
        .split('\n')
        .map((line) => line.replace(/\s+/g, ' ').trim())
        .filter((line) => line !== '');
}

/** Builds a text from its non-empty translations; null if it has none. */
export function collectTranslations(
    getTranslation: (language: Language) => string | undefined,
): LocalizedText | null {
    const entries = LANGUAGES.map((language) => [language, getTranslation(language)]).filter(
        ([, translation]) => translation,
    );
    return entries.length === 0 ? null : Object.fromEntries(entries);
}
