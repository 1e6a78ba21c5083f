import { matchLanguage } from './matchLanguage';
import * as namespaces from './namespaces';

const ENTRIES = Object.entries(namespaces).flatMap(([name, translations]) =>
    Object.entries<readonly string[]>(translations).map(([key, texts]) => ({
        key: `${name}:${key}`,
        texts,
    })),
);

function listPlaceholders(text: string) {
    return [...new Set(text.match(/{{\w+}}/g))].sort().join();
}

it('has no empty translation', () => {
    expect(ENTRIES.filter(({ texts }) => texts.some((text) => text.trim() === ''))).toEqual([]);
});

it('has the same placeholders in both Chinese scripts', () => {
    const mismatches = ENTRIES.filter(
        ({ texts }) => listPlaceholders(texts[1]) !== listPlaceholders(texts[2]),
    );

    expect(mismatches).toEqual([]);
});

it('has both plural forms of a key that has either', () => {
    const listKeys = (suffix: string) =>
        ENTRIES.filter(({ key }) => key.endsWith(suffix)).map(({ key }) =>
            key.slice(0, -suffix.length),
        );

    expect(listKeys('_one')).toEqual(listKeys('_other'));
});

it.each([
    [['zh-HK'], 'zh-Hant'],
    [['zh-Hans-HK'], 'zh-Hans'],
    [['zh-Hant-CN'], 'zh-Hant'],
    [['zh-CN'], 'zh-Hans'],
    [['yue-HK'], 'zh-Hant'],
    [['fr-FR', 'zh-TW'], 'zh-Hant'],
    [['ja-JP'], 'en'],
])('matches %j to %s', (languageTags, expected) => {
    expect(matchLanguage(languageTags)).toBe(expected);
});
