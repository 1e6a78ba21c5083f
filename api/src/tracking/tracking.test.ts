import {
    createPoint,
    formatIsoTime,
    HOUR_MS,
    startTracking,
    TrackingClient,
} from '../../../test/fixtures/trackingClient';
import { setUpTestApi } from '../../../test/support/testApi';
import { JobService } from '../job/job.service';
import { PURGE_TRACKING_TASK } from './tracking.module';

const START_MS = Date.parse('2027-01-09T08:00:00+08:00');
const DAY_MS = 24 * HOUR_MS;

const api = setUpTestApi();

beforeEach(async () => {
    api.clock.setTime(START_MS);
    await api.query('DELETE FROM tracking_session');
});

async function dumpTrackingTables() {
    const rows = await api.query<{ row: string }>(
        `SELECT s::text AS row FROM tracking_session s UNION ALL SELECT p::text FROM tracking_point p`,
    );
    return rows.map(({ row }) => row).join('\n');
}

async function runPurge() {
    await api.application.get(JobService).addJob(PURGE_TRACKING_TASK, {});
    await api.waitForJobs();
}

describe('registration', () => {
    it('generates an id for a request with only the required fields', async () => {
        const response = await new TrackingClient(api).register({
            id: undefined,
            clientSentAt: undefined,
        });

        expect(response.status).toBe(201);
        expect(response.body).toEqual({
            id: expect.stringMatching(/^[\w-]{21}$/),
            expiresAt: formatIsoTime(START_MS + DAY_MS),
        });
    });

    it('refuses "12ab" as a number', async () => {
        const response = await new TrackingClient(api).register({ phone: '12ab' });

        expect(response.body).toMatchObject({ status: 400, errors: [{ path: 'phone' }] });
    });

    it('refuses an expiry before the start', async () => {
        const response = await new TrackingClient(api).register({
            expiresAt: formatIsoTime(START_MS - 1),
        });

        expect(response.body).toMatchObject({ status: 400, errors: [{ path: 'expiresAt' }] });
    });

    it('keeps one session with its first expiry when the id registers again', async () => {
        const client = await startTracking(api);
        api.clock.advance(HOUR_MS);

        await client.register().expect(201);

        expect(await client.findSessions()).toMatchObject([
            { expiresAt: formatIsoTime(START_MS + DAY_MS) },
        ]);
    });

    it('keeps both sessions when a second one uses the same number', async () => {
        const client = await startTracking(api);

        await startTracking(api, { phone: client.phone });

        expect(await client.findSessions()).toHaveLength(2);
    });

    it('shortens a requested duration of 48 h to 24 h', async () => {
        const response = await new TrackingClient(api).register({
            expiresAt: formatIsoTime(START_MS + 2 * DAY_MS),
        });

        expect(response.body.expiresAt).toBe(formatIsoTime(START_MS + DAY_MS));
    });

    it.each([-3, 3])('gives 24 real hours to a phone whose clock is %d h wrong', async (hours) => {
        const client = new TrackingClient(api);
        client.clockErrorMs = hours * HOUR_MS;

        const response = await client.register();

        expect(response.body.expiresAt).toBe(formatIsoTime(START_MS + DAY_MS));
    });

    it('leaves 18 h to a session that started offline 6 h ago', async () => {
        const client = new TrackingClient(api);
        client.clockErrorMs = 3 * HOUR_MS;

        const response = await client.register({
            startedAt: formatIsoTime(client.nowMs - 6 * HOUR_MS),
        });

        expect(response.body.expiresAt).toBe(formatIsoTime(START_MS + 18 * HOUR_MS));
    });

    it('answers 410 to a session that expired before it could register', async () => {
        const response = await new TrackingClient(api).register({
            startedAt: formatIsoTime(START_MS - DAY_MS),
        });

        expect(response.status).toBe(410);
    });

    it('stores the id only as a hash', async () => {
        const { sessionId } = await startTracking(api);

        const dump = await dumpTrackingTables();

        expect(dump).not.toContain(sessionId);
        expect(dump).not.toContain(Buffer.from(sessionId).toString('hex'));
    });
});

describe('trip plan', () => {
    it('is replaced by an update', async () => {
        const client = await startTracking(api, { tripPlan: { trailName: 'Lantau Peak' } });
        const tripPlan = { plannedReturnAt: formatIsoTime(START_MS + 5 * HOUR_MS) };

        await client.updateTripPlan(tripPlan).expect(204);

        const [session] = await client.findSessions();
        expect(session.tripPlan).toEqual(tripPlan);
    });

    it('cannot be set for an unknown id', async () => {
        const response = await new TrackingClient(api).updateTripPlan({});

        expect(response.status).toBe(404);
    });
});

describe('Stop', () => {
    it('deletes the number, the trip plan and the points, even with extended retention', async () => {
        const client = await startTracking(api, {
            tripPlan: { trailName: 'Lantau Peak' },
            isRetentionExtended: true,
        });
        await client.upload([createPoint(START_MS)]).expect(200);

        await client.stop().expect(204);

        expect(await dumpTrackingTables()).not.toMatch(
            new RegExp(`${client.phone}|Lantau|113\\.9432`),
        );
    });

    it('succeeds for a client that sends a JSON content type without a body', async () => {
        const { sessionId } = await startTracking(api);

        const response = await api.request().delete(`/tracking/sessions/${sessionId}`).type('json');

        expect(response.status).toBe(204);
    });

    it('succeeds when it is retried', async () => {
        const client = await startTracking(api);
        await client.stop();

        expect((await client.stop()).status).toBe(204);
    });

    it('makes every later write answer 410', async () => {
        const client = await startTracking(api);
        await client.stop();

        const responses = await Promise.all([
            client.register(),
            client.upload([createPoint(START_MS)]),
            client.updateTripPlan({}),
        ]);

        expect(responses.map(({ status }) => status)).toEqual([410, 410, 410]);
    });

    it('blocks a registration that arrives after it', async () => {
        const client = new TrackingClient(api);
        await client.stop().expect(204);

        expect((await client.register()).status).toBe(410);
    });

    it('leaves no point of the uploads that run beside it', async () => {
        const client = await startTracking(api);

        await Promise.all(
            Array.from({ length: 30 }, (_, index) =>
                index === 15 ? client.stop() : client.upload([createPoint(START_MS - index)]),
            ),
        );

        expect(await api.query('SELECT FROM tracking_point')).toHaveLength(0);
    });

    it('leaves a tombstone only until expiry', async () => {
        const client = await startTracking(api, { isRetentionExtended: true });
        await client.stop();
        api.clock.advance(DAY_MS);

        await runPurge();

        expect(await dumpTrackingTables()).toBe('');
    });
});

describe('expiry', () => {
    it('refuses an upload after 24 h', async () => {
        const client = await startTracking(api, { isRetentionExtended: true });
        api.clock.advance(DAY_MS);

        expect((await client.upload([createPoint(client.nowMs)])).status).toBe(410);
    });

    it('hides the session from rescuers before the purge runs', async () => {
        const client = await startTracking(api);
        api.clock.advance(DAY_MS);

        expect(await client.findSessions()).toEqual([]);
    });

    it('deletes the number and the points', async () => {
        const client = await startTracking(api);
        await client.upload([createPoint(START_MS)]);
        api.clock.advance(DAY_MS);

        await runPurge();

        expect(await dumpTrackingTables()).toBe('');
    });

    it('purges more sessions than one batch holds', async () => {
        await api.query(
            `INSERT INTO tracking_session (id_hash, expires_at, retained_until)
            SELECT int4send(n), $1, $1 FROM generate_series(1, 450) AS n`,
            [new Date(START_MS)],
        );

        await runPurge();

        expect(await dumpTrackingTables()).toBe('');
    });

    it('keeps an opted-in route until 7 days after expiry', async () => {
        const client = await startTracking(api, { isRetentionExtended: true });
        await client.upload([createPoint(START_MS)]);
        api.clock.advance(8 * DAY_MS - 1);

        await runPurge();

        expect(await client.findSessions()).toMatchObject([
            { state: 'expired', points: [{ t: START_MS }] },
        ]);
    });

    it('deletes an opted-in route 7 days after expiry', async () => {
        await startTracking(api, { isRetentionExtended: true });
        api.clock.advance(8 * DAY_MS);

        await runPurge();

        expect(await dumpTrackingTables()).toBe('');
    });
});
