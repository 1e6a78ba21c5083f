import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { flushPromises } from '../../../../dev/gateways/clock.fake';
import { ExpoAudioGateway } from './audio.expo';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock('../../../assets/sounds/metronome.wav', () => 1);
jest.mock('../../../assets/sounds/whistleBlasts.wav', () => 2);
jest.mock('../../../assets/sounds/whistleContinuous.wav', () => 3);

const PLAYING = { playing: true, timeControlStatus: 'playing', currentTime: 1.5 };
const PAUSED = { playing: false, timeControlStatus: 'paused' };

function playLoop() {
    const player = {
        loop: false,
        addListener: jest.fn(),
        setActiveForLockScreen: jest.fn(),
        clearLockScreenControls: jest.fn(),
        play: jest.fn(),
        pause: jest.fn(),
        remove: jest.fn(),
        release: jest.fn(),
    };
    jest.mocked(createAudioPlayer).mockReturnValue(player as never);
    const options = { title: 'CPR beat', onProgress: jest.fn(), onEnd: jest.fn() };
    const stopLoop = new ExpoAudioGateway().playLoop('metronome', options);
    const emitStatus = (status: object) => player.addListener.mock.calls[0][1](status);
    return { player, stopLoop, emitStatus, ...options };
}

beforeEach(() => jest.resetAllMocks());

describe('ExpoAudioGateway', () => {
    it('sets silent-switch and background playback before every loop', () => {
        playLoop();
        playLoop();

        const expectedMode = {
            playsInSilentMode: true,
            shouldPlayInBackground: true,
            interruptionMode: 'doNotMix',
        };
        expect(jest.mocked(setAudioModeAsync).mock.calls).toEqual([[expectedMode], [expectedMode]]);
    });

    it('plays in a loop with lock screen controls', async () => {
        const { player } = playLoop();
        await flushPromises();

        expect(player.loop).toBe(true);
        expect(player.setActiveForLockScreen).toHaveBeenCalledWith(true, { title: 'CPR beat' });
        expect(player.play).toHaveBeenCalled();
    });

    it('reports the position in milliseconds', async () => {
        const { emitStatus, onProgress } = playLoop();
        await flushPromises();

        emitStatus(PLAYING);

        expect(onProgress).toHaveBeenCalledWith(1500);
    });

    it('ends once and releases the player when the system pauses it', async () => {
        const { emitStatus, onEnd, player } = playLoop();
        await flushPromises();

        [PLAYING, PAUSED, PAUSED].forEach(emitStatus);

        expect(onEnd.mock.calls).toEqual([['interrupted']]);
        expect(player.release).toHaveBeenCalledTimes(1);
    });

    it('does not treat loading or buffering as an interruption', async () => {
        const { emitStatus, onEnd } = playLoop();
        await flushPromises();

        [PAUSED, PLAYING, { ...PAUSED, isBuffering: true }].forEach(emitStatus);

        expect(onEnd).not.toHaveBeenCalled();
    });

    it('plays nothing when stopped before the audio mode is set', async () => {
        const { stopLoop, player } = playLoop();

        stopLoop();
        await flushPromises();

        expect(player.play).not.toHaveBeenCalled();
    });

    it('reports a failure when the audio session is refused', async () => {
        jest.mocked(setAudioModeAsync).mockRejectedValue(new Error('Session activation failed'));

        const { onEnd } = playLoop();
        await flushPromises();

        expect(onEnd).toHaveBeenCalledWith('failed');
    });
});
