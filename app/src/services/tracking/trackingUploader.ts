import { calculateRetryDelayMs, isDue, UPLOAD_INTERVAL_MS } from '../../domain/tracking/schedule';
import type { ActiveTracking, Session } from '../../storage/tracking.storage';
import type { ReadinessMonitor } from './readinessMonitor';
import type { TrackingApi, TrackingResult } from './trackingApi';
import { getExpiryMs, type TrackingRepository } from './trackingRepository';

/** About 8 KB, which a weak signal can still deliver within the request timeout. */
const BATCH_POINT_COUNT = 100;

const ACCEPTED: TrackingResult = { kind: 'accepted' };

function formatIsoTime(timeMs: number): string {
    return new Date(timeMs).toISOString();
}

/** Brings the server up to date with the active sessions. Calls must not overlap. */
export class TrackingUploader {
    constructor(
        private readonly api: TrackingApi,
        private readonly repository: TrackingRepository,
        private readonly readiness: ReadinessMonitor,
    ) {}

    /** Uploads when that is due or `isUrgent`, and stores when the next upload is due. */
    async upload(isUrgent: boolean): Promise<void> {
        const { repository } = this;
        const { timeMs } = repository.readClock();
        const { active } = repository.record;
        if (!active || !(isUrgent || this.isUploadDue(active, timeMs))) {
            return;
        }
        const result = await this.syncSessions(active.sessions);
        if (!active.sessions.some(({ id }) => repository.findSession(id))) {
            return;
        }
        const failureCount = result.kind === 'accepted' ? 0 : active.failureCount + 1;
        const retryAfterMs = result.kind === 'retryable' ? result.retryAfterMs : null;
        const nextUploadAtMs =
            failureCount === 0
                ? timeMs + UPLOAD_INTERVAL_MS
                : repository.readClock().timeMs + calculateRetryDelayMs(failureCount, retryAfterMs);
        repository.updateActive({ failureCount, nextUploadAtMs });
        await repository.save();
    }

    private isUploadDue(active: ActiveTracking, timeMs: number): boolean {
        const hasUnsentChange = active.sessions.some(
            (session) =>
                !session.isRegistered ||
                session.hasUnsentTripPlan ||
                this.hasOverduePosition(session, timeMs),
        );
        return (
            isDue(active.nextUploadAtMs, timeMs) || (hasUnsentChange && active.failureCount === 0)
        );
    }

    /** The first position, and the first after a gap, do not wait for the next scheduled upload. */
    private hasOverduePosition({ id, lastPositionUploadAtMs }: Session, timeMs: number): boolean {
        const elapsedMs = timeMs - (lastPositionUploadAtMs ?? -Infinity);
        return elapsedMs > UPLOAD_INTERVAL_MS && this.hasQueuedPoints(id);
    }

    private hasQueuedPoints(sessionId: string): boolean {
        return this.repository.listQueuedPoints(sessionId).length > 0;
    }

    /** The newest session goes first, and the first failure ends the attempt. */
    private async syncSessions(sessions: readonly Session[]): Promise<TrackingResult> {
        for (const [index, { id }] of [...sessions].reverse().entries()) {
            const result = await this.syncSession(id, index === 0);
            if (result.kind === 'endedSession') {
                this.repository.expireSession(id);
                await this.repository.save();
            } else if (result.kind !== 'accepted') {
                if (result.kind === 'unknownSession') {
                    this.repository.updateSession(id, { isRegistered: false });
                }
                return result;
            }
        }
        return ACCEPTED;
    }

    /** Each step reads the current state, because Stop can come during any request. */
    private async syncSession(sessionId: string, isNewest: boolean): Promise<TrackingResult> {
        let result = await this.register(sessionId);
        if (result.kind === 'accepted' && isNewest) {
            // Sent without points too: it tells rescuers that the phone is on, and its battery level.
            result = await this.uploadNewestPoints(sessionId);
        }
        if (result.kind === 'accepted') {
            result = await this.sendTripPlan(sessionId);
        }
        while (result.kind === 'accepted' && this.hasQueuedPoints(sessionId)) {
            result = await this.uploadNewestPoints(sessionId);
        }
        return result;
    }

    private async register(sessionId: string): Promise<TrackingResult> {
        const { repository } = this;
        const { active } = repository.record;
        const session = repository.findSession(sessionId);
        if (!active || !session || session.isRegistered) {
            return ACCEPTED;
        }
        const result = await this.api.createSession({
            id: sessionId,
            phone: active.phone,
            startedAt: formatIsoTime(session.startedAtMs),
            expiresAt: formatIsoTime(getExpiryMs(session)),
            clientSentAt: formatIsoTime(repository.readClock().timeMs),
            tripPlan: active.tripPlan,
            isRetentionExtended: active.isRetentionExtended,
        });
        if (result.kind === 'accepted') {
            repository.updateSession(sessionId, { isRegistered: true });
            await repository.save();
        }
        return result;
    }

    private async uploadNewestPoints(sessionId: string): Promise<TrackingResult> {
        const { repository } = this;
        const { percent } = await this.readiness.refreshBattery();
        if (!repository.findSession(sessionId)) {
            return ACCEPTED;
        }
        const points = repository.listQueuedPoints(sessionId).slice(-BATCH_POINT_COUNT);
        const result = await this.api.uploadPoints(sessionId, {
            points,
            batteryPercent: percent ?? undefined,
            clientSentAt: formatIsoTime(repository.readClock().timeMs),
        });
        if (result.kind !== 'accepted' && result.kind !== 'refused') {
            return result;
        }
        if (result.kind === 'accepted') {
            const { timeMs } = repository.readClock();
            repository.updateSession(sessionId, {
                lastUploadAtMs: timeMs,
                ...(points.length > 0 && { lastPositionUploadAtMs: timeMs }),
            });
        }
        repository.queue.removePoints(points);
        await repository.save();
        return result;
    }

    private async sendTripPlan(sessionId: string): Promise<TrackingResult> {
        const { repository } = this;
        const tripPlan = repository.record.active?.tripPlan;
        if (!tripPlan || !repository.findSession(sessionId)?.hasUnsentTripPlan) {
            return ACCEPTED;
        }
        const result = await this.api.updateSession(sessionId, { tripPlan });
        const isAnswered = result.kind === 'accepted' || result.kind === 'refused';
        if (isAnswered && repository.record.active?.tripPlan === tripPlan) {
            repository.updateSession(sessionId, { hasUnsentTripPlan: false });
        }
        return result;
    }
}
