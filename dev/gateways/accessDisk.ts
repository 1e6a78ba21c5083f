import type { FakeEnvironment } from './fakeEnvironment';

/** A promise that never settles: the rest of a killed process does not run. */
export function haltProcess(): Promise<never> {
    return new Promise(() => undefined);
}

export async function readDisk<Result>(
    environment: FakeEnvironment,
    read: () => Result,
): Promise<Result> {
    if (environment.isKilled) {
        return haltProcess();
    }
    environment.disk.assertReadable();
    return read();
}

export async function changeDisk(environment: FakeEnvironment, change: () => void): Promise<void> {
    if (!environment.isKilled) {
        environment.disk.onBeforeWrite?.();
    }
    return readDisk(environment, change);
}
