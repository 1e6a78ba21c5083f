import { MINUTE_MS, SECOND_MS } from '../../domain/time';
import type { ClockGateway } from '../../gateways/clock.gateway';

const MAX_DRIFT_MS = 2 * SECOND_MS;
/**
 * A forward jump is either sleep or a changed clock. It counts as a changed clock only when it is
 * large and the previous reading is as recent as the last few fixes would make it.
 */
const IMPLAUSIBLE_SLEEP = { minSleepMs: 10 * MINUTE_MS, maxAwakeMs: 3 * SECOND_MS };

/**
 * The time of day without the changes made to it since a recording started. The monotonic clock
 * alone is not enough, because it stops while the phone sleeps and restarts with the process.
 */
export class SteadyClock {
    private lastTimeMs: number;
    private lastMonotonicMs: number;

    /** `offsetMs` is added to the time of day. The clock starts no earlier than `minTimeMs`. */
    constructor(
        private readonly clock: ClockGateway,
        public offsetMs: number,
        minTimeMs: number,
    ) {
        this.lastTimeMs = clock.getTimeMs();
        this.lastMonotonicMs = clock.getMonotonicMs();
        this.offsetMs = Math.max(offsetMs, minTimeMs - this.lastTimeMs);
    }

    getTimeMs(): number {
        const timeMs = this.clock.getTimeMs();
        const monotonicMs = this.clock.getMonotonicMs();
        const awakeMs = monotonicMs - this.lastMonotonicMs;
        const jumpMs = Math.round(timeMs - this.lastTimeMs - awakeMs);
        const hasMovedForward =
            jumpMs > IMPLAUSIBLE_SLEEP.minSleepMs && awakeMs < IMPLAUSIBLE_SLEEP.maxAwakeMs;
        if (jumpMs < -MAX_DRIFT_MS || hasMovedForward) {
            this.offsetMs -= jumpMs;
        }
        this.lastTimeMs = timeMs;
        this.lastMonotonicMs = monotonicMs;
        return timeMs + this.offsetMs;
    }
}
