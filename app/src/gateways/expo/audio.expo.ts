import {
    createAudioPlayer,
    setAudioModeAsync,
    type AudioPlayer,
    type AudioStatus,
} from 'expo-audio';

import metronomeSound from '../../../assets/sounds/metronome.wav';
import whistleBlastsSound from '../../../assets/sounds/whistleBlasts.wav';
import whistleContinuousSound from '../../../assets/sounds/whistleContinuous.wav';
import { SECOND_MS } from '../../domain/time';
import type {
    AudioGateway,
    LoopEndReason,
    LoopOptions,
    SoundName,
    StopLoop,
} from '../audio.gateway';

const SOUND_ASSETS: Record<SoundName, number> = {
    metronome: metronomeSound,
    whistleBlasts: whistleBlastsSound,
    whistleContinuous: whistleContinuousSound,
};

/** Every call passes all three fields, because an omitted field is reset. */
export function setPlaybackAudioMode(): Promise<void> {
    return setAudioModeAsync({
        playsInSilentMode: true,
        shouldPlayInBackground: true,
        interruptionMode: 'doNotMix',
    });
}

class ExpoLoop {
    private player: AudioPlayer | null = null;
    private hasPlayed = false;
    private isStopped = false;

    constructor(private readonly options: LoopOptions) {}

    async start(soundName: SoundName): Promise<void> {
        try {
            await setPlaybackAudioMode();
            if (this.isStopped) {
                return;
            }
            const player = createAudioPlayer(SOUND_ASSETS[soundName]);
            this.player = player;
            player.loop = true;
            player.addListener('playbackStatusUpdate', (status) => this.handleStatus(status));
            // Without lock screen controls, Android stops background playback after about 3 minutes.
            player.setActiveForLockScreen(true, { title: this.options.title });
            player.play();
        } catch {
            this.end('failed');
        }
    }

    stop(): void {
        this.isStopped = true;
        this.player?.pause();
        this.player?.clearLockScreenControls();
        this.player?.remove();
        this.player?.release();
        this.player = null;
    }

    private handleStatus(status: AudioStatus): void {
        if (this.isStopped) {
            return;
        }
        if (status.error) {
            this.end('failed');
        } else if (status.playing) {
            this.hasPlayed = true;
            this.options.onProgress?.(status.currentTime * SECOND_MS);
        } else if (this.hasPlayed && status.timeControlStatus === 'paused' && !status.isBuffering) {
            // `playing` is also false while the player loads or waits between repeats.
            this.end('interrupted');
        }
    }

    private end(reason: LoopEndReason): void {
        if (!this.isStopped) {
            this.stop();
            this.options.onEnd(reason);
        }
    }
}

export class ExpoAudioGateway implements AudioGateway {
    playLoop(soundName: SoundName, options: LoopOptions): StopLoop {
        const loop = new ExpoLoop(options);
        void loop.start(soundName);
        return () => loop.stop();
    }
}
