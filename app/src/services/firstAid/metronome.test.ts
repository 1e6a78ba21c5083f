import { TestPhone } from '../../../../test/support/testPhone';
import { calculateNextBeatDelayMs } from '../../domain/compressionBeat';
import { Metronome } from './metronome';

function startMetronome() {
    const { gateways, environment } = new TestPhone();
    const metronome = new Metronome(gateways);
    metronome.start('CPR beat');
    const countVibrations = () => environment.eventLog.listDescriptions('vibration').length;
    return { metronome, countVibrations, ...gateways };
}

describe('Metronome', () => {
    it('vibrates 110 times in a minute', async () => {
        const { clock, countVibrations } = startMetronome();

        await clock.advance(59_900);

        expect(countVibrations()).toBe(110);
    });

    it('stops the sound and the vibration', async () => {
        const { metronome, audio, clock, countVibrations } = startMetronome();

        metronome.stop();
        await clock.advance(5000);

        expect(audio.listPlayingSounds()).toEqual([]);
        expect(countVibrations()).toBe(1);
    });

    it('keeps the beat when a call stops the sound', async () => {
        const { metronome, audio, clock } = startMetronome();

        audio.interrupt();
        await clock.advance(5900);

        expect(metronome.state.get()).toEqual({
            isRunning: true,
            isSoundStopped: true,
            beatCount: 11,
        });
    });

    it('plays one sound and one beat after a second start', async () => {
        const { metronome, audio, clock } = startMetronome();

        metronome.start('CPR beat');
        await clock.advance(5900);

        expect(audio.listPlayingSounds()).toEqual(['metronome']);
        expect(metronome.state.get().beatCount).toBe(11);
    });
});

describe('calculateNextBeatDelayMs', () => {
    // A beat falls at 6,000 ms, and beats are 545.45 ms apart.
    it.each([
        [6040, 505.45],
        [5990, 555.45],
    ])('corrects a timer that fires at %d ms', (elapsedMs, expectedDelayMs) => {
        expect(calculateNextBeatDelayMs(elapsedMs)).toBeCloseTo(expectedDelayMs);
    });
});
