import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { EDITING_PATHS, importPreviewSchema } from '@waypost/common';

import { createFacility } from '../../../test/fixtures/facilities';
import {
    createAfcdGeoJson,
    createFacilityCsv,
    createFacilityRow,
    writeImportDirectory,
} from '../../../test/fixtures/importFiles';
import { setUpTestApi } from '../../../test/support/testApi';
import { ContentSyncService } from '../content/contentSync.service';
import { DirectoryImportService } from './directoryImport.service';

const api = setUpTestApi();
const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'waypost-'));
let editor;

beforeAll(async () => {
    editor = await api.logIn('editor');
});
beforeEach(async () => {
    await api.query(`DELETE FROM content_item WHERE source <> 'seed'`);
    await api.query(
        'UPDATE content_collection SET attribution = NULL, is_attribution_edited = false',
    );
    await importDirectory({ 'facilities/a.csv': createCsv('a b c d e') });
});
afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

function createCsv(ids) {
    return createFacilityCsv(...ids.split(' ').map((id) => createFacilityRow(id)));
}

async function importDirectory(files, options = {}) {
    const directory = await writeImportDirectory(temporaryDirectory, files);
    return api.application
        .get(DirectoryImportService)
        .importDirectory(directory, { source: 'import', mode: 'replace', ...options });
}

async function getServed(name) {
    return (await api.request().get(`/${name}`)).body;
}

async function getServedIds(name = 'facilities') {
    return (await getServed(name)).items.map((item) => item.id).join(' ');
}

function renameFacility(id, name) {
    return editor
        .put(EDITING_PATHS.getItemPath('facilities', id))
        .send({ item: createFacility(name, 'north'), version: 1 })
        .expect(200);
}

describe('upload', () => {
    const upload = (endpoint, text, query) =>
        editor.post(endpoint).query(query).attach('file', Buffer.from(text), '設施.csv');
    const previewImport = (text, query = {}) =>
        upload(EDITING_PATHS.getImportPreviewPath('facilities'), text, query);
    const commitImport = (text, query) =>
        upload(EDITING_PATHS.getImportPath('facilities'), text, query);

    async function previewAndCommit(text, query = {}) {
        const { digest } = (await previewImport(text, query)).body;
        return commitImport(text, { ...query, digest });
    }

    it('previews what is added, changed and removed', async () => {
        const text = createCsv('a b c d f').replace('Station a', 'Renamed');

        const { body } = await previewImport(text, { mode: 'replace' });

        expect(importPreviewSchema.parse(body)).toMatchObject({
            added: [{ id: 'f', label: 'Station f' }],
            changed: [{ id: 'a', fields: ['name'] }],
            removed: [{ id: 'e' }],
            unchangedCount: 3,
        });
    });

    it('changes nothing in a preview', async () => {
        await previewImport(createCsv('f')).expect(200);

        expect(await getServedIds()).toBe('a b c d e');
    });

    it('merges by default', async () => {
        await previewAndCommit(createCsv('f a'));

        expect(await getServedIds()).toBe('a b c d e f');
    });

    it('refuses a commit that would differ from its preview', async () => {
        const text = createCsv('a').replace('Station a', 'Renamed');
        const { digest } = (await previewImport(text, { shouldOverwriteEdits: true })).body;
        await renameFacility('a', 'Mine');

        await commitImport(text, { shouldOverwriteEdits: true, digest }).expect(409);
    });

    it('refuses a large removal that is not confirmed', async () => {
        const response = await previewAndCommit(createCsv('a b c'), { mode: 'replace' });

        expect(response.status).toBe(422);
    });

    it('makes a large removal that is confirmed', async () => {
        await previewAndCommit(createCsv('a b c'), {
            mode: 'replace',
            isLargeRemovalConfirmed: true,
        });

        expect(await getServedIds()).toBe('a b c');
    });

    it('answers an invalid file with the location of the error', async () => {
        const { body } = await previewImport(createCsv('a').replace('22.28875', 'north')).expect(
            422,
        );

        expect(body.errors).toEqual([
            { path: '設施.csv, row 2, column lat', message: expect.stringContaining('"north"') },
        ]);
    });

    it('refuses a request without a file', async () => {
        await editor
            .post(EDITING_PATHS.getImportPreviewPath('facilities'))
            .field('a', 'b')
            .expect(400);
    });

    it("keeps the upload's attribution through a later import", async () => {
        await previewAndCommit(createCsv('a'), { attribution: 'Mine' });

        await importDirectory({
            'facilities/a.csv': createCsv('a b c d e'),
            'facilities/attribution.txt': 'Theirs',
        });

        expect((await getServed('facilities')).attribution).toBe('Mine');
    });

    it('audits an upload that changes only the credit', async () => {
        await previewAndCommit(createCsv('a'), { attribution: 'Mine' });

        const [entry] = await api.query('SELECT * FROM audit_entry ORDER BY id DESC LIMIT 1');

        expect(entry.details).toMatchObject({ changedCount: 0, attribution: 'Mine' });
    });

    it('audits the import', async () => {
        await previewAndCommit(createCsv('f'));

        const [entry] = await api.query('SELECT * FROM audit_entry ORDER BY id DESC LIMIT 1');

        expect(entry).toMatchObject({
            actor_email: 'editor@waypost.test',
            action: 'content.import',
            details: { addedCount: 1 },
        });
    });
});

describe("editors' changes", () => {
    const FILES = { 'facilities/a.csv': createCsv('a b c d e') };

    beforeEach(async () => {
        await renameFacility('a', 'Mine');
        await editor.delete(`${EDITING_PATHS.getItemPath('facilities', 'b')}?version=1`);
        await editor
            .post(EDITING_PATHS.getItemsPath('facilities'))
            .send({ item: createFacility('new', 'north') });
    });

    it('keeps an edit, a removal and an addition', async () => {
        await importDirectory(FILES);

        const names = (await getServed('facilities')).items.map((item) => item.name);
        expect(names).toEqual(['Mine', 'Station c', 'Station d', 'Station e', 'new']);
    });

    it('lists those that it keeps', async () => {
        const { previews } = await importDirectory(FILES);

        expect(previews[0].kept).toMatchObject([
            { id: 'a', action: 'edited', editedBy: 'editor@waypost.test' },
            { id: 'b', action: 'removed' },
            { id: 'new', action: 'added' },
        ]);
    });

    it('undoes them on request', async () => {
        await importDirectory(FILES, { shouldOverwriteEdits: true });

        const names = (await getServed('facilities')).items.map((item) => item.name);
        expect(names).toEqual(['a', 'b', 'c', 'd', 'e'].map((id) => `Station ${id}`));
    });
});

describe('directory', () => {
    const AMENITIES = { 'amenities/a.csv': 'id,type,name_en,lat,lng\nw,water,Tap,22.305,114.2\n' };
    const TRAILS = { 'trails/a.geojson': createAfcdGeoJson() };

    it('changes nothing in a second run', async () => {
        const firstResponse = await getServed('facilities');

        await importDirectory({ 'facilities/a.csv': createCsv('a b c d e') });

        expect(await getServed('facilities')).toEqual(firstResponse);
    });

    it('serves the items in file order', async () => {
        await importDirectory({ 'facilities/a.csv': createCsv('e d c b a') });

        expect(await getServedIds()).toBe('e d c b a');
    });

    it('undoes every collection when a later one fails', async () => {
        const files = { ...AMENITIES, 'facilities/a.csv': createCsv('a') };

        await expect(importDirectory(files)).rejects.toThrow('facilities: would lose 4 items');

        expect(await api.query(`SELECT FROM content_item WHERE collection = 'amenities'`)).toEqual(
            [],
        );
    });

    it('changes nothing in a dry run', async () => {
        await importDirectory({ 'facilities/a.csv': createCsv('f') }, { isDryRun: true });

        expect(await getServedIds()).toBe('a b c d e');
    });

    it("derives a trail's facilities from the same import", async () => {
        await importDirectory({ ...TRAILS, ...AMENITIES });

        expect((await getServed('trails')).items).toMatchObject([{ facilities: ['water'] }]);
    });

    it("refreshes a trail's facilities when amenities arrive later", async () => {
        await importDirectory(TRAILS);

        await importDirectory(AMENITIES);

        expect((await getServed('trails')).items).toMatchObject([{ facilities: ['water'] }]);
    });

    it("credits the publisher of a file in the publisher's format", async () => {
        await importDirectory(TRAILS);

        expect((await getServed('trails')).attribution).toContain('Agriculture');
    });

    it('credits no public source for data from elsewhere', async () => {
        await importDirectory(AMENITIES);

        expect((await getServed('amenities')).attribution).toBeUndefined();
    });

    it('keeps the credit through an update of the same items', async () => {
        await importDirectory({ ...AMENITIES, 'amenities/attribution.txt': 'Survey team' });

        await importDirectory(AMENITIES);

        expect((await getServed('amenities')).attribution).toBe('Survey team');
    });

    it('drops the credit with the last of its items', async () => {
        await importDirectory({
            'facilities/a.csv': createCsv('a b c d e'),
            'facilities/attribution.txt': 'Survey team',
        });

        await importDirectory(
            { 'facilities/a.csv': createCsv('x y') },
            { isLargeRemovalConfirmed: true },
        );

        expect((await getServed('facilities')).attribution).toBeUndefined();
    });

    it('takes the credit from attribution.txt', async () => {
        await importDirectory({ ...AMENITIES, 'amenities/attribution.txt': 'Survey team\n' });

        expect((await getServed('amenities')).attribution).toBe('Survey team');
    });

    it('is not undone by the bundled content at the next start', async () => {
        const bundledItems = [createFacility('Bundled', 'north', { id: 'a' })];

        await api.application
            .get(ContentSyncService)
            .loadBundledContent({ facilities: () => bundledItems });

        expect((await getServed('facilities')).items[0].name).toBe('Station a');
    });

    it("catches a consulate's swapped coordinate that is still in range", async () => {
        const header = 'id,country_code,name_en,lat,lng';
        await importDirectory({ 'consulates/a.csv': `${header}\nit,IT,Embassy,41.9,12.5\n` });

        const swappedImport = importDirectory({
            'consulates/a.csv': `${header}\nit,IT,Embassy,12.5,41.9\n`,
        });

        await expect(swappedImport).rejects.toThrow(/row 2, column lat.*swapped/);
    });

    it('skips notes and hidden files', async () => {
        await importDirectory({ ...AMENITIES, 'README.md': 'Notes', 'amenities/.DS_Store': '' });

        expect(await getServedIds('amenities')).toBe('w');
    });

    it('refuses a misspelt collection', async () => {
        await expect(importDirectory({ 'facilitys/a.csv': createCsv('a') })).rejects.toThrow(
            'facilitys/a.csv: must be in a subdirectory named',
        );
    });

    it('names an alert file that is truncated', async () => {
        await expect(importDirectory({ 'alerts/index.json': '{"otas":[' })).rejects.toThrow(
            'alerts/index.json: document is not JSON',
        );
    });
});
