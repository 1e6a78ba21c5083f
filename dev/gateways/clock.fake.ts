import type { CancelTimer, ClockGateway } from '../../app/src/gateways/clock.gateway';

interface Timer {
    dueAtMs: number;
    callback: () => void;
}

const { setImmediate: scheduleImmediate = setTimeout } = globalThis as {
    setImmediate?: (callback: () => void) => unknown;
};

/** Lets every pending promise callback run. */
export function flushPromises(): Promise<void> {
    return new Promise((resolve) => scheduleImmediate(resolve));
}

/** Time passes only through `advance`, which the preview calls as real time passes. */
export class FakeClockGateway implements ClockGateway {
    private monotonicMs = 0;
    private readonly timers = new Set<Timer>();

    constructor(private offsetMs: number) {}

    getTimeMs(): number {
        return this.monotonicMs + this.offsetMs;
    }

    getMonotonicMs(): number {
        return this.monotonicMs;
    }

    setTimer(callback: () => void, delayMs: number): CancelTimer {
        const timer = { dueAtMs: this.monotonicMs + Math.max(0, delayMs), callback };
        this.timers.add(timer);
        return () => this.timers.delete(timer);
    }

    /** Lets `durationMs` pass, running each timer that falls due and the promises that follow it. */
    async advance(durationMs: number): Promise<void> {
        const endMs = this.monotonicMs + durationMs;
        await flushPromises();
        for (let timer = this.findNextTimer(endMs); timer; timer = this.findNextTimer(endMs)) {
            this.timers.delete(timer);
            this.monotonicMs = Math.max(this.monotonicMs, timer.dueAtMs);
            timer.callback();
            await flushPromises();
        }
        this.monotonicMs = Math.max(this.monotonicMs, endMs);
    }

    /** Lets `durationMs` pass at once, as while a phone sleeps: overdue timers run late, once. */
    skip(durationMs: number): Promise<void> {
        this.monotonicMs += durationMs;
        return this.advance(0);
    }

    /** Changes the time of day as a user can; timers and the monotonic clock are unaffected. */
    shiftTime(deltaMs: number): void {
        this.offsetMs += deltaMs;
    }

    private findNextTimer(endMs: number): Timer | undefined {
        return [...this.timers]
            .filter((timer) => timer.dueAtMs <= endMs)
            .sort((first, second) => first.dueAtMs - second.dueAtMs)[0];
    }
}
