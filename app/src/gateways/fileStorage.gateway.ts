/** The system may delete `cache/` when the disk is low; it keeps `documents/`. */
export type FilePath = `${'documents' | 'cache'}/${string}`;

export interface FileEntry {
    path: FilePath;
    sizeBytes: number;
    modifiedAtMs: number;
}

/** Writes create missing directories, are not atomic, and reject when the disk is full. */
export interface FileStorageGateway {
    /** Resolves null for a missing file and rejects on a read error. */
    readText(path: FilePath): Promise<string | null>;
    /** Resolves at most `byteCount` bytes from the start of an existing file. */
    readFirstBytes(path: FilePath, byteCount: number): Promise<Uint8Array>;
    writeText(path: FilePath, text: string): Promise<void>;
    appendText(path: FilePath, text: string): Promise<void>;
    /** Deletes an existing file at `destinationPath` first. */
    moveFile(sourcePath: FilePath, destinationPath: FilePath): Promise<void>;
    /** Does nothing for a missing file. */
    deleteFile(path: FilePath): Promise<void>;
    /** Does nothing for a missing directory. */
    deleteDirectory(path: FilePath): Promise<void>;
    /** Lists the files in `directoryPath` and its subdirectories. */
    listFiles(directoryPath: FilePath): Promise<FileEntry[]>;
    /** The `file://` URL that native modules accept. */
    getFileUri(path: FilePath): string;
}
