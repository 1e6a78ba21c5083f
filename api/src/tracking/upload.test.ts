import {
    createPoint,
    formatIsoTime,
    HOUR_MS,
    MINUTE_MS,
    startTracking,
    TrackingClient,
} from '../../../test/fixtures/trackingClient';
import { setUpTestApi } from '../../../test/support/testApi';
import { MAX_POINTS_PER_SESSION } from './uploadStatement';

const NOW_MS = Date.parse('2027-01-09T08:00:00+08:00');

const api = setUpTestApi();

beforeEach(() => api.clock.setTime(NOW_MS));

function setPointCount({ phone }: TrackingClient, pointCount: number) {
    return api.query('UPDATE tracking_session SET point_count = $2 WHERE phone = $1', [
        phone,
        pointCount,
    ]);
}

it('stores every field of a point', async () => {
    const client = await startTracking(api);
    const point = createPoint(NOW_MS, { accuracyM: 12.5, altitudeM: 869.3 });

    await client.upload([point], { clientSentAt: undefined }).expect(200, { acceptedCount: 1 });

    const [session] = await client.findSessions();
    expect(session.points).toEqual([point]);
});

it('stores each point once, in time order, after batch B, batch A and B again', async () => {
    const client = await startTracking(api);
    const batchA = [createPoint(NOW_MS - 4), createPoint(NOW_MS - 3)];
    const batchB = [createPoint(NOW_MS - 2), createPoint(NOW_MS - 1)];

    for (const batch of [batchB, batchA, batchB]) {
        await client.upload(batch).expect(200, { acceptedCount: 2 });
    }

    expect(await client.findPointTimes()).toEqual([4, 3, 2, 1].map((ageMs) => NOW_MS - ageMs));
});

it('records contact and battery level for an upload without points', async () => {
    const client = await startTracking(api);
    api.clock.advance(5 * MINUTE_MS);

    await client.upload([], { batteryPercent: 9 }).expect(200, { acceptedCount: 0 });

    expect(await client.findSessions()).toMatchObject([
        { lastUploadAt: formatIsoTime(NOW_MS + 5 * MINUTE_MS), batteryPercent: 9, points: [] },
    ]);
});

it('answers 404 for an unknown id', async () => {
    const response = await new TrackingClient(api).upload([createPoint(NOW_MS)]);

    expect(response.status).toBe(404);
});

it('forbids caching of the response', async () => {
    const response = await (await startTracking(api)).upload([]);

    expect(response.headers['cache-control']).toBe('no-store');
});

describe('invalid values', () => {
    it.each([
        ['a latitude of 114.2', createPoint(NOW_MS - 1, { lat: 114.2 })],
        ['no time', { lat: 22.3, lng: 114.2 }],
        ['a time 1 h after the request', createPoint(NOW_MS + HOUR_MS)],
        ['a string in its place', 'point'],
    ])('keeps the valid point beside one with %s', async (_name, invalidPoint) => {
        const client = await startTracking(api);

        await client
            .upload([invalidPoint, createPoint(NOW_MS)])
            .expect(200, { acceptedCount: 1, rejectedIndexes: [0] });

        expect(await client.findPointTimes()).toEqual([NOW_MS]);
    });

    it('keeps a position whose accuracy and battery level are -1', async () => {
        const client = await startTracking(api);

        await client.upload([createPoint(NOW_MS, { accuracyM: -1 })], { batteryPercent: -1 });

        const [session] = await client.findSessions();
        expect(session.points).toEqual([createPoint(NOW_MS)]);
    });
});

describe("the phone's clock", () => {
    it.each([-3, 3])('is corrected when it is %d h wrong', async (hours) => {
        const client = new TrackingClient(api);
        client.clockErrorMs = hours * HOUR_MS;
        await client.register();

        await client.upload([createPoint(client.nowMs - 2 * MINUTE_MS)]);

        expect(await client.findPointTimes()).toEqual([NOW_MS - 2 * MINUTE_MS]);
    });

    it('is corrected in the planned return time', async () => {
        const client = new TrackingClient(api);
        client.clockErrorMs = 3 * HOUR_MS;

        await client.register({
            tripPlan: { plannedReturnAt: formatIsoTime(client.nowMs + HOUR_MS) },
        });

        const [session] = await client.findSessions();
        expect(session.tripPlan?.plannedReturnAt).toBe(formatIsoTime(NOW_MS + HOUR_MS));
    });

    it('gives the newest position its true age after the clock falls behind', async () => {
        const client = await startTracking(api);
        await client.upload([createPoint(client.nowMs)]);
        api.clock.advance(HOUR_MS + MINUTE_MS);
        client.clockErrorMs = -HOUR_MS;

        await client.upload([createPoint(client.nowMs)]);

        expect((await client.findPointTimes()).at(-1)).toBe(NOW_MS + HOUR_MS + MINUTE_MS);
    });

    it('does not age a stored position by jumping forward', async () => {
        const client = await startTracking(api);
        await client.upload([createPoint(client.nowMs)]);
        client.clockErrorMs = 3 * HOUR_MS;

        await client.upload([]);

        expect(await client.findPointTimes()).toEqual([NOW_MS]);
    });

    it.each([-1, 3])('leaves earlier points their times after a step of %d h', async (hours) => {
        const client = await startTracking(api);
        await client.upload([createPoint(client.nowMs)]);
        api.clock.advance(2 * HOUR_MS);
        client.clockErrorMs = hours * HOUR_MS;

        await client.upload([createPoint(client.nowMs)]);

        expect(await client.findPointTimes()).toEqual([NOW_MS, NOW_MS + 2 * HOUR_MS]);
    });

    it('keeps a point that was queued during a forward step after the earlier ones', async () => {
        const client = await startTracking(api);
        await client.upload([createPoint(client.nowMs)]);
        api.clock.advance(MINUTE_MS);
        const queuedPoint = createPoint(client.nowMs);
        client.clockErrorMs = 3 * HOUR_MS;

        await client.upload([queuedPoint]);

        expect(await client.findPointTimes()).toEqual([NOW_MS, NOW_MS + 1]);
    });
});

describe('limits', () => {
    const createPoints = (pointCount: number) =>
        Array.from({ length: pointCount }, (_, index) => ({
            lat: 22 + 1 / 3,
            lng: 114 + 1 / 3,
            t: NOW_MS - index,
            accuracyM: 100 / 3,
            altitudeM: 1000 / 3,
        }));

    it('accepts 500 points at full precision', async () => {
        const response = await (await startTracking(api)).upload(createPoints(500));

        expect(response.body).toEqual({ acceptedCount: 500 });
    });

    it('refuses 501 points', async () => {
        const response = await (await startTracking(api)).upload(createPoints(501));

        expect(response.body).toMatchObject({ status: 400, errors: [{ path: 'points' }] });
    });

    it('answers 413 when the session is full', async () => {
        const client = await startTracking(api);
        await setPointCount(client, MAX_POINTS_PER_SESSION);

        expect((await client.upload(createPoints(1))).status).toBe(413);
    });

    it('does not count a resent point towards the session limit', async () => {
        const client = await startTracking(api);
        await setPointCount(client, MAX_POINTS_PER_SESSION - 2);
        await client.upload(createPoints(1));
        await client.upload(createPoints(1));

        expect((await client.upload(createPoints(2))).status).toBe(200);
    });

    it('answers 429 only to the session that exceeds 600 uploads a minute', async () => {
        const [floodingClient, otherClient] = [await startTracking(api), await startTracking(api)];
        for (let uploadCount = 0; uploadCount < 600; uploadCount++) {
            await api.application.inject({
                method: 'POST',
                url: `/tracking/sessions/${floodingClient.sessionId}/points`,
                payload: {},
            });
        }

        const responses = [await floodingClient.upload([]), await otherClient.upload([])];

        expect(responses.map(({ status }) => status)).toEqual([429, 200]);
    });
});
