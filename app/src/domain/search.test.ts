import { createSearch } from './search';

const search = createSearch(['Côte d’Ivoire', 'South Korea 韓國', 'Türkiye'], (name) => [name]);

it.each([
    ["cote d'ivoire", ['Côte d’Ivoire']],
    ['KOREA south ', ['South Korea 韓國']],
    ['韓', ['South Korea 韓國']],
    ['ｔｕｒｋ', ['Türkiye']],
    ['(', []],
])('matches "%s"', (query, expected) => {
    expect(search(query)).toEqual(expected);
});

it('returns every item for an empty query', () => {
    expect(search('')).toHaveLength(3);
});
