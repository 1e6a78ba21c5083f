import { DataSource, type EntityManager } from 'typeorm';

import { createTemporaryDatabase, type TemporaryDatabase } from '../../../dev/api/database';
import { waitUntil } from '../../../dev/api/waitUntil';
import { TestApi } from '../../../test/support/testApi';
import { JobService } from '../job/job.service';
import { ChangeNotifier } from './changeNotifier';

const firstApi = new TestApi();
const secondApi = new TestApi();
let database: TemporaryDatabase;

beforeAll(async () => {
    database = await createTemporaryDatabase();
    await Promise.all([firstApi, secondApi].map((api) => api.start({ databaseUrl: database.url })));
});

afterAll(async () => {
    await Promise.all([firstApi.stop(), secondApi.stop()]);
    await database.drop();
});

function runTransaction(callback: (manager: EntityManager) => Promise<void>) {
    return firstApi.application.get(DataSource).transaction(callback);
}

function subscribe(api: TestApi, topic: string) {
    const listener = jest.fn();
    api.application.get(ChangeNotifier).subscribe(topic, listener);
    return listener;
}

function publish(topic: string, manager?: EntityManager) {
    return firstApi.application.get(ChangeNotifier).publish(topic, manager);
}

it('applies each migration once when two processes start together', async () => {
    const appliedMigrations = await firstApi.query('SELECT name FROM migrations');

    expect(appliedMigrations).toHaveLength(firstApi.application.get(DataSource).migrations.length);
});

it("accepts one process's login on another", async () => {
    const editor = await firstApi.logIn('editor');
    const cookie = editor.jar.getCookies({
        domain: '127.0.0.1',
        path: '/',
        secure: false,
        script: false,
    });

    const response = await secondApi
        .request()
        .get('/staff/me')
        .set('cookie', cookie.toValueString());

    expect(response.status).toBe(200);
});

describe('ChangeNotifier', () => {
    it("calls only the topic's listeners in another process", async () => {
        const [listener, otherListener] = [subscribe(secondApi, 'a'), subscribe(secondApi, 'b')];

        await publish('a');
        await waitUntil(() => listener.mock.calls.length > 0);

        expect(otherListener).not.toHaveBeenCalled();
    });

    it('calls its own listeners at the commit, and not before', async () => {
        const listener = subscribe(firstApi, 'commit');

        await runTransaction(async (manager) => {
            await publish('commit', manager);
            expect(listener).not.toHaveBeenCalled();
        });

        expect(listener).toHaveBeenCalled();
    });

    it('calls every listener after it reconnects', async () => {
        const listener = subscribe(secondApi, 'reconnect');

        await firstApi.query(
            `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
            WHERE datname = current_database() AND application_name = 'waypost_change'`,
        );
        await waitUntil(() => listener.mock.calls.length > 0);

        expect(listener).toHaveBeenCalledTimes(1);
    });
});

it('discards a job with its rolled-back transaction', async () => {
    const transaction = runTransaction(async (manager) => {
        await firstApi.application.get(JobService).addJob('discarded', {}, {}, manager);
        throw new Error('rollback');
    });
    await expect(transaction).rejects.toThrow('rollback');

    expect(
        await firstApi.query(
            "SELECT FROM graphile_worker.jobs WHERE task_identifier = 'discarded'",
        ),
    ).toEqual([]);
});
