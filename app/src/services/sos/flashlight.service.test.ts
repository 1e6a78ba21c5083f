import { TestPhone } from '../../../../test/support/testPhone';
import { TORCH_READY_TIMEOUT_MS } from './flashlight.service';

/** S (1000) + gap (600) + O (2200) + gap (600) + S (1000) + gap (1400). */
const CYCLE_MS = 6800;

async function launchPhone() {
    const phone = new TestPhone();
    await phone.launch();
    return { ...phone.gateways, flashlight: phone.services.flashlight };
}

it('does not drift when every timer is late', async () => {
    const { flashlight, clock } = await launchPhone();
    flashlight.startScreen('sos');

    // Steps of 170 ms run each timer up to 160 ms late, and 40 steps make one cycle.
    for (let elapsedMs = 0; elapsedMs < 10 * CYCLE_MS; elapsedMs += 170) {
        await clock.skip(170);
    }
    await clock.advance(199);
    const wasLitAt199Ms = flashlight.state.get().isLit;
    await clock.advance(1);

    expect([wasLitAt199Ms, flashlight.state.get().isLit]).toEqual([true, false]);
});

it('stays lit in steady mode', async () => {
    const { flashlight, clock } = await launchPhone();
    await flashlight.startTorch('steady');

    flashlight.handleTorchReady();
    await clock.advance(CYCLE_MS - 1);

    expect(flashlight.state.get()).toMatchObject({ source: 'torch', isLit: true });
});

it('keeps the screen awake only while it is on', async () => {
    const { flashlight, keepAwake } = await launchPhone();

    await flashlight.startTorch('sos');
    expect(keepAwake.activeTags.size).toBe(1);
    flashlight.stop();

    expect(keepAwake.activeTags.size).toBe(0);
});

it('maximizes the brightness only while the screen flashes', async () => {
    const { flashlight, brightness } = await launchPhone();

    flashlight.startScreen('sos');
    expect(brightness.isMaximized).toBe(true);
    flashlight.stop();

    expect(brightness.isMaximized).toBe(false);
});

it('maximizes the brightness again after the screen was locked', async () => {
    const { flashlight, brightness, lifecycle } = await launchPhone();
    flashlight.startScreen('sos');
    lifecycle.setForeground(false);
    brightness.isMaximized = false;

    lifecycle.setForeground(true);

    expect(brightness.isMaximized).toBe(true);
});

it('uses the screen when the camera never becomes ready', async () => {
    const { flashlight, clock } = await launchPhone();
    await flashlight.startTorch('sos');

    await clock.advance(TORCH_READY_TIMEOUT_MS);

    expect(flashlight.state.get()).toMatchObject({
        source: 'screen',
        isLit: true,
        fallbackReason: 'torchUnavailable',
    });
});

it('stays off when stopped during the permission request', async () => {
    const { flashlight } = await launchPhone();

    const start = flashlight.startTorch('sos');
    flashlight.stop();
    await start;

    expect(flashlight.state.get().source).toBeNull();
});

it('ignores a camera that becomes ready after the stop', async () => {
    const { flashlight } = await launchPhone();
    await flashlight.startTorch('steady');

    flashlight.stop();
    flashlight.handleTorchReady();

    expect(flashlight.state.get().isLit).toBe(false);
});
