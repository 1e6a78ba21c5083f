import { useEffect, useReducer } from 'react';

import { SECOND_MS } from '../domain/time';
import { pollInForeground } from '../services/pollInForeground';
import { useGateways } from './ServicesProvider';

/** Returns the current time, and re-renders every `intervalMs` while in the foreground. */
export function useNow(intervalMs = 15 * SECOND_MS): number {
    const gateways = useGateways();
    const [, incrementTickCount] = useReducer((tickCount: number) => tickCount + 1, 0);
    useEffect(
        () => pollInForeground(gateways, incrementTickCount, intervalMs),
        [gateways, intervalMs],
    );
    return gateways.clock.getTimeMs();
}
