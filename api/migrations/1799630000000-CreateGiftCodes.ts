import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateGiftCodes1799630000000 implements MigrationInterface {
    async up(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query(`
            CREATE TABLE gift_code (
                code text PRIMARY KEY,
                card_id_hash bytea NOT NULL UNIQUE,
                issued_at timestamptz NOT NULL,
                redeemed_at timestamptz,
                clerk_email text,
                CHECK ((redeemed_at IS NULL) = (clerk_email IS NULL))
            )
        `);
    }

    async down(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query('DROP TABLE gift_code');
    }
}
