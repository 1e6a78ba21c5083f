import type { TripPlan } from '@waypost/common';

import { shiftTripPlan } from '../../domain/tracking/returnTime';
import type { ActiveTracking } from '../../storage/tracking.storage';
import type { DeviceStatus } from './readinessMonitor';
import { getExpiryMs, type TrackingRepository } from './trackingRepository';

/** `unavailable` means that storage cannot be read, so a session may or may not be active. */
export type TrackingStatus = 'idle' | 'active' | 'stopped' | 'expired' | 'unavailable';

/** The active session as the user sees it. Its times are on the phone's clock. */
export interface SessionSummary {
    phone: string;
    tripPlan: TripPlan;
    isRetentionExtended: boolean;
    startedAtMs: number;
    expiresAtMs: number;
    isRegistered: boolean;
    lastUploadAtMs: number | null;
    lastPositionUploadAtMs: number | null;
    queuedPointCount: number;
    hasUploadFailure: boolean;
}

export interface TrackingState {
    status: TrackingStatus;
    /** Null unless `status` is `active`. */
    session: SessionSummary | null;
    endedAtMs: number | null;
    /** Until when the server keeps the route of an expired session, by the user's choice. */
    retainedUntilMs: number | null;
    /** True from Stop until the server confirms that it has deleted the session. */
    isDeletionPending: boolean;
    hasSaveFailure: boolean;
    device: DeviceStatus;
}

function findLatestTimeMs(timesMs: readonly (number | null)[], offsetMs = 0): number | null {
    const knownTimesMs = timesMs.filter((timeMs) => timeMs !== null);
    return knownTimesMs.length > 0 ? Math.max(...knownTimesMs) - offsetMs : null;
}

function summarizeSessions(active: ActiveTracking, queuedPointCount: number): SessionSummary {
    const { sessions } = active;
    const { offsetMs } = active.clock;
    return {
        phone: active.phone,
        tripPlan: shiftTripPlan(active.tripPlan, -offsetMs),
        isRetentionExtended: active.isRetentionExtended,
        startedAtMs: Math.max(...sessions.map((session) => session.startedAtMs)) - offsetMs,
        expiresAtMs: Math.max(...sessions.map(getExpiryMs)) - offsetMs,
        isRegistered: sessions.some((session) => session.isRegistered),
        lastUploadAtMs: findLatestTimeMs(
            sessions.map((session) => session.lastUploadAtMs),
            offsetMs,
        ),
        lastPositionUploadAtMs: findLatestTimeMs(
            sessions.map((session) => session.lastPositionUploadAtMs),
            offsetMs,
        ),
        queuedPointCount,
        hasUploadFailure: active.failureCount > 0,
    };
}

export function createTrackingState(
    { record, queue, isLoaded, hasSaveFailure }: TrackingRepository,
    device: DeviceStatus,
): TrackingState {
    const { active, lastEnd, retainedSessions, pendingDeletionIds } = record;
    const storedStatus = active ? 'active' : (lastEnd?.status ?? 'idle');
    return {
        status: isLoaded ? storedStatus : 'unavailable',
        session: active && summarizeSessions(active, queue.points.length),
        endedAtMs: lastEnd?.atMs ?? null,
        retainedUntilMs: findLatestTimeMs(retainedSessions.map(({ untilMs }) => untilMs)),
        isDeletionPending: pendingDeletionIds.length > 0,
        hasSaveFailure,
        device,
    };
}
