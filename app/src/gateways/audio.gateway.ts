/** The bundled sounds, which dev/sounds/generateSounds.ts writes. */
export type SoundName = 'metronome' | 'whistleBlasts' | 'whistleContinuous';

export type LoopEndReason = 'interrupted' | 'failed';

export interface LoopOptions {
    /** Shown with the lock screen's playback controls. */
    title: string;
    /** Called when the sound becomes audible, then about twice a second while it plays. */
    onProgress?(positionMs: number): void;
    /**
     * Called once if the loop ends without `StopLoop`: `interrupted` by a call, another app or the
     * lock screen's controls, or `failed` when it cannot play. An ended loop never resumes.
     */
    onEnd(reason: LoopEndReason): void;
}

/** Safe to call at any time and more than once. */
export type StopLoop = () => void;

export interface AudioGateway {
    /** Repeats a sound, also with the silent switch on and the screen locked. */
    playLoop(soundName: SoundName, options: LoopOptions): StopLoop;
}
