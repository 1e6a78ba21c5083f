import type { PhoneDriver } from '../phoneDriver';
import type { Scene } from '../scene';

async function openSettings(driver: PhoneDriver): Promise<void> {
    await driver.openTab('More');
    await driver.navigate('Settings');
}

export const scenes: Scene[] = [
    { name: 'allowed', prepare: (driver) => driver.setPermissions('granted'), run: openSettings },
    { name: 'blocked', prepare: (driver) => driver.setPermissions('blocked'), run: openSettings },
    {
        name: 'language',
        async run(driver) {
            await openSettings(driver);
            await driver.tap('settings:language');
        },
    },
];
