import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../../../../test/support/renderApp';
import { TestPhone } from '../../../../test/support/testPhone';
import type { PermissionStatus } from '../../gateways/permission';

async function openSettings(notificationPermission: PermissionStatus = 'granted') {
    const phone = new TestPhone();
    phone.environment.permissions.setStatus('notifications', notificationPermission);
    const app = await renderApp(phone);
    await app.navigate('Settings');
    return phone;
}

it('switches the language of the whole app', async () => {
    await openSettings();

    await pressControl('Language');
    await pressControl('繁體中文', 'radio');

    expect(screen.getByRole('tab', { name: '旅遊' })).toBeVisible();
});

it('unsubscribes from a topic that is switched off', async () => {
    const phone = await openSettings();

    await pressControl('Travel alerts', 'switch');

    expect(phone.gateways.push.registration.topics).toEqual(['emergency', 'traffic', 'weather']);
});

it('does not let emergency alerts be switched off', async () => {
    await openSettings();

    await pressControl('Emergency alerts', 'switch');

    expect(screen.getByRole('switch', { name: 'Emergency alerts' })).toBeChecked();
});

it('says that alerts cannot arrive when the permission is revoked', async () => {
    await openSettings('blocked');

    expect(screen.getByText('Alerts can’t reach this phone')).toBeVisible();
});

it('keeps Call 999 and the tabs when a screen fails to render', async () => {
    const phone = new TestPhone();
    const app = await renderApp(phone);
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    jest.spyOn(phone.services.content, 'getCacheSizeBytes').mockImplementation(() => {
        throw new Error('simulated failure');
    });

    await app.navigate('Settings');

    expect(screen.getByRole('button', { name: 'Call 999' })).toBeVisible();
    expect(screen.getByRole('tab', { name: 'SOS' })).toBeVisible();
});
