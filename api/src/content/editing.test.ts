import { collectionOverviewSchema, EDITING_PATHS } from '@waypost/common';

import { createFacility } from '../../../test/fixtures/facilities';
import { NORTHBOUND_LINE } from '../../../test/fixtures/importFiles';
import { setUpTestApi } from '../../../test/support/testApi';
import { BorderWaitService } from './borderWait.service';

const api = setUpTestApi();
let editor;

beforeAll(async () => {
    editor = await api.logIn('editor');
});
beforeEach(() => api.query(`DELETE FROM content_item WHERE source = 'editor'`));

async function addItem(name, item) {
    return (await editor.post(EDITING_PATHS.getItemsPath(name)).send({ item }).expect(201)).body;
}

function updateItem(name, { item, version }, changes) {
    return editor
        .put(EDITING_PATHS.getItemPath(name, item.id))
        .send({ item: { ...item, ...changes }, version });
}

async function listServedItems(name) {
    return (await api.request().get(`/${name}`)).body.items;
}

describe('items', () => {
    const ITEMS_PATH = EDITING_PATHS.getItemsPath('facilities');
    const CLINIC = createFacility('clinic', 'north');
    const CLINIC_PATH = EDITING_PATHS.getItemPath('facilities', 'clinic');

    it('serves an edit at once', async () => {
        const clinic = await addItem('facilities', CLINIC);
        await listServedItems('facilities');

        await updateItem('facilities', clinic, { phone: '26838888' }).expect(200);

        expect(await listServedItems('facilities')).toMatchObject([{ phone: '26838888' }]);
    });

    it('stops serving a removed item', async () => {
        await addItem('facilities', CLINIC);

        await editor.delete(`${CLINIC_PATH}?version=1`).expect(204);

        expect(await listServedItems('facilities')).toEqual([]);
    });

    it('saves only one of two edits of the same version', async () => {
        const clinic = await addItem('facilities', CLINIC);

        const responses = await Promise.all(
            ['21111111', '22222222'].map((phone) => updateItem('facilities', clinic, { phone })),
        );

        expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
    });

    it('refuses to remove an item that changed after it was opened', async () => {
        await updateItem('facilities', await addItem('facilities', CLINIC), { phone: '21111111' });

        await editor.delete(`${CLINIC_PATH}?version=1`).expect(409);
    });

    it('says who removed the item that is being edited', async () => {
        const clinic = await addItem('facilities', CLINIC);
        await editor.delete(`${CLINIC_PATH}?version=1`);

        const { body } = await updateItem('facilities', clinic, { phone: '21111111' }).expect(404);

        expect(body.detail).toBe('clinic was removed by editor@waypost.test');
    });

    it('refuses an id that is in use', async () => {
        await addItem('facilities', CLINIC);

        await editor.post(ITEMS_PATH).send({ item: CLINIC }).expect(409);
    });

    it('generates an omitted id', async () => {
        const { item } = await addItem('facilities', { ...CLINIC, id: undefined });

        await editor.get(EDITING_PATHS.getItemPath('facilities', item.id)).expect(200);
    });

    it('names the invalid field', async () => {
        const item = { ...CLINIC, lat: CLINIC.lng, lng: CLINIC.lat };

        const { body } = await editor.post(ITEMS_PATH).send({ item }).expect(400);

        expect(body.errors).toEqual([
            { path: 'item.lat', message: expect.stringContaining('swapped') },
        ]);
    });

    it('audits an edit with the changed fields', async () => {
        await updateItem('facilities', await addItem('facilities', CLINIC), { phone: '21111111' });

        const [entry] = await api.query('SELECT * FROM audit_entry ORDER BY id DESC LIMIT 1');

        expect(entry).toMatchObject({
            actor_email: 'editor@waypost.test',
            action: 'content.update',
            target: 'facilities/clinic',
            details: { changedFields: 'phone' },
        });
    });

    it.each([
        ['MARY queen', ['a']],
        ['玛丽', ['a']],
        ['%', []],
        ['', ['a', 'b']],
    ])('searches for "%s"', async (search, expectedIds) => {
        await addItem('facilities', {
            ...CLINIC,
            id: 'a',
            name: { en: 'Queen Mary', 'zh-Hant': '瑪麗' },
        });
        await addItem('facilities', { ...CLINIC, id: 'b', name: { en: 'Queen Elizabeth' } });

        const { body } = await editor.get(ITEMS_PATH).query({ search });

        expect(body.items.map(({ item }) => item.id)).toEqual(expectedIds);
    });

    it('finds a phrase by the name of its language', async () => {
        const { body } = await editor
            .get(EDITING_PATHS.getItemsPath('phrases'))
            .query({ search: 'korean ambulance' });

        expect(body.items).toMatchObject([{ item: { languageCode: 'ko' } }]);
    });

    it('returns a page with the total count', async () => {
        await addItem('facilities', { ...CLINIC, id: 'a' });
        await addItem('facilities', { ...CLINIC, id: 'b' });

        const { body } = await editor.get(ITEMS_PATH).query({ offset: 1, limit: 1 });

        expect(body).toMatchObject({ totalCount: 2, items: [{ item: { id: 'b' } }] });
    });

    it('counts the items in the overview', async () => {
        await addItem('facilities', CLINIC);

        const { body } = await editor.get(EDITING_PATHS.collections);

        expect(collectionOverviewSchema.parse(body).collections).toContainEqual(
            expect.objectContaining({ name: 'facilities', itemCount: 1, editedCount: 1 }),
        );
    });

    it('refuses to overwrite an attribution that another editor set', async () => {
        const path = EDITING_PATHS.getAttributionPath('facilities');
        await editor
            .put(path)
            .send({ attribution: 'First', previousAttribution: null })
            .expect(204);

        await editor
            .put(path)
            .send({ attribution: 'Second', previousAttribution: null })
            .expect(409);
    });
});

describe('trails', () => {
    const TRAIL = {
        name: { en: 'Ridge' },
        region: { en: 'Sai Kung' },
        difficulty: 2,
        startName: null,
        finishName: null,
        path: { type: 'LineString', coordinates: NORTHBOUND_LINE },
    };

    it('derives the figures of a new trail', async () => {
        const { item } = await addItem('trails', TRAIL);

        expect(item).toMatchObject({ distanceKm: 1, ascentM: 100, estMinutes: 16 + 15 });
    });

    it('derives them again for a changed path', async () => {
        const path = {
            type: 'LineString',
            coordinates: [...NORTHBOUND_LINE, [114.2, 22.318, 400]],
        };

        const { body } = await updateItem('trails', await addItem('trails', TRAIL), { path });

        expect(body.item).toMatchObject({ distanceKm: 2, ascentM: 300, estMinutes: 32 + 45 });
    });

    it('lists a post that is added later', async () => {
        await addItem('trails', TRAIL);

        await addItem('distance-posts', { id: 'H001', lat: 22.305, lng: 114.2 });

        expect(await listServedItems('trails')).toMatchObject([{ distancePostIds: ['H001'] }]);
    });
});

describe('border waits', () => {
    const getControlPoint = async (id) =>
        (await listServedItems('control-points')).find((item) => item.id === id);
    const reportMinutes = (id, previousUpdatedAt = null) =>
        editor.put(EDITING_PATHS.borderMinutes).send({
            controlPoints: [{ id, arrivalMinutes: 10, departureMinutes: 25, previousUpdatedAt }],
        });
    const reportBands = (id, time) =>
        api.application
            .get(BorderWaitService)
            .applyFeedReport(new Date(time), [
                { id, arrivalBand: 'under15', departureBand: 'closed' },
            ]);

    beforeAll(() => api.clock.setTime(Date.now()));

    it('serves reported minutes with their time', async () => {
        await reportMinutes('LWS').expect(204);

        expect(await getControlPoint('LWS')).toMatchObject({
            arrivalMinutes: 10,
            departureMinutes: 25,
            updatedAt: api.clock.getNow().toISOString(),
        });
    });

    it('refuses minutes over a report that the editor has not seen', async () => {
        await reportMinutes('LSC');

        await reportMinutes('LSC').expect(409);
    });

    it('replaces minutes with a newer feed report', async () => {
        await reportMinutes('SBC');

        await reportBands('SBC', api.clock.getNow().getTime() + 1);

        expect(await getControlPoint('SBC')).toMatchObject({
            arrivalBand: 'under15',
            arrivalMinutes: null,
        });
    });

    it('keeps minutes over an older feed report', async () => {
        await reportMinutes('HZM');

        await reportBands('HZM', api.clock.getNow().getTime() - 1);

        expect(await getControlPoint('HZM')).toMatchObject({
            arrivalBand: null,
            arrivalMinutes: 10,
        });
    });

    it('keeps a report that arrives while an editor renames the control point', async () => {
        const { body: opened } = await editor.get(
            EDITING_PATHS.getItemPath('control-points', 'HYW'),
        );
        await reportBands('HYW', Date.now());

        await updateItem('control-points', opened, { name: { en: 'Liantang' } }).expect(200);

        expect(await getControlPoint('HYW')).toMatchObject({
            name: 'Liantang',
            arrivalBand: 'under15',
        });
    });

    it('returns the feed codes that have no control point', async () => {
        expect(await reportBands('XYZ', Date.now())).toEqual(['XYZ']);
    });
});
