import { Mutex } from 'async-mutex';

import type { FilePath, FileStorageGateway } from '../gateways/fileStorage.gateway';
import type { KeyValueStorageGateway } from '../gateways/keyValueStorage.gateway';

/**
 * Keeps large values in one file each. A write goes to a temporary file that then replaces the
 * value, so a kill or a full disk leaves either the old value or the new one.
 */
export class AtomicFileStorage implements KeyValueStorageGateway {
    private readonly mutex = new Mutex();

    constructor(
        private readonly fileStorage: FileStorageGateway,
        private readonly directoryPath: FilePath,
    ) {}

    getItem(key: string): Promise<string | null> {
        return this.mutex.runExclusive(async () => {
            const text = await this.fileStorage.readText(this.getPath(key));
            return text ?? this.recoverTemporaryFile(key);
        });
    }

    setItem(key: string, value: string): Promise<void> {
        return this.mutex.runExclusive(async () => {
            await this.fileStorage.writeText(this.getTemporaryPath(key), value);
            await this.fileStorage.moveFile(this.getTemporaryPath(key), this.getPath(key));
        });
    }

    removeItem(key: string): Promise<void> {
        return this.mutex.runExclusive(async () => {
            await this.fileStorage.deleteFile(this.getTemporaryPath(key));
            await this.fileStorage.deleteFile(this.getPath(key));
        });
    }

    /** A move deletes its destination first, so a kill can leave only the temporary file. */
    private async recoverTemporaryFile(key: string): Promise<string | null> {
        const text = await this.fileStorage.readText(this.getTemporaryPath(key));
        if (text !== null) {
            await this.fileStorage.moveFile(this.getTemporaryPath(key), this.getPath(key));
        }
        return text;
    }

    private getPath(key: string): FilePath {
        return `${this.directoryPath}/${key}.json`;
    }

    private getTemporaryPath(key: string): FilePath {
        return `${this.getPath(key)}.tmp`;
    }
}
