import type { PhoneDriver } from '../phoneDriver';
import type { Scene } from '../scene';

const SHA_TAU_KOK_PIER = { lat: 22.54155, lng: 114.22732 };

function allowAll(driver: PhoneDriver): Promise<void> {
    return driver.setPermissions('granted');
}

async function openFilter(driver: PhoneDriver, filterId: string): Promise<void> {
    await driver.navigate('ArCamera');
    await driver.tap(`guide:filter.${filterId}`, 'radio');
}

async function openNearby(driver: PhoneDriver, degrees: number): Promise<void> {
    await driver.moveTo(SHA_TAU_KOK_PIER);
    await driver.page.evaluate((heading) => window.waypost.gateways.compass.heading.set(heading), {
        degrees,
    });
    await openFilter(driver, 'nearby');
}

function createScene(name: string, run: Scene['run']): Scene {
    return { name, prepare: allowAll, run };
}

export const scenes: Scene[] = [
    { name: 'permission', run: (driver) => driver.navigate('ArCamera') },
    {
        name: 'denied',
        prepare: (driver) => driver.setPermissions('blocked'),
        run: (driver) => driver.navigate('ArCamera'),
    },
    ...['postcard', 'lanterns', 'seaside', 'wetland', 'snacks', 'journey'].map((filterId) =>
        createScene(filterId, (driver) => openFilter(driver, filterId)),
    ),
    createScene('explorer', async (driver) => {
        await openFilter(driver, 'explorer');
        await driver.tap('guide:camera.useFront');
    }),
    createScene('nearby', (driver) => openNearby(driver, 325)),
    createScene('nearby-turn', (driver) => openNearby(driver, 165)),
    {
        name: 'nearby-without-location',
        prepare: (driver) => driver.setPermissions('granted', ['camera']),
        run: (driver) => openFilter(driver, 'nearby'),
    },
    createScene('review', async (driver) => {
        await openNearby(driver, 325);
        await driver.tap('guide:camera.takePhoto');
    }),
    createScene('save-denied', async (driver) => {
        await driver.setPermissions('blocked', ['gallery']);
        await openFilter(driver, 'lanterns');
        await driver.tap('guide:camera.takePhoto');
        await driver.tap('guide:review.save');
    }),
    createScene('saved', async (driver) => {
        await openFilter(driver, 'postcard');
        await driver.tap('guide:camera.takePhoto');
        await driver.tap('guide:review.save');
    }),
];
