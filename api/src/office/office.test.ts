import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { setUpTestApi } from '../../../test/support/testApi';

const PAGE = '<title>Back office</title>';
const TILE_URL = 'https://tiles.example.org/{z}/{x}/{y}.png';

const officeDirectory = mkdtempSync(path.join(tmpdir(), 'waypost-office-'));
mkdirSync(path.join(officeDirectory, 'assets'));
writeFileSync(path.join(officeDirectory, 'index.html'), PAGE);
writeFileSync(path.join(officeDirectory, 'assets/index.js'), '');
afterAll(() => rmSync(officeDirectory, { recursive: true }));

const api = setUpTestApi({
    environment: { OFFICE_DIRECTORY: officeDirectory, TILE_URL, TILE_ATTRIBUTION: 'Example' },
});

it.each(['/', '/office', '/office/', '/office/accounts?page=2'])(
    'leads %s to the page',
    async (url) => {
        const response = await api.request().get(url).redirects(1);

        expect([response.status, response.text]).toEqual([200, PAGE]);
    },
);

it('serves an asset', async () => {
    expect((await api.request().get('/office/assets/index.js')).type).toMatch(/javascript/);
});

it('answers a missing asset with 404, not with the page', async () => {
    expect((await api.request().get('/office/assets/old.js')).body.status).toBe(404);
});

it.each(['/office/', '/office/rescue'])(
    "lets %s load only its own scripts, and the tile server's images",
    async (url) => {
        const response = await api.request().get(url);

        expect(response.headers['content-security-policy'].split(';')).toEqual(
            expect.arrayContaining([
                "script-src 'self'",
                "img-src 'self' data: blob: https://tiles.example.org",
            ]),
        );
    },
);

it('gives staff the tile setting', async () => {
    const rescuer = await api.logIn('rescuer');

    expect((await rescuer.get('/staff/settings')).body).toEqual({
        tiles: { url: TILE_URL, attribution: 'Example' },
    });
});
