import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';

import { PURGE_TRACKING_TASK } from '@waypost/api/tracking/tracking.module';

import { queryDatabase } from '../api/database';
import { ProductionApi } from '../api/productionApi';
import { waitUntil } from '../api/waitUntil';
import { PostgresCluster } from './postgresCluster';
import { UploadGenerator } from './uploadGenerator';

/** Long enough that every idle worker fails to poll for jobs more than 10 times. */
const OUTAGE_MS = 30_000;
const RECOVERY_TIMEOUT_MS = 90_000;
const POINTS_PER_PHASE = 5000;
/** Success, a failed connection, and the answer while the database is down. */
const EXPECTED_STATUSES = [0, 200, 201, 503];

async function waitForUploads(generator: UploadGenerator): Promise<void> {
    const targetCount = generator.acknowledgedPoints.length + POINTS_PER_PHASE;
    await waitUntil(() => generator.acknowledgedPoints.length >= targetCount);
}

async function waitForBackgroundRecovery(databaseUrl: string, apiCount: number): Promise<void> {
    const countRows = async (source: string): Promise<number> =>
        (await queryDatabase(databaseUrl, `SELECT FROM ${source}`)).length;

    await waitUntil(
        async () =>
            (await countRows("pg_stat_activity WHERE application_name = 'waypost_change'")) ===
            apiCount,
    );
    await queryDatabase(databaseUrl, "SELECT graphile_worker.add_job($1, job_key => 'probe')", [
        PURGE_TRACKING_TASK,
    ]);
    await waitUntil(
        async () => (await countRows("graphile_worker.jobs WHERE key = 'probe'")) === 0,
        RECOVERY_TIMEOUT_MS,
    );
}

async function assertStoredOnce(databaseUrl: string, acknowledgedPoints: string[]): Promise<void> {
    const rows = await queryDatabase<{ point: string }>(
        databaseUrl,
        `SELECT phone || ' ' || t AS point
        FROM tracking_point JOIN tracking_session ON key = session_key`,
    );
    const storedPoints = new Set(rows.map(({ point }) => point));
    assert.equal(rows.length - storedPoints.size, 0, 'duplicate point count must be 0');
    const lostPoints = acknowledgedPoints.filter((point) => !storedPoints.has(point));
    assert.equal(lostPoints.length, 0, `lost point count must be 0, received ${lostPoints.length}`);
}

/**
 * Under upload load: kills one of two API processes and starts it again, as a supervisor would;
 * crashes and restarts PostgreSQL; then shuts one process down gracefully.
 */
export async function runFault(): Promise<string> {
    const cluster = await PostgresCluster.create();
    const firstApi = await ProductionApi.create(cluster.databaseUrl);
    const apis = [firstApi, await ProductionApi.create(cluster.databaseUrl)];
    const generator = new UploadGenerator(apis);
    try {
        await cluster.start();
        await Promise.all(apis.map((api) => api.start()));
        generator.start();
        await waitForUploads(generator);

        await firstApi.stop('SIGKILL');
        await waitForUploads(generator);
        await firstApi.start();
        await waitForUploads(generator);

        await cluster.crash();
        await sleep(OUTAGE_MS);
        assert.equal(await firstApi.isReady(), false, '/ready must fail without the database');
        await cluster.start();
        await Promise.all(apis.map((api) => waitUntil(() => api.isReady())));
        await waitForUploads(generator);
        await waitForBackgroundRecovery(cluster.databaseUrl, apis.length);

        assert.equal(await firstApi.stop('SIGTERM'), 0, 'exit code after SIGTERM must be 0');
        await waitForUploads(generator);
        await generator.stop();

        await assertStoredOnce(cluster.databaseUrl, generator.acknowledgedPoints);
        assert.deepEqual(
            [...new Set(generator.statuses)].filter(
                (status) => !EXPECTED_STATUSES.includes(status),
            ),
            [],
        );
        const failureCount = generator.statuses.filter((status) =>
            [0, 503].includes(status),
        ).length;
        return (
            `${generator.acknowledgedPoints.length} acknowledged points stored once; ` +
            `${failureCount} failed requests retried`
        );
    } finally {
        await generator.stop();
        await Promise.all(apis.map((api) => api.dispose()));
        await cluster.dispose();
    }
}
