/** One text in English, Traditional Chinese and Simplified Chinese, in the order of `LANGUAGES`. */
export type Translation = readonly [en: string, zhHant: string, zhHans: string];

/**
 * Declares one namespace. Keys are flat, and may contain dots. A key with a `count` needs both an
 * `_one` and an `_other` form, because Hermes has no `Intl.PluralRules`.
 */
export function defineTranslations<Key extends string = never>(
    translations: Record<Key, Translation>,
): Record<Key, Translation> {
    return translations;
}
