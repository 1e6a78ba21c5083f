import { flushPromises } from '../../../../dev/gateways/clock.fake';
import { createProblemResponse } from '../../../../dev/servers/responses';
import { launchTrackedPhone, TRAILHEAD } from '../../../../test/fixtures/tracking';
import { TEST_START_TIME_MS } from '../../../../test/support/testPhone';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../domain/time';

/** A session whose first position has been uploaded, 30 s after Start. */
async function launchLocatedPhone() {
    const phone = await launchTrackedPhone();
    await phone.reportFixes(30 * SECOND_MS);
    phone.gateways.http.requests.length = 0;
    return phone;
}

describe('schedule', () => {
    it('uploads every 5 min while the phone lies still and locked for 2 h', async () => {
        const phone = await launchLocatedPhone();
        phone.gateways.lifecycle.setForeground(false);

        await phone.reportFixes(2 * HOUR_MS);

        expect(phone.listUploadRequests()).toHaveLength(120 / 5);
    });

    it('uploads on schedule when every callback runs in a new process without timers', async () => {
        const phone = await launchLocatedPhone();
        const batchCount = phone.trackingServer.listBatches().length;

        for (let index = 0; index < 30; index += 1) {
            phone.kill({ relaunchInForeground: false });
            phone.gateways.clock.shiftTime(30 * SECOND_MS);
            await phone.launch();
            await phone.gateways.location.setPosition(TRAILHEAD);
        }

        expect(phone.trackingServer.listBatches()).toHaveLength(batchCount + 15 / 5);
    });

    it('uploads at once the position for which the system relaunches the app', async () => {
        const phone = await launchLocatedPhone();
        phone.kill({ relaunchInForeground: false });
        phone.gateways.clock.shiftTime(2 * HOUR_MS);
        await phone.launch();
        await flushPromises();

        await phone.gateways.location.setPosition(TRAILHEAD);

        expect(phone.trackingServer.listBatches().at(-1)?.points).toMatchObject([
            { t: phone.gateways.clock.getTimeMs() },
        ]);
    });

    it('makes 12 uploads for 3,600 fixes in 1 h', async () => {
        const phone = await launchLocatedPhone();

        await phone.reportFixes(HOUR_MS, SECOND_MS);

        expect(phone.listUploadRequests()).toHaveLength(12);
    });

    it('sends the battery level with each upload', async () => {
        const phone = await launchLocatedPhone();
        phone.gateways.battery.status.update({ percent: 47 });

        await phone.reportFixes(5 * MINUTE_MS);

        expect(phone.trackingServer.listBatches().at(-1)?.batteryPercent).toBe(47);
    });

    it('uploads at once, and once, when the battery falls to 10%', async () => {
        const phone = await launchLocatedPhone();

        for (const percent of [11, 10, 9]) {
            phone.gateways.battery.status.update({ percent });
            await phone.reportFixes(30 * SECOND_MS);
        }

        expect(phone.listUploadRequests()).toHaveLength(1);
        expect(phone.trackingServer.listBatches().at(-1)?.batteryPercent).toBe(10);
    });

    it('keeps uploading when the disk is full', async () => {
        const phone = await launchLocatedPhone();
        phone.environment.disk.isFull = true;

        await phone.reportFixes(5 * MINUTE_MS + 30 * SECOND_MS);

        expect(phone.trackingServer.listPoints().length).toBeGreaterThanOrEqual(10);
        expect(phone.trackingState.hasSaveFailure).toBe(true);
    });
});

describe('queue', () => {
    it('sends the newest position in the first request after 6 h offline', async () => {
        const phone = await launchLocatedPhone();
        phone.gateways.network.setMode('offline');
        await phone.reportFixes(6 * HOUR_MS);
        phone.trackingServer.nextReplies.push('normal');
        phone.trackingServer.defaultReply = 'noResponse';

        phone.gateways.network.setMode('online');
        await flushPromises();

        expect(phone.trackingServer.listPoints().at(-1)?.t).toBe(phone.gateways.clock.getTimeMs());
    });

    it('delivers 30 queued points after a restart, with the same expiry', async () => {
        const phone = await launchTrackedPhone();
        phone.gateways.network.setMode('offline');
        await phone.reportFixes(15 * MINUTE_MS);
        await phone.restart();

        phone.gateways.network.setMode('online');
        await flushPromises();

        expect(phone.trackingServer.listPoints()).toHaveLength(30);
        expect(phone.trackingState.session?.expiresAtMs).toBe(TEST_START_TIME_MS + DAY_MS);
    });

    it('keeps points through a DNS failure, a Wi-Fi login page, a proxy 408 and a 503', async () => {
        const phone = await launchLocatedPhone();
        await phone.reportFixes(2 * MINUTE_MS);
        const html = { headers: { 'content-type': 'text/html' }, body: '<html></html>' };
        phone.trackingServer.nextReplies.push(
            'noResponse',
            { status: 200, ...html },
            { status: 408, ...html },
            createProblemResponse(503, 'the database is unavailable'),
        );

        const queuedPointCounts = [];
        for (let attempt = 0; attempt < 5; attempt += 1) {
            await phone.services.tracking.uploadNow();
            queuedPointCounts.push(phone.trackingState.session?.queuedPointCount);
        }

        expect(queuedPointCounts).toEqual([4, 4, 4, 4, 0]);
    });

    it('holds a whole offline day in values of at most 120 points', async () => {
        const phone = await launchTrackedPhone();
        phone.gateways.network.setMode('offline');

        await phone.reportFixes(DAY_MS - 30 * SECOND_MS);
        await phone.restart();

        const pointCounts = [...phone.environment.disk.values.values()].map(
            (text) => text.split('"lat"').length - 1,
        );
        expect(phone.trackingState.session?.queuedPointCount).toBe(24 * 120 - 1);
        expect(Math.max(...pointCounts)).toBe(120);
    });
});

describe('failures', () => {
    it('retries after 15, 30, 60, 120, 240 and 300 s', async () => {
        const phone = await launchLocatedPhone();
        phone.trackingServer.defaultReply = 'noResponse';

        await phone.services.tracking.uploadNow();
        await phone.gateways.clock.advance((15 + 30 + 60 + 120 + 240 + 300) * SECOND_MS);

        const sendTimesMs = phone
            .listUploadRequests()
            .map(({ body = '' }) => Date.parse(JSON.parse(body).clientSentAt));
        const delaysS = sendTimesMs.slice(1).map((timeMs, i) => (timeMs - sendTimesMs[i]) / 1000);
        expect(delaysS).toEqual([15, 30, 60, 120, 240, 300]);
    });

    it('keeps the batch after a 429 and waits for Retry-After', async () => {
        const phone = await launchLocatedPhone();
        await phone.reportFixes(MINUTE_MS);
        const response = createProblemResponse(429, 'too many requests');
        response.headers['retry-after'] = '90';
        phone.trackingServer.nextReplies.push(response);
        await phone.services.tracking.uploadNow();

        await phone.gateways.clock.advance(89 * SECOND_MS);
        expect(phone.trackingState.session?.queuedPointCount).toBe(2);
        await phone.gateways.clock.advance(SECOND_MS);
        expect(phone.trackingState.session?.queuedPointCount).toBe(0);
    });

    it("drops the batch after the service's own 400", async () => {
        const phone = await launchLocatedPhone();
        await phone.reportFixes(MINUTE_MS);
        phone.trackingServer.nextReplies.push(createProblemResponse(400, 'invalid batch'));

        await phone.services.tracking.uploadNow();

        expect(phone.trackingState.session?.queuedPointCount).toBe(0);
    });

    it('registers the session again after a 404', async () => {
        const phone = await launchLocatedPhone();
        await phone.reportFixes(MINUTE_MS);
        phone.trackingServer.sessions.clear();

        await phone.services.tracking.uploadNow();
        await phone.gateways.clock.advance(15 * SECOND_MS);

        expect(phone.trackingServer.listPoints()).toHaveLength(2);
    });

    it('keeps t increasing when the clock moves back 1 h across a restart', async () => {
        const phone = await launchLocatedPhone();
        phone.kill();
        phone.gateways.clock.shiftTime(-HOUR_MS);
        await phone.launch();

        await phone.reportFixes(MINUTE_MS);
        await phone.services.tracking.uploadNow();

        const offsetsS = phone.trackingServer
            .listPoints()
            .map(({ t }) => (t - TEST_START_TIME_MS) / 1000);
        expect(offsetsS).toEqual([30, 60, 90]);
    });
});

it('sends a trip plan that changed while offline on reconnection', async () => {
    const phone = await launchLocatedPhone();
    const tripPlan = { plannedReturnAt: '2027-01-11T05:30:00.000Z' };
    phone.gateways.network.setMode('offline');
    await phone.services.tracking.updateTripPlan(tripPlan);
    await flushPromises();

    phone.gateways.network.setMode('online');
    await flushPromises();

    expect([...phone.trackingServer.sessions.values()]).toMatchObject([{ tripPlan }]);
});
