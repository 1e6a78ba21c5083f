const DOT_MS = 200;
const DASH_MS = 600;
const SYMBOL_GAP_MS = DOT_MS;
const LETTER_GAP_MS = DASH_MS;
const WORD_GAP_MS = 7 * DOT_MS;

function createLetterDurationsMs(symbolMs: number, finalGapMs: number): number[] {
    return [symbolMs, SYMBOL_GAP_MS, symbolMs, SYMBOL_GAP_MS, symbolMs, finalGapMs];
}

/** Alternately lit and dark, starting lit. */
const SOS_DURATIONS_MS = [
    ...createLetterDurationsMs(DOT_MS, LETTER_GAP_MS),
    ...createLetterDurationsMs(DASH_MS, LETTER_GAP_MS),
    ...createLetterDurationsMs(DOT_MS, WORD_GAP_MS),
];
const SOS_CYCLE_MS = SOS_DURATIONS_MS.reduce((totalMs, durationMs) => totalMs + durationMs);

export interface MorsePhase {
    isLit: boolean;
    remainingMs: number;
}

/** Depends only on the time since the signal started, so a late timer delays no later phase. */
export function calculateSosPhase(elapsedMs: number): MorsePhase {
    let isLit = false;
    let remainingMs = -(elapsedMs % SOS_CYCLE_MS);
    for (const durationMs of SOS_DURATIONS_MS) {
        isLit = !isLit;
        remainingMs += durationMs;
        if (remainingMs > 0) {
            break;
        }
    }
    return { isLit, remainingMs };
}
