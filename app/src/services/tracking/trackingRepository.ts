import { EXTENDED_RETENTION_MS, TRACKING_DURATION_MS, type TrackingPoint } from '@waypost/common';
import { Mutex } from 'async-mutex';

import { Emitter } from '../../domain/observableValue';
import { advanceSessionClock, type SessionClock } from '../../domain/tracking/sessionClock';
import type { Gateways } from '../../gateways/gateways';
import { StoredValue } from '../../storage/storedValue';
import {
    EMPTY_TRACKING_RECORD,
    TRACKING_FORMAT,
    type ActiveTracking,
    type Session,
    type TrackingRecord,
} from '../../storage/tracking.storage';
import { TrackingQueue } from '../../storage/trackingQueue';

export function getExpiryMs(session: Session): number {
    return session.startedAtMs + TRACKING_DURATION_MS;
}

/**
 * The tracking data of this phone. Changes apply in memory at once and reach storage through
 * `save`, so no lock is held during an upload and a full disk does not stop uploads.
 */
export class TrackingRepository {
    readonly changes = new Emitter();
    readonly queue: TrackingQueue;
    record = EMPTY_TRACKING_RECORD;
    isLoaded = false;
    hasSaveFailure = false;
    private readonly storedRecord: StoredValue<TrackingRecord>;
    private readonly storageMutex = new Mutex();
    private lastMonotonicMs = 0;

    constructor(private readonly gateways: Pick<Gateways, 'clock' | 'keyValueStorage'>) {
        this.storedRecord = new StoredValue(gateways.keyValueStorage, TRACKING_FORMAT);
        this.queue = new TrackingQueue(gateways.keyValueStorage);
    }

    /** Reads storage once. Resolves false on a read error, which says nothing about a session. */
    load(): Promise<boolean> {
        return this.storageMutex
            .runExclusive(async () => {
                if (!this.isLoaded) {
                    const record = await this.storedRecord.read();
                    if (!record) {
                        await this.removeDamagedRecord();
                    } else if (record.active) {
                        await this.queue.load();
                    }
                    this.record = record ?? EMPTY_TRACKING_RECORD;
                    this.lastMonotonicMs = this.gateways.clock.getMonotonicMs();
                    this.isLoaded = true;
                    this.changes.emit();
                }
                return true;
            })
            .catch(() => false);
    }

    /** Advances the session clock. Without a session, that is the phone's clock. */
    readClock(): SessionClock {
        const { active } = this.record;
        const phoneTimeMs = this.gateways.clock.getTimeMs();
        const monotonicMs = this.gateways.clock.getMonotonicMs();
        const elapsedMs = monotonicMs - this.lastMonotonicMs;
        this.lastMonotonicMs = monotonicMs;
        if (!active) {
            return { timeMs: phoneTimeMs, offsetMs: 0 };
        }
        const clock = advanceSessionClock(active.clock, phoneTimeMs, elapsedMs);
        this.updateActive({ clock });
        if (clock.offsetMs !== active.clock.offsetMs) {
            this.changes.emit();
        }
        return clock;
    }

    findSession(sessionId: string): Session | undefined {
        return this.record.active?.sessions.find(({ id }) => id === sessionId);
    }

    /** The queued points from the session's start up to the start of the next, in time order. */
    listQueuedPoints(sessionId: string): TrackingPoint[] {
        const sessions = this.record.active?.sessions ?? [];
        const index = sessions.findIndex(({ id }) => id === sessionId);
        const fromMs = index === 0 ? 0 : (sessions[index]?.startedAtMs ?? Infinity);
        const untilMs = sessions[index + 1]?.startedAtMs ?? Infinity;
        return this.queue.points.filter(({ t }) => t >= fromMs && t < untilMs);
    }

    /** Rejects, and starts nothing, when the session cannot be stored. */
    startSession(active: ActiveTracking): Promise<void> {
        return this.storageMutex.runExclusive(async () => {
            this.queue.clear();
            await this.queue.save();
            await this.storedRecord.write({ ...this.record, active, lastEnd: null });
            this.updateRecord({ active, lastEnd: null });
            this.hasSaveFailure = false;
            this.changes.emit();
        });
    }

    updateRecord(changedFields: Partial<TrackingRecord>): void {
        this.record = { ...this.record, ...changedFields };
    }

    updateActive(changedFields: Partial<ActiveTracking>): void {
        const { active } = this.record;
        this.updateRecord({ active: active && { ...active, ...changedFields } });
    }

    updateSession(sessionId: string, changedFields: Partial<Session>): void {
        this.updateActive({
            sessions: this.record.active?.sessions.map((session) =>
                session.id === sessionId ? { ...session, ...changedFields } : session,
            ),
        });
    }

    /** Removes the session with its queued points, and with the number if it was the last one. */
    expireSession(sessionId: string): void {
        const { active, retainedSessions } = this.record;
        const session = this.findSession(sessionId);
        if (!active || !session) {
            return;
        }
        const { timeMs, offsetMs } = this.readClock();
        const atMs = Math.min(timeMs, getExpiryMs(session)) - offsetMs;
        const sessions = active.sessions.filter(({ id }) => id !== sessionId);
        this.queue.removePoints(this.listQueuedPoints(sessionId));
        if (active.isRetentionExtended && session.isRegistered) {
            const retainedSession = { id: sessionId, untilMs: atMs + EXTENDED_RETENTION_MS };
            this.updateRecord({ retainedSessions: [...retainedSessions, retainedSession] });
        }
        if (sessions.length > 0) {
            this.updateActive({ sessions });
        } else {
            this.updateRecord({ active: null, lastEnd: { status: 'expired', atMs } });
        }
    }

    /** Removes the number and the points, and marks every session for deletion on the server. */
    stopSessions(): void {
        const { active, retainedSessions, pendingDeletionIds } = this.record;
        // An unregistered session is included, because only the response may have been lost.
        const sessionIds = [...(active?.sessions ?? []), ...retainedSessions].map(({ id }) => id);
        this.queue.removePoints(this.queue.points);
        this.record = {
            active: null,
            lastEnd: { status: 'stopped', atMs: this.gateways.clock.getTimeMs() },
            retainedSessions: [],
            pendingDeletionIds: [...pendingDeletionIds, ...sessionIds],
        };
    }

    /** Never rejects: a failure sets `hasSaveFailure`, and the next call writes everything due. */
    async save(): Promise<void> {
        this.changes.emit();
        const hasSaveFailure = await this.storageMutex
            .runExclusive(() => this.writeChanges())
            .then(
                () => false,
                () => true,
            );
        if (hasSaveFailure !== this.hasSaveFailure) {
            this.hasSaveFailure = hasSaveFailure;
            this.changes.emit();
        }
    }

    /** A damaged record can still hold the number, and its points have no session to expire with. */
    private async removeDamagedRecord(): Promise<void> {
        if ((await this.gateways.keyValueStorage.getItem(TRACKING_FORMAT.key)) !== null) {
            this.queue.clear();
            await this.queue.save();
            await this.storedRecord.remove();
        }
    }

    /** The order ensures that a process killed between writes leaves no point without a session. */
    private async writeChanges(): Promise<void> {
        const { record } = this;
        if (record.active) {
            await this.storedRecord.write(record);
            await this.queue.save();
        } else {
            await this.queue.save();
            // On a full disk, only removal takes the number off the phone.
            await this.storedRecord.write(record).catch(() => this.storedRecord.remove());
        }
    }
}
