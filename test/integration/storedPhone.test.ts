import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { flushPromises } from '../../dev/gateways/clock.fake';
import type { FakeFile } from '../../dev/gateways/fakeDisk';
import { PHONE_FIXTURE_DIRECTORY } from '../fixtures/storedPhone';
import { HIKER_PHONE_NUMBER, HikerPhone } from '../fixtures/tracking';

describe.each(readdirSync(PHONE_FIXTURE_DIRECTORY))('the phone snapshot %s', (fileName) => {
    const snapshot = JSON.parse(readFileSync(path.join(PHONE_FIXTURE_DIRECTORY, fileName), 'utf8'));
    const valueEntries = Object.entries<string>(snapshot.values);
    const fileEntries = Object.entries<FakeFile>(snapshot.files);

    /** Launches offline. The value or file named `damagedKey` is cut in half. */
    async function launchSnapshot(damagedKey?: string) {
        const phone = new HikerPhone(snapshot.timeMs);
        const { disk, network } = phone.environment;
        const readText = (key: string, text: string) =>
            key === damagedKey ? text.slice(0, text.length / 2) : text;
        valueEntries.forEach(([key, text]) => disk.values.set(key, readText(key, text)));
        fileEntries.forEach(([key, file]) =>
            disk.files.set(key, { ...file, text: readText(key, file.text) }),
        );
        network.setMode('offline');
        await phone.launch();
        await phone.services.journal.loadSummaries();
        return phone;
    }

    function listOpenedFeatures({ services }: HikerPhone) {
        const isOpenedByFeature = {
            settings: services.settings.state.get().themePreference === 'dark',
            contacts: services.sos.state.get().contacts.length > 0,
            favourites: services.phrasebook.state.get().favouriteIds.length > 0,
            stamps: services.stamps.state.get().stamps.length > 0,
            journal: services.journal.state.get().summaries.length > 0,
            recording: services.recording.state.get().activity !== null,
            tracking: services.tracking.state.get().status === 'active',
            alerts: services.alerts.state.get().data !== null,
        };
        return Object.keys(isOpenedByFeature).filter((feature) => isOpenedByFeature[feature]);
    }

    it('opens the settings', async () => {
        const { settings } = (await launchSnapshot()).services;

        expect(settings.state.get()).toMatchObject({
            themePreference: 'dark',
            followedCountryCodes: ['JP'],
        });
    });

    it('opens the contacts', async () => {
        const { sos } = (await launchSnapshot()).services;

        expect(sos.state.get().contacts).toMatchObject([
            { name: 'Stored contact', phone: '+85261234567' },
        ]);
    });

    it('opens the favourites', async () => {
        const { phrasebook } = (await launchSnapshot()).services;

        expect(phrasebook.state.get().favouriteIds).toEqual(['ja-help']);
    });

    it('opens the gift code of the stamp card', async () => {
        const { stamps } = (await launchSnapshot()).services;

        expect(JSON.stringify(stamps.state.get())).toContain('7KQMX3TD');
    });

    it('opens the 200 m record of the journal', async () => {
        const { journal } = (await launchSnapshot()).services;

        const [summary] = journal.state.get().summaries;

        expect(summary.distanceM).toBeCloseTo(200, -1);
        expect((await journal.readTrack(summary.id)).points.length).toBeGreaterThan(1);
    });

    it('saves the 200 m recording that was in progress', async () => {
        const { recording } = (await launchSnapshot()).services;

        expect((await recording.saveRecording()).distanceM).toBeCloseTo(200, -1);
    });

    it('uploads the queued points of the tracking session', async () => {
        const phone = await launchSnapshot();
        const { queuedPointCount } = phone.trackingState.session;

        phone.environment.network.setMode('online');
        await flushPromises();

        expect(queuedPointCount).toBeGreaterThan(0);
        expect(phone.trackingState.session).toMatchObject({
            phone: HIKER_PHONE_NUMBER,
            queuedPointCount: 0,
        });
    });

    it('opens the cached trails', async () => {
        const { content } = (await launchSnapshot()).services;

        expect(await content.loadItems('trails')).toMatchObject([{ name: 'Stored trail' }]);
    });

    it.each([...valueEntries, ...fileEntries].map(([key]) => key))(
        'loses at most one of its 8 features when %s is damaged',
        async (damagedKey) => {
            const phone = await launchSnapshot(damagedKey);

            expect(listOpenedFeatures(phone).length).toBeGreaterThanOrEqual(7);
        },
    );
});
