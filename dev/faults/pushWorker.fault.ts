import assert from 'node:assert/strict';

import { PUSH_PLATFORMS } from '@waypost/api/push/interfaces/pushSender.interface';
import { PUSH_BATCH_SIZE } from '@waypost/api/push/pushQueue.service';

import { waitUntil } from '../api/waitUntil';
import { DEVICE_COUNT, FanOutHarness } from '../push/fanOutHarness';

/** Only the batch that each platform has in flight can be sent twice. */
const MAX_REPEAT_COUNT = PUSH_PLATFORMS.length * PUSH_BATCH_SIZE;

/** Kills the only worker with SIGKILL halfway through a fan-out, then starts another. */
export function runFault(): Promise<string> {
    return FanOutHarness.run(async (harness) => {
        harness.publishEmergency();
        await waitUntil(() => harness.notifiedTokens.size >= DEVICE_COUNT / 2, 120_000);
        await harness.killWorker();
        const countAtKill = harness.notifiedTokens.size;
        assert.ok(countAtKill < DEVICE_COUNT, 'the fan-out must be unfinished at the kill');

        await harness.startWorker();
        await harness.waitForFanOut();

        const repeatCount = harness.requestCount - DEVICE_COUNT;
        assert.ok(
            repeatCount <= MAX_REPEAT_COUNT,
            `repeatCount must be at most ${MAX_REPEAT_COUNT}, received ${repeatCount}`,
        );
        return `killed after ${countAtKill} devices; all ${DEVICE_COUNT} notified, ${repeatCount} of them twice`;
    });
}
