import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../time';

export const POINT_INTERVAL_MS = 30 * SECOND_MS;
export const UPLOAD_INTERVAL_MS = 5 * MINUTE_MS;
/** After this long without a successful upload, the screens warn that contact is lost. */
export const STALE_CONTACT_MS = 15 * MINUTE_MS;
export const EXPIRY_REMINDER_LEAD_MS = HOUR_MS;
/** Another 24 hours are offered once this little time remains. */
export const RENEWAL_WINDOW_MS = 12 * HOUR_MS;
export const LOW_BATTERY_PERCENT = 10;

/** Fixes requested every 30 s can arrive slightly early, and must not miss their turn. */
const EARLY_TOLERANCE_MS = 2 * SECOND_MS;
const FIRST_RETRY_DELAY_MS = 15 * SECOND_MS;
const MAX_RETRY_AFTER_MS = 15 * MINUTE_MS;

export function isDue(dueAtMs: number, timeMs: number): boolean {
    return timeMs >= dueAtMs - EARLY_TOLERANCE_MS;
}

/** Doubles from 15 s up to the upload interval. The server's `Retry-After` can lengthen it. */
export function calculateRetryDelayMs(failureCount: number, retryAfterMs: number | null): number {
    const backoffMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), UPLOAD_INTERVAL_MS);
    return Math.max(backoffMs, Math.min(retryAfterMs ?? 0, MAX_RETRY_AFTER_MS));
}
