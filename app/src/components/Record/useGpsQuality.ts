import { useEffect, useState } from 'react';

import { MAX_ACCURACY_M } from '../../domain/recording/fixFilter';
import { SECOND_MS } from '../../domain/time';
import { useGateways } from '../../providers/ServicesProvider';
import { useLiveSelector } from './useLiveSelector';

const SIGNAL_TIMEOUT_MS = 15 * SECOND_MS;

/** A "weak" fix is too inaccurate to be recorded. */
export type GpsQuality = { level: 'good'; accuracyM: number } | { level: 'weak' | 'searching' };

/** Times the arrival of fixes, because their own times may come from another clock. */
export function useGpsQuality(): GpsQuality {
    const { clock } = useGateways();
    const fix = useLiveSelector((state) => state.locationService.lastFix);
    const [expiredFix, setExpiredFix] = useState(() =>
        fix && clock.getTimeMs() - fix.t > SIGNAL_TIMEOUT_MS ? fix : null,
    );
    useEffect(() => clock.setTimer(() => setExpiredFix(fix), SIGNAL_TIMEOUT_MS), [clock, fix]);

    if (!fix || fix === expiredFix) {
        return { level: 'searching' };
    }
    return fix.accuracyM !== null && fix.accuracyM <= MAX_ACCURACY_M
        ? { level: 'good', accuracyM: fix.accuracyM }
        : { level: 'weak' };
}
