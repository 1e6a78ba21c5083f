import {
    ATTRACTION_LISTS,
    calculateDistanceM,
    storedAttractionSchema,
    storedFeaturedDistrictSchema,
} from '@waypost/common';

import { ATTRACTIONS } from '.';
import { FEATURED_DISTRICTS } from './featuredDistricts';

const STAMP_SPOTS = ATTRACTIONS.filter(({ hasStamp }) => hasStamp);
const CHINESE_CHARACTER = /[\u4e00-\u9fff]/;

it.each(ATTRACTION_LISTS)('ranks ten entries in the %s list', (list) => {
    const ranks = ATTRACTIONS.filter((item) => item.list === list).map(({ rank }) => rank);

    expect(ranks).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10]);
});

it('matches the stored schemas', () => {
    expect(storedAttractionSchema.array().parse(ATTRACTIONS)).toEqual(ATTRACTIONS);
    expect(storedFeaturedDistrictSchema.array().parse(FEATURED_DISTRICTS)).toEqual(
        FEATURED_DISTRICTS,
    );
});

it('has every text in three languages', () => {
    const texts = [
        ...ATTRACTIONS.flatMap(({ title, body, locationName }) => [title, body, locationName]),
        ...FEATURED_DISTRICTS.flatMap(({ name, tagline, introduction }) => [
            name,
            tagline,
            introduction,
        ]),
    ];

    for (const text of texts) {
        expect(text).toEqual({
            en: expect.not.stringMatching(CHINESE_CHARACTER),
            'zh-Hant': expect.stringMatching(CHINESE_CHARACTER),
            'zh-Hans': expect.stringMatching(CHINESE_CHARACTER),
        });
    }
});

it.each(['id', 'drawing'] as const)('gives each entry its own %s', (field) => {
    expect(new Set(ATTRACTIONS.map((item) => item[field])).size).toBe(40);
});

it('has at least eight stamp spots', () => {
    expect(STAMP_SPOTS.length).toBeGreaterThanOrEqual(8);
});

it('has stamps only where no permit is needed', () => {
    expect(STAMP_SPOTS.filter(({ isPermitRequired }) => isPermitRequired !== false)).toEqual([]);
});

it('keeps the 100 m circles of the stamp spots apart', () => {
    const distancesM = STAMP_SPOTS.flatMap((spot, index) =>
        STAMP_SPOTS.slice(index + 1).map((otherSpot) => calculateDistanceM(spot, otherSpot)),
    );

    expect(Math.min(...distancesM)).toBeGreaterThan(200);
});
