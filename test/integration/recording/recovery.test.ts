import fc from 'fast-check';

import { HOUR_MS, MINUTE_MS } from '../../../app/src/domain/time';
import { flushPromises } from '../../../dev/gateways/clock.fake';
import { createSampleRecord, createWindingLine } from '../../../dev/recording/createSampleRecord';
import { RecordingPhone, STRAIGHT_ROUTE } from '../../support/recordingPhone';

async function relaunchAfter(phone: RecordingPhone, gapMs: number, isInForeground: boolean) {
    phone.kill({ relaunchInForeground: isInForeground });
    await phone.environment.clock.advance(gapMs);
    await phone.launch();
}

describe('after a kill', () => {
    it('offers Resume or Save with all of 200 fixes', async () => {
        const phone = await RecordingPhone.startRecording();
        await phone.walkEast(0, 199);

        await relaunchAfter(phone, 5 * MINUTE_MS, true);

        expect(phone.activity?.status).toBe('interrupted');
        expect(phone.activity?.distanceM).toBeCloseTo(199, 0);
        expect(phone.recording.getDurationMs()).toBe(199_000);
    });

    it('resumes a paused recording 1 h later as one record without that hour', async () => {
        const phone = await RecordingPhone.startRecording();
        await phone.walkEast(0, 500);
        await phone.recording.pauseRecording();
        await relaunchAfter(phone, HOUR_MS, true);
        await phone.recording.resumeRecording();
        await phone.walkEast(500, 1000);

        const record = await phone.recording.saveRecording();

        expect(record.distanceM).toBeCloseTo(1000, 0);
        expect(record.durationS).toBe(1000);
    });

    it('continues one line when the location task relaunches the app at once', async () => {
        const phone = await RecordingPhone.startRecording();
        await phone.walkEast(0, 100);
        await relaunchAfter(phone, 10_000, false);
        await phone.walkEast(110, 200);

        const record = await phone.recording.saveRecording();

        expect(record.distanceM).toBeCloseTo(200, 0);
        expect(record).toMatchObject({ durationS: 200, segmentStartIndexes: [0] });
    });

    it('starts a new line when the location task relaunches the app after 10 min', async () => {
        const phone = await RecordingPhone.startRecording();
        await phone.walkEast(0, 100);
        await relaunchAfter(phone, 10 * MINUTE_MS, false);
        await phone.walkEast(700, 800);

        const record = await phone.recording.saveRecording();

        expect(record.distanceM).toBeCloseTo(200, 0);
        expect(record.durationS).toBe(200);
    });

    it('waits for the user when the location task relaunches the app the next day', async () => {
        const phone = await RecordingPhone.startRecording();
        await phone.walkEast(0, 100);

        await relaunchAfter(phone, 20 * HOUR_MS, false);

        expect(phone.activity?.status).toBe('interrupted');
    });

    it('keeps the duration when the clock moved back in between', async () => {
        const phone = await RecordingPhone.startRecording();
        await phone.walkEast(0, 100);
        phone.environment.clock.shiftTime(-HOUR_MS);
        await phone.restart();
        await phone.recording.resumeRecording();
        await phone.walkEast(100, 200);

        expect((await phone.recording.saveRecording()).durationS).toBe(200);
    });

    it('finds the recording once storage becomes readable', async () => {
        const logError = jest.spyOn(console, 'error').mockImplementation();
        const phone = await RecordingPhone.startRecording();
        await phone.walkEast(0, 100);
        phone.environment.disk.isUnreadable = true;
        await relaunchAfter(phone, 1000, false);
        phone.environment.disk.isUnreadable = false;
        logError.mockRestore();

        await phone.walkEast(101, 200);

        expect((await phone.recording.saveRecording()).distanceM).toBeCloseTo(200, 0);
    });
});

describe('a full disk', () => {
    it('is reported while fixes cannot be stored', async () => {
        const phone = await RecordingPhone.startRecording();
        phone.environment.disk.isFull = true;

        await phone.walkEast(0, 50);

        expect(phone.recording.state.get().hasStorageFailure).toBe(true);
    });

    it('costs no point once space is free again', async () => {
        const phone = await RecordingPhone.startRecording();
        const corners = [
            [0, 0],
            [100, 0],
            [100, 100],
            [0, 100],
        ] as const;
        phone.environment.disk.isFull = true;
        await phone.walk(corners.slice(0, 3));
        phone.environment.disk.isFull = false;
        await phone.walk(corners.slice(2));
        await phone.recording.pauseRecording();
        const expectedSegments = phone.recording.getSegments();

        await phone.restart();

        expect(phone.recording.getSegments()).toEqual(expectedSegments);
    });

    it('refuses a save and keeps the recording for another try', async () => {
        const phone = await RecordingPhone.startRecording();
        await phone.walkEast(0, 100);
        phone.environment.disk.isFull = true;
        await expect(phone.recording.saveRecording()).rejects.toThrow('no space');
        phone.environment.disk.isFull = false;

        await phone.restart();

        expect((await phone.recording.saveRecording()).distanceM).toBeCloseTo(100, 0);
    });

    it('refuses a start and leaves no recording', async () => {
        const phone = new RecordingPhone();
        await phone.launch();
        phone.environment.disk.isFull = true;
        await expect(phone.recording.startRecording('hike')).rejects.toThrow('no space');

        await phone.restart();

        expect(phone.activity).toBeNull();
    });
});

describe('a kill at any storage write', () => {
    const OLD_RECORD = createSampleRecord([createWindingLine(10)], { id: 'old' });
    const STEP_M = 20;

    /** Resolves the distance whose fixes were handled before the kill, or null without a kill. */
    async function recordUntilWrite(
        phone: RecordingPhone,
        stepCounts: number[],
        writeIndex: number,
    ) {
        const { environment, recording } = phone;
        let writeCount = 0;
        let handledM = 0;
        let isFinished = false;
        environment.disk.onBeforeWrite = () => {
            environment.isKilled = writeCount++ >= writeIndex;
        };
        async function recordActivity() {
            await recording.startRecording('hike', STRAIGHT_ROUTE);
            for (const stepCount of stepCounts) {
                await recording.resumeRecording();
                for (let stepIndex = 0; stepIndex < stepCount; stepIndex++) {
                    await phone.walkEast(handledM, handledM + STEP_M, {
                        stepM: 2 * STEP_M,
                        intervalMs: 10_000,
                    });
                    handledM += STEP_M;
                }
                await recording.pauseRecording();
                await environment.clock.advance(MINUTE_MS);
            }
            await recording.saveRecording();
            isFinished = true;
        }
        void recordActivity();
        while (!isFinished && !environment.isKilled) {
            await flushPromises();
        }
        environment.disk.onBeforeWrite = null;
        return isFinished ? null : handledM;
    }

    async function expectRecovery(stepCounts: number[], relaunchInForeground: boolean) {
        for (let writeIndex = 0; ; writeIndex++) {
            const phone = new RecordingPhone();
            await phone.launch();
            await phone.services.journal.saveRecord(OLD_RECORD);
            const handledM = await recordUntilWrite(phone, stepCounts, writeIndex);
            if (handledM === null) {
                expect(writeIndex).toBeGreaterThan(20);
                return;
            }

            await phone.restart({ relaunchInForeground });
            if (phone.activity) {
                await phone.recording.saveRecording();
            }
            await phone.restart();
            await phone.services.journal.loadSummaries();

            const { summaries } = phone.services.journal.state.get();
            const distanceM = summaries.length === 2 ? summaries[0].distanceM : 0;
            expect(summaries.at(-1)?.id).toBe(OLD_RECORD.id);
            expect(summaries.length).toBeLessThanOrEqual(2);
            expect(distanceM).toBeGreaterThan(handledM - 1);
            expect(distanceM).toBeLessThan(handledM + STEP_M + 1);
            for (const { id } of summaries) {
                expect(await phone.services.journal.readTrack(id)).not.toBeNull();
            }
        }
    }

    it('loses no handled fix and no earlier record, and saves the activity once', async () => {
        const stepCounts = fc.array(fc.integer({ min: 1, max: 4 }), { minLength: 2, maxLength: 3 });

        await fc.assert(fc.asyncProperty(stepCounts, fc.boolean(), expectRecovery), {
            seed: 4,
            numRuns: 4,
        });
    });
});
