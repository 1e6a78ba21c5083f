import { Injectable } from '@nestjs/common';
import {
    TRACKING_DURATION_MS,
    type CreateSessionRequest,
    type CreateSessionResponse,
    type TripPlan,
} from '@waypost/common';
import { DataSource } from 'typeorm';

import { Clock } from '../gateway/clock';
import { EndedSessionException, UnknownSessionException } from './sessionExceptions';
import { generateSessionId, hashSessionId } from './sessionId';
import { calculateSessionTiming } from './sessionTiming';

/** Small enough that a purge holds its locks briefly. */
const PURGE_BATCH_SESSION_COUNT = 200;

/** A session's life cycle: registration, trip plan, Stop and deletion after expiry. */
@Injectable()
export class TrackingService {
    constructor(
        private readonly dataSource: DataSource,
        private readonly clock: Clock,
    ) {}

    /** Registering a known id again changes nothing, and cannot revive an ended session. */
    async createSession(request: CreateSessionRequest): Promise<CreateSessionResponse> {
        const now = this.clock.getNow();
        const id = request.id ?? generateSessionId();
        const timing = calculateSessionTiming(request, now.getTime());
        if (timing.expiresAt <= now) {
            throw new EndedSessionException();
        }
        await this.dataSource.query(
            `INSERT INTO tracking_session
                (id_hash, phone, started_at, expires_at, retained_until, clock_offset_ms, trip_plan)
            VALUES ($1, $2, $3, $4, $5, $6, $7)
            ON CONFLICT (id_hash) DO NOTHING`,
            [
                hashSessionId(id),
                request.phone,
                timing.startedAt,
                timing.expiresAt,
                timing.retainedUntil,
                timing.clockOffsetMs,
                request.tripPlan,
            ],
        );
        const { expiresAt } = await this.getActiveSession(id);
        return { id, expiresAt: expiresAt.toISOString() };
    }

    async updateTripPlan(sessionId: string, tripPlan: TripPlan): Promise<void> {
        const { key } = await this.getActiveSession(sessionId);
        await this.dataSource.query(
            'UPDATE tracking_session SET trip_plan = $2 WHERE key = $1 AND phone IS NOT NULL',
            [key, tripPlan],
        );
    }

    /**
     * Deletes the number and the points, and leaves a tombstone until expiry. An unknown id gets
     * one too, because its registration may still be in transit.
     */
    async stopSession(sessionId: string): Promise<void> {
        const latestExpiry = new Date(this.clock.getNow().getTime() + TRACKING_DURATION_MS);
        await this.dataSource.transaction(async (manager) => {
            const [{ key }] = await manager.query<[{ key: string }]>(
                `INSERT INTO tracking_session AS stored (id_hash, expires_at, retained_until)
                VALUES ($1, $2, $2)
                ON CONFLICT (id_hash) DO UPDATE SET
                    retained_until = stored.expires_at,
                    phone = DEFAULT, started_at = DEFAULT, trip_plan = DEFAULT,
                    last_upload_at = DEFAULT, battery_percent = DEFAULT, point_count = DEFAULT,
                    newest_t = DEFAULT, clock_offset_ms = DEFAULT
                RETURNING key`,
                [hashSessionId(sessionId), latestExpiry],
            );
            // A second statement, so that it sees the points of an upload that held the row lock.
            await manager.query('DELETE FROM tracking_point WHERE session_key = $1', [key]);
        });
    }

    /** Deletes the sessions and tombstones past their retention, with their points. */
    async purgeSessions(): Promise<void> {
        let deletedCount: number;
        do {
            [, deletedCount] = await this.dataSource.query<[unknown, number]>(
                `DELETE FROM tracking_session WHERE key = ANY (ARRAY(
                    SELECT key FROM tracking_session WHERE retained_until <= $1
                    LIMIT $2 FOR UPDATE SKIP LOCKED
                ))`,
                [this.clock.getNow(), PURGE_BATCH_SESSION_COUNT],
            );
        } while (deletedCount === PURGE_BATCH_SESSION_COUNT);
    }

    private async getActiveSession(sessionId: string): Promise<{ key: string; expiresAt: Date }> {
        const [session] = await this.dataSource.query<
            { key: string; expiresAt: Date; isActive: boolean }[]
        >(
            `SELECT key, expires_at AS "expiresAt", phone IS NOT NULL AND expires_at > $2 AS "isActive"
            FROM tracking_session WHERE id_hash = $1`,
            [hashSessionId(sessionId), this.clock.getNow()],
        );
        if (!session) {
            throw new UnknownSessionException();
        }
        if (!session.isActive) {
            throw new EndedSessionException();
        }
        return session;
    }
}
