import jsQR from 'jsqr';
import type { Browser } from 'playwright-core';
import sharp from 'sharp';

import { ALERT_POLL_INTERVAL_MS } from '../../app/src/services/alerts/alert.service';
import { createTemporaryDatabase, type TemporaryDatabase } from '../../dev/api/database';
import { startDevelopmentApi, type DevelopmentApi } from '../../dev/api/startDevelopmentApi';
import { buildBackOffice, type BackOfficeBuild } from '../../dev/browser/buildBackOffice';
import { launchChromium } from '../../dev/browser/launchChromium';
import { openBackOffice } from '../../dev/browser/openBackOffice';
import { buildPreview, servePreview, type PreviewServer } from '../../dev/preview/servePreview';
import { PhoneDriver } from '../../dev/screenshots/phoneDriver';
import { collectStamps } from '../../dev/screenshots/scenes/stamps.scenes';
import { VARIANTS } from '../../dev/screenshots/variants';
import { clickButton, readText } from '../support/backOffice';

const BUILD_TIMEOUT_MS = 300_000;
const TITLE = 'Flooding at Tai O';

let officeBuild: BackOfficeBuild;
let preview: PreviewServer;
let database: TemporaryDatabase;
let api: DevelopmentApi;
let browser: Browser;

beforeAll(async () => {
    await buildPreview();
    officeBuild = await buildBackOffice();
    preview = await servePreview();
    database = await createTemporaryDatabase();
    api = await startDevelopmentApi({
        port: 0,
        databaseUrl: database.url,
        extraStandIn: { environment: { OFFICE_DIRECTORY: officeBuild.directory } },
    });
    browser = await launchChromium();
}, BUILD_TIMEOUT_MS);

afterAll(async () => {
    await browser?.close();
    await api?.stop();
    await database?.drop();
    await preview?.stop();
    await officeBuild?.remove();
});

/** The phone's clock is stopped, so only a push can make the app fetch alerts. */
async function launchPhone() {
    const url = `${preview.url}/?phone&manual&api=${api.url}`;
    const phone = await PhoneDriver.open(browser, url, VARIANTS.light);
    await phone.setPermissions('granted');
    await phone.launch();
    await phone.page.evaluate(() => {
        window.waypost.setClockRate(0);
        window.waypost.listenForPushes();
    });
    await phone.page.waitForFunction(() => window.waypost.gateways.push.registration !== null);
    return phone;
}

it('shows a published alert in the app without a refresh, and removes it after withdrawal', async () => {
    const phone = await launchPhone();
    const alertRow = phone.page.getByRole('button', { name: TITLE });
    const office = await openBackOffice({ browser, apiUrl: api.url, role: 'editor' });

    await office.getByRole('link', { name: 'New alert' }).click();
    await office.getByRole('radio', { name: 'Emergency' }).click();
    await office.getByLabel('Title (English)').fill(TITLE);
    await office.getByLabel('Message (English)').fill('Move to higher ground.');
    await clickButton(office, 'Publish');
    await clickButton(office, 'Send emergency alert');

    await alertRow.waitFor();
    expect(
        await phone.page.evaluate(() => window.waypost.gateways.notifications.shownNotifications),
    ).toContainEqual(expect.objectContaining({ title: `Emergency: ${TITLE}` }));

    await clickButton(office, 'Withdraw');
    await clickButton(office, 'Withdraw alert');
    await office.getByText('Not in force').waitFor();
    await phone.page.evaluate(
        (durationMs) => window.waypost.environment.clock.advance(durationMs),
        ALERT_POLL_INTERVAL_MS,
    );

    await alertRow.waitFor({ state: 'detached' });
    expect(await alertRow.count()).toBe(0);
});

async function decodeQrCode(screenshot: Buffer) {
    const { data, info } = await sharp(screenshot)
        .ensureAlpha()
        .raw()
        .toBuffer({ resolveWithObject: true });
    return jsQR(new Uint8ClampedArray(data), info.width, info.height, {
        inversionAttempts: 'dontInvert',
    })?.data;
}

it("redeems the QR code in a screenshot of a complete stamp card once, in the app's dark theme", async () => {
    const phone = await launchPhone();
    await phone.page.emulateMedia({ colorScheme: 'dark' });
    await collectStamps(phone);
    await phone.navigate('StampCard');
    await phone.page.getByRole('img', { name: 'QR code for your gift' }).waitFor();
    const payload = await decodeQrCode(await phone.page.screenshot());
    const office = await openBackOffice({ browser, apiUrl: api.url, role: 'redemptionClerk' });
    await office.getByLabel('Gift code').waitFor();
    const result = office.getByRole('region', { name: 'Result' });

    await office.keyboard.type(`${payload}\n`);
    expect(await readText(result)).toContain('Redeemed now');

    // The scanner's text must reach the field wherever the clerk has clicked.
    await result.click();
    await office.keyboard.type(`${payload}\n`);
    expect(await readText(result.filter({ hasText: 'Already redeemed' }))).toContain('by you');
});

it("shows an editor's photograph on the attraction's screen", async () => {
    const attractionId = 'birding-hut';
    const path = `/content/attractions/items/${attractionId}`;
    const office = await openBackOffice({ browser, apiUrl: api.url, role: 'editor', path });
    const buffer = await sharp({
        create: { width: 600, height: 400, channels: 3, background: 'red' },
    })
        .png()
        .toBuffer();
    await office
        .locator('input[type=file]')
        .setInputFiles({ name: 'hut.png', mimeType: 'image/png', buffer });
    await office.getByAltText('Uploaded photograph').waitFor();
    await clickButton(office, 'Save');
    await office.getByText('Attraction saved').waitFor();
    const phone = await launchPhone();

    await phone.navigate('AttractionDetail', { attractionId });

    const image = phone.page.getByTestId('guide-photo').locator('img');
    const widthPx = await image.evaluate((element: HTMLImageElement) =>
        element.decode().then(() => element.naturalWidth),
    );
    expect(widthPx).toBe(600);
});
