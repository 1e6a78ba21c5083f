import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { DirectoryImportService } from '@waypost/api/import/directoryImport.service';
import { createCollectionResponseSchema, EDITING_PATHS } from '@waypost/common';

import {
    createFacilityCsv,
    createFacilityRow,
    writeImportDirectory,
} from '../../test/fixtures/importFiles';
import { setUpTestApi } from '../../test/support/testApi';
import { SAMPLE_COLLECTIONS } from '../sampleContent';
import { loadDevelopmentContent } from './loadDevelopmentContent';

const api = setUpTestApi();
const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'waypost-'));
let openDataDirectory;

beforeAll(async () => {
    openDataDirectory = await writeImportDirectory(temporaryDirectory, {
        'content/facilities/a.csv': createFacilityCsv(createFacilityRow('real')),
    });
});
beforeEach(async () => {
    await api.query(`DELETE FROM content_item WHERE collection = 'facilities'`);
    await loadDevelopmentContent(api.application, undefined);
});
afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

async function getServed(name) {
    return (await api.request().get(`/${name}`)).body;
}

async function renameSampleFacility(name) {
    const editor = await api.logIn('editor');
    const itemPath = EDITING_PATHS.getItemPath('facilities', 'sample-queen-mary-hospital');
    const { item, version } = (await editor.get(itemPath)).body;
    await editor
        .put(itemPath)
        .send({ item: { ...item, name: { en: name } }, version })
        .expect(200);
}

it('serves valid sample collections that are flagged as samples', async () => {
    for (const { name } of SAMPLE_COLLECTIONS) {
        expect(createCollectionResponseSchema(name).parse(await getServed(name)).isSample).toBe(
            true,
        );
    }
});

it('keeps an edit of a sample through a restart', async () => {
    await renameSampleFacility('Mine');

    await loadDevelopmentContent(api.application, undefined);

    expect((await getServed('facilities')).items[0].name).toBe('Mine');
});

it('replaces the samples, edited or not, with the open data', async () => {
    await renameSampleFacility('Mine');

    await loadDevelopmentContent(api.application, openDataDirectory);

    expect(await getServed('facilities')).toEqual({
        updatedAt: expect.any(String),
        items: [expect.objectContaining({ id: 'real' })],
    });
});

it('removes the samples of a collection that the open data lacks', async () => {
    await loadDevelopmentContent(api.application, openDataDirectory);

    expect(await getServed('trails')).toEqual({ updatedAt: expect.any(String), items: [] });
});

it('replaces the open data with the samples', async () => {
    const { items, attribution } = await getServed('facilities');
    await loadDevelopmentContent(api.application, openDataDirectory);

    await loadDevelopmentContent(api.application, undefined);

    expect(await getServed('facilities')).toMatchObject({ items, attribution });
});

it('adds no samples to a collection that content:import filled', async () => {
    await api.application
        .get(DirectoryImportService)
        .importDirectory(path.join(openDataDirectory, 'content'), {
            source: 'import',
            mode: 'replace',
        });

    await loadDevelopmentContent(api.application, undefined);

    expect((await getServed('facilities')).items).toMatchObject([{ id: 'real' }]);
});
