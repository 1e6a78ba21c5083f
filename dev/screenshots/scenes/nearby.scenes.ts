import type { Coordinate } from '@waypost/common';

import { HOUR_MS } from '../../../app/src/domain/time';
import type { PhoneDriver } from '../phoneDriver';
import type { Scene } from '../scene';

const MONG_KOK = { lat: 22.3193, lng: 114.1694 };
const TOKYO = { lat: 35.68, lng: 139.77 };

function defineScene(
    name: string,
    position: Coordinate | null,
    interact?: (driver: PhoneDriver) => Promise<void>,
): Scene {
    return {
        name,
        prepare: (driver) => driver.setPermissions(position ? 'granted' : 'denied'),
        async run(driver) {
            if (position) {
                await driver.moveTo(position);
            }
            await driver.navigate('NearbyHelp');
            await interact?.(driver);
        },
    };
}

export const scenes: Scene[] = [
    defineScene('list', MONG_KOK),
    defineScene('map', MONG_KOK, (driver) => driver.tap('map:showMap')),
    defineScene('no-first-aid', MONG_KOK, (driver) => driver.tap('info:nearby.type.firstAid')),
    defineScene('location-denied', null),
    defineScene('district', null, (driver) =>
        driver.page.getByRole('button', { name: /Sha Tin|沙田/ }).click(),
    ),
    defineScene('abroad', TOKYO),
    defineScene('offline', MONG_KOK, async (driver) => {
        await driver.setNetwork('offline');
        await driver.skipTime(HOUR_MS);
        await driver.page.evaluate(() => window.waypost.services.content.refreshAll());
    }),
    {
        name: 'searching',
        prepare: (driver) => driver.setPermissions('granted'),
        run: (driver) => driver.navigate('NearbyHelp'),
    },
    {
        ...defineScene('error', MONG_KOK),
        async prepare(driver) {
            await driver.setPermissions('granted');
            await driver.setNetwork('offline');
        },
    },
];
