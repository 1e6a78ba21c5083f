import { isStampSpot } from '@waypost/common';
import { BUNDLED_CONTENT } from '@waypost/content';

import type { FixFields } from '../../gateways/location.fake';
import { moveCoordinate } from '../../recording/simulateMovement';
import type { PhoneDriver } from '../phoneDriver';
import type { Scene } from '../scene';

const SPOTS = (BUNDLED_CONTENT.attractions?.() ?? []).filter(isStampSpot);
const FANLING_STATION = { lat: 22.4921, lng: 114.1385 };

/** Visits the first `stampCount` spots and collects their stamps. */
export async function collectStamps(driver: PhoneDriver, stampCount = SPOTS.length): Promise<void> {
    for (const { id, lat, lng } of SPOTS.slice(0, stampCount)) {
        await driver.page.evaluate(
            async (spot) => {
                await window.waypost.gateways.location.setPosition({
                    lat: spot.lat,
                    lng: spot.lng,
                });
                await window.waypost.services.stamps.collectStamp(spot);
            },
            { id, lat, lng },
        );
    }
}

function defineScene(name: string, run: (driver: PhoneDriver) => Promise<void>): Scene {
    return {
        name,
        prepare: (driver) => driver.setPermissions('granted'),
        async run(driver) {
            await driver.navigate('StampCard');
            await run(driver);
        },
    };
}

async function approachLastSpot(
    driver: PhoneDriver,
    distanceM: number,
    fields: Partial<FixFields> = {},
): Promise<void> {
    const spot = SPOTS.at(-1) ?? FANLING_STATION;
    await driver.moveTo({ ...moveCoordinate(spot, [0, distanceM]), ...fields });
}

function defineSheetScene(name: string, distanceM: number, fields?: Partial<FixFields>): Scene {
    return defineScene(name, async (driver) => {
        await approachLastSpot(driver, distanceM, fields);
        await driver.page.getByRole('button', { name: /Cheung Shan|山古寺/ }).click();
    });
}

export const scenes: Scene[] = [
    { name: 'no-permission', run: (driver) => driver.navigate('StampCard') },
    defineScene('in-progress', async (driver) => {
        await collectStamps(driver, 5);
        await driver.moveTo(FANLING_STATION);
    }),
    defineScene('arrived', (driver) => approachLastSpot(driver, 40)),
    defineScene('collected', async (driver) => {
        await approachLastSpot(driver, 40);
        await driver.tap('stamps:collect');
        await driver.waitForAnimations();
    }),
    defineSheetScene('too-far', 640),
    defineSheetScene('inaccurate', 40, { accuracyM: 150 }),
    defineSheetScene('mocked', 40, { isMocked: true }),
    defineScene('complete-offline', async (driver) => {
        await driver.setNetwork('offline');
        await collectStamps(driver);
    }),
    defineScene('gift', async (driver) => {
        await collectStamps(driver);
        await (await driver.findControl('stamps:gift.qrCode', 'img')).waitFor();
    }),
];
