import {
    COLLECTIONS,
    FIRST_AID_ILLUSTRATIONS,
    isLocalizedText,
    LANGUAGES,
    type LocalizedText,
} from '@waypost/common';

import { FIRST_AID_TOPICS } from './firstAid';
import { HELPLINES } from './helplines';
import { SAFETY_GUIDES } from './safetyGuides';

function listTexts(value: unknown): LocalizedText[] {
    if (isLocalizedText(value)) {
        return [value];
    }
    return typeof value === 'object' && value !== null
        ? Object.values(value).flatMap(listTexts)
        : [];
}

const listIds = (items: { id: string }[]) => items.map((item) => item.id);

describe.each([
    ['first-aid', FIRST_AID_TOPICS],
    ['helplines', HELPLINES],
    ['safety-guides', SAFETY_GUIDES],
] as const)('%s', (name, items) => {
    it('matches its schema', () => {
        expect(items.map((item) => COLLECTIONS[name].schema.parse(item))).toEqual(items);
    });

    it('has unique ids', () => {
        expect(new Set(listIds(items)).size).toBe(items.length);
    });

    it('has every text in all three languages', () => {
        const incompleteTexts = listTexts(items).filter((text) =>
            LANGUAGES.some((language) => !text[language]),
        );

        expect(incompleteTexts).toEqual([]);
    });
});

describe('first aid topics', () => {
    it('give each English figure in both Chinese texts too', () => {
        const mismatchedTexts = listTexts(FIRST_AID_TOPICS).filter((text) =>
            (text.en?.match(/\d+/g) ?? []).some((figure) =>
                LANGUAGES.some((language) => !text[language]?.match(/\d+/g)?.includes(figure)),
            ),
        );

        expect(mismatchedTexts).toEqual([]);
    });

    it('say when to call 999', () => {
        expect(
            FIRST_AID_TOPICS.filter((topic) => !topic.emergencyAdvice.en?.includes('999')),
        ).toEqual([]);
    });

    it('attach every illustration to a step that exists', () => {
        const shownNames = FIRST_AID_TOPICS.flatMap(({ illustrations, steps }) =>
            illustrations
                .filter(({ stepNumber }) => stepNumber <= steps.length)
                .map(({ name }) => name),
        );

        expect(new Set(shownNames)).toEqual(new Set(FIRST_AID_ILLUSTRATIONS));
    });

    it('link only to topics that exist', () => {
        const relatedIds = FIRST_AID_TOPICS.flatMap((topic) => topic.relatedTopicIds);

        expect(listIds(FIRST_AID_TOPICS)).toEqual(expect.arrayContaining(relatedIds));
    });
});

describe('safety guides', () => {
    it('link only to helplines that exist', () => {
        const helplineIds = SAFETY_GUIDES.flatMap((guide) => guide.helplineIds);

        expect(listIds(HELPLINES)).toEqual(expect.arrayContaining(helplineIds));
    });
});
