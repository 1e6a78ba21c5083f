export interface FakeFile {
    text: string;
    modifiedAtMs: number;
}

/** The storage that outlives an app process. */
export class FakeDisk {
    readonly values = new Map<string, string>();
    readonly files = new Map<string, FakeFile>();
    isFull = false;
    isUnreadable = false;
    /** Called before each change, so that a test can kill the process there. */
    onBeforeWrite: (() => void) | null = null;

    setFull(isFull: boolean): void {
        this.isFull = isFull;
    }

    assertReadable(): void {
        if (this.isUnreadable) {
            throw new Error('storage is unavailable before the first unlock');
        }
    }

    assertHasSpace(): void {
        if (this.isFull) {
            throw new Error('no space left on device');
        }
    }
}
