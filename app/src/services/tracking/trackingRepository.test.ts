import { flushPromises } from '../../../../dev/gateways/clock.fake';
import { HIKER_PHONE_NUMBER, HikerPhone, TRAILHEAD } from '../../../../test/fixtures/tracking';
import { MINUTE_MS } from '../../domain/time';

/** What the service had confirmed to its caller when the process died. */
interface Acknowledgements {
    isStarted: boolean;
    pointTimesMs: number[];
    isStopRequested: boolean;
    isStopped: boolean;
}

/** The Park-Miller generator. */
function createRandom(seed: number) {
    let state = seed;
    return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
}

/** Start, 25 fixes over a few hours on an unreliable network, and Stop. */
async function runSession(phone: HikerPhone, seed: number, acknowledged: Acknowledgements) {
    const random = createRandom(seed);
    const { clock, location, network } = phone.gateways;
    const { tracking } = phone.services;
    await tracking.start({ phone: HIKER_PHONE_NUMBER });
    acknowledged.isStarted = true;
    for (let index = 0; index < 25; index += 1) {
        network.setMode(random() < 0.6 ? 'offline' : 'online');
        phone.trackingServer.defaultReply = random() < 0.2 ? 'lostResponse' : 'normal';
        clock.shiftTime(Math.ceil(random() * 15) * MINUTE_MS);
        await location.setPosition(TRAILHEAD);
        acknowledged.pointTimesMs.push(clock.getTimeMs());
    }
    acknowledged.isStopRequested = true;
    await tracking.stop();
    acknowledged.isStopped = true;
}

/** Resolves null when the session makes no more than `writeIndex` writes. */
async function killAtWrite(seed: number, writeIndex: number) {
    const phone = new HikerPhone();
    await phone.launch();
    const acknowledged: Acknowledgements = {
        isStarted: false,
        pointTimesMs: [],
        isStopRequested: false,
        isStopped: false,
    };
    const { disk } = phone.environment;
    let writeCount = 0;
    disk.onBeforeWrite = () => {
        writeCount += 1;
        if (writeCount > writeIndex) {
            phone.kill();
        }
    };
    // The session uses no timer, so it has finished or died when no promise is pending.
    void runSession(phone, seed, acknowledged);
    await flushPromises();
    disk.onBeforeWrite = null;
    if (writeCount <= writeIndex) {
        return null;
    }
    phone.trackingServer.defaultReply = 'normal';
    phone.gateways.network.setMode('online');
    await phone.launch();
    await phone.services.tracking.uploadNow();
    return { phone, acknowledged };
}

it.each([1, 20_270_111, 987_654_321])(
    'loses nothing acknowledged when killed at any storage write (seed %d)',
    async (seed) => {
        let writeIndex = 0;
        for (let run = await killAtWrite(seed, 0); run; run = await killAtWrite(seed, writeIndex)) {
            const { phone, acknowledged } = run;
            const { status } = phone.trackingState;
            if (acknowledged.isStopped || status === 'stopped') {
                expect(status).toBe('stopped');
                expect(phone.trackingServer.sessions.size).toBe(0);
                expect(phone.readStorageText()).not.toMatch(/91234567|"lat"/);
            } else if (acknowledged.isStopRequested) {
                expect(status).toBe('active');
            } else if (acknowledged.isStarted) {
                expect(status).toBe('active');
                expect(phone.gateways.location.updateIntervalMs).toBe(30_000);
                expect(phone.trackingServer.listPoints().map(({ t }) => t)).toEqual(
                    expect.arrayContaining(acknowledged.pointTimesMs),
                );
            } else {
                expect(await phone.startTracking()).toBe('started');
            }
            writeIndex += 1;
        }

        // Each of the 25 fixes writes the record and one chunk.
        expect(writeIndex).toBeGreaterThan(50);
    },
);

describe('a damaged record', () => {
    async function restartWithDamagedRecord() {
        const phone = new HikerPhone();
        await phone.launch();
        phone.gateways.network.setMode('offline');
        await phone.startTracking();
        await phone.reportFixes(MINUTE_MS);
        const { values } = phone.environment.disk;
        values.set('tracking', values.get('tracking').slice(0, -1));
        await phone.restart();
        return phone;
    }

    it('is deleted at launch with the number and the queued points', async () => {
        const phone = await restartWithDamagedRecord();

        expect(phone.readStorageText()).not.toMatch(/91234567|"lat"/);
    });

    it('passes no points to the next session', async () => {
        const phone = await restartWithDamagedRecord();
        phone.gateways.location.hasSignal = false;

        await phone.startTracking();
        await phone.restart();

        expect(phone.trackingState.session?.queuedPointCount).toBe(0);
    });
});
