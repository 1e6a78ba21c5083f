import {
    MINUTE_MS,
    type RescueSearchResponse,
    type RescueSession,
    type TrackingPoint,
} from '@waypost/common';

/** A phone uploads every 5 minutes, so this is three missed uploads. */
const STALE_AGE_MS = 15 * MINUTE_MS;
/** A phone keeps a point every 30 s. After a longer interval, the route between is unknown. */
const ROUTE_GAP_MS = 5 * MINUTE_MS;

export interface RescueResult extends RescueSearchResponse {
    /** The number of sessions that an earlier refresh showed and that no longer exist. */
    endedSessionCount: number;
}

/** Keeps the sessions in their previous order, so that a refresh moves nothing on the screen. */
export function mergeRefresh(
    previous: RescueResult | undefined,
    response: RescueSearchResponse,
): RescueResult {
    const previousReferences = previous?.sessions.map(({ reference }) => reference) ?? [];
    const remainingSessions = previousReferences.flatMap((reference) =>
        response.sessions.filter((session) => session.reference === reference),
    );
    const newSessions = response.sessions.filter((session) => !remainingSessions.includes(session));
    const endedCount = previousReferences.length - remainingSessions.length;
    return {
        searchedAt: response.searchedAt,
        sessions: [...remainingSessions, ...newSessions],
        endedSessionCount: (previous?.endedSessionCount ?? 0) + endedCount,
    };
}

export interface SessionAges {
    /** Null when no position has arrived. */
    positionAgeMs: number | null;
    /** The time since the last upload, or since the start if there was none. */
    contactAgeMs: number;
    isPositionStale: boolean;
    isContactStale: boolean;
    /** Negative before the planned return; null when none was planned. */
    overdueMs: number | null;
}

export function calculateSessionAges(session: RescueSession, serverNowMs: number): SessionAges {
    const lastPoint = session.points.at(-1);
    const contactAgeMs = serverNowMs - Date.parse(session.lastUploadAt ?? session.startedAt);
    // Without `clientSentAt`, a fast clock is not corrected; no position is newer than its upload.
    const positionAgeMs = lastPoint ? Math.max(serverNowMs - lastPoint.t, contactAgeMs) : null;
    const plannedReturnAt = session.tripPlan?.plannedReturnAt;
    return {
        positionAgeMs,
        contactAgeMs,
        isPositionStale: positionAgeMs !== null && positionAgeMs >= STALE_AGE_MS,
        isContactStale: contactAgeMs >= STALE_AGE_MS,
        overdueMs: plannedReturnAt ? serverNowMs - Date.parse(plannedReturnAt) : null,
    };
}

/** Splits a route wherever positions are missing. */
export function splitRouteAtGaps(points: readonly TrackingPoint[]): TrackingPoint[][] {
    const segments: TrackingPoint[][] = [];
    for (const point of points) {
        const segment = segments.at(-1);
        const previousPoint = segment?.at(-1);
        if (segment && previousPoint && point.t - previousPoint.t <= ROUTE_GAP_MS) {
            segment.push(point);
        } else {
            segments.push([point]);
        }
    }
    return segments;
}
