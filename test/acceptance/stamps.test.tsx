import { screen } from '@testing-library/react-native';

import { createSampleRecord, createWindingLine } from '../../dev/recording/createSampleRecord';
import { STAMP_SPOTS } from '../fixtures/stamps';
import { pressControl, renderApp } from '../support/renderApp';
import { StampPhone } from '../support/stampPhone';

const [SPOT] = STAMP_SPOTS;

let phone: StampPhone;

beforeEach(() => {
    phone = new StampPhone();
});

async function openScreen(routeName: keyof ReactNavigation.RootParamList) {
    const app = await renderApp(phone);
    await app.navigate(routeName);
    return app;
}

describe('the stamp card', () => {
    it('collects a stamp offline at 99 m', async () => {
        phone.gateways.network.setMode('offline');
        await phone.moveNear(SPOT, 99);
        await openScreen('StampCard');

        await pressControl('Collect stamp');

        expect(screen.getByText('Stamp collected!')).toBeOnTheScreen();
        expect(screen.getByText(`${STAMP_SPOTS.length - 1} more to go.`)).toBeOnTheScreen();
    });

    it.each([
        [101, {}, 'Get within 100 m to collect this stamp.'],
        [0, { isMocked: true }, 'Your location is simulated'],
    ])('disables Collect at %d m with %j, and says why', async (distanceM, fields, reason) => {
        await phone.moveNear(SPOT, distanceM, fields);
        await openScreen('StampCard');

        await pressControl(new RegExp(`^${SPOT.title.en}`));

        expect(screen.getByText(reason)).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Collect stamp' })).toBeDisabled();
    });

    it('shows the gift code offline', async () => {
        await phone.launch();
        await phone.collectStamps();
        phone.gateways.network.setMode('offline');
        phone.kill();

        await openScreen('StampCard');

        expect(screen.getByRole('img', { name: 'QR code for your gift' })).toBeOnTheScreen();
        expect(screen.getByText('7KQM-X3TD')).toBeOnTheScreen();
    });
});

describe('privacy', () => {
    it('counts a screen view', async () => {
        await openScreen('StampCard');

        expect(phone.readStorageText()).toContain('"name":"screen.StampCard","count":1');
    });

    it('switches the counts off', async () => {
        await openScreen('Privacy');

        await pressControl(/Share anonymous counts/, 'switch');

        expect(phone.readStorageText()).not.toContain('app.open');
    });

    it('leaves the journal, contacts, favourites, stamps and tracking when the cache is cleared', async () => {
        const readUserData = () => ({
            journal: phone.services.journal.state.get().summaries,
            contacts: phone.services.sos.state.get().contacts,
            favourites: phone.services.phrasebook.state.get().favouriteIds,
            stamps: phone.stampState.stamps,
            trackingStart: [phone.trackingState.session?.startedAtMs].filter(Boolean),
        });
        phone.contentServer.setCollection('attractions', STAMP_SPOTS);
        await phone.launch();
        await phone.services.journal.saveRecord(createSampleRecord([createWindingLine(10)]));
        await phone.services.sos.saveContact('new', { name: 'Mum', phone: '61234567' });
        await phone.services.phrasebook.toggleFavourite('help');
        await phone.collectStamp(SPOT);
        await phone.startTracking();
        const expectedData = readUserData();
        phone.gateways.network.setMode('offline');
        phone.kill();
        const app = await openScreen('Settings');

        await pressControl(/^Clear cache/);
        await pressControl('Clear cache');
        app.unmount();
        await phone.restart();
        await phone.services.journal.loadSummaries();

        expect(await phone.services.content.getCacheSizeBytes()).toBe(0);
        expect(Object.values(expectedData).map((items) => items.length)).toEqual([1, 1, 1, 1, 1]);
        expect(readUserData()).toEqual(expectedData);
    });
});
