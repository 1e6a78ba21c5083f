export interface KeepAwakeGateway {
    /** Keeps the screen on until the returned function is called. */
    keepScreenOn(tag: string): () => void;
}
