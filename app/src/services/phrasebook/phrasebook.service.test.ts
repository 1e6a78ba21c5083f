import { BUNDLED_CONTENT } from '@waypost/content';

import { flushPromises } from '../../../../dev/gateways/clock.fake';
import { UTTERANCE_DURATION_MS } from '../../../../dev/gateways/speech.fake';
import { TestPhone } from '../../../../test/support/testPhone';

async function launchPhone() {
    const phone = new TestPhone();
    await phone.launch();
    return phone;
}

it('keeps a favourite across a restart and a content update', async () => {
    const phone = await launchPhone();
    await phone.services.phrasebook.toggleFavourite('ja-help');
    phone.contentServer.setCollection(
        'phrases',
        BUNDLED_CONTENT.phrases().map((phrase) => ({ ...phrase, translation: 'updated' })),
    );

    await phone.restart();

    expect(phone.services.phrasebook.state.get().favouriteIds).toEqual(['ja-help']);
});

it('removes a favourite that is toggled twice', async () => {
    const { phrasebook } = (await launchPhone()).services;

    await Promise.all([
        phrasebook.toggleFavourite('ja-help'),
        phrasebook.toggleFavourite('ja-help'),
    ]);

    expect(phrasebook.state.get().favouriteIds).toEqual([]);
});

it('changes the language on a full disk', async () => {
    const phone = await launchPhone();
    phone.environment.disk.isFull = true;

    await phone.services.phrasebook.selectLanguage('th');

    expect(phone.services.phrasebook.state.get().languageCode).toBe('th');
});

it('marks the later of two phrases as speaking until it ends', async () => {
    const phone = await launchPhone();
    const { phrasebook, content } = phone.services;
    const [first, second] = await content.loadItems('phrases');
    void phrasebook.speakPhrase(first);
    await flushPromises();

    void phrasebook.speakPhrase(second);
    await flushPromises();
    const idWhileSpeaking = phrasebook.state.get().speakingPhraseId;
    await phone.environment.clock.advance(UTTERANCE_DURATION_MS);

    expect([idWhileSpeaking, phrasebook.state.get().speakingPhraseId]).toEqual([second.id, null]);
});
