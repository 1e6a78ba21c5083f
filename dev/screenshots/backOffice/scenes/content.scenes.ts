import { editableItemSchema, EDITING_PATHS, itemPageSchema } from '@waypost/common';
import type { Page } from 'playwright-core';

import type { OfficeScene } from '../officeScene';

const FACILITY_HEADER = 'id,type,name_en,name_zh_hant,lat,lng,remarks';

function createScene(name: string, path: string, prepare?: OfficeScene['prepare']): OfficeScene {
    return { name: `content-${name}`, role: 'editor', path, prepare };
}

function clickButton(page: Page, name: string): Promise<void> {
    return page.getByRole('button', { name, exact: true }).click();
}

async function openFirstItem(page: Page): Promise<void> {
    await page.getByRole('main').getByRole('listitem').first().click();
    await page.getByRole('button', { name: 'Save', exact: true }).waitFor();
}

/** Saves a change to the first helpline, as another editor would, while its form is open. */
async function causeConflict(page: Page): Promise<void> {
    await openFirstItem(page);
    const listResponse = await page.request.get(EDITING_PATHS.getItemsPath('helplines'));
    const { items } = itemPageSchema.parse(await listResponse.json());
    const { item, version } = editableItemSchema.parse(items[0]);
    await page.request.put(EDITING_PATHS.getItemPath('helplines', item.id), {
        failOnStatusCode: true,
        data: { version, item: { ...item, rank: 2, note: { en: 'Sample note by a colleague' } } },
    });
    await page.getByLabel('Note (English)').fill('Sample note that I typed');
    await clickButton(page, 'Save');
    await page.getByText('Not saved yet').waitFor();
}

async function previewFacilities(page: Page, rows: string[]): Promise<void> {
    await page.locator('input[type=file]').setInputFiles({
        name: 'facilities.csv',
        mimeType: 'text/csv',
        buffer: Buffer.from([FACILITY_HEADER, ...rows, ''].join('\n')),
    });
    await page.getByRole('radio', { name: 'Remove them' }).check();
    await clickButton(page, 'Preview changes');
    await page.getByText(/Preview for|cannot be imported/).waitFor();
}

export const scenes: OfficeScene[] = [
    createScene('overview', '/content'),
    createScene('list', '/content/trails'),
    createScene('list-no-match', '/content/trails?search=zzz'),
    createScene('form-trail', '/content/trails', openFirstItem),
    createScene('form-terrain', '/content/terrain', openFirstItem),
    createScene('form-consulate', '/content/consulates', openFirstItem),
    createScene('form-first-aid', '/content/first-aid', openFirstItem),
    createScene('form-safety-guide', '/content/safety-guides/new'),
    createScene('form-attraction', '/content/attractions', openFirstItem),
    createScene('list-phrases', '/content/phrases?search=ambulance'),
    createScene('form-phrase', '/content/phrases', openFirstItem),
    createScene('form-customs', '/content/customs', openFirstItem),
    createScene('list-emergency-numbers', '/content/emergency-numbers'),
    createScene('form-emergency-numbers', '/content/emergency-numbers', openFirstItem),
    createScene('form-invalid', '/content/facilities/new', (page) => clickButton(page, 'Save')),
    createScene('form-conflict', '/content/helplines', causeConflict),
    createScene('form-discard', '/content/helplines/new', async (page) => {
        await page.getByLabel('Name (English)').fill('Sample helpline');
        await page.getByRole('link', { name: 'Cancel' }).click();
    }),
    createScene('border-waits', '/border-waits', (page) =>
        page.getByRole('textbox').first().fill('20'),
    ),
    createScene('import', '/import?collection=facilities'),
    createScene('import-preview', '/import?collection=facilities', (page) =>
        previewFacilities(page, [
            'sample-1,firstAid,Sample first aid station,示例急救站,22.3,114.17,',
            'sample-2,helpStation,Sample help station,示例求助站,22.4,114.2,Weekends',
        ]),
    ),
    createScene('import-errors', '/import?collection=facilities', (page) =>
        previewFacilities(page, [
            'sample-1,firstAid,Sample first aid station,示例急救站,114.17,22.3,',
            'sample-2,vet,Sample help station,示例求助站,22.4,114.2,',
        ]),
    ),
];
