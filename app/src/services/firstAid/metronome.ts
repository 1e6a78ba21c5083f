import { calculateNextBeatDelayMs } from '../../domain/compressionBeat';
import { ObservableValue } from '../../domain/observableValue';
import type { StopLoop } from '../../gateways/audio.gateway';
import type { CancelTimer } from '../../gateways/clock.gateway';
import type { Gateways } from '../../gateways/gateways';

export interface MetronomeState {
    isRunning: boolean;
    /** True when the system stopped the sound, as the call to 999 does. The beat goes on. */
    isSoundStopped: boolean;
    beatCount: number;
}

const STOPPED_STATE: MetronomeState = { isRunning: false, isSoundStopped: false, beatCount: 0 };

/** Paces chest compressions with a sound, a vibration and a count for the screen to animate. */
export class Metronome {
    readonly state = new ObservableValue(STOPPED_STATE);
    private firstBeatAtMs = 0;
    private cancelTimer?: CancelTimer;
    private stopLoop?: StopLoop;

    constructor(private readonly gateways: Pick<Gateways, 'audio' | 'clock' | 'haptics'>) {}

    /** Restarts the beat and its sound if it is running. */
    start(lockScreenTitle: string): void {
        const { audio, clock } = this.gateways;
        this.stop();
        this.state.update({ isRunning: true });
        this.firstBeatAtMs = clock.getMonotonicMs();
        this.stopLoop = audio.playLoop('metronome', {
            title: lockScreenTitle,
            // The sound starts late by an unknown time, so the vibration follows its position.
            onProgress: (positionMs) => {
                this.firstBeatAtMs = clock.getMonotonicMs() - positionMs;
            },
            onEnd: () => this.state.update({ isSoundStopped: true }),
        });
        this.emitBeat();
    }

    stop(): void {
        this.cancelTimer?.();
        this.stopLoop?.();
        this.state.set(STOPPED_STATE);
    }

    private emitBeat(): void {
        const { clock, haptics } = this.gateways;
        haptics.vibrate('impact');
        this.state.update({ beatCount: this.state.get().beatCount + 1 });
        this.cancelTimer = clock.setTimer(
            () => this.emitBeat(),
            calculateNextBeatDelayMs(clock.getMonotonicMs() - this.firstBeatAtMs),
        );
    }
}
