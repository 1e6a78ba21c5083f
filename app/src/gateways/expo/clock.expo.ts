import type { CancelTimer, ClockGateway } from '../clock.gateway';

export class ExpoClockGateway implements ClockGateway {
    getTimeMs(): number {
        return Date.now();
    }

    getMonotonicMs(): number {
        return Math.round(performance.now());
    }

    setTimer(callback: () => void, delayMs: number): CancelTimer {
        const timer = setTimeout(callback, delayMs);
        return () => clearTimeout(timer);
    }
}
