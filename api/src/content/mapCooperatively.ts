import { setImmediate } from 'node:timers/promises';

const MAX_BLOCKING_MS = 10;

/** Like `Array.map`, but yields to the event loop so that a large import delays no other request. */
export async function mapCooperatively<Value, Result>(
    values: readonly Value[],
    convert: (value: Value, index: number) => Result,
): Promise<Result[]> {
    const results: Result[] = [];
    let resumedAtMs = performance.now();
    for (const [index, value] of values.entries()) {
        results.push(convert(value, index));
        if (performance.now() - resumedAtMs > MAX_BLOCKING_MS) {
            await setImmediate();
            resumedAtMs = performance.now();
        }
    }
    return results;
}
