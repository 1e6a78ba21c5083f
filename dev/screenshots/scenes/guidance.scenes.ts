import type { Scene } from '../scene';

export const scenes: Scene[] = [
    { name: 'helplines', run: (driver) => driver.navigate('Helplines') },
    { name: 'guides', run: (driver) => driver.navigate('SafetyGuides') },
    {
        name: 'guides-no-match',
        async run(driver) {
            await driver.navigate('SafetyGuides');
            await driver.fill('info:guides.search', 'volcano', 'searchbox');
        },
    },
    { name: 'guide', run: (driver) => driver.navigate('SafetyGuide', { guideId: 'lost' }) },
];
