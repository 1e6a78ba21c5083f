import type { StoredFacility } from '@waypost/common';

import { flushPromises } from '../../../../dev/gateways/clock.fake';
import { createJsonResponse } from '../../../../dev/servers/responses';
import { TEST_START_TIME_MS, TestPhone } from '../../../../test/support/testPhone';
import { HOUR_MS } from '../../domain/time';

const CLINIC: StoredFacility = {
    id: 'clinic',
    type: 'gopc',
    name: { en: 'Hill Clinic', 'zh-Hant': '山頂診所' },
    address: null,
    phone: null,
    lat: 22.3,
    lng: 114.2,
};

async function launchWithContent() {
    const phone = new TestPhone();
    phone.contentServer.setCollection('facilities', [CLINIC]);
    phone.contentServer.setCollection('parking', [
        { id: 'site', lat: 22.3, lng: 114.2, spaces: 30 },
    ]);
    await phone.launch();
    return phone;
}

async function listFacilityNames(phone: TestPhone) {
    return (await phone.services.content.loadItems('facilities')).map(({ name }) => name);
}

function getFacilityState(phone: TestPhone) {
    return phone.services.content.getCollection('facilities').state.get();
}

it('shows the cached list after an offline restart', async () => {
    const phone = await launchWithContent();
    phone.environment.network.setMode('offline');

    await phone.restart();

    expect(await listFacilityNames(phone)).toEqual(['Hill Clinic']);
    expect(getFacilityState(phone)).toMatchObject({
        status: 'failed',
        fetchedAtMs: TEST_START_TIME_MS,
    });
});

it('shows the cached list while the request is still pending', async () => {
    const phone = await launchWithContent();
    phone.environment.network.setMode('stalled');

    await phone.restart();

    expect(await listFacilityNames(phone)).toEqual(['Hill Clinic']);
});

it('gives up on a request after 8 s', async () => {
    const phone = await launchWithContent();
    phone.environment.network.setMode('stalled');
    void phone.services.content.getCollection('facilities').refresh();

    await phone.environment.clock.advance(7999);
    const statusBeforeTimeout = getFacilityState(phone).status;
    await phone.environment.clock.advance(1);

    expect([statusBeforeTimeout, getFacilityState(phone).status]).toEqual(['fresh', 'failed']);
});

it('revalidates with the ETag and counts a 304 as an update', async () => {
    const phone = await launchWithContent();
    await phone.environment.clock.skip(HOUR_MS);

    await phone.restart();
    await listFacilityNames(phone);

    const request = phone.gateways.http.requests.find(({ url }) => url.includes('/facilities'));
    expect(request.headers['if-none-match']).toBeDefined();
    expect(getFacilityState(phone).fetchedAtMs).toBe(TEST_START_TIME_MS + HOUR_MS);
});

it('revalidates on foreground entry', async () => {
    const phone = await launchWithContent();
    phone.environment.lifecycle.setForeground(false);
    phone.contentServer.setCollection('facilities', [{ ...CLINIC, name: { en: 'Renamed' } }]);

    phone.environment.lifecycle.setForeground(true);
    await flushPromises();

    expect(await listFacilityNames(phone)).toEqual(['Renamed']);
});

it('makes no request when the location task starts the app in the background', async () => {
    const phone = await launchWithContent();

    await phone.restart({ relaunchInForeground: false });

    expect(phone.gateways.http.requests).toEqual([]);
});

it.each([
    ['a login page', { status: 200, headers: {}, body: '<html></html>' }],
    ['truncated JSON', { status: 200, headers: {}, body: '{"updatedAt":"2027-01-' }],
    [
        'an item without a name',
        createJsonResponse({ updatedAt: '2027-01-11T00:00:00Z', items: [{ id: 'x' }] }),
    ],
])('keeps the cache when the response is %s', async (_description, response) => {
    const phone = await launchWithContent();
    phone.environment.servers.unshift({ handleRequest: async () => response });

    await phone.restart();

    expect(await listFacilityNames(phone)).toEqual(['Hill Clinic']);
});

it('downloads a damaged cache again although its ETag still matches', async () => {
    const phone = await launchWithContent();
    phone.environment.disk.values.set('content.facilities', '{"version":1,"da');
    await phone.restart();

    await listFacilityNames(phone);
    await flushPromises();

    expect(await listFacilityNames(phone)).toEqual(['Hill Clinic']);
});

it('fetches the new language when the language changes', async () => {
    const phone = await launchWithContent();

    await phone.services.settings.updateSettings({ languagePreference: 'zh-Hant' });
    await flushPromises();

    expect(await listFacilityNames(phone)).toEqual(['山頂診所']);
});

it('keeps the old language when the language changes offline', async () => {
    const phone = await launchWithContent();
    phone.environment.network.setMode('offline');

    await phone.services.settings.updateSettings({ languagePreference: 'zh-Hant' });

    expect(await listFacilityNames(phone)).toEqual(['Hill Clinic']);
});

it('shows downloaded content when the disk is full', async () => {
    const phone = new TestPhone();
    phone.contentServer.setCollection('facilities', [CLINIC]);
    phone.environment.disk.isFull = true;

    await phone.launch();

    expect(await listFacilityNames(phone)).toEqual(['Hill Clinic']);
});

it('keeps the bundled helplines when the server has none', async () => {
    const phone = new TestPhone();
    phone.contentServer.setCollection('helplines', []);

    await phone.launch();

    expect(await phone.services.content.loadItems('helplines')).toContainEqual(
        expect.objectContaining({ phone: '999' }),
    );
});

it('does not read a large collection at launch', async () => {
    const phone = await launchWithContent();
    phone.kill();
    const readText = jest.spyOn(phone.gateways.fileStorage, 'readText');

    await phone.launch();

    expect(readText).not.toHaveBeenCalledWith(expect.stringContaining('parking'));
});

it('has a size of 0 after the cache is cleared offline', async () => {
    const phone = await launchWithContent();
    const { content } = phone.services;
    phone.environment.network.setMode('offline');
    const sizeBeforeBytes = await content.getCacheSizeBytes();

    await content.clearCache();

    expect(sizeBeforeBytes).toBeGreaterThan(0);
    expect(await content.getCacheSizeBytes()).toBe(0);
});
