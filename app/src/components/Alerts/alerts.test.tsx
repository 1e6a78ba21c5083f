import { fireEvent, screen } from '@testing-library/react-native';
import type { StoredAlert } from '@waypost/common';

import { createStoredAlert } from '../../../../test/fixtures/alerts';
import { pressControl, renderApp } from '../../../../test/support/renderApp';
import { TestPhone } from '../../../../test/support/testPhone';
import { MINUTE_MS } from '../../domain/time';

const JAPAN = createStoredAlert({ scope: { en: 'Near the coast' } });
const SYRIA = createStoredAlert({
    id: 'travel-SY',
    countryCode: 'SY',
    destination: { en: 'Syria' },
    level: 'black',
});

function createPhone(alerts: StoredAlert[]) {
    const phone = new TestPhone();
    phone.contentServer.alerts = alerts;
    return phone;
}

function listDestinations() {
    return screen.queryAllByText(/^(Japan|Syria)$/).map(({ props }) => props.children);
}

describe('the Travel tab', () => {
    it('says "No active alerts" when there are none', async () => {
        await renderApp(createPhone([]));

        expect(screen.getByText('No active alerts')).toBeVisible();
    });

    it('does not say "No active alerts" when it could not ask', async () => {
        const phone = createPhone([]);
        phone.environment.network.setMode('offline');

        await renderApp(phone);

        expect(screen.queryByText('No active alerts')).toBeNull();
    });

    it('drops a cached alert that expires while offline', async () => {
        const phone = createPhone([{ ...JAPAN, expiresAt: '2027-01-11T09:01:00+08:00' }]);
        const app = await renderApp(phone);
        phone.environment.network.setMode('offline');

        await app.advanceClock(2 * MINUTE_MS);

        expect(listDestinations()).toEqual([]);
    });
});

describe('the travel alert list', () => {
    async function openList(alerts: StoredAlert[]) {
        const app = await renderApp(createPhone(alerts));
        await app.navigate('AlertList', { isTravelOnly: true });
    }

    it('filters by level', async () => {
        await openList([JAPAN, SYRIA]);

        await pressControl(/^Black$/);

        expect(listDestinations()).toEqual(['Syria']);
    });

    it('finds a destination by its Chinese name in the English app', async () => {
        await openList([JAPAN, SYRIA]);

        fireEvent.changeText(screen.getByRole('searchbox'), '日本');

        expect(listDestinations()).toEqual(['Japan']);
    });

    it('shows a withdrawn alert as lifted', async () => {
        await openList([{ ...JAPAN, withdrawnAt: '2027-01-11T08:00:00+08:00' }]);

        expect(screen.getByText('No active alerts')).toBeVisible();
        expect(screen.getByText('Lifted 08:00')).toBeVisible();
    });
});

describe('the alert detail', () => {
    it('shows the advice and the regional scope', async () => {
        await renderApp(createPhone([JAPAN]));

        await pressControl('Japan');

        expect(screen.getByText('Monitor situation')).toBeVisible();
        expect(screen.getByText('Near the coast')).toBeVisible();
    });

    it('moves a followed destination to the top', async () => {
        await renderApp(createPhone([JAPAN, SYRIA]));
        await pressControl('Japan');

        await pressControl('Follow Japan', 'switch');
        await pressControl('Back');

        expect(listDestinations()).toEqual(['Japan', 'Syria']);
    });

    it('opens from the notification that started the app', async () => {
        const phone = createPhone([JAPAN]);
        phone.gateways.notifications.launchTarget = { screen: 'AlertDetail', alertId: JAPAN.id };

        await renderApp(phone);

        expect(await screen.findByText('Monitor situation')).toBeVisible();
    });
});
