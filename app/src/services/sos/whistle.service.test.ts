import { flushPromises } from '../../../../dev/gateways/clock.fake';
import { TestPhone } from '../../../../test/support/testPhone';

const USER_VOLUME = 0.3;

async function launchPhone() {
    const phone = new TestPhone();
    phone.gateways.volume.level = USER_VOLUME;
    await phone.launch();
    return { ...phone.gateways, ...phone.environment, whistle: phone.services.whistle };
}

it('sets the maximum volume before it plays', async () => {
    const { whistle, eventLog } = await launchPhone();

    await whistle.start('continuous');
    await flushPromises();

    expect(eventLog.listDescriptions('audio')).toEqual([
        'Volume 100%',
        'Playing whistleContinuous',
    ]);
});

it('plays only the latest pattern', async () => {
    const { whistle, audio } = await launchPhone();

    await Promise.all([whistle.start('continuous'), whistle.start('blasts')]);

    expect(audio.listPlayingSounds()).toEqual(['whistleBlasts']);
});

it('restores the user’s volume, also after a change of pattern', async () => {
    const { whistle, volume } = await launchPhone();
    await whistle.start('continuous');
    await whistle.start('blasts');

    await whistle.stop();

    expect(volume.level).toBe(USER_VOLUME);
});

it('stays silent when stopped while the volume is being raised', async () => {
    const { whistle, audio, volume } = await launchPhone();

    await Promise.all([whistle.start(), whistle.stop()]);

    expect(audio.listPlayingSounds()).toEqual([]);
    expect(volume.level).toBe(USER_VOLUME);
});

it('keeps playing while the screen is locked', async () => {
    const { whistle, audio, lifecycle } = await launchPhone();
    await whistle.start();

    lifecycle.setForeground(false);
    await flushPromises();

    expect(audio.listPlayingSounds()).toEqual(['whistleContinuous']);
});

it('plays although the system refuses the volume change', async () => {
    const { whistle, audio, volume } = await launchPhone();
    volume.canChange = false;

    await whistle.start();

    expect(audio.listPlayingSounds()).toEqual(['whistleContinuous']);
});

it('restores the volume when the system interrupts it', async () => {
    const { whistle, audio, volume } = await launchPhone();
    await whistle.start();

    audio.interrupt();
    await flushPromises();

    expect(volume.level).toBe(USER_VOLUME);
});

it('reports a sound that cannot play', async () => {
    const { whistle, audio } = await launchPhone();
    audio.canPlay = false;

    await whistle.start();
    await flushPromises();

    expect(whistle.state.get()).toMatchObject({ isOn: false, endReason: 'failed' });
});
