import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateContent1799610000000 implements MigrationInterface {
    async up(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query(`
            CREATE TABLE content_collection (
                name text PRIMARY KEY,
                revision integer NOT NULL DEFAULT 0,
                updated_at timestamptz NOT NULL,
                attribution text,
                is_attribution_edited boolean NOT NULL DEFAULT false,
                has_sample_values boolean NOT NULL DEFAULT false
            );

            CREATE TABLE content_item (
                collection text NOT NULL REFERENCES content_collection,
                id text NOT NULL,
                position integer NOT NULL,
                item json NOT NULL,
                search_text text NOT NULL,
                source text NOT NULL,
                version integer NOT NULL,
                is_removed boolean NOT NULL,
                editor_action text,
                edited_by text,
                updated_at timestamptz NOT NULL,
                PRIMARY KEY (collection, id)
            );

            CREATE TABLE photo (
                id text PRIMARY KEY,
                jpeg bytea NOT NULL,
                uploaded_at timestamptz NOT NULL
            );
        `);
    }

    async down(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query('DROP TABLE photo, content_item, content_collection');
    }
}
