import { TestPhone } from '../../../../test/support/testPhone';
import { projectToWorld } from '../../domain/map/viewport';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../domain/time';

const TILE_URL_TEMPLATE = 'https://tiles.test/outdoors/{z}/{x}/{y}?access_token=secret';
const CACHE_DIRECTORY = 'cache/tiles/https-tiles-test-outdoors-';
const PNG_BYTES = '\x89PNG\r\n';
// x = (114.24 / 360 + 0.5) × 2^14 = 13391.2
const CAMERA = { center: projectToWorld({ lat: 22.24, lng: 114.24 }), zoom: 14 };
const CENTER_TILE = '14/13391/7153';

function createPhone(config = {}) {
    const phone = new TestPhone({
        tileUrlTemplate: TILE_URL_TEMPLATE,
        isNativeMapAvailable: true,
        ...config,
    });
    const tileServer = {
        status: 200,
        requestCount: 0,
        async handleRequest({ url }) {
            if (!url.startsWith('https://tiles.test/')) {
                return null;
            }
            this.requestCount += 1;
            const contentType = this.status === 200 ? 'image/png' : 'application/json';
            return { status: this.status, headers: { 'content-type': contentType }, body: '' };
        },
    };
    phone.environment.servers.push(tileServer);
    return { phone, tileServer };
}

function writeTile(phone, tileKey, content = PNG_BYTES) {
    return phone.gateways.fileStorage.writeText(`${CACHE_DIRECTORY}/${tileKey}`, content);
}

function getOverlay({ services: { tiles } }) {
    return tiles.getTileOverlay(tiles.state.get(), CAMERA);
}

function listTileFiles(phone) {
    return phone.gateways.fileStorage.listFiles('cache/tiles');
}

describe('fallback order', () => {
    it('shows live tiles when the server answers with an image', async () => {
        const { phone } = createPhone();

        await phone.launch();

        expect(getOverlay(phone)).toMatchObject({
            urlTemplate: TILE_URL_TEMPLATE,
            cacheDirectoryUri: `file:///${CACHE_DIRECTORY}`,
            isOffline: false,
        });
    });

    it.each([401, 429])('shows cached tiles when the server answers %d', async (status) => {
        const { phone, tileServer } = createPhone();
        tileServer.status = status;
        await writeTile(phone, CENTER_TILE);

        await phone.launch();

        expect(getOverlay(phone).isOffline).toBe(true);
    });

    it.each(['offline', 'stalled', 'captivePortal'])(
        'shows cached tiles without waiting when the network is %s',
        async (mode) => {
            const { phone } = createPhone();
            phone.gateways.network.setMode(mode);
            await writeTile(phone, CENTER_TILE);

            await phone.launch();

            expect(getOverlay(phone).isOffline).toBe(true);
        },
    );

    it('accepts a cached tile of a lower zoom level', async () => {
        const { phone } = createPhone();
        phone.gateways.network.setMode('offline');
        await writeTile(phone, '13/6695/3576');

        await phone.launch();

        expect(getOverlay(phone).isOffline).toBe(true);
    });

    it('shows no tiles offline when only another area is cached', async () => {
        const { phone } = createPhone();
        phone.gateways.network.setMode('offline');
        await writeTile(phone, '14/13370/7150');

        await phone.launch();

        expect(getOverlay(phone)).toBeNull();
    });

    it.each([{ tileUrlTemplate: null }, { isNativeMapAvailable: false }])(
        'neither shows nor requests tiles with %o',
        async (config) => {
            const { phone, tileServer } = createPhone(config);

            await phone.launch();

            expect(getOverlay(phone)).toBeNull();
            expect(tileServer.requestCount).toBe(0);
        },
    );
});

describe('probe', () => {
    it('switches to tiles that were viewed earlier when the server becomes slow', async () => {
        const { phone } = createPhone();
        await phone.launch();
        await writeTile(phone, CENTER_TILE);
        phone.gateways.network.setMode('stalled');

        phone.services.tiles.watchServer();
        await phone.gateways.clock.advance(8 * SECOND_MS);

        expect(getOverlay(phone).isOffline).toBe(true);
    });

    it('returns to live tiles when the phone reconnects', async () => {
        const { phone } = createPhone();
        phone.gateways.network.setMode('offline');
        await phone.launch();

        phone.gateways.network.setMode('online');
        await phone.gateways.clock.advance(0);

        expect(getOverlay(phone).isOffline).toBe(false);
    });

    it('repeats every minute while a map is open, and stops afterwards', async () => {
        const { phone, tileServer } = createPhone();
        await phone.launch();
        tileServer.requestCount = 0;

        const stopWatching = phone.services.tiles.watchServer();
        await phone.gateways.clock.advance(2 * MINUTE_MS);
        stopWatching();
        await phone.gateways.clock.advance(10 * MINUTE_MS);

        expect(tileServer.requestCount).toBe(3);
    });

    it('does not run when the location task starts the app in the background', async () => {
        const { phone, tileServer } = createPhone();

        await phone.restart({ relaunchInForeground: false });

        expect(tileServer.requestCount).toBe(0);
    });
});

describe('cache', () => {
    it.each([
        [29, 1],
        [31, 0],
    ])('after %d days holds %d tile', async (dayCount, expectedCount) => {
        const { phone } = createPhone();
        await writeTile(phone, CENTER_TILE);
        phone.gateways.clock.shiftTime(dayCount * DAY_MS);

        await phone.launch();

        expect(await listTileFiles(phone)).toHaveLength(expectedCount);
    });

    it('deletes an error response that was stored as a tile', async () => {
        const { phone } = createPhone();
        await writeTile(phone, CENTER_TILE, '{"message":"Not Authorized"}');

        await phone.launch();

        expect(await listTileFiles(phone)).toEqual([]);
    });

    it('deletes the tiles of a previous style', async () => {
        const { phone } = createPhone({ tileUrlTemplate: 'https://tiles.test/dark/{z}/{x}/{y}' });
        await writeTile(phone, CENTER_TILE);

        await phone.launch();

        expect(await listTileFiles(phone)).toEqual([]);
    });

    it('reports the total size of the tiles', async () => {
        const { phone } = createPhone();
        await writeTile(phone, '1/0/0');
        await writeTile(phone, '1/0/1');
        await phone.launch();

        expect(await phone.services.tiles.getCacheSizeBytes()).toBe(2 * PNG_BYTES.length);
    });

    it('offers no cached tiles after it is cleared', async () => {
        const { phone } = createPhone();
        phone.gateways.network.setMode('offline');
        await writeTile(phone, CENTER_TILE);
        await phone.launch();

        await phone.services.tiles.clearCache();

        expect(await listTileFiles(phone)).toEqual([]);
        expect(getOverlay(phone)).toBeNull();
    });
});
