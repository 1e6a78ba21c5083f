import type { PushResult } from '../interfaces/pushSender.interface';
import type { Http2Response } from './http2Client';

/** Credentials can be renewed or corrected, so 401 and 403 are retried as well. */
const RETRYABLE_CLIENT_STATUSES = [401, 403, 408, 429];
const MAX_REASON_LENGTH = 200;

/** Converts a Retry-After header, in seconds or as an HTTP date, to a delay. */
export function parseRetryAfterMs(header: string | undefined, nowMs: number): number | undefined {
    if (header === undefined) {
        return undefined;
    }
    const delayMs = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - nowMs;
    return Number.isNaN(delayMs) ? undefined : Math.max(0, delayMs);
}

export function classifyFailure({ status, headers, body }: Http2Response): PushResult {
    const reason = `HTTP ${status} ${body.replace(/\s+/g, ' ').slice(0, MAX_REASON_LENGTH)}`;
    if (status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(status)) {
        return { status: 'rejected', reason };
    }
    const retryAfterMs = parseRetryAfterMs(headers['retry-after'], Date.now());
    return { status: 'retryable', reason, retryAfterMs };
}
