import type { ControlPoint, WaitBand } from '@waypost/common';

import { MINUTE_MS } from '../time';

export const BORDER_REFRESH_INTERVAL_MS = 5 * MINUTE_MS;
const MAX_FRESH_AGE_MS = 30 * MINUTE_MS;

export interface BorderWait {
    band: WaitBand | 'unknown';
    /** Null when only the band is known, and when the control point is closed. */
    minutes: number | null;
}

export function isWaitStale({ updatedAt }: ControlPoint, nowMs: number): boolean {
    return updatedAt !== null && nowMs - Date.parse(updatedAt) > MAX_FRESH_AGE_MS;
}

function getBand(minutes: number): WaitBand {
    if (minutes < 15) {
        return 'under15';
    }
    return minutes < 30 ? 'under30' : 'over30';
}

export function resolveWait(minutes: number | null, band: WaitBand | null): BorderWait {
    if (minutes === null || band === 'closed') {
        return { band: band ?? 'unknown', minutes: null };
    }
    return { band: getBand(minutes), minutes };
}
