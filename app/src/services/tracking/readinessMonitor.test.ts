import { flushPromises } from '../../../../dev/gateways/clock.fake';
import { launchTrackedPhone, type HikerPhone } from '../../../../test/fixtures/tracking';
import { listReadinessIssues, type ReadinessIssue } from './readinessMonitor';

async function listIssuesAfterForegroundEntry(phone: HikerPhone) {
    phone.gateways.lifecycle.setForeground(false);
    phone.gateways.lifecycle.setForeground(true);
    await flushPromises();
    return listReadinessIssues(
        phone.services.locationService.state.get(),
        phone.trackingState.device,
    );
}

it('finds no issue on a phone with every permission', async () => {
    const phone = await launchTrackedPhone();

    expect(await listIssuesAfterForegroundEntry(phone)).toEqual([]);
});

it.each<[ReadinessIssue, (phone: HikerPhone) => unknown]>([
    ['locationOff', ({ gateways }) => (gateways.location.isServiceEnabled = false)],
    [
        'notAlways',
        ({ environment }) => environment.permissions.setStatus('backgroundLocation', 'blocked'),
    ],
    [
        'updatesFailed',
        ({ gateways }) =>
            jest.spyOn(gateways.location, 'startUpdates').mockRejectedValue(new Error()),
    ],
    [
        'approximate',
        ({ environment }) => environment.permissions.setStatus('preciseLocation', 'denied'),
    ],
    ['batteryLow', ({ gateways }) => gateways.battery.status.update({ percent: 10 })],
    ['batterySaver', ({ gateways }) => gateways.battery.status.update({ isSaverOn: true })],
    [
        'notifications',
        ({ environment }) => environment.permissions.setStatus('notifications', 'blocked'),
    ],
    ['notifications', ({ gateways }) => (gateways.notifications.disabledChannelIds = ['tracking'])],
])('reports %s when that changes during a session', async (issue, changePhone) => {
    const phone = await launchTrackedPhone();

    changePhone(phone);

    expect(await listIssuesAfterForegroundEntry(phone)).toEqual([issue]);
});

it('requests a notification permission that was never requested', async () => {
    const phone = await launchTrackedPhone();
    phone.environment.permissions.setStatus('notifications', 'undetermined');

    await phone.services.tracking.resolveReadinessIssue('notifications');

    expect(phone.environment.permissions.getStatus('notifications')).toBe('granted');
});
