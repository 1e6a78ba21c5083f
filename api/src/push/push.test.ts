import type { RegisterDeviceRequest } from '@waypost/common';
import { DataSource } from 'typeorm';

import { waitUntil } from '../../../dev/api/waitUntil';
import { createLocalSenders } from '../../../dev/push/createLocalSenders';
import { FakePushServer, type PushReply } from '../../../dev/push/fakePushServer';
import { insertDevices } from '../../../dev/push/insertDevices';
import {
    AlertEditor,
    createAlertDraft,
    EMERGENCY_FIELDS,
    resetAlerts,
} from '../../../test/fixtures/alertDrafts';
import { TestApi } from '../../../test/support/testApi';
import { AlertSyncService } from '../alert/alertSync.service';
import { PUSH_BATCH_SIZE } from './pushQueue.service';
import { PushSenders } from './pushSenders';
import { PushWorkerService } from './pushWorker.service';
import { MAX_ATTEMPT_COUNT } from './retryPolicy';

const server = new FakePushServer();
const api = new TestApi();
let editor: AlertEditor;
let received: { token: string; title: string; collapseId: string }[];
let getReply: (token: string) => PushReply | Promise<PushReply>;

beforeAll(async () => {
    await server.start();
    server.handleRequest = ({ token, headers, body }) => {
        const { aps, message } = JSON.parse(body);
        const title = aps?.alert.title ?? message.data.title;
        received.push({
            token,
            title,
            collapseId: headers['apns-collapse-id'] ?? message.data.tag,
        });
        return getReply(token);
    };
    await api.start({
        environment: { WORKER_CONCURRENCY: '4' },
        gatewayOverrides: [{ provide: PushSenders, useValue: createLocalSenders(server.origin) }],
    });
    // From here the clock stands still, ahead of PostgreSQL's, so only `advanceClock` starts a retry.
    api.clock.advance(60 * 60 * 1000);
});
beforeEach(async () => {
    await api.waitForJobs();
    await resetAlerts(api);
    editor = new AlertEditor(await api.logIn('editor'));
    received = [];
    getReply = () => ({ status: 200 });
});
afterAll(async () => {
    await api.stop();
    await server.stop();
});

async function registerDevice(overrides: Partial<RegisterDeviceRequest> = {}) {
    const request = { token: 'a', platform: 'ios', language: 'en', topics: ['travel'] };
    await api
        .request()
        .put('/devices')
        .send({ ...request, ...overrides })
        .expect(204);
}

async function listReceivedTitles() {
    await api.waitForJobs();
    return received.map(({ title }) => title);
}

async function advanceClock(durationMs: number) {
    await api.waitForJobs();
    api.clock.advance(durationMs);
    const { manager } = api.application.get(DataSource);
    await api.application.get(PushWorkerService).requestDelivery(manager);
    await api.waitForJobs();
}

async function getLatestDelivery(alertId: string) {
    await api.waitForJobs();
    return (await editor.getAlert(alertId)).deliveries[0];
}

describe('recipients', () => {
    it('notifies each subscribed device in its language', async () => {
        await registerDevice({ token: 'a', platform: 'ios', language: 'en' });
        await registerDevice({ token: 'b', platform: 'android', language: 'zh-Hant' });
        await registerDevice({ token: 'c', topics: ['weather'] });

        await editor.publish();

        expect((await listReceivedTitles()).sort()).toEqual([
            'Amber travel alert: Nepal',
            '黃色外遊警示：尼泊爾',
        ]);
    });

    it('sends an emergency to a device that chose no topic', async () => {
        await registerDevice({ topics: [] });

        await editor.publish(EMERGENCY_FIELDS);

        expect(await listReceivedTitles()).toEqual(['Emergency: Hill fire']);
    });

    it('notifies again from amber to red', async () => {
        await registerDevice();
        const alert = await editor.publish();
        await api.waitForJobs();

        await editor.update(alert, { level: 'red' });

        expect(await listReceivedTitles()).toEqual([
            'Amber travel alert: Nepal',
            'Red travel alert: Nepal',
        ]);
    });

    it('does not notify of a spelling fix', async () => {
        await registerDevice();
        const alert = await editor.publish();
        await api.waitForJobs();

        await editor.update(alert, { body: { en: 'Take care' } });

        expect(await listReceivedTitles()).toEqual(['Amber travel alert: Nepal']);
    });

    it('does not notify of a withdrawal', async () => {
        await registerDevice();
        const alert = await editor.publish();
        await api.waitForJobs();

        await editor.withdraw(alert);

        expect(await listReceivedTitles()).toEqual(['Amber travel alert: Nepal']);
    });

    it("queues nothing when the alert's transaction rolls back", async () => {
        await registerDevice();
        const alertSync = api.application.get(AlertSyncService);

        const transaction = api.application.get(DataSource).transaction(async (manager) => {
            await alertSync.applyFeed(manager, 'travel-alerts', []);
            const feedAlert = { ...createAlertDraft(), id: 'new', issuedAt: null };
            await alertSync.applyFeed(manager, 'travel-alerts', [feedAlert]);
            throw new Error('rollback');
        });

        await expect(transaction).rejects.toThrow('rollback');
        expect(await listReceivedTitles()).toEqual([]);
    });
});

describe('outcomes', () => {
    beforeEach(async () => {
        const statuses: Record<string, number> = { sent: 200, gone: 410, bad: 400, busy: 503 };
        getReply = (token) => ({ status: statuses[token] ?? 500 });
        for (const token of Object.keys(statuses)) {
            await registerDevice({ token });
        }
    });

    it('counts each outcome', async () => {
        const { id } = await editor.publish();

        expect(await getLatestDelivery(id)).toMatchObject({
            recipientCount: 4,
            sentCount: 1,
            unregisteredCount: 1,
            failedCount: 1,
            pendingCount: 1,
        });
    });

    it('removes only the unregistered token', async () => {
        await editor.publish();
        await api.waitForJobs();

        const devices = await api.query('SELECT token FROM push_device ORDER BY token');
        expect(devices.map(({ token }) => token)).toEqual(['bad', 'busy', 'sent']);
    });

    it('retries only the device that can succeed, a limited number of times', async () => {
        const { id } = await editor.publish();

        for (let index = 0; index < MAX_ATTEMPT_COUNT + 1; index += 1) {
            await advanceClock(15 * 60_000);
        }

        expect(received).toHaveLength(3 + MAX_ATTEMPT_COUNT);
        expect(await getLatestDelivery(id)).toMatchObject({ failedCount: 2, pendingCount: 0 });
    });
});

describe('after 429 with Retry-After: 120', () => {
    async function publishAndThrottle() {
        await registerDevice();
        getReply = () => ({ status: 429, headers: { 'retry-after': '120' } });
        const alert = await editor.publish();
        await api.waitForJobs();
        getReply = () => ({ status: 200 });
        return alert;
    }

    it('does not retry earlier', async () => {
        await publishAndThrottle();

        await advanceClock(119_000);

        expect(received).toHaveLength(1);
    });

    it('schedules a job for the retry', async () => {
        await publishAndThrottle();

        const [job] = await api.query<{ run_at: Date }>(
            "SELECT run_at FROM graphile_worker.jobs WHERE key = 'deliver_push_ios'",
        );

        // The first attempt adds at most 500 ms of jitter.
        const delayMs = Number(job?.run_at) - api.clock.getNow().getTime();
        expect(Math.floor(delayMs / 1000)).toBe(120);
    });

    it('retries with the same collapse id, so the phone shows one notification', async () => {
        await publishAndThrottle();

        await advanceClock(121_000);

        expect(received).toEqual([received[0], received[0]]);
    });

    it('retries to the new token of a device that rotated it', async () => {
        await publishAndThrottle();
        await registerDevice({ token: 'b', previousToken: 'a' });

        await advanceClock(121_000);

        expect(received.map(({ token }) => token)).toEqual(['a', 'b']);
    });

    it('does not send a withdrawn alert late', async () => {
        const { id } = await editor.withdraw(await publishAndThrottle());

        await advanceClock(121_000);

        expect(received).toHaveLength(1);
        expect(await getLatestDelivery(id)).toMatchObject({ cancelledCount: 1, pendingCount: 0 });
    });

    it('does not send a superseded notification late', async () => {
        await editor.update(await publishAndThrottle(), { level: 'red' });

        await advanceClock(121_000);

        expect(await listReceivedTitles()).toEqual([
            'Amber travel alert: Nepal',
            'Red travel alert: Nepal',
        ]);
    });
});

it('sends an emergency before the remaining batches of a running fan-out', async () => {
    // Two batches for each platform.
    const deviceCount = 4 * PUSH_BATCH_SIZE;
    await insertDevices(api.databaseUrl, deviceCount);
    let releaseReplies = () => {};
    const heldReply = new Promise<PushReply>((resolve) => {
        releaseReplies = () => resolve({ status: 200 });
    });
    getReply = () => heldReply;
    await editor.publish();
    await waitUntil(() => received.length === 2 * PUSH_BATCH_SIZE);

    await editor.publish(EMERGENCY_FIELDS);
    releaseReplies();
    await api.waitForJobs();

    // Device 1998 reads English and is in the second batch of its platform.
    const titles = received
        .filter(({ token }) => token === 'device-1998')
        .map(({ title }) => title);
    expect(titles).toEqual(['Emergency: Hill fire', 'Amber travel alert: Nepal']);
    expect(received).toHaveLength(2 * deviceCount);
});
