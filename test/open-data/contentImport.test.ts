import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import { estimateTrailRegion } from '@waypost/api/import/adapters/trailRegions';
import { parseImportFiles } from '@waypost/api/import/parseImportFiles';
import {
    COLLECTION_NAMES,
    convertToCoordinate,
    createCollectionResponseSchema,
    getPathLines,
} from '@waypost/common';

import { createCountrySearch } from '../../app/src/domain/travel/searchCountries';
import { formatPhoneNumber } from '../../app/src/services/formatter';
import { waitUntil } from '../../dev/api/waitUntil';
import { setUpTestApi } from '../support/testApi';

const CONTENT_DIRECTORY = path.join(process.env.OPEN_DATA_DIRECTORY ?? '', 'content');
const COMMAND_PATH = path.join(__dirname, '../../api/dist/src/cli/importContent.js');

const api = setUpTestApi();

function runImport(directory = CONTENT_DIRECTORY) {
    return promisify(execFile)(process.execPath, [COMMAND_PATH, directory], {
        env: { ...process.env, DATABASE_URL: api.databaseUrl },
    });
}

async function getServed(name, language = 'en') {
    const { body } = await api.request().get(`/${name}?lang=${language}`).expect(200);
    return createCollectionResponseSchema(name).parse(body);
}

function readFeatures(filePath) {
    return JSON.parse(readFileSync(path.join(CONTENT_DIRECTORY, filePath), 'utf8')).features;
}

beforeAll(async () => {
    await runImport();
    await waitUntil(async () => (await getServed('trails')).items.length > 0);
});

it.each([
    ['trails', 168],
    ['cycle-routes', 16],
    ['parking', 515],
    ['facilities', 174],
    ['consulates', 270],
    ['distance-posts', 1078],
])('imports %s: %i items, with a credit', async (name, itemCount) => {
    const { items, attribution } = await getServed(name);

    expect(items).toHaveLength(itemCount);
    expect(attribution).toBeTruthy();
});

it('imports 42,008 parking spaces', async () => {
    const { items } = await getServed('parking');

    expect(items.reduce((sum, site) => sum + site.spaces, 0)).toBe(42_008);
});

it('changes nothing in a second run', async () => {
    const getEverything = () => Promise.all(COLLECTION_NAMES.map((name) => getServed(name)));
    const firstResponses = await getEverything();

    await runImport();

    expect(await getEverything()).toEqual(firstResponses);
});

it('exits with status 1 and the cause for a directory of other files', async () => {
    await expect(runImport(path.join(CONTENT_DIRECTORY, 'trails'))).rejects.toMatchObject({
        code: 1,
        stderr: expect.stringContaining('must be in a subdirectory'),
    });
});

it('lists the posts of MacLehose Trail 1 in walking order', async () => {
    const trail = (await getServed('trails')).items.find(
        ({ name }) => name === 'MacLehose Trail 1',
    );

    const expectedIds = Array.from(
        { length: 20 },
        (_, index) => `M${String(index + 1).padStart(3, '0')}`,
    );
    expect(trail.distancePostIds).toEqual(expectedIds);
});

it('takes the kind of each cycle route from its directory', async () => {
    const { items } = await getServed('cycle-routes');

    expect(items.filter((route) => route.kind === 'mtb')).toHaveLength(9);
});

it("names every consulate's country in Chinese", async () => {
    const { items } = await getServed('consulates', 'zh-Hant');

    expect(items.filter(({ country }) => /[a-z]/i.test(country))).toEqual([]);
});

it("names every consulate's city and mission in Chinese", async () => {
    const { items } = await getServed('consulates', 'zh-Hant');

    expect(items.filter(({ city, name }) => /[a-z]/i.test(city + name))).toEqual([]);
});

it("groups every consulate's number without changing a digit", async () => {
    const phones = (await getServed('consulates')).items.flatMap(({ phone }) => phone ?? []);

    const digitGroups = phones.map((phone) => formatPhoneNumber(phone).split(' '));

    expect(digitGroups.map((groups) => groups.join(''))).toEqual(phones);
    expect(digitGroups.filter((groups) => groups.length < 2)).toEqual([]);
});

it.each(['大阪', '墨爾本', '墨尔本'])('finds a consulate by %s in English', async (city) => {
    const searchConsulates = createCountrySearch((await getServed('consulates')).items);

    expect(searchConsulates(city)).toHaveLength(1);
});

it('serves the terrain in file order', async () => {
    const { items } = await getServed('terrain');

    expect(items.map(({ geometry }) => geometry)).toEqual(
        readFeatures('terrain/terrain.geojson').map(({ geometry }) => geometry),
    );
});

it("reads AFCD's file without elevations, as it is published", () => {
    const dropElevation = (_key, value) =>
        Array.isArray(value) && typeof value[0] === 'number' ? value.slice(0, 2) : value;
    const features = readFeatures('trails/afcd_hiking_trails.geojson');
    const content = Buffer.from(JSON.stringify({ features }, dropElevation));

    const { items } = parseImportFiles('trails', [{ name: 'trails.geojson', content }]);

    expect(items).toHaveLength(168);
});

it("estimates AFCD's region for nine trails in ten", async () => {
    const { items } = await getServed('trails');

    const matchingTrails = items.filter((trail) => {
        const positions = getPathLines(trail.path).flat();
        const midpoint = convertToCoordinate(positions[Math.floor(positions.length / 2)]);
        return estimateTrailRegion(midpoint).en === trail.region;
    });

    expect(matchingTrails.length / items.length).toBeGreaterThan(0.9);
});
