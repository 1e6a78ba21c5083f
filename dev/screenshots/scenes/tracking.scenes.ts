import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../app/src/domain/time';
import type { PhoneDriver } from '../phoneDriver';
import type { Scene } from '../scene';

const SAMPLE_NUMBER = '50000010';
const DRAGONS_BACK = { lat: 22.2375, lng: 114.2429 };

async function allowEverything(driver: PhoneDriver): Promise<void> {
    await driver.setPermissions('granted');
    await driver.moveTo(DRAGONS_BACK);
}

async function openTracking(driver: PhoneDriver): Promise<void> {
    await driver.openTab('Outdoor');
    await driver.navigate('Tracking');
}

async function submitNumber(driver: PhoneDriver, number = SAMPLE_NUMBER): Promise<void> {
    await openTracking(driver);
    await driver.fill('tracking:phone.label', number);
    await driver.tap('tracking:start');
}

function waitForUpload(driver: PhoneDriver): Promise<void> {
    return driver.page.evaluate(() => window.waypost.services.tracking.uploadNow());
}

/** Starts a session with a trip plan, and shows it `elapsedMs` later. */
async function showSession(
    driver: PhoneDriver,
    elapsedMs = 0,
    isRetentionExtended = false,
): Promise<void> {
    await driver.page.evaluate(
        async ({ returnInMs, ...options }) => {
            const { gateways, services } = window.waypost;
            const returnAtMs = gateways.clock.getTimeMs() + returnInMs;
            const tripPlan = {
                trailName: 'Sample trail',
                plannedReturnAt: new Date(returnAtMs).toISOString(),
            };
            await services.tracking.start({ ...options, tripPlan });
        },
        { phone: SAMPLE_NUMBER, isRetentionExtended, returnInMs: 5 * HOUR_MS },
    );
    await waitForUpload(driver);
    await driver.skipTime(elapsedMs);
    await driver.moveTo(DRAGONS_BACK);
    await waitForUpload(driver);
    await openTracking(driver);
}

async function stopSession(driver: PhoneDriver): Promise<void> {
    await driver.tap('tracking:stop');
    await driver.waitForAnimations();
    await driver.tap('tracking:stop.confirm');
    await (await driver.findControl('tracking:stop.confirm')).waitFor({ state: 'hidden' });
}

const PERMITTED_SCENES: Record<string, (driver: PhoneDriver) => Promise<void>> = {
    'invalid-number': (driver) => submitNumber(driver, '12ab'),
    async 'return-time'(driver) {
        await openTracking(driver);
        await driver.tap('tracking:return.title');
    },
    active: (driver) => showSession(driver, 132 * MINUTE_MS),
    async 'active-outdoor-tab'(driver) {
        await showSession(driver, 132 * MINUTE_MS);
        await driver.openTab('Outdoor');
    },
    async 'offline-start'(driver) {
        await driver.setNetwork('offline');
        await submitNumber(driver);
    },
    async 'no-contact'(driver) {
        await showSession(driver);
        await driver.setNetwork('offline');
        for (let index = 0; index < 8; index += 1) {
            await driver.skipTime(5 * MINUTE_MS);
            await driver.moveTo(DRAGONS_BACK);
        }
    },
    async 'not-ready'(driver) {
        await showSession(driver, HOUR_MS);
        await driver.setPermissions('blocked', ['backgroundLocation', 'notifications']);
        await driver.page.evaluate(() => {
            const { battery, lifecycle } = window.waypost.gateways;
            battery.status.set({ percent: 9, isSaverOn: true });
            lifecycle.setForeground(true);
        });
    },
    async 'storage-full'(driver) {
        await showSession(driver);
        await driver.page.evaluate(() => {
            window.waypost.environment.disk.isFull = true;
        });
        await waitForUpload(driver);
    },
    'ending-soon': (driver) => showSession(driver, DAY_MS - 45 * MINUTE_MS),
    async 'stop-confirmation'(driver) {
        await showSession(driver, HOUR_MS);
        await driver.tap('tracking:stop');
    },
    async stopped(driver) {
        await showSession(driver);
        await stopSession(driver);
    },
    async 'stopped-offline'(driver) {
        await showSession(driver);
        await driver.setNetwork('offline');
        await stopSession(driver);
    },
    expired: (driver) => showSession(driver, DAY_MS + HOUR_MS, true),
};

export const scenes: Scene[] = [
    { name: 'start', run: openTracking },
    { name: 'always-explained', run: (driver) => submitNumber(driver) },
    {
        name: 'always-refused',
        prepare: (driver) => driver.setPermissions('blocked'),
        run: (driver) => submitNumber(driver),
    },
    {
        name: 'storage-unreadable',
        prepare: (driver) =>
            driver.page.evaluate(() => {
                // Only tracking's value fails, because the variant's settings must be stored.
                const storage = window.waypost.gateways.keyValueStorage;
                const getItem = storage.getItem.bind(storage);
                storage.getItem = (key) =>
                    key === 'tracking' ? Promise.reject(new Error('read failed')) : getItem(key);
            }),
        run: openTracking,
    },
    ...Object.entries(PERMITTED_SCENES).map(([name, run]) => ({
        name,
        prepare: allowEverything,
        run,
    })),
];
