import { Injectable } from '@nestjs/common';
import type {
    RescueSearchRequest,
    RescueSearchResponse,
    RescueSession,
    StaffAccount,
    TrackingPoint,
    TripPlan,
} from '@waypost/common';
import { DataSource } from 'typeorm';

import { AuditService } from '../audit/audit.service';
import { maskPhone, maskPhonesInText, PHONE_KEY_PURPOSE } from '../audit/auditedPhone';
import { Clock } from '../gateway/clock';
import { KeyService } from '../key/key.service';

/** Anyone can register sessions for a number. They share this many points, newest first. */
const MAX_POINTS_PER_SEARCH = 100_000;
const MAX_ISO_TIME_MS = Date.parse('9999-12-31T00:00:00Z');

/**
 * The sessions of number $1, which share $3 points equally. The newest position comes first: after
 * a renewal, the earlier session can have the later upload. The points are one JSON value, which
 * spares the busy event loop one parsed row for each.
 */
const SESSIONS_STATEMENT = `
    WITH session AS (
        -- phone has no statistics. Without the array, the planner expects hundreds of sessions and
        -- JIT-compiles the statement, which takes longer than running it.
        SELECT * FROM tracking_session WHERE key = ANY (ARRAY(
            SELECT key FROM tracking_session WHERE phone = $1 AND retained_until > $2
        ))
    )
    SELECT left(encode(sha256(id_hash), 'hex'), 12) AS reference,
        started_at AS "startedAt", expires_at AS "expiresAt", retained_until AS "retainedUntil",
        last_upload_at AS "lastUploadAt", battery_percent AS "batteryPercent",
        trip_plan AS "tripPlan", clock_offset_ms::float8 AS "clockOffsetMs",
        (
            SELECT coalesce(json_agg(
                json_build_array(lat, lng, t, accuracy_m, altitude_m, point.clock_offset_ms)
                ORDER BY t
            ), '[]')
            FROM (
                SELECT * FROM tracking_point WHERE session_key = session.key ORDER BY t DESC
                LIMIT (SELECT ceil($3::float8 / count(*)) FROM session)
            ) AS point
        ) AS points
    FROM session
    ORDER BY nullif(newest_t, 0) + clock_offset_ms DESC NULLS LAST,
        coalesce(last_upload_at, started_at) DESC, key DESC`;

type PointRow = [
    lat: number,
    lng: number,
    t: number,
    accuracyM: number | null,
    altitudeM: number | null,
    clockOffsetMs: number,
];

interface SessionRow {
    reference: string;
    startedAt: Date;
    expiresAt: Date;
    retainedUntil: Date;
    lastUploadAt: Date | null;
    batteryPercent: number | null;
    tripPlan: TripPlan | null;
    clockOffsetMs: number;
    points: PointRow[];
}

/** Clamped, so that one session's absurd times cannot make the whole response invalid. */
function toServerTimeMs(phoneTimeMs: number, clockOffsetMs: number): number {
    return Math.min(Math.max(phoneTimeMs + clockOffsetMs, 0), MAX_ISO_TIME_MS);
}

function correctTripPlan(tripPlan: TripPlan | null, clockOffsetMs: number): TripPlan | null {
    if (!tripPlan?.plannedReturnAt) {
        return tripPlan;
    }
    const returnMs = toServerTimeMs(Date.parse(tripPlan.plannedReturnAt), clockOffsetMs);
    return { ...tripPlan, plannedReturnAt: new Date(returnMs).toISOString() };
}

/**
 * `rows` are in the order of recording, and the corrected times keep it. The offset alone would
 * backdate a point that was still queued when the phone's clock stepped forward.
 */
function toTrackingPoints(rows: PointRow[]): TrackingPoint[] {
    const points: TrackingPoint[] = [];
    for (const [lat, lng, t, accuracyM, altitudeM, clockOffsetMs] of rows) {
        const minTimeMs = (points.at(-1)?.t ?? -1) + 1;
        points.push({
            lat,
            lng,
            t: Math.max(toServerTimeMs(t, clockOffsetMs), minTimeMs),
            accuracyM: accuracyM ?? undefined,
            altitudeM: altitudeM ?? undefined,
        });
    }
    return points;
}

function toRescueSession(row: SessionRow, now: Date): RescueSession {
    return {
        reference: row.reference,
        state: row.expiresAt > now ? 'active' : 'expired',
        startedAt: row.startedAt.toISOString(),
        expiresAt: row.expiresAt.toISOString(),
        retainedUntil: row.retainedUntil.toISOString(),
        lastUploadAt: row.lastUploadAt?.toISOString() ?? null,
        batteryPercent: row.batteryPercent,
        tripPlan: correctTripPlan(row.tripPlan, row.clockOffsetMs),
        points: toTrackingPoints(row.points),
    };
}

@Injectable()
export class RescueService {
    constructor(
        private readonly dataSource: DataSource,
        private readonly auditService: AuditService,
        private readonly keyService: KeyService,
        private readonly clock: Clock,
    ) {}

    /**
     * Nothing is returned until the audit entry commits. It omits the result, because an
     * administrator must not learn whether a number is tracked.
     */
    async searchSessions(
        rescuer: StaffAccount,
        { phone, reason, isRefresh }: RescueSearchRequest,
    ): Promise<RescueSearchResponse> {
        const auditing = this.auditService.recordEvent({
            actor: rescuer,
            action: isRefresh ? 'rescue.refresh' : 'rescue.search',
            target: maskPhone(phone),
            phoneHash: this.keyService.hashValue(PHONE_KEY_PURPOSE, phone),
            details: { reason: maskPhonesInText(reason, phone) },
        });
        const now = this.clock.getNow();
        const [rows] = await Promise.all([
            this.dataSource.query<SessionRow[]>(SESSIONS_STATEMENT, [
                phone,
                now,
                MAX_POINTS_PER_SEARCH,
            ]),
            auditing,
        ]);
        return {
            searchedAt: now.toISOString(),
            sessions: rows.map((row) => toRescueSession(row, now)),
        };
    }
}
