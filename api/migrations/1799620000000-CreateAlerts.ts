import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateAlerts1799620000000 implements MigrationInterface {
    async up(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query(`
            CREATE TABLE alert (
                id text PRIMARY KEY,
                content jsonb NOT NULL,
                version integer NOT NULL,
                issued_at timestamptz NOT NULL,
                withdrawn_at timestamptz,
                ends_at timestamptz,
                created_at timestamptz NOT NULL,
                updated_at timestamptz NOT NULL,
                feed_name text,
                feed_alert jsonb,
                edit_status text,
                is_sample boolean NOT NULL
            );
            CREATE INDEX ON alert (updated_at);
            CREATE INDEX ON alert (ends_at);
            CREATE INDEX ON alert (feed_name) WHERE feed_alert IS NOT NULL;

            CREATE TABLE imported_alert_feed (name text PRIMARY KEY);

            CREATE TABLE feed_state (
                name text PRIMARY KEY,
                locked_until timestamptz,
                last_attempt_at timestamptz,
                last_success_at timestamptz,
                item_count integer,
                consecutive_failure_count integer NOT NULL DEFAULT 0,
                last_error text
            );

            CREATE TABLE weather_report (
                id boolean PRIMARY KEY DEFAULT true CHECK (id),
                report jsonb NOT NULL,
                revision integer NOT NULL,
                updated_at timestamptz NOT NULL
            );
            INSERT INTO weather_report (report, revision, updated_at) VALUES ('{}', 0, now());

            CREATE TABLE push_device (
                id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
                token text NOT NULL,
                token_hash bytea NOT NULL UNIQUE,
                platform text NOT NULL,
                apns_environment text NOT NULL,
                language text NOT NULL,
                topics text[] NOT NULL CHECK ('emergency' = ANY (topics))
            );

            CREATE TABLE push_fan_out (
                id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
                alert_id text NOT NULL REFERENCES alert ON DELETE CASCADE,
                version integer NOT NULL,
                queued_at timestamptz NOT NULL,
                recipient_count integer NOT NULL DEFAULT 0,
                sent_count integer NOT NULL DEFAULT 0,
                failed_count integer NOT NULL DEFAULT 0,
                unregistered_count integer NOT NULL DEFAULT 0,
                cancelled_count integer NOT NULL DEFAULT 0,
                UNIQUE (alert_id, version)
            );

            CREATE TABLE push_batch (
                id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
                fan_out_id uuid NOT NULL REFERENCES push_fan_out ON DELETE CASCADE,
                platform text NOT NULL,
                priority integer NOT NULL,
                device_ids bigint[] NOT NULL,
                attempt_count integer NOT NULL DEFAULT 0,
                run_at timestamptz NOT NULL
            );
            CREATE INDEX ON push_batch (platform, priority, id);
        `);
    }

    async down(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query(`
            DROP TABLE push_batch, push_fan_out, push_device, weather_report, feed_state,
                imported_alert_feed, alert
        `);
    }
}
