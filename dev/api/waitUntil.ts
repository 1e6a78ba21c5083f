import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 25;

/** Polls `isSatisfied` in real time, and throws when it is still false after `timeoutMs`. */
export async function waitUntil(
    isSatisfied: () => boolean | Promise<boolean>,
    timeoutMs = 30_000,
): Promise<void> {
    const deadlineMs = Date.now() + timeoutMs;
    while (!(await isSatisfied())) {
        if (Date.now() > deadlineMs) {
            throw new Error(`Condition is false after timeoutMs ${timeoutMs}: ${isSatisfied}`);
        }
        await sleep(POLL_INTERVAL_MS);
    }
}
