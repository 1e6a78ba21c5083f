import { act, fireEvent, screen } from '@testing-library/react-native';

import { MINUTE_MS } from '../../app/src/domain/time';
import { flushPromises } from '../../dev/gateways/clock.fake';
import { createStoredAlert } from '../fixtures/alerts';
import { createConsulate, createControlPoint } from '../fixtures/travel';
import { pressControl, renderApp } from '../support/renderApp';
import { TestPhone } from '../support/testPhone';

function searchFor(query: string) {
    fireEvent.changeText(screen.getByRole('searchbox'), query);
}

async function openFromTravelTab(phone: TestPhone, entryName: string) {
    const app = await renderApp(phone);
    await pressControl(entryName);
    return app;
}

describe('the phrasebook, on a first launch with no network', () => {
    async function openEmergencyPhrases(language: string, phone = new TestPhone()) {
        phone.environment.network.setMode('offline');
        await openFromTravelTab(phone, 'Phrasebook');
        await pressControl(/^Language/);
        await pressControl(language, 'radio');
        await pressControl('Emergency', 'tab');
        return phone;
    }

    it('check 7: Japanese > Emergency > the speaker speaks the translation in Japanese', async () => {
        const phone = await openEmergencyPhrases('Japanese');

        await pressControl('Speak: Please call an ambulance.');

        expect(phone.environment.eventLog.listDescriptions('speech')).toEqual([
            'ja-JP 救急車を呼んでください。',
        ]);
    });

    it('says that a voice is missing, and speaks no other language', async () => {
        const phone = new TestPhone();
        phone.gateways.speech.voices = [{ id: 'mandarin', languageTag: 'zh-CN' }];
        await openEmergencyPhrases('Cantonese', phone);

        await pressControl('Speak: Help!');

        expect(screen.getByText('No Cantonese voice on this phone')).toBeVisible();
        expect(phone.environment.eventLog.listDescriptions('speech')).toEqual([]);
    });

    it('lists a starred phrase under Favourites', async () => {
        await openEmergencyPhrases('Japanese');

        await pressControl('Favourite: Help!');
        await pressControl('Favourites', 'tab');

        expect(screen.getAllByRole('button', { name: /^Speak:/ })).toHaveLength(1);
        expect(screen.getByText('助けて！')).toBeVisible();
    });

    it('writes Arabic from right to left', async () => {
        await openEmergencyPhrases('Arabic');

        expect(screen.getByText('النجدة!')).toHaveStyle({ writingDirection: 'rtl' });
    });
});

describe('consulates, offline after one launch with a network', () => {
    async function openConsulates(consulate = createConsulate()) {
        const phone = new TestPhone({ platform: 'ios' });
        phone.contentServer.setCollection('consulates', [consulate]);
        phone.contentServer.alerts = [createStoredAlert()];
        await phone.launch();
        phone.environment.network.setMode('offline');
        phone.kill();
        await openFromTravelTab(phone, 'Consulates');
        return phone.environment.eventLog;
    }

    it('calls the mission', async () => {
        const eventLog = await openConsulates();

        await pressControl('Call Chinese Embassy in Japan');

        expect(eventLog.listDescriptions('call')).toEqual(['tel:+81300000000']);
    });

    it('offers the 12308 hotline for a mission with no phone', async () => {
        const eventLog = await openConsulates(createConsulate({ phone: null }));

        await pressControl('12308 hotline');

        expect(eventLog.listDescriptions('call')).toEqual(['tel:+861012308']);
    });

    it('has no maps button for a mission with no position or address', async () => {
        await openConsulates(createConsulate({ lat: null, lng: null, addressText: null }));

        expect(screen.queryByText('Open in maps')).toBeNull();
    });

    it('leads from a search to the destination’s alert, mission and language', async () => {
        await openConsulates();
        searchFor('日本');

        await pressControl('Alerts, emergency numbers and phrases');

        expect(screen.getByText('Amber')).toBeVisible();
        expect(screen.getByText('Chinese Embassy in Japan')).toBeVisible();
        expect(screen.getByText('Japanese phrases')).toBeVisible();
    });
});

it('shows every Travel screen offline after one launch that opened none of them', async () => {
    const phone = new TestPhone();
    phone.contentServer.setCollection('consulates', [createConsulate()]);
    phone.contentServer.setCollection('control-points', [createControlPoint()]);
    phone.contentServer.alerts = [createStoredAlert()];
    await phone.launch();
    phone.environment.network.setMode('offline');
    phone.kill();
    const app = await renderApp(phone);

    for (const [routeName, params, expectedText] of [
        ['AlertList', { isTravelOnly: true }, 'Amber'],
        ['Phrasebook', undefined, /こんにちは/],
        ['Consulates', undefined, 'Chinese Embassy in Japan'],
        ['Destination', { countryCode: 'JP' }, '119'],
        ['Customs', undefined, 'Prohibited'],
        ['BorderWaits', undefined, 'Lo Wu'],
    ] as const) {
        await app.navigate(routeName, params);
        expect(screen.getAllByText(expectedText)[0]).toBeVisible();
    }
});

it('does not present an unlisted customs article as allowed', async () => {
    await openFromTravelTab(new TestPhone(), 'Customs');

    searchFor('drone');

    expect(screen.getByText(/That doesn’t mean you can carry it/)).toBeVisible();
});

describe('border waits', () => {
    async function openBorderWaits(controlPoint = createControlPoint()) {
        const phone = new TestPhone();
        phone.contentServer.setCollection('control-points', [controlPoint]);
        const app = await openFromTravelTab(phone, 'Border waits');
        phone.contentServer.setCollection('control-points', [
            createControlPoint({ arrivalMinutes: 40 }),
        ]);
        return { phone, app };
    }

    it('refreshes after 5 minutes', async () => {
        const { app } = await openBorderWaits();

        await app.advanceClock(5 * MINUTE_MS);

        expect(screen.getByLabelText('Arrival 40 min')).toBeVisible();
    });

    it('refreshes on return to the foreground', async () => {
        const { phone } = await openBorderWaits();

        await act(async () => {
            phone.environment.lifecycle.setForeground(false);
            phone.environment.lifecycle.setForeground(true);
            await flushPromises();
        });

        expect(screen.getByLabelText('Arrival 40 min')).toBeVisible();
    });

    it('turns stale on screen while offline', async () => {
        const { phone, app } = await openBorderWaits();
        phone.environment.network.setMode('offline');

        await app.advanceClock(31 * MINUTE_MS);

        expect(screen.getByText('Stale')).toBeVisible();
    });

    it('shows a closed control point as closed, not as 0 min', async () => {
        await openBorderWaits(createControlPoint({ arrivalMinutes: 0, arrivalBand: 'closed' }));

        expect(screen.getByLabelText('Arrival Closed')).toBeVisible();
    });
});
