import type { PhoneDriver } from '../phoneDriver';
import type { Scene } from '../scene';

async function openList(driver: PhoneDriver, list: string): Promise<void> {
    await driver.navigate('DistrictGuide');
    await driver.tap(`guide:list.${list}`, 'tab');
}

async function openMap(driver: PhoneDriver, list: string): Promise<void> {
    await openList(driver, list);
    await driver.tap('map:showMap');
}

function createDetailScene(name: string, attractionId: string, scrollDistance = 0): Scene {
    return {
        name,
        async run(driver) {
            await driver.navigate('AttractionDetail', { attractionId });
            await driver.scrollBy(scrollDistance);
        },
    };
}

export const scenes: Scene[] = [
    { name: 'sights', run: (driver) => driver.navigate('DistrictGuide') },
    { name: 'food', run: (driver) => openList(driver, 'food') },
    {
        name: 'culture-end',
        async run(driver) {
            await openList(driver, 'culture');
            await driver.scrollBy(9000);
        },
    },
    { name: 'map', run: (driver) => openMap(driver, 'sights') },
    { name: 'map-food', run: (driver) => openMap(driver, 'food') },
    createDetailScene('detail-permit', 'chung-ying-street-garden'),
    createDetailScene('detail-stamp', 'youde-pavilion', 5000),
    createDetailScene('detail-permit-unknown', 'hip-tin-temple', 5000),
    createDetailScene('detail-missing', 'removed'),
    {
        name: 'full-map',
        run: (driver) => driver.navigate('AttractionMap', { attractionId: 'sha-tau-kok-pier' }),
    },
];
