import { DAY_MS, HOUR_MS } from '../../../app/src/domain/time';
import type { PhoneDriver } from '../phoneDriver';
import type { Scene } from '../scene';

const HONG_KONG_OFFSET_MS = 8 * HOUR_MS;

function openSearch(driver: PhoneDriver): Promise<void> {
    return driver.navigate('TrailSearch');
}

async function openSearchMap(driver: PhoneDriver): Promise<void> {
    await openSearch(driver);
    await driver.tap('map:showMap');
}

/** Opens the trail with the most kinds of facilities, at `hour` o'clock in Hong Kong. */
async function openDetail(driver: PhoneDriver, hour: number): Promise<void> {
    const { trailId, nowMs } = await driver.page.evaluate(async () => {
        const trails = await window.waypost.services.content.loadItems('trails');
        const [trail] = [...trails].sort(
            (first, second) =>
                second.facilities.length - first.facilities.length ||
                second.distanceKm - first.distanceKm,
        );
        return { trailId: trail?.id ?? '', nowMs: window.waypost.environment.clock.getTimeMs() };
    });
    await driver.skipTime(
        (DAY_MS + hour * HOUR_MS - ((nowMs + HONG_KONG_OFFSET_MS) % DAY_MS)) % DAY_MS,
    );
    await driver.page.evaluate(() => window.waypost.services.content.refreshAll());
    await driver.navigate('TrailDetail', { trailId });
}

export const scenes: Scene[] = [
    { name: 'search', run: openSearch },
    { name: 'search-map', run: openSearchMap },
    {
        name: 'search-map-selected',
        async run(driver) {
            const [trail] = await driver.page.evaluate(() =>
                window.waypost.services.content.loadItems('trails'),
            );
            await openSearchMap(driver);
            await driver.fill('trails:search', trail?.name ?? '', 'searchbox');
            await driver.tap(trail?.name ?? '');
        },
    },
    {
        name: 'search-map-dragged',
        async run(driver) {
            await openSearchMap(driver);
            await driver.tap('map:zoomIn');
            const map = await driver.page.getByTestId('route-map').boundingBox();
            const startY = (map?.y ?? 0) + 20;
            await driver.page.mouse.move(20, startY);
            await driver.page.mouse.down();
            await driver.page.mouse.move(120, startY + 60, { steps: 10 });
            await driver.page.mouse.up();
        },
    },
    {
        name: 'featured',
        prepare: (driver) => driver.setPermissions('granted'),
        async run(driver) {
            await driver.moveTo({ lat: 22.38, lng: 114.27 });
            await driver.openTab('Outdoor');
            await (await driver.findControl('trails:seeAllTrails')).scrollIntoViewIfNeeded();
        },
    },
    { name: 'detail', run: (driver) => openDetail(driver, 8) },
    {
        name: 'detail-after-dark',
        async run(driver) {
            await openDetail(driver, 17);
            await driver.scrollBy(480);
        },
    },
    {
        name: 'detail-facilities',
        async run(driver) {
            await openDetail(driver, 8);
            await driver.scrollBy(5000);
        },
    },
    {
        name: 'full-map',
        async run(driver) {
            await openDetail(driver, 8);
            await driver.tap('map:expand');
        },
    },
    ...(['region', 'difficulty', 'distance'] as const).map((filterName): Scene => ({
        name: `filter-${filterName}`,
        async run(driver) {
            await openSearch(driver);
            await driver.tap(`trails:${filterName}`);
        },
    })),
    {
        name: 'no-match',
        async run(driver) {
            await openSearch(driver);
            await driver.fill('trails:search', 'Everest', 'searchbox');
        },
    },
    {
        name: 'offline',
        async run(driver) {
            await driver.setNetwork('offline');
            await driver.restart();
            await openSearch(driver);
        },
    },
    { name: 'load-failed', prepare: (driver) => driver.setNetwork('offline'), run: openSearch },
    { name: 'loading', prepare: (driver) => driver.setNetwork('stalled'), run: openSearch },
    { name: 'missing', run: (driver) => driver.navigate('TrailDetail', { trailId: 'missing' }) },
];
