import type { Unsubscribe } from '../domain/observableValue';
import type { CancelTimer } from '../gateways/clock.gateway';
import type { Gateways } from '../gateways/gateways';

/** Calls `poll` on each foreground entry, and every `intervalMs` while in the foreground. */
export function pollInForeground(
    { clock, lifecycle }: Pick<Gateways, 'clock' | 'lifecycle'>,
    poll: () => void,
    intervalMs: number,
): Unsubscribe {
    let cancelTimer: CancelTimer;

    function pollAndReschedule(): void {
        cancelTimer();
        if (lifecycle.isInForeground()) {
            poll();
            cancelTimer = clock.setTimer(pollAndReschedule, intervalMs);
        }
    }

    cancelTimer = clock.setTimer(pollAndReschedule, intervalMs);
    const unsubscribe = lifecycle.onForegroundChange(pollAndReschedule);
    return () => {
        cancelTimer();
        unsubscribe();
    };
}
