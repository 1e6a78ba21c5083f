import { useEffect, useState } from 'react';

import { SECOND_MS } from '../domain/time';
import { useGateways } from './ServicesProvider';

/** Returns the current time, and re-renders every `intervalMs` and on foreground entry. */
export function useNow(intervalMs = 15 * SECOND_MS): number {
    const { clock, lifecycle } = useGateways();
    const [tickCount, setTickCount] = useState(0);
    useEffect(() => {
        const incrementTickCount = (): void => setTickCount((count) => count + 1);
        const cancelTimer = clock.setTimer(incrementTickCount, intervalMs);
        const unsubscribe = lifecycle.onForegroundChange(incrementTickCount);
        return () => {
            cancelTimer();
            unsubscribe();
        };
    }, [clock, lifecycle, intervalMs, tickCount]);
    return clock.getTimeMs();
}
