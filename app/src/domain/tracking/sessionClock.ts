import { SECOND_MS } from '../time';

/** The phone's clock and the monotonic clock drift apart by less than this between readings. */
const DRIFT_TOLERANCE_MS = SECOND_MS;

/** The clock of `startedAt`, `t` and `clientSentAt`: the phone's, without its backward steps. */
export interface SessionClock {
    /** The latest reading. */
    timeMs: number;
    /** Session time minus phone time. */
    offsetMs: number;
}

/**
 * `elapsedMs` is the least time that has passed since the latest reading. A forward step of the
 * phone's clock is followed, because it cannot be told apart from time spent asleep.
 */
export function advanceSessionClock(
    clock: SessionClock,
    phoneTimeMs: number,
    elapsedMs: number,
): SessionClock {
    const timeMs = phoneTimeMs + clock.offsetMs;
    const minTimeMs = clock.timeMs + Math.round(elapsedMs);
    return timeMs < minTimeMs - DRIFT_TOLERANCE_MS
        ? { timeMs: minTimeMs, offsetMs: minTimeMs - phoneTimeMs }
        : { timeMs: Math.max(timeMs, clock.timeMs), offsetMs: clock.offsetMs };
}
