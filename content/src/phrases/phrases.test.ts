import { PHRASE_LANGUAGE_CODES, storedPhraseSchema } from '@waypost/common';

import { PHRASES } from '.';

const NON_LATIN_SCRIPTS = {
    ja: /[\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Han}]/u,
    ko: /\p{Script=Hangul}/u,
    th: /\p{Script=Thai}/u,
    hi: /\p{Script=Devanagari}/u,
    ar: /\p{Script=Arabic}/u,
    ru: /\p{Script=Cyrillic}/u,
    el: /\p{Script=Greek}/u,
    cmn: /\p{Script=Han}/u,
    yue: /\p{Script=Han}/u,
};
const LATIN_TEXT = /^[\p{Script=Latin}\p{Script=Common}]+$/u;

function listPhrases(languageCode: string) {
    return PHRASES.filter((phrase) => phrase.languageCode === languageCode);
}

it('has 20 languages', () => {
    expect(new Set(PHRASES.map(({ languageCode }) => languageCode)).size).toBe(20);
});

it('has only phrases that the schema accepts', () => {
    expect(PHRASES.filter((phrase) => !storedPhraseSchema.safeParse(phrase).success)).toEqual([]);
});

it.each(PHRASE_LANGUAGE_CODES)('has 30 daily and 30 emergency phrases in %s', (languageCode) => {
    const categories = listPhrases(languageCode).map(({ category }) => category);

    expect(categories).toEqual([...Array(30).fill('daily'), ...Array(30).fill('emergency')]);
});

it.each(PHRASE_LANGUAGE_CODES)('writes every %s phrase in its own script', (languageCode) => {
    const script = NON_LATIN_SCRIPTS[languageCode] ?? LATIN_TEXT;

    expect(
        listPhrases(languageCode).filter(({ translation }) => !script.test(translation)),
    ).toEqual([]);
});

it.each(Object.keys(NON_LATIN_SCRIPTS))('romanizes every %s phrase', (languageCode) => {
    expect(
        listPhrases(languageCode).filter(
            ({ romanization }) => !LATIN_TEXT.test(romanization ?? ''),
        ),
    ).toEqual([]);
});
