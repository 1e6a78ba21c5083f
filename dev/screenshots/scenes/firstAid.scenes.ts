import type { PhoneDriver } from '../phoneDriver';
import type { Scene } from '../scene';

const ILLUSTRATED_TOPIC_IDS = [
    'adult-cpr',
    'child-cpr',
    'choking',
    'infant-choking',
    'recovery-position',
    'bleeding',
    'burns',
    'fracture',
];

async function startMetronome(driver: PhoneDriver): Promise<void> {
    await driver.navigate('FirstAidTopic', { topicId: 'adult-cpr' });
    await driver.tap('firstAid:metronome.start');
}

export const scenes: Scene[] = [
    {
        name: 'list',
        prepare: (driver) => driver.setNetwork('offline'),
        run: (driver) => driver.navigate('FirstAid'),
    },
    ...ILLUSTRATED_TOPIC_IDS.map((topicId): Scene => ({
        name: topicId,
        run: (driver) => driver.navigate('FirstAidTopic', { topicId }),
    })),
    { name: 'metronome', run: startMetronome },
    {
        name: 'metronome-interrupted',
        async run(driver) {
            await startMetronome(driver);
            await driver.page.evaluate(() => window.waypost.gateways.audio.interrupt());
        },
    },
    { name: 'missing', run: (driver) => driver.navigate('FirstAidTopic', { topicId: 'missing' }) },
];
