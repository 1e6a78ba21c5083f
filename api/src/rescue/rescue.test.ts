import type { StaffRole } from '@waypost/common';

import {
    createPoint,
    MINUTE_MS,
    startTracking,
    TrackingClient,
} from '../../../test/fixtures/trackingClient';
import { setUpTestApi } from '../../../test/support/testApi';
import { AuditService } from '../audit/audit.service';

const api = setUpTestApi();

afterEach(() => jest.restoreAllMocks());

async function search(body: object, role: StaffRole = 'rescuer') {
    const staff = await api.logIn(role);
    return staff.post('/rescue/searches').send({ reason: 'Reported missing', ...body });
}

async function getLastAuditEntry() {
    const [entry] = await api.query('SELECT * FROM audit_entry ORDER BY id DESC LIMIT 1');
    return entry;
}

it('finds a number that is pasted with +852 and spaces', async () => {
    await startTracking(api, { phone: '61234567' });

    const response = await search({ phone: '+852 6123 4567' });

    expect(response.body.sessions).toHaveLength(1);
});

it("does not return another number's session", async () => {
    await startTracking(api);

    expect(await new TrackingClient(api).findSessions()).toEqual([]);
});

it('lists sessions without a position by their most recent contact', async () => {
    const firstClient = await startTracking(api);
    await startTracking(api, { phone: firstClient.phone });
    api.clock.advance(MINUTE_MS);
    await firstClient.upload([], { batteryPercent: 40 });

    const sessions = await firstClient.findSessions();

    expect(sessions.map(({ batteryPercent }) => batteryPercent)).toEqual([40, null]);
});

it('lists the newest position first, although another session uploaded a backlog later', async () => {
    const earlierClient = await startTracking(api);
    const laterClient = new TrackingClient(api);
    await laterClient.register({ phone: earlierClient.phone });
    const { nowMs } = laterClient;
    await laterClient.upload([createPoint(nowMs)]);
    api.clock.advance(MINUTE_MS);
    await earlierClient.upload([createPoint(nowMs - MINUTE_MS)]);

    expect(await earlierClient.findPointTimes()).toEqual([nowMs]);
});

it('keeps the newest points when very many sessions share a number', async () => {
    const client = await startTracking(api);
    const { nowMs } = client;
    const times = Array.from({ length: 101 }, (_, index) => nowMs - 101 + index);
    await client.upload(times.map((t) => createPoint(t)));
    await api.query(
        `INSERT INTO tracking_session (id_hash, phone, started_at, expires_at, retained_until)
        SELECT int4send(n), phone, started_at - interval '1 h', expires_at, retained_until
        FROM tracking_session, generate_series(1, 999) AS n WHERE phone = $1`,
        [client.phone],
    );

    // 1,000 sessions share 100,000 points.
    expect(await client.findPointTimes()).toEqual(times.slice(-100));
});

it('never shows the session id', async () => {
    const { phone, sessionId } = await startTracking(api);

    expect((await search({ phone })).text).not.toContain(sessionId);
});

it('stays valid when a session for the number has absurd times', async () => {
    const client = new TrackingClient(api);
    client.clockErrorMs = -client.nowMs;
    await client.register({ tripPlan: { plannedReturnAt: '9999-12-31T00:00:00Z' } }).expect(201);

    expect(await client.findSessions()).toHaveLength(1);
});

it.each([{ phone: undefined }, { phone: '61234567', reason: ' ' }])(
    'refuses the incomplete search %j',
    async (body) => {
        expect((await search(body)).status).toBe(400);
    },
);

it.each(['editor', 'redemptionClerk', 'admin'] as const)(
    'gives the role %s the same refusal for a tracked and an untracked number',
    async (role) => {
        const { phone } = await startTracking(api);

        const trackedResponse = await search({ phone }, role);
        const untrackedResponse = await search({ phone: '69999999' }, role);

        expect(trackedResponse.status).toBe(403);
        expect(trackedResponse.body).toEqual(untrackedResponse.body);
    },
);

describe('auditing', () => {
    it('records the rescuer, the reason and the last digits, and not the result', async () => {
        await search({ phone: '61234567' });

        const entry = await getLastAuditEntry();

        expect(entry).toMatchObject({
            actor_email: 'rescuer@waypost.test',
            action: 'rescue.search',
            target: '*****567',
        });
        expect(entry.details).toEqual({ reason: 'Reported missing' });
    });

    it.each(['6123 4567', '６１２３４５６７'])(
        'masks %s inside the reason',
        async (quotedPhone) => {
            await search({ phone: '61234567', reason: `Call about ${quotedPhone}` });

            expect((await getLastAuditEntry()).details).toEqual({ reason: 'Call about *****567' });
        },
    );

    it.each(['91234567', '9123-4567', '+85291234567', '９１２３４５６７'])(
        "masks a companion's number %s inside the reason",
        async (quotedPhone) => {
            await search({ phone: '61234567', reason: `Hiking with ${quotedPhone}` });

            expect((await getLastAuditEntry()).details.reason).toMatch(/^Hiking with \+?\*{5}567$/);
        },
    );

    it('leaves an incident number and a date in the reason', async () => {
        const reason = 'Incident 2791234567 of 2027-01-11 0845';

        await search({ phone: '61234567', reason });

        expect((await getLastAuditEntry()).details).toEqual({ reason });
    });

    it('records an automatic refresh', async () => {
        await search({ phone: '61234567', isRefresh: true });

        expect((await getLastAuditEntry()).action).toBe('rescue.refresh');
    });

    it('returns no session when the entry cannot be written', async () => {
        const { phone } = await startTracking(api);
        const rescuer = await api.logIn('rescuer');
        jest.spyOn(api.application.get(AuditService), 'recordEvent').mockRejectedValue(
            new Error('Connection terminated'),
        );

        const response = await rescuer.post('/rescue/searches').send({ phone, reason: 'Missing' });

        expect(response.status).toBe(503);
    });
});

it('logs no position, number, session id or address', async () => {
    const client = await startTracking(api);
    await client.upload([createPoint(client.nowMs)]);
    await client.updateTripPlan({ trailName: '\u0000' });
    await api.request().get(`/tracking/sessions/${client.sessionId}/unknown`);
    await client.findSessions();
    await client.stop();

    const log = api.logLines.filter((line) => !line.includes('Server listening')).join('');

    expect(log).toContain('/tracking/sessions/:id/points');
    for (const value of ['22.2483', client.phone, client.sessionId, '127.0.0.1']) {
        expect(log).not.toContain(value);
    }
});
