import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateTracking1799600000001 implements MigrationInterface {
    async up(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query(`
            -- The free space in each page lets an upload update its row without touching an index.
            CREATE TABLE tracking_session (
                key bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
                id_hash bytea NOT NULL UNIQUE,
                expires_at timestamptz NOT NULL,
                retained_until timestamptz NOT NULL,
                -- A stopped session is a tombstone: the columns below hold their defaults.
                phone text,
                started_at timestamptz,
                trip_plan jsonb,
                last_upload_at timestamptz,
                battery_percent double precision,
                point_count integer NOT NULL DEFAULT 0,
                newest_t bigint NOT NULL DEFAULT 0,
                -- The server's clock minus the phone's, measured when newest_t arrived.
                clock_offset_ms bigint NOT NULL DEFAULT 0
            ) WITH (fillfactor = 80);
            CREATE INDEX ON tracking_session (phone);
            CREATE INDEX ON tracking_session (retained_until);

            CREATE TABLE tracking_point (
                session_key bigint NOT NULL REFERENCES tracking_session ON DELETE CASCADE,
                t bigint NOT NULL,
                lat double precision NOT NULL,
                lng double precision NOT NULL,
                accuracy_m double precision,
                altitude_m double precision,
                -- The session's offset when the point arrived. A later clock step leaves it as it is.
                clock_offset_ms bigint NOT NULL DEFAULT 0,
                PRIMARY KEY (session_key, t)
            );

            -- Planner statistics would keep sample values after their rows are deleted.
            ALTER TABLE tracking_session ALTER phone SET STATISTICS 0,
                ALTER trip_plan SET STATISTICS 0;
            ALTER TABLE tracking_point ALTER lat SET STATISTICS 0, ALTER lng SET STATISTICS 0;
        `);
    }

    async down(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query('DROP TABLE tracking_point, tracking_session');
    }
}
