import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateStaff1799600000000 implements MigrationInterface {
    async up(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query(`
            CREATE TABLE staff_account (
                id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
                email text NOT NULL UNIQUE,
                role text NOT NULL,
                password_hash text NOT NULL,
                encrypted_totp_secret bytea NOT NULL,
                last_totp_step bigint NOT NULL DEFAULT 0,
                is_disabled boolean NOT NULL DEFAULT false,
                created_at timestamptz NOT NULL,
                last_login_at timestamptz
            );

            CREATE TABLE staff_session (
                id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
                account_id uuid NOT NULL REFERENCES staff_account ON DELETE CASCADE,
                expires_at timestamptz NOT NULL
            );
            CREATE INDEX ON staff_session (account_id);

            CREATE TABLE login_throttle (
                key_hash bytea PRIMARY KEY,
                attempt_count integer NOT NULL,
                window_ends_at timestamptz NOT NULL
            );

            CREATE TABLE audit_entry (
                id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
                occurred_at timestamptz NOT NULL,
                actor_email text,
                action text NOT NULL,
                target text,
                phone_hash bytea,
                details jsonb NOT NULL
            );
            CREATE INDEX ON audit_entry (occurred_at);
            CREATE INDEX ON audit_entry (phone_hash) WHERE phone_hash IS NOT NULL;
        `);
    }

    async down(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query(
            'DROP TABLE audit_entry, login_throttle, staff_session, staff_account',
        );
    }
}
