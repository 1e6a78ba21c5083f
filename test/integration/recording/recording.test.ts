import { calculateDistanceM } from '@waypost/common';

import { HOUR_MS, MINUTE_MS } from '../../../app/src/domain/time';
import { createFix } from '../../../dev/gateways/location.fake';
import { convertOffset } from '../../../dev/recording/simulateMovement';
import { RecordingPhone } from '../../support/recordingPhone';

const TRAILHEAD = convertOffset([0, 0]);

describe('a recording', () => {
    it('gives the distance, duration and speed of a 1 km walk at 1 m/s', async () => {
        const phone = await RecordingPhone.startRecording();
        await phone.walkEast(0, 1000);

        const record = await phone.recording.saveRecording();

        expect(record.distanceM).toBeCloseTo(1000, 0);
        expect(record).toMatchObject({ durationS: 1000, avgSpeedKmh: 3.6, maxSpeedKmh: 3.6 });
    });

    it('leaves out the distance travelled during a pause, and has two lines', async () => {
        const phone = await RecordingPhone.startRecording();
        await phone.walkEast(0, 1000);
        await phone.recording.pauseRecording();
        await phone.walkEast(1000, 4000, { stepM: 100, intervalMs: 10_000 });
        await phone.recording.resumeRecording();
        await phone.walkEast(4000, 5000);

        const record = await phone.recording.saveRecording();

        expect(record.distanceM).toBeCloseTo(2000, 0);
        expect(record.segmentStartIndexes).toHaveLength(2);
    });

    it('starts at the trailhead when the first fix is 2 h old and 8 km away', async () => {
        const phone = await RecordingPhone.startRecording();
        const t = phone.environment.clock.getTimeMs() - 2 * HOUR_MS;
        await phone.gateways.location.setPosition({ ...convertOffset([0, 8000]), t });
        await phone.walkEast(0, 100);

        const { points } = await phone.recording.saveRecording();

        expect(calculateDistanceM(points[0], TRAILHEAD)).toBeLessThan(1);
    });

    it('uses all 100 good fixes after a first fix that is 5 km wrong', async () => {
        const phone = await RecordingPhone.startRecording();
        await phone.gateways.location.setPosition(convertOffset([0, 5000]));
        await phone.environment.clock.advance(1000);
        await phone.walkEast(0, 99);

        const record = await phone.recording.saveRecording();

        expect(record.distanceM).toBeCloseTo(99, 0);
        expect(calculateDistanceM(record.points[0], TRAILHEAD)).toBeLessThan(1);
    });

    it('counts a batch that is delivered twice once', async () => {
        const phone = await RecordingPhone.startRecording();
        const startMs = phone.environment.clock.getTimeMs();
        const fixes = [0, 20, 40].map((eastM) =>
            createFix({ ...convertOffset([eastM, 0]), t: startMs + eastM * 1000 }),
        );
        await phone.environment.clock.advance(40_000);

        await Promise.all([fixes, fixes].map((batch) => phone.gateways.location.emitFixes(batch)));

        expect(phone.activity?.distanceM).toBeCloseTo(40, 0);
    });

    it('runs with the screen locked and without a network', async () => {
        const phone = await RecordingPhone.startRecording();
        phone.environment.lifecycle.setForeground(false);
        phone.environment.network.setMode('offline');

        await phone.walkEast(0, 200);

        expect((await phone.recording.saveRecording()).distanceM).toBeCloseTo(200, 0);
    });

    it('stops the location updates when it is saved', async () => {
        const phone = await RecordingPhone.startRecording();
        expect(phone.gateways.location.updateIntervalMs).toBe(1000);

        await phone.recording.saveRecording();

        expect(phone.gateways.location.updateIntervalMs).toBeNull();
    });

    it('is not replaced by a second one', async () => {
        const phone = await RecordingPhone.startRecording('hike');

        await expect(phone.recording.startRecording('ride')).rejects.toThrow('must end');
        expect(phone.activity?.kind).toBe('hike');
    });

    it('leaves no file when it is discarded', async () => {
        const phone = await RecordingPhone.startRecording();
        await phone.walkEast(0, 100);

        await phone.recording.discardRecording();

        expect(await phone.gateways.fileStorage.listFiles('documents/recording')).toEqual([]);
    });
});

describe('the clock', () => {
    it.each([-HOUR_MS, HOUR_MS])(
        'does not change a 20 min recording by moving %d ms',
        async (shiftMs) => {
            const phone = await RecordingPhone.startRecording();
            await phone.walkEast(0, 600);
            phone.environment.clock.shiftTime(shiftMs);
            await phone.walkEast(600, 1200);

            const record = await phone.recording.saveRecording();

            expect(record.durationS).toBe(20 * 60);
            expect(Date.parse(record.endedAt) - Date.parse(record.startedAt)).toBe(20 * MINUTE_MS);
            expect(record.distanceM).toBeCloseTo(1200, 0);
        },
    );

    it('may differ by 3 h from the satellite time of the fixes', async () => {
        const phone = await RecordingPhone.startRecording();
        const { clock } = phone.environment;
        for (let eastM = 0; eastM <= 100; eastM++) {
            const t = clock.getTimeMs() - 3 * HOUR_MS;
            await phone.gateways.location.setPosition({ ...convertOffset([eastM, 0]), t });
            await clock.advance(1000);
        }

        // The first fix cannot be told from a cached one.
        expect((await phone.recording.saveRecording()).distanceM).toBeCloseTo(99, 0);
    });

    it('counts the time that the phone slept, which the monotonic clock misses', async () => {
        const phone = await RecordingPhone.startRecording();
        await phone.environment.clock.advance(MINUTE_MS);
        phone.environment.clock.shiftTime(19 * MINUTE_MS);

        expect(phone.recording.getDurationMs()).toBe(20 * MINUTE_MS);
    });

    it('counts a 30 min rest without fixes during which the phone was awake for only 10 s', async () => {
        const phone = await RecordingPhone.startRecording();
        await phone.environment.clock.advance(10_000);
        phone.environment.clock.shiftTime(30 * MINUTE_MS - 10_000);

        expect(phone.recording.getDurationMs()).toBe(30 * MINUTE_MS);
    });
});

describe('steps', () => {
    async function addSteps(phone: RecordingPhone, stepCount: number) {
        await phone.environment.clock.advance(1000);
        phone.gateways.pedometer.addSteps(stepCount);
    }

    it('are counted outside pauses', async () => {
        const phone = await RecordingPhone.startRecording();
        await addSteps(phone, 100);
        await phone.recording.pauseRecording();
        await addSteps(phone, 50);
        await phone.recording.resumeRecording();
        await addSteps(phone, 20);

        expect(await phone.recording.saveRecording()).toMatchObject({
            steps: 120,
            isStepCountPartial: false,
        });
    });

    it('are unknown without the motion permission', async () => {
        const phone = new RecordingPhone();
        phone.environment.permissions.setStatus('motion', 'denied');
        await phone.launch();
        await phone.recording.startRecording('hike');
        await addSteps(phone, 100);

        expect((await phone.recording.saveRecording()).steps).toBeNull();
    });

    it('are not counted for a ride', async () => {
        const phone = await RecordingPhone.startRecording('ride');
        await addSteps(phone, 100);

        expect((await phone.recording.saveRecording()).steps).toBeNull();
    });

    it.each([
        { hasHistory: true, steps: 150, isStepCountPartial: false },
        { hasHistory: false, steps: 100, isStepCountPartial: true },
    ])('with the screen locked give %o', async ({ hasHistory, ...expected }) => {
        const phone = await RecordingPhone.startRecording();
        phone.gateways.pedometer.hasHistory = hasHistory;
        await addSteps(phone, 100);
        phone.environment.lifecycle.setForeground(false);
        await addSteps(phone, 50);

        expect(await phone.recording.saveRecording()).toMatchObject(expected);
    });

    it('are marked as partial when some were missed while the app was closed', async () => {
        const phone = await RecordingPhone.startRecording();
        await addSteps(phone, 100);
        await phone.walkEast(0, 60);
        phone.kill();
        await addSteps(phone, 500);
        await phone.launch();

        expect(await phone.recording.saveRecording()).toMatchObject({
            steps: 100,
            isStepCountPartial: true,
        });
    });
});
