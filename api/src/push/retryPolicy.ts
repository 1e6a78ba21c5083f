import { MINUTE_MS } from '@waypost/common';

/** With the delays below, a device is tried for about an hour. */
export const MAX_ATTEMPT_COUNT = 14;

const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 10 * MINUTE_MS;

/** Exponential backoff with up to 50% jitter, and never earlier than the server asked. */
export function calculateRetryDelayMs(
    attemptCount: number,
    retryAfterMs: number,
    random = Math.random(),
): number {
    const backoffMs = Math.min(INITIAL_DELAY_MS * 2 ** (attemptCount - 1), MAX_DELAY_MS);
    return Math.max(retryAfterMs, backoffMs) + Math.round((backoffMs * random) / 2);
}
