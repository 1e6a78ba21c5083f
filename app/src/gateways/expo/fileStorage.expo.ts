import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileEntry, FilePath, FileStorageGateway } from '../fileStorage.gateway';

function resolvePath(path: FilePath): [root: Directory, ...names: string[]] {
    const [rootName, ...names] = path.split('/');
    return [rootName === 'cache' ? Paths.cache : Paths.document, ...names];
}

function getFile(path: FilePath): File {
    return new File(...resolvePath(path));
}

function getOrCreateFile(path: FilePath): File {
    const file = getFile(path);
    if (!file.exists) {
        file.create({ intermediates: true });
    }
    return file;
}

function listEntries(directory: Directory, directoryPath: FilePath): FileEntry[] {
    return directory.list().flatMap((entry) => {
        const path: FilePath = `${directoryPath}/${entry.name}`;
        return entry instanceof Directory
            ? listEntries(entry, path)
            : [{ path, sizeBytes: entry.size, modifiedAtMs: entry.lastModified ?? 0 }];
    });
}

export class ExpoFileStorageGateway implements FileStorageGateway {
    async readText(path: FilePath): Promise<string | null> {
        const file = getFile(path);
        return file.exists ? file.text() : null;
    }

    async readFirstBytes(path: FilePath, byteCount: number): Promise<Uint8Array> {
        const handle = getFile(path).open(FileMode.ReadOnly);
        try {
            return handle.readBytes(byteCount);
        } finally {
            handle.close();
        }
    }

    async writeText(path: FilePath, text: string): Promise<void> {
        getOrCreateFile(path).write(text);
    }

    async appendText(path: FilePath, text: string): Promise<void> {
        getOrCreateFile(path).write(text, { append: true });
    }

    async moveFile(sourcePath: FilePath, destinationPath: FilePath): Promise<void> {
        const destination = getFile(destinationPath);
        destination.parentDirectory.create({ intermediates: true, idempotent: true });
        await getFile(sourcePath).move(destination, { overwrite: true });
    }

    async deleteFile(path: FilePath): Promise<void> {
        const file = getFile(path);
        if (file.exists) {
            file.delete();
        }
    }

    async deleteDirectory(path: FilePath): Promise<void> {
        const directory = new Directory(...resolvePath(path));
        if (directory.exists) {
            directory.delete();
        }
    }

    async listFiles(directoryPath: FilePath): Promise<FileEntry[]> {
        const directory = new Directory(...resolvePath(directoryPath));
        return directory.exists ? listEntries(directory, directoryPath) : [];
    }

    getFileUri(path: FilePath): string {
        return getFile(path).uri;
    }
}
