import type { Page } from 'playwright-core';

import { insertDevices } from '../../dev/push/insertDevices';
import {
    AlertEditor,
    EMERGENCY_FIELDS,
    fetchAlert,
    fetchAlerts,
    resetAlerts,
} from '../fixtures/alertDrafts';
import { clickButton, readText, setUpBackOffice } from '../support/backOffice';

const office = setUpBackOffice();
const { api } = office;
let otherEditor: AlertEditor;

beforeEach(async () => {
    await api.waitForJobs();
    await resetAlerts(api);
    await insertDevices(api.databaseUrl, 3);
    otherEditor = new AlertEditor(await api.logIn('editor'));
});

async function composeTravelAlert() {
    const page = await office.openPage('editor', '/alerts/new');
    await page.getByRole('radio', { name: 'Red' }).click();
    await page.getByPlaceholder('Type to search').fill('Nep');
    await page.getByRole('option', { name: 'Nepal' }).click();
    return page;
}

async function composeEmergency() {
    const page = await office.openPage('editor', '/alerts/new');
    await page.getByRole('radio', { name: 'Emergency' }).click();
    await page.getByLabel('Title (English)').fill('Hill fire');
    await page.getByLabel('Message (English)').fill('Leave <b>now</b>');
    await page.getByText('3 phones will be notified').waitFor();
    return page;
}

function waitForSavedAlert(page: Page) {
    return page.getByRole('region', { name: 'Notifications sent' }).waitFor();
}

it("previews the notification with the level's official advice in the chosen language", async () => {
    const page = await composeTravelAlert();

    await page.getByText('繁體').click();

    expect(await readText(page.getByRole('figure'))).toContain('紅色外遊警示：尼泊爾 有明顯威脅');
});

it('publishes a travel alert that ends at a Hong Kong time', async () => {
    const page = await composeTravelAlert();
    await page.getByLabel('Ends at').fill('2099-01-01T08:00');

    await clickButton(page, 'Publish');

    await waitForSavedAlert(page);
    expect((await fetchAlerts(api)).items).toEqual([
        expect.objectContaining({
            countryCode: 'NP',
            level: 'red',
            body: 'Adjust travel plans\nAvoid non-essential travel',
            expiresAt: '2099-01-01T00:00:00.000Z',
        }),
    ]);
});

it('refuses an end date without a time instead of publishing with no end', async () => {
    const page = await composeTravelAlert();
    await page.getByLabel('Ends at').pressSequentially('0101');

    await clickButton(page, 'Publish');

    await page.getByText('Enter both the date and the time').waitFor();
    expect((await fetchAlerts(api)).items).toEqual([]);
});

it('publishes no emergency when its confirmation is declined', async () => {
    const page = await composeEmergency();
    await clickButton(page, 'Publish');
    const dialog = page.getByRole('dialog', { name: 'Send an emergency alert to 3 phones?' });

    await clickButton(dialog, 'Keep editing');

    await dialog.waitFor({ state: 'hidden' });
    expect((await fetchAlerts(api)).items).toEqual([]);
});

it('shows markup in a confirmed emergency as text', async () => {
    const page = await composeEmergency();

    await clickButton(page, 'Publish');
    await clickButton(page, 'Send emergency alert');

    await waitForSavedAlert(page);
    expect(await readText(page.getByRole('region', { name: 'Alert' }))).toContain(
        'Leave <b>now</b>',
    );
});

it('shows the delivery counts', async () => {
    // This API has no push credentials.
    const { id } = await otherEditor.publish(EMERGENCY_FIELDS);
    await api.waitForJobs();

    const page = await office.openPage('editor', `/alerts/${id}`);

    expect(await readText(page.getByRole('region', { name: 'Notifications sent' }))).toContain(
        '0 of 3 phones Could not be sent 3',
    );
});

it('publishes once when the first response is lost and the editor tries again', async () => {
    const page = await composeTravelAlert();
    await page.route(
        '**/staff/alerts',
        async (route) => {
            await route.fetch();
            await route.abort();
        },
        { times: 1 },
    );
    await clickButton(page, 'Publish');
    await page.getByText('The server did not answer').waitFor();

    await clickButton(page, 'Publish');

    await waitForSavedAlert(page);
    expect((await fetchAlerts(api)).items).toHaveLength(1);
});

describe('when another editor saved first', () => {
    async function saveConflictingEdit() {
        const alert = await otherEditor.publish();
        const page = await office.openPage('editor', `/alerts/${alert.id}/edit`);
        await page.getByLabel('Message (English)').fill('Mine');
        await otherEditor.update(alert, { body: { en: 'Theirs' } });
        await clickButton(page, 'Save changes');
        await page.getByText('This alert changed while you were editing').waitFor();
        return { page, id: alert.id };
    }

    it('saves the typed text only after the editor chooses to keep it', async () => {
        const { page, id } = await saveConflictingEdit();
        expect((await fetchAlert(api, id))?.body).toBe('Theirs');

        await clickButton(page, 'Keep mine');
        await clickButton(page, 'Save changes');

        await waitForSavedAlert(page);
        expect((await fetchAlert(api, id))?.body).toBe('Mine');
    });

    it('loads the newer version on request', async () => {
        const { page } = await saveConflictingEdit();

        await clickButton(page, 'Use the newer version');

        expect(await page.getByLabel('Message (English)').inputValue()).toBe('Theirs');
    });
});
