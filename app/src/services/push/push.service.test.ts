import { flushPromises } from '../../../../dev/gateways/clock.fake';
import { createStoredAlert } from '../../../../test/fixtures/alerts';
import { TestPhone } from '../../../../test/support/testPhone';

const PUSH = {
    id: 'travel-JP',
    version: 1,
    type: 'travel',
    title: 'Japan',
    body: 'Amber',
} as const;

function createPermittedPhone() {
    const phone = new TestPhone();
    phone.environment.permissions.setStatus('notifications', 'granted');
    return phone;
}

async function launchPermittedPhone() {
    const phone = createPermittedPhone();
    await phone.launch();
    return phone;
}

it('registers every topic at launch', async () => {
    const phone = await launchPermittedPhone();

    expect(phone.gateways.push.registration).toEqual({
        topics: ['emergency', 'traffic', 'travel', 'weather'],
        language: 'en',
    });
});

it('does not register before the user allows notifications', async () => {
    const phone = new TestPhone();

    await phone.launch();

    expect(phone.gateways.push.registration).toBeNull();
});

it('registers when the user allows notifications', async () => {
    const phone = new TestPhone();
    await phone.launch();

    await phone.services.pushService.requestPermission();

    expect(phone.gateways.push.registration).not.toBeNull();
});

it('keeps the emergency topic when every topic is switched off', async () => {
    const phone = await launchPermittedPhone();

    await phone.services.settings.updateSettings({ notificationTopics: [] });
    await flushPromises();

    expect(phone.gateways.push.registration.topics).toEqual(['emergency']);
});

it('registers again in the new language', async () => {
    const phone = await launchPermittedPhone();

    await phone.services.settings.updateSettings({ languagePreference: 'zh-Hans' });
    await flushPromises();

    expect(phone.gateways.push.registration.language).toBe('zh-Hans');
});

it('retries a failed registration on the next launch', async () => {
    const phone = createPermittedPhone();
    phone.environment.network.setMode('captivePortal');
    await phone.launch();
    phone.environment.network.setMode('online');

    await phone.restart();

    expect(phone.gateways.push.registration).not.toBeNull();
});

it('notices a revoked permission on foreground entry', async () => {
    const phone = await launchPermittedPhone();
    phone.environment.lifecycle.setForeground(false);
    await flushPromises();
    phone.environment.permissions.setStatus('notifications', 'blocked');

    phone.environment.lifecycle.setForeground(true);
    await flushPromises();

    expect(phone.services.pushService.state.get().permission).toBe('blocked');
});

it('refreshes the alerts when a push arrives', async () => {
    const phone = await launchPermittedPhone();
    phone.contentServer.alerts = [createStoredAlert()];

    phone.gateways.push.emitAlert(PUSH);
    await flushPromises();

    expect(phone.services.alerts.state.get().data.items).toMatchObject([{ id: 'travel-JP' }]);
});

it('notifies once for an alert that arrives by push twice, by refresh and after a restart', async () => {
    const phone = await launchPermittedPhone();
    phone.contentServer.alerts = [createStoredAlert()];

    phone.gateways.push.emitAlert(PUSH);
    phone.gateways.push.emitAlert(PUSH);
    await phone.services.alerts.refresh();
    await phone.restart();

    expect(phone.environment.eventLog.listDescriptions('notification')).toEqual(['Japan: Amber']);
});
