import { COLLECTION_NAMES, EDITING_PATHS } from '@waypost/common';
import type { Page } from 'playwright-core';

import { getStaffLogin } from '../../dev/api/staffLogins';
import { createFacilityDraft, EditingClient } from '../fixtures/editingClient';
import { clickButton, readText, setUpBackOffice, submitSignIn } from '../support/backOffice';

const office = setUpBackOffice();
let colleague: EditingClient;

beforeAll(async () => {
    colleague = await EditingClient.logIn(office.api);
});

async function openFacility(id: string, overrides: object = {}) {
    await colleague.addItem('facilities', createFacilityDraft(id, overrides));
    const page = await office.openPage('editor', `/content/facilities/items/${id}`);
    await page.getByLabel('Name (English)').waitFor();
    return page;
}

async function saveItem(page: Page) {
    await clickButton(page, 'Save');
    await page.getByRole('searchbox').waitFor();
}

function clickMap(page: Page, x: number, y: number) {
    return page.getByRole('group', { name: /^Map for/ }).click({ position: { x, y } });
}

it('marks the required fields of an empty form in every collection', async () => {
    const page = await office.openPage('editor');
    for (const name of COLLECTION_NAMES) {
        await page.goto(`/office/content/${name}/new`);

        await clickButton(page, 'Save');

        expect(await readText(page.getByText('to correct'))).toMatch(/^\d+ fields? to correct$/);
    }
});

it('adds an item at a point picked on the map', async () => {
    const page = await office.openPage('editor', '/content/facilities/new');

    await page.getByLabel('Type').selectOption('First aid');
    await page.getByLabel('Name (Traditional Chinese)').fill('大埔急救站');
    await page.getByLabel('Phone').fill('2345 6789');
    await clickMap(page, 250, 240);
    await saveItem(page);

    expect(await colleague.listItems('facilities', '大埔')).toMatchObject([
        {
            type: 'firstAid',
            name: { 'zh-Hant': '大埔急救站' },
            address: null,
            phone: '23456789',
            lat: expect.closeTo(22.36, 1),
        },
    ]);
});

it('adds a route drawn on the map, without an undone point', async () => {
    const page = await office.openPage('editor', '/content/cycle-routes/new');

    await page.getByLabel('Name (English)').fill('Drawn route');
    await page.getByLabel('Kind').selectOption('Mountain bike');
    for (const x of [100, 200, 300]) {
        await clickMap(page, x, 240);
    }
    await clickButton(page, 'Undo');
    await saveItem(page);

    const [route] = await colleague.listItems('cycle-routes', 'Drawn');
    expect(route.path.coordinates).toHaveLength(2);
});

it('corrects a line by dragging one point', async () => {
    const coordinates = [
        [114.1, 22.4, 10],
        [114.11, 22.4, 50],
        [114.12, 22.4, 10],
    ];
    const path = { type: 'LineString', coordinates };
    await colleague.addItem('cycle-routes', { id: 'a', name: { en: 'A' }, kind: 'cycle', path });
    const page = await office.openPage('editor', '/content/cycle-routes/items/a');

    await page.getByTitle('Point 2').hover();
    await page.mouse.down();
    await page.mouse.move(1000, 300, { steps: 4 });
    await page.mouse.up();
    await saveItem(page);

    const [first, moved, last] = (await colleague.getItem('cycle-routes', 'a')).path.coordinates;
    expect([first, last]).toEqual([coordinates[0], coordinates[2]]);
    expect(moved[1]).toBeGreaterThan(22.4);
});

it('saves lists nested in a list', async () => {
    const page = await office.openPage('editor', '/content/safety-guides/new');

    await page.getByLabel('Title (English)').fill('Nested guide');
    await page.getByLabel('Summary (English)').fill('Summary');
    await page.getByLabel('Heading (English)').fill('Before you go');
    await page.getByLabel('Point 1 (English)').fill('Second');
    await clickButton(page, 'Add point');
    await page.getByLabel('Point 2 (English)').fill('First');
    await clickButton(page, 'Move point 2 up');
    await page.getByLabel('Group').selectOption('Outdoor');
    await page.getByLabel('Position in the list').fill('1');
    await saveItem(page);

    const [guide] = await colleague.listItems('safety-guides', 'Nested');
    expect(guide.sections).toEqual([
        { heading: { en: 'Before you go' }, points: [{ en: 'First' }, { en: 'Second' }] },
    ]);
});

it('shows an uploaded photograph', async () => {
    const page = await office.openPage('editor', '/content/attractions/new');
    const buffer = await page.screenshot({ clip: { x: 0, y: 0, width: 600, height: 400 } });

    await page
        .locator('input[type=file]')
        .setInputFiles({ name: 'view.png', mimeType: 'image/png', buffer });

    const photoUrl = await page.getByAltText('Uploaded photograph').getAttribute('src');
    const response = await page.request.get(String(photoUrl));
    expect(response.headers()['content-type']).toBe('image/jpeg');
});

it("shows the server's error beside its field", async () => {
    const page = await openFacility('abroad');

    await page.getByLabel('Latitude').fill('35');
    await clickButton(page, 'Save');

    await page.getByText('outside Hong Kong').waitFor();
    expect(await page.getByLabel('Latitude').getAttribute('aria-invalid')).toBe('true');
});

it('removes an item after a confirmation', async () => {
    const page = await openFacility('obsolete');

    await clickButton(page, 'Remove');
    await clickButton(page.getByRole('dialog'), 'Remove');

    await page.getByText('Facility removed').waitFor();
    expect(await colleague.listItems('facilities', 'obsolete')).toEqual([]);
});

it('finds an item with markup in its name and shows the markup as text', async () => {
    const name = '<img src=x onerror=alert(1)>';
    await colleague.addItem('facilities', createFacilityDraft('markup', { name: { en: name } }));
    await colleague.addItem('facilities', createFacilityDraft('plain'));
    const page = await office.openPage('editor', '/content/facilities');

    await page.getByRole('searchbox').fill('onerror');

    await page.getByText('1–1 of 1').waitFor();
    expect(await readText(page.getByRole('listitem'))).toContain(name);
});

describe('typed text', () => {
    it('stays when the editor declines to leave', async () => {
        const page = await openFacility('leaving');
        await page.getByLabel('Name (English)').fill('Typed');

        await page.getByRole('link', { name: 'Sign out' }).click();
        await clickButton(page, 'Keep editing');

        expect(await page.getByLabel('Name (English)').inputValue()).toBe('Typed');
    });

    it('is discarded when the editor agrees', async () => {
        const page = await openFacility('discarding');
        await page.getByLabel('Name (English)').fill('Typed');

        await page.getByRole('link', { name: 'Cancel' }).click();
        await clickButton(page, 'Discard');

        expect(await readText(page.getByRole('list'))).toContain('Station discarding');
    });

    it('survives the end of the session', async () => {
        const page = await openFacility('expiry');
        await page.getByLabel('Name (English)').fill('Typed before expiry');
        await page.context().clearCookies();

        await clickButton(page, 'Save');
        await submitSignIn(page, getStaffLogin('editor'));
        await saveItem(page);

        const { name } = await colleague.getItem('facilities', 'expiry');
        expect(name).toEqual({ en: 'Typed before expiry' });
    });
});

describe('when another editor saved first', () => {
    async function openConflict(id: string) {
        const page = await openFacility(id);
        await page.getByLabel('Name (English)').fill('My name');
        await colleague.changeItem('facilities', id, { name: { en: 'Their name' }, phone: '1234' });
        await clickButton(page, 'Save');
        await page.getByText('Not saved yet').waitFor();
        return page;
    }

    it('shows their change and keeps the typed text', async () => {
        const page = await openConflict('shown');

        expect(await readText(page.getByRole('group', { name: 'Change to Name' }))).toContain(
            'When you opened it Station shown Their version Their name',
        );
        expect(await page.getByLabel('Name (English)').inputValue()).toBe('My name');
    });

    it('keeps their other changes on the second save', async () => {
        await saveItem(await openConflict('merged'));

        expect(await colleague.getItem('facilities', 'merged')).toMatchObject({
            name: { en: 'My name' },
            phone: '1234',
        });
    });

    it('takes their text on request', async () => {
        const page = await openConflict('taken');

        await clickButton(page, 'Use theirs instead');

        expect(await page.getByLabel('Name (English)').inputValue()).toBe('Their name');
    });

    it('can restore an item that they removed', async () => {
        const page = await openFacility('restored');
        await page.getByLabel('Name (English)').fill('Still needed');
        await colleague.removeItem('facilities', 'restored');

        await clickButton(page, 'Save');
        await clickButton(page, 'Restore with my changes');

        await page.getByText('Facility saved').waitFor();
        const { name } = await colleague.getItem('facilities', 'restored');
        expect(name).toEqual({ en: 'Still needed' });
    });
});

describe('border waits', () => {
    async function typeArrivalMinutes(id: string) {
        await colleague.addItem('control-points', { id, name: { en: id }, openingHours: null });
        const page = await office.openPage('editor', '/border-waits');
        await page.getByLabel(`Arrival minutes at ${id}`).fill('25');
        return page;
    }

    it('publishes the typed minutes', async () => {
        const page = await typeArrivalMinutes('AAA');

        await clickButton(page, 'Publish');

        await page.getByText('Waiting times published').waitFor();
        expect((await colleague.getItem('control-points', 'AAA')).arrivalMinutes).toBe(25);
    });

    it('shows a newer report instead of overwriting it', async () => {
        const page = await typeArrivalMinutes('BBB');
        await colleague.reportMinutes('BBB', 40);

        await clickButton(page, 'Publish');

        await page.getByText('Arrival 40 min').waitFor();
        expect(await page.getByLabel('Arrival minutes at BBB').inputValue()).toBe('25');
    });
});

it.each([
    ['phrases', 'Phrase (English)'],
    ['customs', 'What to do (English)'],
    ['emergency-numbers', 'Country (English)'],
    ['featured-districts', 'Tagline (English)'],
    ['attractions', 'Title (English)'],
    ['first-aid', 'Step 2 (English)'],
    ['safety-guides', 'Point 2 (English)'],
] as const)('changes nothing but the typed text in an item of %s', async (name, label) => {
    const editor = await office.api.logIn('editor');
    const [{ item }] = (await editor.get(EDITING_PATHS.getItemsPath(name))).body.items;
    const page = await office.openPage('editor', `/content/${name}/items/${item.id}`);
    const input = page.getByLabel(label).first();

    await input.fill(`${await input.inputValue()}†`);
    await saveItem(page);

    const { body } = await editor.get(EDITING_PATHS.getItemPath(name, item.id));
    const [textBefore, textAfter] = JSON.stringify(body.item).split('†');
    expect(JSON.parse(`${textBefore}${textAfter}`)).toEqual(item);
});
