import { Mutex } from 'async-mutex';
import type { i18n as I18n } from 'i18next';

import { ObservableValue } from '../../domain/observableValue';
import type { LoopEndReason, SoundName, StopLoop } from '../../gateways/audio.gateway';
import type { Gateways } from '../../gateways/gateways';

export type WhistlePattern = 'continuous' | 'blasts';

export interface WhistleState {
    isOn: boolean;
    /** The current pattern, or the last one. */
    pattern: WhistlePattern;
    /** Why the system ended the whistle, until the user restarts or stops it. */
    endReason: LoopEndReason | null;
}

type WhistleDependencies = Pick<Gateways, 'audio' | 'volume'> & { i18n: I18n };

const MAX_VOLUME = 1;
const SOUND_NAMES: Record<WhistlePattern, SoundName> = {
    continuous: 'whistleContinuous',
    blasts: 'whistleBlasts',
};

export class WhistleService {
    readonly state = new ObservableValue<WhistleState>({
        isOn: false,
        pattern: 'continuous',
        endReason: null,
    });
    private readonly mutex = new Mutex();
    private stopLoop?: StopLoop;
    /** The user's own volume while the whistle has raised it. */
    private previousVolume: number | null = null;

    constructor(private readonly dependencies: WhistleDependencies) {}

    async initialize(): Promise<void> {}

    start(pattern = this.state.get().pattern): Promise<void> {
        this.state.set({ isOn: true, pattern, endReason: null });
        return this.mutex.runExclusive(async () => {
            // The volume module resets the iOS audio category, so it runs before the loop sets it.
            // A refused volume change must not prevent the sound.
            await this.raiseVolume().catch(() => undefined);
            this.stopLoop?.();
            if (this.state.get().isOn) {
                this.stopLoop = this.dependencies.audio.playLoop(SOUND_NAMES[pattern], {
                    title: this.dependencies.i18n.t('sos:whistle.lockScreenTitle'),
                    onEnd: (endReason) => void this.end(endReason),
                });
            }
        });
    }

    stop(): Promise<void> {
        return this.end(null);
    }

    private end(endReason: LoopEndReason | null): Promise<void> {
        this.stopLoop?.();
        this.state.update({ isOn: false, endReason });
        return this.mutex.runExclusive(() => this.restoreVolume().catch(() => undefined));
    }

    private async raiseVolume(): Promise<void> {
        const { volume } = this.dependencies;
        this.previousVolume ??= await volume.getVolume();
        await volume.setVolume(MAX_VOLUME);
    }

    private async restoreVolume(): Promise<void> {
        const { previousVolume } = this;
        this.previousVolume = null;
        if (previousVolume !== null) {
            await this.dependencies.volume.setVolume(previousVolume);
        }
    }
}
