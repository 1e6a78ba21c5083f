import { launchTrackedPhone, type HikerPhone } from '../../../../test/fixtures/tracking';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/time';

/** 4 h after the start of the test. */
const TRIP_PLAN = { plannedReturnAt: '2027-01-11T13:00:00+08:00' };

function listShownTitles(phone: HikerPhone) {
    return phone.gateways.notifications.shownNotifications.map(({ title }) => title);
}

it('offers another 24 hours 1 h before expiry', async () => {
    const phone = await launchTrackedPhone();

    await phone.gateways.clock.advance(23 * HOUR_MS);

    expect(phone.gateways.notifications.shownNotifications).toMatchObject([
        { body: expect.stringContaining('another 24 hours'), target: { screen: 'Tracking' } },
    ]);
});

it('reports the expiry once while the app is in the background', async () => {
    const phone = await launchTrackedPhone();
    phone.gateways.lifecycle.setForeground(false);

    await phone.gateways.clock.advance(DAY_MS + HOUR_MS);

    expect(listShownTitles(phone)).toEqual([
        'Hiker tracking ends in 1 hour',
        'Hiker tracking has ended',
    ]);
});

it('reminds the user when the planned return time passes', async () => {
    const phone = await launchTrackedPhone({ tripPlan: TRIP_PLAN });

    await phone.gateways.clock.advance(4 * HOUR_MS);

    expect(listShownTitles(phone)).toEqual(['Are you back safely?']);
});

it('schedules a reminder again shortly before it is due, because Android delays distant alarms', async () => {
    const phone = await launchTrackedPhone({ tripPlan: TRIP_PLAN });
    phone.gateways.lifecycle.setForeground(false);
    const scheduleNotification = jest.spyOn(phone.gateways.notifications, 'scheduleNotification');

    await phone.reportFixes(4 * HOUR_MS);

    const delaysMs = scheduleNotification.mock.calls
        .filter(([{ id }]) => id === 'tracking.return')
        .map(([{ delayMs }]) => delayMs);
    expect(delaysMs.at(-1)).toBeLessThanOrEqual(5 * MINUTE_MS);
});

it('cancels the return reminder when the return time is removed', async () => {
    const phone = await launchTrackedPhone({ tripPlan: TRIP_PLAN });

    await phone.services.tracking.updateTripPlan({});
    await phone.gateways.clock.advance(5 * HOUR_MS);

    expect(listShownTitles(phone)).toEqual([]);
});

it('cancels every reminder on Stop', async () => {
    const phone = await launchTrackedPhone({ tripPlan: TRIP_PLAN });

    await phone.services.tracking.stop();

    expect(phone.gateways.notifications.pendingNotifications.size).toBe(0);
});

it('moves the expiry reminders on renewal', async () => {
    const phone = await launchTrackedPhone();
    await phone.gateways.clock.advance(20 * HOUR_MS);

    await phone.services.tracking.renew();
    await phone.gateways.clock.advance(22 * HOUR_MS);

    expect(listShownTitles(phone)).toEqual([]);
});

it('leaves an interruption notice with the system, due 20 min after the app last ran', async () => {
    const phone = await launchTrackedPhone();
    const scheduleNotification = jest.spyOn(phone.gateways.notifications, 'scheduleNotification');

    await phone.reportFixes(5 * MINUTE_MS);

    expect(scheduleNotification).toHaveBeenCalledWith(
        expect.objectContaining({
            title: 'Hiker tracking may have stopped',
            delayMs: 20 * MINUTE_MS,
        }),
    );
});

it('reports no interruption while fixes arrive without a network', async () => {
    const phone = await launchTrackedPhone();
    phone.gateways.lifecycle.setForeground(false);
    phone.gateways.network.setMode('offline');

    await phone.reportFixes(HOUR_MS);

    expect(listShownTitles(phone)).toEqual([]);
});
