import type { StoredAlert } from '@waypost/common';

import { createStoredAlert } from '../../../../test/fixtures/alerts';
import { TestPhone } from '../../../../test/support/testPhone';
import { ALERT_POLL_INTERVAL_MS } from './alert.service';

const LATER = '2027-01-11T01:00:00.000Z';

async function launchWithAlerts(alerts: StoredAlert[]) {
    const phone = new TestPhone();
    phone.contentServer.alerts = alerts;
    await phone.launch();
    return phone;
}

function listCachedAlerts(phone: TestPhone) {
    return phone.services.alerts.state.get().data.items;
}

it('asks only for the changes since the last response', async () => {
    const phone = await launchWithAlerts([createStoredAlert({ updatedAt: LATER })]);

    await phone.services.alerts.refresh();

    expect(new URL(phone.gateways.http.requests.at(-1).url).searchParams.get('since')).toBe(LATER);
});

it('keeps the alerts that a partial response omits', async () => {
    const phone = await launchWithAlerts([createStoredAlert({ id: 'first' })]);
    phone.contentServer.alerts.push(createStoredAlert({ id: 'second', updatedAt: LATER }));

    await phone.services.alerts.refresh();

    expect(listCachedAlerts(phone).map(({ id }) => id)).toEqual(['first', 'second']);
});

it('keeps version 2 when version 1 arrives after it', async () => {
    const phone = await launchWithAlerts([createStoredAlert({ version: 2, level: 'red' })]);
    phone.contentServer.alerts = [createStoredAlert({ version: 1, updatedAt: LATER })];

    await phone.services.alerts.refresh();

    expect(listCachedAlerts(phone)).toMatchObject([{ version: 2, level: 'red' }]);
});

it('drops an alert that the server no longer has at the next launch', async () => {
    const phone = await launchWithAlerts([createStoredAlert({ id: 'first' })]);
    phone.contentServer.alerts = [createStoredAlert({ id: 'second', updatedAt: LATER })];

    await phone.restart();

    expect(listCachedAlerts(phone).map(({ id }) => id)).toEqual(['second']);
});

it('learns of a withdrawal without a push while in the foreground', async () => {
    const phone = await launchWithAlerts([createStoredAlert()]);
    phone.contentServer.alerts = [
        createStoredAlert({ version: 2, updatedAt: LATER, withdrawnAt: LATER }),
    ];

    await phone.environment.clock.advance(ALERT_POLL_INTERVAL_MS);

    expect(listCachedAlerts(phone)).toMatchObject([{ withdrawnAt: LATER }]);
});

it('does not poll in the background', async () => {
    const phone = await launchWithAlerts([]);
    phone.environment.lifecycle.setForeground(false);
    phone.gateways.http.requests.length = 0;

    await phone.environment.clock.advance(10 * ALERT_POLL_INTERVAL_MS);

    expect(phone.gateways.http.requests.filter(({ url }) => url.includes('/alerts'))).toEqual([]);
});
