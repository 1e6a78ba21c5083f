import type {
    FileEntry,
    FilePath,
    FileStorageGateway,
} from '../../app/src/gateways/fileStorage.gateway';
import { changeDisk, readDisk } from './accessDisk';
import type { FakeFile } from './fakeDisk';
import type { FakeEnvironment } from './fakeEnvironment';

/** As on a phone, a kill or a full disk can interrupt a write or a move halfway. */
export class FakeFileStorageGateway implements FileStorageGateway {
    private readonly files: Map<string, FakeFile>;

    constructor(private readonly environment: FakeEnvironment) {
        this.files = environment.disk.files;
    }

    readText(path: FilePath): Promise<string | null> {
        return readDisk(this.environment, () => this.files.get(path)?.text ?? null);
    }

    readFirstBytes(path: FilePath, byteCount: number): Promise<Uint8Array> {
        return readDisk(this.environment, () =>
            Uint8Array.from(this.getFile(path).text.slice(0, byteCount), (character) =>
                character.charCodeAt(0),
            ),
        );
    }

    async writeText(path: FilePath, text: string): Promise<void> {
        await changeDisk(this.environment, () => this.setText(path, ''));
        await this.appendText(path, text);
    }

    async appendText(path: FilePath, text: string): Promise<void> {
        const middleIndex = Math.floor(text.length / 2);
        await changeDisk(this.environment, () => this.appendPart(path, text.slice(0, middleIndex)));
        await changeDisk(this.environment, () => {
            this.environment.disk.assertHasSpace();
            this.appendPart(path, text.slice(middleIndex));
        });
    }

    async moveFile(sourcePath: FilePath, destinationPath: FilePath): Promise<void> {
        await this.deleteFile(destinationPath);
        await changeDisk(this.environment, () => {
            this.files.set(destinationPath, this.getFile(sourcePath));
            this.files.delete(sourcePath);
        });
    }

    deleteFile(path: FilePath): Promise<void> {
        return changeDisk(this.environment, () => this.files.delete(path));
    }

    async deleteDirectory(path: FilePath): Promise<void> {
        for (const entry of await this.listFiles(path)) {
            await this.deleteFile(entry.path);
        }
    }

    listFiles(directoryPath: FilePath): Promise<FileEntry[]> {
        return readDisk(this.environment, () =>
            [...this.files]
                .filter(([path]) => path.startsWith(`${directoryPath}/`))
                .map(([path, { text, modifiedAtMs }]) => ({
                    path: path as FilePath,
                    sizeBytes: text.length,
                    modifiedAtMs,
                })),
        );
    }

    getFileUri(path: FilePath): string {
        return `file:///${path}`;
    }

    private getFile(path: FilePath): FakeFile {
        const file = this.files.get(path);
        if (!file) {
            throw new Error(`path must name an existing file, received ${path}`);
        }
        return file;
    }

    private appendPart(path: FilePath, text: string): void {
        this.setText(path, (this.files.get(path)?.text ?? '') + text);
    }

    private setText(path: FilePath, text: string): void {
        this.files.set(path, { text, modifiedAtMs: this.environment.clock.getTimeMs() });
    }
}
