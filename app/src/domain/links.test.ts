import { createCallUrl, createMapsUrl } from './links';

it('percent-encodes # in a call link', () => {
    expect(createCallUrl('#9110')).toBe('tel:%239110');
});

it.each([
    ['ios', 'https://maps.apple.com/?daddr=22.30000,114.20000'],
    ['android', 'geo:22.30000,114.20000?q=22.30000,114.20000'],
] as const)('links to a position on %s', (platform, expected) => {
    expect(createMapsUrl({ lat: 22.3, lng: 114.2 }, platform)).toBe(expected);
});

it('encodes an address', () => {
    expect(createMapsUrl('1 A&B Road #2', 'android')).toBe('geo:0,0?q=1%20A%26B%20Road%20%232');
});
