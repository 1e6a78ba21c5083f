import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateEventCounts1799630000001 implements MigrationInterface {
    async up(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query(`
            CREATE TABLE event_count (
                day date,
                app_version text,
                platform text,
                name text,
                count bigint NOT NULL,
                PRIMARY KEY (day, app_version, platform, name)
            )
        `);
    }

    async down(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query('DROP TABLE event_count');
    }
}
