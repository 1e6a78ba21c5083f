import type { CycleRouteKind } from '@waypost/common';

import type { PhoneDriver } from '../phoneDriver';
import type { Scene } from '../scene';

const SHA_TIN_RIVERSIDE = { lat: 22.383, lng: 114.192 };

function allowLocation(driver: PhoneDriver): Promise<void> {
    return driver.setPermissions('granted');
}

async function openParking(driver: PhoneDriver): Promise<void> {
    await driver.moveTo(SHA_TIN_RIVERSIDE);
    await driver.navigate('Cycling');
    await driver.tap('cycling:parking', 'tab');
}

async function openDetail(driver: PhoneDriver, kind: CycleRouteKind): Promise<void> {
    const routes = await driver.page.evaluate(() =>
        window.waypost.services.content.loadItems('cycle-routes'),
    );
    const routeId = routes.find((route) => route.kind === kind)?.id ?? '';
    await driver.navigate('CycleRouteDetail', { routeId });
}

export const scenes: Scene[] = [
    { name: 'routes', run: (driver) => driver.navigate('Cycling') },
    {
        name: 'routes-map',
        async run(driver) {
            await driver.navigate('Cycling');
            await driver.tap('map:showMap');
        },
    },
    { name: 'parking', prepare: allowLocation, run: openParking },
    {
        name: 'parking-map',
        prepare: allowLocation,
        async run(driver) {
            await openParking(driver);
            await driver.tap('map:showMap');
        },
    },
    {
        name: 'parking-selected',
        prepare: allowLocation,
        async run(driver) {
            await openParking(driver);
            await driver.tap('map:showMap');
            await driver.waitForAnimations();
            await driver.page
                .getByRole('button', { name: /^\d+ (spaces|個泊位|个车位)$/ })
                .first()
                .dispatchEvent('click');
        },
    },
    {
        name: 'parking-location-denied',
        prepare: (driver) => driver.setPermissions('blocked'),
        run: openParking,
    },
    { name: 'detail', run: (driver) => openDetail(driver, 'cycle') },
    {
        name: 'detail-parking',
        async run(driver) {
            await openDetail(driver, 'cycle');
            await driver.scrollBy(5000);
        },
    },
    { name: 'detail-mtb', run: (driver) => openDetail(driver, 'mtb') },
    {
        name: 'full-map',
        async run(driver) {
            await openDetail(driver, 'cycle');
            await driver.tap('map:expand');
        },
    },
];
