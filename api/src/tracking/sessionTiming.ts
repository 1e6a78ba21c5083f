import {
    EXTENDED_RETENTION_MS,
    TRACKING_DURATION_MS,
    type CreateSessionRequest,
} from '@waypost/common';

/** A smaller difference between the clocks cannot be told apart from the request's latency. */
const CLOCK_TOLERANCE_MS = 10_000;

export interface SessionTiming {
    startedAt: Date;
    expiresAt: Date;
    retainedUntil: Date;
    clockOffsetMs: number;
}

/** The server's clock minus the phone's. */
export function calculateClockOffsetMs(clientSentAtMs: number, nowMs: number): number {
    const offsetMs = nowMs - clientSentAtMs;
    return Math.abs(offsetMs) <= CLOCK_TOLERANCE_MS ? 0 : offsetMs;
}

/**
 * Converts a session's times to the server's clock. The time between Start and registration counts
 * towards the 24 hours.
 */
export function calculateSessionTiming(
    request: CreateSessionRequest,
    nowMs: number,
): SessionTiming {
    const clientStartMs = Date.parse(request.startedAt);
    const clientSentAtMs = request.clientSentAt ? Date.parse(request.clientSentAt) : nowMs;
    // A request cannot have been sent before its session started.
    const clockOffsetMs = calculateClockOffsetMs(Math.max(clientSentAtMs, clientStartMs), nowMs);
    const startMs = Math.min(clientStartMs + clockOffsetMs, nowMs);
    const expiryMs =
        startMs + Math.min(Date.parse(request.expiresAt) - clientStartMs, TRACKING_DURATION_MS);
    return {
        startedAt: new Date(startMs),
        expiresAt: new Date(expiryMs),
        retainedUntil: new Date(
            expiryMs + (request.isRetentionExtended ? EXTENDED_RETENTION_MS : 0),
        ),
        clockOffsetMs,
    };
}
