import { readFile } from 'node:fs/promises';

import type { CollectionName } from '@waypost/common';
import type { Page } from 'playwright-core';

import { EditingClient } from '../fixtures/editingClient';
import { clickButton, readText, setUpBackOffice } from '../support/backOffice';

const office = setUpBackOffice();
let colleague: EditingClient;

beforeAll(async () => {
    colleague = await EditingClient.logIn(office.api);
});

async function previewFile(name: CollectionName, rows: string[], missingItems = 'Keep them') {
    const page = await office.openPage('editor', `/import?collection=${name}`);
    await page.locator('input[type=file]').setInputFiles({
        name: 'list.csv',
        mimeType: 'text/csv',
        buffer: Buffer.from(`${rows.join('\n')}\n`),
    });
    await page.getByRole('radio', { name: missingItems }).check();
    await clickButton(page, 'Preview changes');
    return page;
}

async function commitImport(page: Page) {
    await clickButton(page, 'Import');
    await page.getByText(/^Imported \d+ change/).waitFor();
}

function readPreview(page: Page) {
    return readText(page.getByRole('region', { name: /^Preview for/ }));
}

it('previews what is added, changed and removed without saving it', async () => {
    const header = 'id,lat,lng,spaces';
    const [first, second, third] = ['a,22.31,114.1,10', 'b,22.32,114.1,20', 'c,22.33,114.1,30'];
    await commitImport(await previewFile('parking', [header, first, second, third]));

    const rows = [header, first, 'b,22.32,114.1,21', 'd,22.34,114.1,40'];
    const page = await previewFile('parking', rows, 'Remove them');

    expect(await readPreview(page)).toContain(
        'Added 1 Changed 1 Removed 1 Kept as edited 0 Unchanged 1',
    );
    expect(await colleague.listItems('parking')).toMatchObject([
        { spaces: 10 },
        { spaces: 20 },
        { spaces: 30 },
    ]);
});

it("overwrites an editor's change only on request", async () => {
    const rows = ['id,type,name_en,lat,lng', 'tap,water,Official name,22.3,114.1'];
    await commitImport(await previewFile('amenities', rows));
    await colleague.changeItem('amenities', 'tap', { name: { en: 'Edited name' } });

    const page = await previewFile('amenities', rows);
    expect(await readPreview(page)).toContain('Changed 0 Removed 0 Kept as edited 1');
    await page.getByLabel('Overwrite the editors’ changes').click();
    await commitImport(page);

    expect(await readText(page.getByRole('listitem'))).toContain('Official name');
});

it('needs a confirmation to remove most of a list', async () => {
    const rows = Array.from({ length: 40 }, (_, index) => `M${index},22.4,114.${100 + index}`);
    await commitImport(await previewFile('distance-posts', ['id,lat,lng', ...rows]));

    const page = await previewFile('distance-posts', ['id,lat,lng', rows[0]], 'Remove them');
    expect(await page.getByRole('button', { name: 'Import' }).isDisabled()).toBe(true);
    await page.getByLabel('The files are complete').check();
    await commitImport(page);

    expect(await colleague.listItems('distance-posts')).toHaveLength(1);
});

it('names the file, row, column and value of an error', async () => {
    const page = await previewFile('facilities', ['type,name_en,lat,lng', 'vet,A,22.3,114.1']);

    expect(await readText(page.getByRole('list', { name: 'Errors' }))).toMatch(
        /vet.* list.csv, row 2, column type/,
    );
});

it('offers an empty file whose columns the import accepts', async () => {
    const guidePage = await office.openPage('editor', '/import?collection=facilities');
    const download = guidePage.waitForEvent('download');
    await clickButton(guidePage, 'Download an empty CSV file');
    const header = (await readFile(await (await download).path(), 'utf8')).trimEnd();

    const row = 'x,police,Name,名稱,名称,Address,地址,地址,23456789,22.3,114.1';
    const preview = await readPreview(await previewFile('facilities', [header, row]));

    expect(preview).toContain('Added 1');
    expect(preview).not.toContain('ignored');
});
