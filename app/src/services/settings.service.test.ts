import { TestPhone } from '../../../test/support/testPhone';

it('follows the phone’s language by default', async () => {
    const phone = new TestPhone();
    phone.gateways.system.languageTags = ['zh-Hant-HK'];

    await phone.launch();

    expect(phone.services.i18n.t('tab.Travel')).toBe('旅遊');
});

it('keeps a setting across a restart', async () => {
    const phone = new TestPhone();
    await phone.launch();
    await phone.services.settings.updateSettings({ themePreference: 'dark' });

    await phone.restart();

    expect(phone.gateways.system.colorScheme).toBe('dark');
});

it('keeps the other settings when one is damaged', async () => {
    const phone = new TestPhone();
    const data = { themePreference: 7, followedCountryCodes: ['JP'] };
    phone.environment.disk.values.set('settings', JSON.stringify({ version: 1, data }));

    await phone.launch();

    expect(phone.services.settings.state.get()).toMatchObject({
        themePreference: 'system',
        followedCountryCodes: ['JP'],
    });
});

it('changes nothing when the disk is full', async () => {
    const phone = new TestPhone();
    await phone.launch();
    phone.environment.disk.isFull = true;

    const update = phone.services.settings.updateSettings({ themePreference: 'dark' });

    await expect(update).rejects.toThrow('no space');
    expect(phone.services.settings.state.get().themePreference).toBe('system');
});
