import type { KeyValueStorageGateway } from '../../app/src/gateways/keyValueStorage.gateway';
import { changeDisk, readDisk } from './accessDisk';
import type { FakeEnvironment } from './fakeEnvironment';

const MAX_VALUE_LENGTH = 2_000_000;
const MAX_TOTAL_LENGTH = 6_000_000;

/** Enforces Android's AsyncStorage limits. */
export class FakeKeyValueStorageGateway implements KeyValueStorageGateway {
    constructor(private readonly environment: FakeEnvironment) {}

    getItem(key: string): Promise<string | null> {
        return readDisk(this.environment, () => this.environment.disk.values.get(key) ?? null);
    }

    setItem(key: string, value: string): Promise<void> {
        const { disk } = this.environment;
        return changeDisk(this.environment, () => {
            disk.assertHasSpace();
            if (value.length >= MAX_VALUE_LENGTH) {
                throw new Error(
                    `value of ${key} must be below ${MAX_VALUE_LENGTH} characters, received ${value.length}`,
                );
            }
            const totalLength = [...disk.values].reduce(
                (sum, [otherKey, other]) => sum + (otherKey === key ? 0 : other.length),
                value.length,
            );
            if (totalLength > MAX_TOTAL_LENGTH) {
                throw new Error(
                    `stored values must total at most ${MAX_TOTAL_LENGTH} characters, received ${totalLength}`,
                );
            }
            disk.values.set(key, value);
        });
    }

    removeItem(key: string): Promise<void> {
        return changeDisk(this.environment, () => this.environment.disk.values.delete(key));
    }
}
