import { createSelector } from '@reduxjs/toolkit';
import { TRACKING_DURATION_MS } from '@waypost/common';

import { DAY_MS, MINUTE_MS } from '../domain/time';
import { STALE_CONTACT_MS } from '../domain/tracking/schedule';
import { listReadinessIssues, type ReadinessIssue } from '../services/tracking/readinessMonitor';
import type { SessionSummary, TrackingState } from '../services/tracking/trackingState';
import type { RootState } from './root.reducer';

/** What a rescuer who looks up the number would see. */
export type Visibility = 'notYet' | 'visible' | 'stale';

const LOCATION_ISSUES: readonly ReadinessIssue[] = [
    'locationOff',
    'notAlways',
    'updatesFailed',
    'approximate',
];

/** True for an issue that stops or degrades the positions themselves. */
export function isLocationIssue(issue: ReadinessIssue): boolean {
    return LOCATION_ISSUES.includes(issue);
}

export function getVisibility(session: SessionSummary, nowMs: number): Visibility {
    if (!session.isRegistered || session.lastPositionUploadAtMs === null) {
        return 'notYet';
    }
    return nowMs - session.lastPositionUploadAtMs >= STALE_CONTACT_MS ? 'stale' : 'visible';
}

/** Rounds up, so that a new session shows 24:00. */
export function getRemainingMinutes(session: SessionSummary, nowMs: number): number {
    const remainingMs = Math.min(session.expiresAtMs - nowMs, TRACKING_DURATION_MS);
    return Math.max(0, Math.ceil(remainingMs / MINUTE_MS));
}

/** An ended session is reported for one day. */
export function hasEndedRecently({ endedAtMs }: TrackingState, nowMs: number): boolean {
    return endedAtMs !== null && nowMs - endedAtMs < DAY_MS;
}

export function selectIsTracking(state: RootState): boolean {
    return state.tracking.status === 'active';
}

export const selectReadinessIssues = createSelector(
    [
        (state: RootState) => state.locationService.access,
        (state: RootState) => state.locationService.hasUpdateFailure,
        (state: RootState) => state.tracking.device,
    ],
    (access, hasUpdateFailure, device) => listReadinessIssues({ access, hasUpdateFailure }, device),
);
