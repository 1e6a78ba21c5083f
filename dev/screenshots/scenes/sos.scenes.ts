import { MINUTE_MS } from '../../../app/src/domain/time';
import type { FixFields } from '../../gateways/location.fake';
import type { PhoneDriver } from '../phoneDriver';
import type { Scene } from '../scene';

const MONG_KOK = { lat: 22.3193, lng: 114.1694 };
const TOKYO = { lat: 35.68, lng: 139.77 };

type Step = (driver: PhoneDriver) => Promise<void>;

function tap(translationKey: string): Step {
    return (driver) => driver.tap(`sos:${translationKey}`);
}

/** Reports one fix, so that it ages. */
function setPosition(position: FixFields): Step {
    return (driver) =>
        driver.page.evaluate(
            (value) => window.waypost.gateways.location.setPosition(value),
            position,
        );
}

async function moveNearPost(driver: PhoneDriver): Promise<void> {
    const [post = MONG_KOK] = await driver.page.evaluate(() =>
        window.waypost.services.content.loadItems('distance-posts'),
    );
    await driver.moveTo({ lat: post.lat - 0.0003, lng: post.lng + 0.0003, accuracyM: 6 });
}

function addContacts(driver: PhoneDriver): Promise<void> {
    return driver.page.evaluate(async () => {
        const { sos } = window.waypost.services;
        await sos.saveContact('new', { name: '媽媽', phone: '91234567' });
        await sos.saveContact('new', { name: 'Alexandra Cheung', phone: '+447400123456' });
    });
}

function startWhistle(driver: PhoneDriver): Promise<void> {
    return driver.page.evaluate(() => window.waypost.services.whistle.start());
}

function defineScene(name: string, ...steps: Step[]): Scene {
    return {
        name,
        prepare: (driver) => driver.setPermissions('granted'),
        async run(driver) {
            await driver.openTab('Sos');
            for (const step of steps) {
                await step(driver);
            }
        },
    };
}

function defineFirstLaunchScene(name: string, ...steps: Step[]): Scene {
    return {
        ...defineScene(name, ...steps),
        async prepare(driver) {
            await driver.setPermissions('blocked');
            await driver.setNetwork('offline');
        },
    };
}

const openSafetyCheck = [moveNearPost, addContacts, tap('safetyCheck.title')];

export const scenes: Scene[] = [
    defineScene('near-post', moveNearPost, addContacts),
    defineScene('stale-fix', setPosition(MONG_KOK), (driver) => driver.skipTime(25 * MINUTE_MS)),
    defineScene('searching'),
    defineFirstLaunchScene('location-denied'),
    defineScene('abroad', setPosition(TOKYO)),
    defineScene('country-picker', setPosition(TOKYO), tap('abroad.localNumbers')),
    defineScene('abroad-country', setPosition(TOKYO), (driver) =>
        driver.page.evaluate(() => window.waypost.services.sos.selectCountry('JP')),
    ),
    defineScene('whistle-sheet', moveNearPost, tap('whistle.title')),
    defineScene('flashlight-sheet', moveNearPost, tap('flashlight.title')),
    defineScene(
        'signals-on',
        moveNearPost,
        startWhistle,
        tap('flashlight.title'),
        tap('flashlight.steady'),
    ),
    defineScene(
        'whistle-interrupted',
        startWhistle,
        (driver) => driver.openTab('Info'),
        (driver) => driver.page.evaluate(() => window.waypost.gateways.audio.interrupt()),
    ),
    defineFirstLaunchScene('screen-flash', tap('flashlight.title'), tap('flashlight.steady')),
    defineScene('no-contacts', tap('safetyCheck.title')),
    defineScene('contact-errors', tap('safetyCheck.title'), tap('contacts.add'), async (driver) => {
        await driver.fill('sos:contacts.phone', '0044 7400');
        await driver.tap('save');
    }),
    defineScene('safety-check', ...openSafetyCheck),
    defineScene('composer-opened', ...openSafetyCheck, tap('safetyCheck.help')),
];
