import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../app/src/domain/time';
import { ApiHiker } from '../support/apiHiker';
import { setUpTestApi } from '../support/testApi';

const SUMMIT = { lat: 22.2493, lng: 113.9201 };

const api = setUpTestApi();

it('shows the newest position after 6 h offline and one successful request', async () => {
    const hiker = await new ApiHiker(api).start();
    await hiker.setOnline(false);
    await hiker.reportFixes(6 * HOUR_MS - 30 * SECOND_MS);
    await hiker.reportFixes(30 * SECOND_MS, SUMMIT);
    const newestPoint = { ...SUMMIT, t: hiker.serverTimeMs };

    hiker.requestQuota = 1;
    await hiker.setOnline(true);
    const [sessionAfterOneRequest] = await hiker.findSessions();
    hiker.requestQuota = Infinity;
    await hiker.tracking.uploadNow();
    const [sessionAfterBacklog] = await hiker.findSessions();

    expect(sessionAfterOneRequest.points.at(-1)).toMatchObject(newestPoint);
    expect(sessionAfterBacklog.points.at(-1)).toMatchObject(newestPoint);
    expect(sessionAfterBacklog.points).toHaveLength(6 * 120);
});

it('shows each point once and in time order when a batch is sent again', async () => {
    const hiker = await new ApiHiker(api).start();
    const startMs = hiker.serverTimeMs;
    await hiker.setOnline(false);
    await hiker.reportFixes(HOUR_MS);

    hiker.isLosingResponses = true;
    await hiker.setOnline(true);
    hiker.isLosingResponses = false;
    await hiker.tracking.uploadNow();

    const [{ points }] = await hiker.findSessions();
    expect(points.map(({ t }) => t - startMs)).toEqual(
        Array.from({ length: 120 }, (_, index) => (index + 1) * 30 * SECOND_MS),
    );
});

it('counts the 24 hours from an offline Start, not from the registration', async () => {
    const hiker = new ApiHiker(api);
    const startMs = hiker.serverTimeMs;
    hiker.phone.gateways.network.setMode('offline');
    await hiker.start();
    await hiker.reportFixes(HOUR_MS);
    expect(await hiker.findSessions()).toEqual([]);

    await hiker.setOnline(true);

    const [session] = await hiker.findSessions();
    expect(Date.parse(session.expiresAt)).toBe(startMs + DAY_MS);
    expect(session.points).toHaveLength(120);
});

it('removes the session on reconnection after an offline Stop', async () => {
    const hiker = await new ApiHiker(api).start();
    await hiker.setOnline(false);
    const stopPromise = hiker.stop();
    expect(await hiker.findSessions()).toHaveLength(1);

    await hiker.setOnline(true);
    await stopPromise;

    expect(await hiker.findSessions()).toEqual([]);
});

describe.each([
    ['is 3 h ahead', 3 * HOUR_MS, 0],
    ['is 3 h behind', -3 * HOUR_MS, 0],
    ['moves back 1 h', 0, -HOUR_MS],
])("when the phone's clock %s", (_description, clockErrorMs, clockStepMs) => {
    async function trackWithClockFault() {
        const hiker = await new ApiHiker(api, clockErrorMs).start();
        await hiker.reportFixes(10 * MINUTE_MS);
        hiker.phone.gateways.clock.shiftTime(clockStepMs);
        await hiker.reportFixes(10 * MINUTE_MS);
        return hiker;
    }

    it('shows the newest position with its true age', async () => {
        const hiker = await trackWithClockFault();
        await hiker.reportFixes(30 * SECOND_MS, SUMMIT);
        hiker.advanceClocks(2 * MINUTE_MS);

        await hiker.tracking.uploadNow();

        const [{ points }] = await hiker.findSessions();
        expect(points.at(-1)).toMatchObject({ ...SUMMIT, t: hiker.serverTimeMs - 2 * MINUTE_MS });
    });

    it('shows the return time that the hiker then picks at its true time', async () => {
        const hiker = await trackWithClockFault();
        const returnAtMs = hiker.phone.gateways.clock.getTimeMs() + 4 * HOUR_MS;

        await hiker.tracking.updateTripPlan({
            plannedReturnAt: new Date(returnAtMs).toISOString(),
        });
        await hiker.tracking.uploadNow();

        const [{ tripPlan }] = await hiker.findSessions();
        expect(Date.parse(tripPlan?.plannedReturnAt ?? '')).toBe(hiker.serverTimeMs + 4 * HOUR_MS);
    });

    it('keeps the session for 24 real hours', async () => {
        const hiker = await trackWithClockFault();

        hiker.advanceClocks(DAY_MS - 21 * MINUTE_MS);
        expect(await hiker.findSessions()).toHaveLength(1);
        hiker.advanceClocks(MINUTE_MS);
        expect(await hiker.findSessions()).toEqual([]);
    });
});

it('gives the phone and the rescuer the same last contact after 15 min without an upload', async () => {
    const hiker = await new ApiHiker(api).start();
    await hiker.reportFixes(30 * SECOND_MS);
    await hiker.setOnline(false);

    await hiker.reportFixes(15 * MINUTE_MS);

    const [{ lastUploadAt }] = await hiker.findSessions();
    const lastContactMs = hiker.serverTimeMs - 15 * MINUTE_MS;
    expect(Date.parse(lastUploadAt ?? '')).toBe(lastContactMs);
    expect(hiker.tracking.state.get().session?.lastPositionUploadAtMs).toBe(lastContactMs);
});

it('lets the hiker delete a route that was kept after expiry', async () => {
    const hiker = await new ApiHiker(api).start({ isRetentionExtended: true });
    await hiker.reportFixes(MINUTE_MS);
    hiker.advanceClocks(2 * DAY_MS);
    await hiker.tracking.refresh();
    expect(await hiker.findSessions()).toMatchObject([{ state: 'expired' }]);

    await hiker.stop();

    expect(await hiker.findSessions()).toEqual([]);
});
