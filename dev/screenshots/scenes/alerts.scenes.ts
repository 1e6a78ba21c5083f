import type { AlertType } from '@waypost/common';

import { HOUR_MS } from '../../../app/src/domain/time';
import type { PhoneDriver } from '../phoneDriver';
import type { Scene } from '../scene';

function openTravelAlerts(driver: PhoneDriver): Promise<void> {
    return driver.navigate('AlertList', { isTravelOnly: true });
}

async function openFirstAlert(driver: PhoneDriver, type: AlertType): Promise<void> {
    const alerts = await driver.page.evaluate(
        () => window.waypost.services.alerts.state.get().data?.items ?? [],
    );
    const candidates = alerts.filter((alert) => alert.type === type);
    const alert = candidates.find(({ scope }) => scope) ?? candidates[0];
    await driver.navigate('AlertDetail', { alertId: alert?.id ?? '' });
}

export const scenes: Scene[] = [
    { name: 'travel-list', run: openTravelAlerts },
    { name: 'all', run: (driver) => driver.navigate('AlertList', { isTravelOnly: false }) },
    { name: 'travel-detail', run: (driver) => openFirstAlert(driver, 'travel') },
    { name: 'weather-detail', run: (driver) => openFirstAlert(driver, 'weather') },
    { name: 'traffic-detail', run: (driver) => openFirstAlert(driver, 'traffic') },
    { name: 'missing', run: (driver) => driver.navigate('AlertDetail', { alertId: 'missing' }) },
    {
        name: 'no-match',
        async run(driver) {
            await openTravelAlerts(driver);
            await driver.fill('alerts:searchDestinations', 'Atlantis', 'searchbox');
        },
    },
    {
        name: 'offline',
        async run(driver) {
            await driver.setNetwork('offline');
            await driver.skipTime(HOUR_MS);
            await openTravelAlerts(driver);
        },
    },
    { name: 'loading', prepare: (driver) => driver.setNetwork('stalled'), run: openTravelAlerts },
    { name: 'error', prepare: (driver) => driver.setNetwork('offline'), run: openTravelAlerts },
];
