import type { Weather } from '@waypost/common';

import { HOUR_MS } from '../../../app/src/domain/time';
import type { PhoneDriver } from '../phoneDriver';
import type { Scene } from '../scene';

const TYPHOON_WARNINGS = {
    WTS: 'Thunderstorm Warning',
    TC8NE: 'No. 8 Northeast Gale or Storm Signal',
    WRAINB: 'Black Rainstorm Warning Signal',
};

/** Replaces fields of the loaded weather, to show a state that the development feed lacks. */
function overrideWeather(driver: PhoneDriver, fields: Partial<Weather>): Promise<void> {
    return driver.page.evaluate((changedFields) => {
        const { state } = window.waypost.services.weather;
        const { data } = state.get();
        state.update({ data: data && { ...data, ...changedFields, isSample: true } });
    }, fields);
}

function showTyphoon(driver: PhoneDriver): Promise<void> {
    const issuedAt = new Date().toISOString();
    const warningDetails = Object.entries(TYPHOON_WARNINGS).map(([code, name]) => ({
        code,
        name,
        issuedAt,
        details: ['Sample statement.'],
    }));
    return overrideWeather(driver, { warningDetails, iconCode: 64 });
}

async function goOfflineForHours(driver: PhoneDriver): Promise<void> {
    await driver.setNetwork('offline');
    await driver.skipTime(3 * HOUR_MS);
}

const STATES: Scene[] = [
    { name: 'current' },
    { name: 'typhoon', run: showTyphoon },
    { name: 'no-warnings', run: (driver) => overrideWeather(driver, { warningDetails: [] }) },
    {
        name: 'unknown',
        run: (driver) =>
            overrideWeather(driver, {
                warningDetails: [],
                warningsCheckedAt: null,
                observedAt: null,
                tempC: null,
                humidity: null,
                iconCode: null,
                forecast: [],
            }),
    },
    { name: 'old', run: goOfflineForHours },
    { name: 'loading', prepare: (driver) => driver.setNetwork('stalled') },
    { name: 'error', prepare: (driver) => driver.setNetwork('offline') },
];

export const scenes: Scene[] = [
    ...STATES.map((state) => ({ ...state, name: `card-${state.name}` })),
    ...STATES.map((state): Scene => ({
        ...state,
        async run(driver) {
            await state.run?.(driver);
            await driver.navigate('Weather');
        },
    })),
    {
        name: 'statement',
        async run(driver) {
            await showTyphoon(driver);
            await driver.navigate('Weather');
            await driver.tap('weather:statement');
        },
    },
    {
        name: 'districts',
        async run(driver) {
            await driver.navigate('Weather');
            await driver.page
                .getByRole('button', { name: /Yau Tsim Mong|油尖旺/ })
                .last()
                .click();
        },
    },
];
