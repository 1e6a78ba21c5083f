import { readFile } from 'node:fs/promises';

import type { Page } from 'playwright-core';

import { EditingClient } from '../fixtures/editingClient';
import {
    createPoint,
    formatIsoTime,
    HOUR_MS,
    MINUTE_MS,
    startTracking,
} from '../fixtures/trackingClient';
import { clickButton, readText, searchHiker, setUpBackOffice } from '../support/backOffice';

/** 12:00 in Hong Kong. The browser's clock is years away from it. */
const NOW_MS = Date.parse('2040-03-01T04:00:00Z');
const REFRESH_INTERVAL_MS = 15_000;

const office = setUpBackOffice();

beforeAll(async () => {
    const editor = await EditingClient.logIn(office.api);
    // 0.001 degrees of latitude, or 111 m, south of the default point.
    await editor.addItem('distance-posts', { id: 'L050', lat: 22.2473, lng: 113.9432 });
    await editor.addItem('distance-posts', { id: 'L051', lat: 22.26, lng: 113.9432 });
    await editor.addItem('trails', {
        id: 'ridge',
        name: { en: 'Ridge Trail' },
        region: { en: 'Lantau' },
        difficulty: null,
        startName: null,
        finishName: null,
        // 0.002 degrees of latitude, or 222 m, north of the default point.
        path: {
            type: 'LineString',
            coordinates: [
                [113.94, 22.2503],
                [113.95, 22.2503],
            ],
        },
    });
});

beforeEach(() => office.api.clock.setTime(NOW_MS));

async function startHike(overrides: Parameters<typeof startTracking>[1] = {}) {
    const startedAt = formatIsoTime(NOW_MS - 2 * HOUR_MS);
    const hiker = await startTracking(office.api, { startedAt, ...overrides });
    const points = [
        createPoint(NOW_MS - 3 * MINUTE_MS, { lat: 22.245 }),
        createPoint(NOW_MS - 2 * MINUTE_MS, { accuracyM: 12 }),
    ];
    await hiker.upload(points, { batteryPercent: 64 }).expect(200);
    return hiker;
}

async function openResults(phone: string) {
    const page = await office.openPage('rescuer');
    await page.clock.install();
    await searchHiker(page, phone);
    return page;
}

function readFact(page: Page, text: string) {
    return readText(page.getByRole('listitem').filter({ hasText: text }).last());
}

function readLastPosition(page: Page) {
    return readText(page.getByRole('region', { name: 'Last position' }));
}

it("shows the last position in Hong Kong time, with its age on the server's clock", async () => {
    const page = await openResults((await startHike()).phone);

    expect(await readLastPosition(page)).toMatch(
        /^Last position · 1 Mar 2040, 11:58 [A-Z]{2} \d{3} \d{3} 22.24830, 113.94320 2 min old$/,
    );
});

it('shows the accuracy and the battery', async () => {
    const page = await openResults((await startHike()).phone);

    expect(await readFact(page, 'Accuracy')).toContain('±12 m');
    expect(await readFact(page, 'Battery')).toContain('64%');
});

it('gives the distance and direction from the nearest post', async () => {
    const page = await openResults((await startHike()).phone);

    expect(await readFact(page, 'north of it')).toContain('L050 Position is 111 m north of it');
});

it('gives the distance from the planned trail', async () => {
    const hiker = await startHike({ tripPlan: { trailId: 'ridge', trailName: 'Ridge Trail' } });
    const page = await openResults(hiker.phone);

    expect(await readFact(page, 'from it')).toContain('Ridge Trail Position is 222 m from it');
});

it('flags a planned return that has passed', async () => {
    const plannedReturnAt = formatIsoTime(NOW_MS - 30 * MINUTE_MS);
    const page = await openResults((await startHike({ tripPlan: { plannedReturnAt } })).phone);

    expect(await readFact(page, 'Planned return')).toContain('11:30 Overdue by 30 min');
});

it('labels each session of a number as unverified', async () => {
    const { phone } = await startHike();
    await startHike({ phone });

    const page = await openResults(phone);

    expect(await page.getByText('Unverified number').count()).toBe(2);
});

it('shows a new position by itself, without moving the map', async () => {
    const hiker = await startHike();
    const page = await openResults(hiker.phone);
    const startMarker = page.getByTitle('Start', { exact: true });
    await page.getByRole('group', { name: 'Map of the route' }).hover();
    await page.mouse.down();
    await page.mouse.move(900, 500);
    await page.clock.runFor(1000);
    await page.mouse.up();
    await page.clock.runFor(1000);
    const boxBeforeRefresh = await startMarker.boundingBox();

    await hiker.upload([createPoint(NOW_MS, { lat: 22.3 })]).expect(200);
    await page.clock.fastForward(REFRESH_INTERVAL_MS);

    await page.getByText('22.30000, 113.94320').waitFor();
    expect(await startMarker.boundingBox()).toEqual(boxBeforeRefresh);
});

it('audits one search and then refreshes', async () => {
    const { phone } = await startHike();
    const page = await openResults(phone);

    const refreshResponse = page.waitForResponse('/rescue/searches');
    await page.clock.fastForward(REFRESH_INTERVAL_MS);
    await refreshResponse;

    const admin = await office.api.logIn('admin');
    const { body } = await admin.post('/staff/audit/searches').send({ phone });
    expect(body.items).toMatchObject([{ action: 'rescue.refresh' }, { action: 'rescue.search' }]);
});

it('warns when the last contact is 15 minutes old', async () => {
    const hiker = await startHike();
    office.api.clock.advance(15 * MINUTE_MS);

    const page = await openResults(hiker.phone);

    expect(await readText(page.getByRole('alert'))).toContain('No contact for 15 min');
});

it('reports a failed refresh and keeps the position ageing', async () => {
    const page = await openResults((await startHike()).phone);

    await page.route('/rescue/searches', (route) => route.abort());
    await page.clock.fastForward(5 * MINUTE_MS);

    expect(await readText(page.getByRole('alert'))).toContain('Could not refresh');
    expect(await readLastPosition(page)).toContain('7 min old');
});

it('removes a session that the hiker stops, and says so', async () => {
    const hiker = await startHike();
    const page = await openResults(hiker.phone);

    await hiker.stop().expect(204);
    await clickButton(page, 'Refresh');

    await page.getByText('A session ended while this page was open').waitFor();
    expect(await page.getByRole('article').count()).toBe(0);
});

it('removes the position from the page when the staff session ends', async () => {
    const page = await openResults((await startHike()).phone);

    await page.context().clearCookies();
    await clickButton(page, 'Refresh');

    await page.getByText('Your session has ended').waitFor();
    expect(await page.content()).not.toContain('22.24830');
});

it('downloads the route as GPX', async () => {
    const page = await openResults((await startHike()).phone);

    const download = page.waitForEvent('download');
    await clickButton(page, 'Download GPX');

    const gpx = await readFile(await (await download).path(), 'utf8');
    expect(gpx.match(/lat="[\d.]+"/g)).toEqual(['lat="22.245000"', 'lat="22.248300"']);
});

it('puts the number in no URL, title or browser storage', async () => {
    const { phone } = await startHike();
    const page = await office.openPage('rescuer');
    const requestUrls: string[] = [];
    page.on('request', (request) => requestUrls.push(request.url()));

    await searchHiker(page, phone);

    const storage = await page.evaluate(
        '[{ ...localStorage }, { ...sessionStorage }, history.state]',
    );
    const exposedText = JSON.stringify([page.url(), await page.title(), storage, requestUrls]);
    expect(exposedText.replace(/ /g, '')).not.toContain(phone);
});

it('shows markup in a trail name as text', async () => {
    const trailName = '<img src=x onerror=alert(1)>';
    const page = await openResults((await startHike({ tripPlan: { trailName } })).phone);

    expect(await readFact(page, 'Planned trail')).toContain(trailName);
});

it('shows markup in a peak name and in the map credit as text', async () => {
    const editor = await EditingClient.logIn(office.api);
    await editor.setAttribution('terrain', '<b>Credit</b>');
    await editor.addItem('terrain', {
        layer: 'peak',
        name: { en: '<b>Peak</b>' },
        elevationM: 500,
        geometry: { type: 'Point', coordinates: [113.945, 22.246] },
    });

    const page = await openResults((await startHike()).phone);

    await page.getByText('<b>Peak</b>').waitFor();
    expect(await readText(page.getByRole('group', { name: 'Map of the route' }))).toContain(
        '<b>Credit</b>',
    );
});

it("draws the operator's tiles with their credit", async () => {
    const tiles = { url: `${office.api.url}/tiles/{z}/{x}/{y}.png`, attribution: 'Operator maps' };
    const page = await office.openPage('rescuer');
    await page.route('/staff/settings', (route) => route.fulfill({ json: { tiles } }));
    const tileRequest = page.waitForRequest('/tiles/**');

    await searchHiker(page, (await startHike()).phone);

    expect((await tileRequest).url()).toMatch(/\/tiles\/15\/\d+\/\d+\.png$/);
    await page.getByText('Operator maps').waitFor();
});
