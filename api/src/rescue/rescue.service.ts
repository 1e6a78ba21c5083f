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

/** The newest position first: after a renewal, the earlier session can have the later upload. */
const SESSIONS_STATEMENT = `
    SELECT key, left(encode(sha256(id_hash), 'hex'), 12) AS reference,
        started_at AS "startedAt", expires_at AS "expiresAt", retained_until AS "retainedUntil",
        last_upload_at AS "lastUploadAt", battery_percent AS "batteryPercent",
        trip_plan AS "tripPlan", clock_offset_ms::float8 AS "clockOffsetMs"
    FROM tracking_session WHERE phone = $1 AND retained_until > $2
    ORDER BY nullif(newest_t, 0) + clock_offset_ms DESC NULLS LAST,
        coalesce(last_upload_at, started_at) DESC, key DESC`;

/** The newest $2 points of each session in $1. */
const POINTS_STATEMENT = `
    SELECT key, lat, lng, t::float8, accuracy_m AS "accuracyM", altitude_m AS "altitudeM",
        clock_offset_ms::float8 AS "clockOffsetMs"
    FROM unnest($1::bigint[]) AS key, LATERAL (
        SELECT * FROM tracking_point WHERE session_key = key ORDER BY t DESC LIMIT $2
    ) AS point
    ORDER BY point.t`;

interface PointRow {
    key: string;
    lat: number;
    lng: number;
    t: number;
    accuracyM: number | null;
    altitudeM: number | null;
    clockOffsetMs: number;
}

interface SessionRow {
    key: string;
    reference: string;
    startedAt: Date;
    expiresAt: Date;
    retainedUntil: Date;
    lastUploadAt: Date | null;
    batteryPercent: number | null;
    tripPlan: TripPlan | null;
    clockOffsetMs: number;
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
    for (const row of rows) {
        const minTimeMs = (points.at(-1)?.t ?? -1) + 1;
        points.push({
            lat: row.lat,
            lng: row.lng,
            t: Math.max(toServerTimeMs(row.t, row.clockOffsetMs), minTimeMs),
            accuracyM: row.accuracyM ?? undefined,
            altitudeM: row.altitudeM ?? undefined,
        });
    }
    return points;
}

function toRescueSession(row: SessionRow, points: PointRow[], now: Date): RescueSession {
    return {
        reference: row.reference,
        state: row.expiresAt > now ? 'active' : 'expired',
        startedAt: row.startedAt.toISOString(),
        expiresAt: row.expiresAt.toISOString(),
        retainedUntil: row.retainedUntil.toISOString(),
        lastUploadAt: row.lastUploadAt?.toISOString() ?? null,
        batteryPercent: row.batteryPercent,
        tripPlan: correctTripPlan(row.tripPlan, row.clockOffsetMs),
        points: toTrackingPoints(points),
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
     * The audit entry commits before anything is read. It omits the result, because an
     * administrator must not learn whether a number is tracked.
     */
    async searchSessions(
        rescuer: StaffAccount,
        { phone, reason, isRefresh }: RescueSearchRequest,
    ): Promise<RescueSearchResponse> {
        await this.auditService.recordEvent({
            actor: rescuer,
            action: isRefresh ? 'rescue.refresh' : 'rescue.search',
            target: maskPhone(phone),
            phoneHash: this.keyService.hashValue(PHONE_KEY_PURPOSE, phone),
            details: { reason: maskPhonesInText(reason, phone) },
        });
        const now = this.clock.getNow();
        const rows = await this.dataSource.query<SessionRow[]>(SESSIONS_STATEMENT, [phone, now]);
        const pointsByKey = await this.findPoints(rows.map(({ key }) => key));
        return {
            searchedAt: now.toISOString(),
            sessions: rows.map((row) => toRescueSession(row, pointsByKey.get(row.key) ?? [], now)),
        };
    }

    private async findPoints(sessionKeys: string[]): Promise<Map<string, PointRow[]>> {
        const pointsByKey = new Map(sessionKeys.map((key) => [key, [] as PointRow[]]));
        const points = await this.dataSource.query<PointRow[]>(POINTS_STATEMENT, [
            sessionKeys,
            Math.ceil(MAX_POINTS_PER_SEARCH / Math.max(sessionKeys.length, 1)),
        ]);
        points.forEach((point) => pointsByKey.get(point.key)?.push(point));
        return pointsByKey;
    }
}
