/** A 24 h session at one point every 30 s has 2,880. */
export const MAX_POINTS_PER_SESSION = 20_000;

/**
 * Stores one upload. The row lock orders it against a concurrent Stop.
 *
 * $1 id hash, $2 now, $3 battery percent, $4 clock offset, $5 the upload's newest `t`,
 * $6 to $10 the points' `t`, `lat`, `lng`, `accuracyM` and `altitudeM`.
 */
export const UPLOAD_STATEMENT = `
    WITH session AS (
        SELECT key,
            phone IS NOT NULL AND expires_at > $2 AS is_active,
            point_count >= ${MAX_POINTS_PER_SESSION} AS is_full,
            CASE WHEN $5::bigint > newest_t
                THEN coalesce($4, clock_offset_ms) ELSE clock_offset_ms END AS clock_offset_ms
        FROM tracking_session WHERE id_hash = $1 FOR NO KEY UPDATE
    ), inserted AS (
        INSERT INTO tracking_point
            (session_key, clock_offset_ms, t, lat, lng, accuracy_m, altitude_m)
        SELECT session.key, session.clock_offset_ms, point.*
        FROM session,
            unnest($6::bigint[], $7::float8[], $8::float8[], $9::float8[], $10::float8[]) AS point
        WHERE is_active AND NOT is_full
        ON CONFLICT DO NOTHING
        RETURNING 1
    ), updated AS (
        UPDATE tracking_session SET
            last_upload_at = $2,
            battery_percent = coalesce($3, battery_percent),
            clock_offset_ms = (SELECT clock_offset_ms FROM session),
            newest_t = greatest(newest_t, $5::bigint),
            point_count = point_count + (SELECT count(*) FROM inserted)
        WHERE key = (SELECT key FROM session WHERE is_active AND NOT is_full)
    )
    SELECT is_active AS "isActive", is_full AS "isFull" FROM session`;
