/** Android allows 6 MB in total and about 2 MB a value, so large data goes in files. */
export interface KeyValueStorageGateway {
    /** Resolves null for a missing key and rejects on a read error. */
    getItem(key: string): Promise<string | null>;
    setItem(key: string, value: string): Promise<void>;
    removeItem(key: string): Promise<void>;
}
