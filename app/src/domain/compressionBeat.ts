import { MINUTE_MS } from './time';

/** The middle of the recommended 100 to 120. The bundled sound is generated from this value. */
export const COMPRESSIONS_PER_MINUTE = 110;
export const BEAT_INTERVAL_MS = MINUTE_MS / COMPRESSIONS_PER_MINUTE;

/**
 * Returns the delay to the beat after the one nearest to `elapsedMs`, so that a timer that fires
 * early or late neither repeats a beat nor accumulates drift.
 */
export function calculateNextBeatDelayMs(elapsedMs: number): number {
    return (Math.round(elapsedMs / BEAT_INTERVAL_MS) + 1) * BEAT_INTERVAL_MS - elapsedMs;
}
