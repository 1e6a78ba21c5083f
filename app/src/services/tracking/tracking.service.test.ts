import { flushPromises } from '../../../../dev/gateways/clock.fake';
import {
    HIKER_PHONE_NUMBER,
    launchHikerPhone,
    launchTrackedPhone,
    TRAILHEAD,
    type HikerPhone,
} from '../../../../test/fixtures/tracking';
import { TEST_START_TIME_MS } from '../../../../test/support/testPhone';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/time';

function expectNoPersonalData(phone: HikerPhone) {
    expect(phone.readStorageText()).not.toContain(HIKER_PHONE_NUMBER);
    expect(phone.readStorageText()).not.toContain(String(TRAILHEAD.lat));
}

describe('start', () => {
    it('registers a 24-hour session for the normalized number', async () => {
        const phone = await launchTrackedPhone({ phone: '+852 ９１２３ 4567' });

        expect([...phone.trackingServer.sessions.values()]).toMatchObject([
            {
                phone: '91234567',
                startedAt: '2027-01-11T01:00:00.000Z',
                expiresAt: '2027-01-12T01:00:00.000Z',
                isRetentionExtended: false,
            },
        ]);
    });

    it('uploads the current position at once', async () => {
        const phone = await launchHikerPhone();
        await phone.gateways.location.setPosition({ ...TRAILHEAD, accuracyM: 250 });

        await phone.startTracking();

        expect(phone.trackingServer.listPoints()).toEqual([
            { ...TRAILHEAD, t: TEST_START_TIME_MS, accuracyM: 250 },
        ]);
    });

    it('asks for a fix every 30 s', async () => {
        const phone = await launchTrackedPhone();

        expect(phone.gateways.location.updateIntervalMs).toBe(30_000);
    });

    it.each(['12ab', '21234567', '9123456'])('refuses the number %s', async (number) => {
        const phone = await launchHikerPhone();

        expect(await phone.startTracking({ phone: number })).toBe('invalidPhone');
    });

    it('refuses without the Always permission', async () => {
        const phone = await launchHikerPhone();
        phone.environment.permissions.setStatus('backgroundLocation', 'denied');

        expect(await phone.startTracking()).toBe('notAlways');
        expect(phone.trackingState.status).toBe('idle');
    });

    it('refuses while location services are off', async () => {
        const phone = await launchHikerPhone();
        phone.gateways.location.isServiceEnabled = false;

        expect(await phone.startTracking()).toBe('locationOff');
    });

    it('refuses when the session cannot be stored', async () => {
        const phone = await launchHikerPhone();
        phone.environment.disk.isFull = true;

        expect(await phone.startTracking()).toBe('storageFailed');
        expect(phone.trackingServer.sessions.size).toBe(0);
    });

    it('creates one session for a double tap', async () => {
        const phone = await launchHikerPhone();

        const results = await Promise.all([phone.startTracking(), phone.startTracking()]);

        expect(results).toEqual(['started', 'alreadyActive']);
        expect(phone.trackingServer.sessions.size).toBe(1);
    });

    it('queues points while offline and registers on reconnection', async () => {
        const phone = await launchHikerPhone();
        phone.gateways.network.setMode('offline');
        await phone.startTracking();
        await phone.reportFixes(2 * MINUTE_MS);
        expect(phone.trackingState.session).toMatchObject({
            isRegistered: false,
            queuedPointCount: 4,
        });

        phone.gateways.network.setMode('online');
        await flushPromises();

        expect(phone.trackingState.session?.isRegistered).toBe(true);
        expect(phone.trackingServer.listPoints()).toHaveLength(4);
    });
});

describe('stop', () => {
    it('deletes the session on the server and ends location updates', async () => {
        const phone = await launchTrackedPhone();

        await phone.services.tracking.stop();
        await flushPromises();

        expect(phone.trackingServer.sessions.size).toBe(0);
        expect(phone.gateways.location.updateIntervalMs).toBeNull();
        expect(phone.trackingState).toMatchObject({ status: 'stopped', isDeletionPending: false });
    });

    it('deletes local data at once while offline', async () => {
        const phone = await launchTrackedPhone();
        phone.gateways.network.setMode('offline');
        await phone.reportFixes(2 * HOUR_MS);

        await phone.services.tracking.stop();

        expectNoPersonalData(phone);
        expect(phone.trackingState.isDeletionPending).toBe(true);
    });

    it('deletes the server data on reconnection, even after a restart', async () => {
        const phone = await launchTrackedPhone();
        phone.gateways.network.setMode('offline');
        await phone.services.tracking.stop();
        await phone.restart();

        phone.gateways.network.setMode('online');
        await flushPromises();

        expect(phone.trackingServer.sessions.size).toBe(0);
    });

    it('retries the deletion after a server failure', async () => {
        const phone = await launchTrackedPhone();
        phone.trackingServer.nextReplies.push('noResponse');
        await phone.services.tracking.stop();

        await phone.gateways.clock.advance(15_000);

        expect(phone.trackingServer.sessions.size).toBe(0);
    });

    it('deletes a session whose registration response was lost', async () => {
        const phone = await launchHikerPhone();
        phone.trackingServer.nextReplies.push('lostResponse');
        await phone.startTracking();

        await phone.services.tracking.stop();
        await flushPromises();

        expect(phone.trackingServer.sessions.size).toBe(0);
    });

    it('does not wait for a stalled upload', async () => {
        const phone = await launchTrackedPhone();
        phone.gateways.network.setMode('stalled');
        void phone.gateways.location.setPosition(TRAILHEAD);
        await flushPromises();

        await phone.services.tracking.stop();

        expectNoPersonalData(phone);
    });

    it('deletes local data on a full disk', async () => {
        const phone = await launchTrackedPhone();
        phone.environment.disk.isFull = true;

        await phone.services.tracking.stop();

        expectNoPersonalData(phone);
    });
});

describe('expiry', () => {
    it('deletes local data and ends updates and uploads after 24 hours', async () => {
        const phone = await launchTrackedPhone();
        phone.gateways.network.setMode('offline');
        await phone.reportFixes(DAY_MS, HOUR_MS);
        const uploadCount = phone.listUploadRequests().length;

        await phone.reportFixes(HOUR_MS);

        expect(phone.trackingState.status).toBe('expired');
        expect(phone.gateways.location.updateIntervalMs).toBeNull();
        expect(phone.listUploadRequests()).toHaveLength(uploadCount);
        expectNoPersonalData(phone);
    });

    it('is noticed at launch when the app was not running', async () => {
        const phone = await launchTrackedPhone();
        phone.kill();
        phone.gateways.clock.shiftTime(2 * DAY_MS);

        await phone.launch();

        expect(phone.trackingState).toMatchObject({
            status: 'expired',
            endedAtMs: TEST_START_TIME_MS + DAY_MS,
        });
        expect(phone.gateways.location.updateIntervalMs).toBeNull();
    });

    it('follows the server when it reports the session as ended', async () => {
        const phone = await launchTrackedPhone();
        const [sessionId] = phone.trackingServer.sessions.keys();
        phone.trackingServer.endedSessionIds.add(sessionId);

        await phone.reportFixes(5 * MINUTE_MS);

        expect(phone.trackingState.status).toBe('expired');
    });

    it('comes after 24 real hours when the clock moves back', async () => {
        const phone = await launchTrackedPhone();
        phone.gateways.clock.shiftTime(-HOUR_MS);

        await phone.gateways.clock.advance(DAY_MS);

        expect(phone.trackingState.status).toBe('expired');
    });

    it('lets the user delete a route that the server keeps for 7 days', async () => {
        const phone = await launchTrackedPhone({ isRetentionExtended: true });
        await phone.gateways.clock.advance(DAY_MS);
        expect(phone.trackingState.retainedUntilMs).toBe(TEST_START_TIME_MS + 8 * DAY_MS);

        await phone.services.tracking.stop();
        await flushPromises();

        expect(phone.trackingServer.sessions.size).toBe(0);
    });
});

describe('renewal', () => {
    async function launchRenewedPhone() {
        const phone = await launchTrackedPhone();
        await phone.gateways.clock.advance(23 * HOUR_MS);
        await phone.services.tracking.renew();
        await flushPromises();
        return phone;
    }

    it('tracks for 24 hours from the renewal', async () => {
        const phone = await launchRenewedPhone();

        await phone.reportFixes(2 * HOUR_MS);

        expect(phone.trackingState.session?.expiresAtMs).toBe(TEST_START_TIME_MS + 47 * HOUR_MS);
    });

    it('deletes both sessions on Stop', async () => {
        const phone = await launchRenewedPhone();
        expect(phone.trackingServer.sessions.size).toBe(2);

        await phone.services.tracking.stop();
        await flushPromises();

        expect(phone.trackingServer.sessions.size).toBe(0);
    });

    it('keeps the points that were queued before an offline renewal', async () => {
        const phone = await launchTrackedPhone();
        await phone.gateways.clock.advance(23 * HOUR_MS);
        phone.gateways.network.setMode('offline');
        await phone.reportFixes(5 * MINUTE_MS);
        await phone.services.tracking.renew();
        await phone.reportFixes(5 * MINUTE_MS);

        phone.gateways.network.setMode('online');
        await flushPromises();

        expect(phone.trackingServer.listPoints()).toHaveLength(20);
    });

    it('adds one session for a double tap', async () => {
        const phone = await launchRenewedPhone();

        await phone.services.tracking.renew();
        await flushPromises();

        expect(phone.trackingServer.sessions.size).toBe(2);
    });
});

describe('unreadable storage', () => {
    async function relaunchWithUnreadableStorage() {
        const phone = await launchTrackedPhone();
        jest.spyOn(console, 'error').mockImplementation(() => undefined);
        phone.environment.disk.isUnreadable = true;
        await phone.restart({ relaunchInForeground: false });
        return phone;
    }

    afterEach(() => jest.restoreAllMocks());

    it('is not treated as no session', async () => {
        const phone = await relaunchWithUnreadableStorage();

        expect(phone.trackingState.status).toBe('unavailable');
        expect(phone.gateways.location.updateIntervalMs).toBe(30_000);
    });

    it('resumes the session with the first fix after storage recovers', async () => {
        const phone = await relaunchWithUnreadableStorage();
        phone.environment.disk.isUnreadable = false;

        await phone.reportFixes(30_000);

        expect(phone.trackingServer.listPoints()).toHaveLength(1);
    });
});
