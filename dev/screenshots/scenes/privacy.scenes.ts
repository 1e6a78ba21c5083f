import type { Scene } from '../scene';

export const scenes: Scene[] = [
    { name: 'page', run: (driver) => driver.navigate('Privacy') },
    {
        name: 'topics',
        async run(driver) {
            await driver.navigate('Privacy');
            await driver.scrollBy(900);
        },
    },
    { name: 'about', run: (driver) => driver.navigate('About') },
    {
        name: 'credits',
        async run(driver) {
            await driver.navigate('About');
            await driver.scrollBy(5000);
        },
    },
    { name: 'licences', run: (driver) => driver.navigate('Licences') },
    {
        name: 'licence-text',
        async run(driver) {
            await driver.navigate('Licences');
            await driver.page.getByRole('button', { name: /dm-sans/ }).click();
        },
    },
];
