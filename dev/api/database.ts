import { randomBytes } from 'node:crypto';

import { createConnectionError, getDatabaseUrl } from '@waypost/api/database/databaseUrl';
import { Client, escapeIdentifier } from 'pg';

const UNKNOWN_DATABASE_CODE = '3D000';

export interface TemporaryDatabase {
    url: string;
    drop(): Promise<void>;
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
    const url = new URL(databaseUrl);
    url.pathname = databaseName;
    return url.href;
}

/** Runs one statement on a connection of its own and returns the rows. */
export async function queryDatabase<Row extends object>(
    databaseUrl: string,
    statement: string,
    parameters?: unknown[],
): Promise<Row[]> {
    const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
    await client.connect().catch((error: unknown) => {
        throw createConnectionError(databaseUrl, error);
    });
    try {
        return (await client.query<Row>(statement, parameters)).rows;
    } finally {
        await client.end();
    }
}

async function createDatabase(databaseUrl: string): Promise<void> {
    const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
    await queryDatabase(
        replaceDatabaseName(databaseUrl, 'postgres'),
        `CREATE DATABASE ${escapeIdentifier(databaseName)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
    try {
        await queryDatabase(databaseUrl, 'SELECT 1');
    } catch (error) {
        if ((error as { cause?: { code?: string } }).cause?.code !== UNKNOWN_DATABASE_CODE) {
            throw error;
        }
        await createDatabase(databaseUrl);
    }
}

/** Creates an empty database with a random name on the server of `DATABASE_URL`. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
    const databaseName = `waypost_temporary_${randomBytes(6).toString('hex')}`;
    const url = replaceDatabaseName(getDatabaseUrl(), databaseName);
    await createDatabase(url);
    return {
        url,
        drop: async () => {
            // Without FORCE, which needs the right to end an autovacuum worker.
            await queryDatabase(
                replaceDatabaseName(url, 'postgres'),
                `DROP DATABASE ${databaseName}`,
            );
        },
    };
}
