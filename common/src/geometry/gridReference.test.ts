import { formatGridReference } from './gridReference';

// The expected values are those of the Agriculture, Fisheries and Conservation Department's posts.
it.each([
    ['L001, just west of 114° E', 22.2640454, 113.9999753, 'HE 091 651'],
    ['L134, just east of 114° E', 22.2535086, 114.0017736, 'JK 909 639'],
    ['H003, with a leading zero', 22.2777477, 114.1447474, 'KK 057 663'],
])('formats distance post %s', (_, lat, lng, expectedReference) => {
    expect(formatGridReference({ lat, lng })).toBe(expectedReference);
});

it('returns null in the polar regions', () => {
    expect(formatGridReference({ lat: 85, lng: 114 })).toBeNull();
});
