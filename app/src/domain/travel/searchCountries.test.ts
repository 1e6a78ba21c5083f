import { localizeItem } from '@waypost/common';

import { createConsulate } from '../../../../test/fixtures/travel';
import { createCountrySearch, sortConsulates } from './searchCountries';

const search = createCountrySearch([
    { countryCode: 'UA', country: 'Ukraine', city: 'Kyiv' },
    { countryCode: 'KP', country: 'North Korea', city: 'Pyongyang' },
    { countryCode: 'KR', country: 'South Korea', city: 'Busan', searchTerms: ['韓國'] },
    { countryCode: 'BR', country: 'Brazil', city: 'São Paulo' },
    { countryCode: 'GB', country: 'United Kingdom', city: 'London' },
    { countryCode: 'US', country: 'United States', city: 'Chicago' },
]);

it.each([
    ['UK', 'GB'],
    ['u.s.a.', 'US'],
    ['Korea', 'KR'],
    ['韓國', 'KR'],
    ['SAO PAULO', 'BR'],
])('finds "%s" first in %s', (query, expected) => {
    expect(search(query)[0].countryCode).toBe(expected);
});

it('does not match Latin letters inside a word, such as "USA" in Busan', () => {
    expect(search('USA').map(({ countryCode }) => countryCode)).toEqual(['US']);
});

it('matches Chinese characters inside a name', () => {
    expect(search('國').map(({ countryCode }) => countryCode)).toContain('KR');
});

it('lists an embassy before the consulates of its country', () => {
    const consulates = [
        createConsulate({
            id: 'fukuoka',
            city: { en: 'Fukuoka' },
            name: { en: 'Chinese Consulate-General' },
        }),
        createConsulate({ id: 'tokyo' }),
    ];

    const sortedConsulates = sortConsulates(
        consulates.map((consulate) => localizeItem(consulate, 'en')),
    );

    expect(sortedConsulates.map(({ id }) => id)).toEqual(['tokyo', 'fukuoka']);
});
