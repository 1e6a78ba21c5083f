import { runMigrations } from 'graphile-worker';
import type { DataSource } from 'typeorm';

import { workerLogger } from '../job/workerLogger';

/** An arbitrary key that every API process shares. */
const MIGRATION_LOCK_KEY = 7_301_001;

/** Applies the job queue's migrations and the API's. Processes that start together take turns. */
export async function migrateDatabase(dataSource: DataSource, databaseUrl: string): Promise<void> {
    await dataSource.transaction(async (lockHolder) => {
        await lockHolder.query('SELECT pg_advisory_xact_lock($1)', [MIGRATION_LOCK_KEY]);
        await runMigrations({ connectionString: databaseUrl, logger: workerLogger });
        await dataSource.runMigrations({ transaction: 'all' });
    });
}
