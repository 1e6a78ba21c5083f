import { KeyService } from '../src/key/key.service';
import { ApiConfig } from './apiConfig';

const DATABASE_URL = 'postgres://user:password@localhost:5432/waypost';

it.each([
    ['DATABASE_URL', undefined],
    ['DATABASE_URL', 'mysql://localhost/waypost'],
    ['APP_SECRET', 'change-me'],
    ['APP_SECRET', 'secret'.repeat(10)],
    ['PORT', 'eighty'],
    ['TRUSTED_PROXIES', 'true'],
    ['TILE_URL', 'https://tiles.example.org/map.png'],
])('refuses %s=%s', (name, value) => {
    expect(() => new ApiConfig({ DATABASE_URL, [name]: value })).toThrow(name);
});

it('does not quote a refused secret', () => {
    expect(() => new ApiConfig({ DATABASE_URL, APP_SECRET: 'change-me' })).not.toThrow('change-me');
});

it('derives no key without APP_SECRET', () => {
    expect(() => new KeyService(new ApiConfig({ DATABASE_URL }))).toThrow('APP_SECRET is required');
});

it('needs an attribution for a tile server', () => {
    const TILE_URL = 'https://tiles.example.org/{z}/{x}/{y}.png';

    expect(() => new ApiConfig({ DATABASE_URL, TILE_URL })).toThrow('TILE_ATTRIBUTION');
});

it('treats an empty variable as unset', () => {
    expect(new ApiConfig({ DATABASE_URL, TILE_URL: '' }).server.TILE_URL).toBeUndefined();
});

it('sends the cookie only over HTTPS and trusts no proxy by default', () => {
    expect(new ApiConfig({ DATABASE_URL }).server).toMatchObject({
        SECURE_COOKIE: true,
        TRUSTED_PROXIES: [],
    });
});
