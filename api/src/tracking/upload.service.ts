import {
    Injectable,
    Logger,
    PayloadTooLargeException,
    type OnApplicationShutdown,
} from '@nestjs/common';
import {
    TRACKING_DURATION_MS,
    type TrackingPoint,
    type UploadPointsResponse,
} from '@waypost/common';
import { Pool } from 'pg';

import { ApiConfig } from '../../config/apiConfig';
import { CONNECT_TIMEOUT_MS } from '../database/databaseUrl';
import { Clock } from '../gateway/clock';
import type { UploadPointsDto } from './interfaces/tracking.dto';
import { EndedSessionException, UnknownSessionException } from './sessionExceptions';
import { hashSessionId } from './sessionId';
import { calculateClockOffsetMs } from './sessionTiming';
import { MAX_POINTS_PER_SESSION, UPLOAD_STATEMENT } from './uploadStatement';

const MAX_POINT_LEAD_MS = 60_000;

@Injectable()
export class UploadService implements OnApplicationShutdown {
    /**
     * Apart from TypeORM's pool, so that a rescuer's search never queues behind uploads, and
     * because TypeORM cannot prepare a statement.
     */
    private readonly pool: Pool;

    constructor(
        { server }: ApiConfig,
        private readonly clock: Clock,
    ) {
        this.pool = new Pool({
            connectionString: server.DATABASE_URL,
            max: server.DATABASE_POOL_SIZE,
            connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
        });
        this.pool.on('error', (error) => new Logger(UploadService.name).warn(error.message));
    }

    /** Resolves after the commit. An upload without points still records the contact. */
    async storePoints(sessionId: string, upload: UploadPointsDto): Promise<UploadPointsResponse> {
        const now = this.clock.getNow();
        const sentAtMs = upload.clientSentAt ? Date.parse(upload.clientSentAt) : null;
        // A point from the future would hide every later position.
        const maxT =
            sentAtMs === null ? now.getTime() + TRACKING_DURATION_MS : sentAtMs + MAX_POINT_LEAD_MS;
        const points: TrackingPoint[] = [];
        const rejectedIndexes: number[] = [];
        for (const [index, point] of upload.points.entries()) {
            if (point && point.t <= maxT) {
                points.push(point);
            } else {
                rejectedIndexes.push(index);
            }
        }
        const times = points.map(({ t }) => t);

        const { rows } = await this.pool.query<{ isActive: boolean; isFull: boolean }>({
            name: 'upload',
            text: UPLOAD_STATEMENT,
            values: [
                hashSessionId(sessionId),
                now.toISOString(),
                upload.batteryPercent,
                sentAtMs === null ? null : calculateClockOffsetMs(sentAtMs, now.getTime()),
                Math.max(0, ...times),
                times,
                points.map(({ lat }) => lat),
                points.map(({ lng }) => lng),
                points.map(({ accuracyM }) => accuracyM),
                points.map(({ altitudeM }) => altitudeM),
            ],
        });

        const [session] = rows;
        if (!session) {
            throw new UnknownSessionException();
        }
        if (!session.isActive) {
            throw new EndedSessionException();
        }
        if (session.isFull) {
            throw new PayloadTooLargeException(
                `The session has reached its limit of ${MAX_POINTS_PER_SESSION} points`,
            );
        }
        return {
            acceptedCount: points.length,
            ...(rejectedIndexes.length > 0 && { rejectedIndexes }),
        };
    }

    async onApplicationShutdown(): Promise<void> {
        await this.pool.end();
    }
}
