import { COLLECTION_NAMES, createCollectionResponseSchema } from '@waypost/common';
import { BUNDLED_CONTENT } from '@waypost/content';

import { waitUntil } from '../../../dev/api/waitUntil';
import { createFacility } from '../../../test/fixtures/facilities';
import { setUpTestApi, TestApi } from '../../../test/support/testApi';
import { ContentSyncService } from './contentSync.service';

const api = setUpTestApi();
let editor;

beforeAll(async () => {
    editor = await api.logIn('editor');
});

function addFacility(id, name = { en: id }) {
    const item = createFacility(id, 'north', { name });
    return editor.post('/editing/collections/facilities/items').send({ item }).expect(201);
}

async function getItem(path, id, server = api) {
    const { body } = await server.request().get(path).expect(200);
    return body.items.find((item) => item.id === id);
}

describe('serving', () => {
    it.each(COLLECTION_NAMES)('serves /%s in its schema, with the bundled items', async (name) => {
        const { body } = await api.request().get(`/${name}?lang=zh-Hans`).expect(200);

        const { items } = createCollectionResponseSchema(name).parse(body);
        const bundledIds = BUNDLED_CONTENT[name]?.().map((item) => item.id) ?? [];
        expect(items.map((item) => item.id)).toEqual(bundledIds);
    });

    it.each([
        ['', 'Hospital'],
        ['?lang=zh-Hant', '醫院'],
        ['?lang=zh-Hans', '医院'],
    ])('serves the language of "%s", deriving Simplified Chinese', async (query, expectedName) => {
        await addFacility(`both${query}`, { en: 'Hospital', 'zh-Hant': '醫院' });

        expect((await getItem(`/facilities${query}`, `both${query}`)).name).toBe(expectedName);
    });

    it('falls back to the language that exists', async () => {
        await addFacility('English only');

        expect((await getItem('/facilities?lang=zh-Hans', 'English only')).name).toBe(
            'English only',
        );
    });

    it('refuses an unknown language', async () => {
        await api.request().get('/facilities?lang=fr').expect(400);
    });

    it.each([
        ['gzip, br', 'gzip'],
        ['gzip;q=0', undefined],
        ['identity', undefined],
    ])('answers Accept-Encoding "%s" with %s', async (acceptEncoding, expectedEncoding) => {
        const response = await api
            .request()
            .get('/helplines')
            .set('accept-encoding', acceptEncoding);

        expect(response.headers['content-encoding']).toBe(expectedEncoding);
    });

    it('answers 304 to the current ETag', async () => {
        const { headers } = await api.request().get('/facilities');

        await api.request().get('/facilities').set('if-none-match', headers.etag).expect(304);
    });

    it('answers 200 to the ETag from before a change', async () => {
        const { headers } = await api.request().get('/facilities');

        await addFacility('changes the ETag');

        await api.request().get('/facilities').set('if-none-match', headers.etag).expect(200);
    });
});

describe('a second process', () => {
    let secondApi;
    afterEach(() => secondApi.stop());

    it('serves a change made through the first', async () => {
        secondApi = await new TestApi().start({ databaseUrl: api.databaseUrl });
        await secondApi.request().get('/facilities');

        await addFacility('shared');

        await waitUntil(async () => Boolean(await getItem('/facilities', 'shared', secondApi)));
        expect((await getItem('/facilities', 'shared', secondApi)).name).toBe('shared');
    });

    it('changes nothing by starting', async () => {
        const { headers } = await api.request().get('/helplines');

        secondApi = await new TestApi().start({ databaseUrl: api.databaseUrl });

        await secondApi.request().get('/helplines').set('if-none-match', headers.etag).expect(304);
    });
});

describe('a release with new bundled text', () => {
    const ITEMS_PATH = '/editing/collections/amenities/items';
    const createAmenity = (id, name) => ({
        id,
        type: 'water',
        name: { en: name },
        lat: 22.3,
        lng: 114.2,
    });
    const loadRelease = (...amenities) =>
        api.application.get(ContentSyncService).loadBundledContent({ amenities: () => amenities });

    it('updates an item that no editor changed', async () => {
        await loadRelease(createAmenity('untouched', 'First'));

        await loadRelease(createAmenity('untouched', 'Second'));

        expect((await getItem('/amenities', 'untouched')).name).toBe('Second');
    });

    it('removes an item that it no longer has', async () => {
        await loadRelease(createAmenity('dropped', 'First'));

        await loadRelease();

        expect(await getItem('/amenities', 'dropped')).toBeUndefined();
    });

    it("keeps an editor's text", async () => {
        await loadRelease(createAmenity('edited', 'First'));
        await editor
            .put(`${ITEMS_PATH}/edited`)
            .send({ item: createAmenity('edited', 'Mine'), version: 1 });

        await loadRelease(createAmenity('edited', 'Second'));

        expect((await getItem('/amenities', 'edited')).name).toBe('Mine');
    });

    it("keeps an editor's removal", async () => {
        await loadRelease(createAmenity('removed', 'First'));
        await editor.delete(`${ITEMS_PATH}/removed?version=1`).expect(204);

        await loadRelease(createAmenity('removed', 'Second'));

        expect(await getItem('/amenities', 'removed')).toBeUndefined();
    });
});
