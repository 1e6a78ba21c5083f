import type { PhraseLanguageCode } from '@waypost/common';

import { HOUR_MS } from '../../../app/src/domain/time';
import type { PhoneDriver } from '../phoneDriver';
import type { Scene } from '../scene';

async function openPhrases(
    driver: PhoneDriver,
    languageCode: PhraseLanguageCode,
    tab = 'emergency',
): Promise<void> {
    await driver.page.evaluate(async (code) => {
        await window.waypost.services.phrasebook.selectLanguage(code);
        await window.waypost.services.phrasebook.toggleFavourite('ja-help');
    }, languageCode);
    await driver.navigate('Phrasebook');
    await driver.tap(`phrasebook:${tab}`, 'tab');
}

async function searchScreen(
    driver: PhoneDriver,
    routeName: 'Consulates' | 'Customs',
    query: string,
): Promise<void> {
    await driver.navigate(routeName);
    await driver.page.getByRole('searchbox').fill(query);
}

export const scenes: Scene[] = [
    { name: 'phrases-japanese', run: (driver) => openPhrases(driver, 'ja') },
    { name: 'phrases-arabic', run: (driver) => openPhrases(driver, 'ar') },
    { name: 'phrases-no-favourites', run: (driver) => openPhrases(driver, 'th', 'favourites') },
    {
        name: 'phrase-card',
        async run(driver) {
            await openPhrases(driver, 'ja');
            await driver.page.getByText('救急車を呼んでください。').click();
        },
    },
    {
        name: 'phrases-voice-missing',
        async run(driver) {
            await openPhrases(driver, 'fil');
            await driver.page
                .getByRole('button', { name: /^(Speak|朗讀|朗读)/ })
                .first()
                .click();
        },
    },
    {
        name: 'phrases-languages',
        async run(driver) {
            await openPhrases(driver, 'hi');
            await driver.tap('phrasebook:language.hi');
        },
    },
    { name: 'consulates', run: (driver) => driver.navigate('Consulates') },
    { name: 'consulates-search', run: (driver) => searchScreen(driver, 'Consulates', 'UK') },
    {
        name: 'consulates-no-match',
        run: (driver) => searchScreen(driver, 'Consulates', 'Atlantis'),
    },
    { name: 'destination', run: (driver) => driver.navigate('Destination', { countryCode: 'TH' }) },
    { name: 'customs', run: (driver) => driver.navigate('Customs') },
    { name: 'customs-search', run: (driver) => searchScreen(driver, 'Customs', '奶粉') },
    { name: 'customs-no-match', run: (driver) => searchScreen(driver, 'Customs', 'drone') },
    { name: 'border', run: (driver) => driver.navigate('BorderWaits') },
    {
        name: 'border-stale',
        async run(driver) {
            await driver.setNetwork('offline');
            await driver.skipTime(HOUR_MS);
            await driver.navigate('BorderWaits');
        },
    },
];
