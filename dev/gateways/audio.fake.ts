import type {
    AudioGateway,
    LoopOptions,
    SoundName,
    StopLoop,
} from '../../app/src/gateways/audio.gateway';
import type { FakeEnvironment } from './fakeEnvironment';

interface FakeLoop {
    soundName: SoundName;
    options: LoopOptions;
}

export class FakeAudioGateway implements AudioGateway {
    /** False simulates a refused audio session, as during a call. */
    canPlay = true;
    private readonly loops = new Set<FakeLoop>();

    constructor(private readonly environment: FakeEnvironment) {}

    playLoop(soundName: SoundName, options: LoopOptions): StopLoop {
        const loop = { soundName, options };
        this.loops.add(loop);
        // The phone reports the outcome after `playLoop` has returned.
        void Promise.resolve().then(() => this.startLoop(loop));
        return () => this.removeLoop(loop);
    }

    listPlayingSounds(): SoundName[] {
        return [...this.loops].map((loop) => loop.soundName);
    }

    /** Simulates an incoming call or the loss of audio focus. */
    interrupt(): void {
        for (const loop of [...this.loops]) {
            this.removeLoop(loop);
            loop.options.onEnd('interrupted');
        }
    }

    private startLoop(loop: FakeLoop): void {
        if (!this.loops.has(loop)) {
            return;
        }
        if (this.canPlay) {
            this.environment.eventLog.addEvent('audio', `Playing ${loop.soundName}`);
            loop.options.onProgress?.(0);
        } else {
            this.loops.delete(loop);
            loop.options.onEnd('failed');
        }
    }

    private removeLoop(loop: FakeLoop): void {
        if (this.loops.delete(loop)) {
            this.environment.eventLog.addEvent('audio', `Stopped ${loop.soundName}`);
        }
    }
}
