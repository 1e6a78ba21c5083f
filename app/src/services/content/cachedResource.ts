import { Mutex } from 'async-mutex';
import { z } from 'zod';

import { ObservableValue } from '../../domain/observableValue';
import type { Gateways } from '../../gateways/gateways';
import { AtomicFileStorage } from '../../storage/atomicFileStorage';
import { StoredValue } from '../../storage/storedValue';
import type { ApiClient } from '../apiClient';

export interface ResourceState<Data> {
    data: Data | null;
    /** When the API last confirmed `data`; null for bundled data. */
    fetchedAtMs: number | null;
    /** The outcome of the last refresh; `pending` before the first one ends. */
    status: 'pending' | 'fresh' | 'failed';
}

export const PENDING_RESOURCE: ResourceState<never> = {
    data: null,
    fetchedAtMs: null,
    status: 'pending',
};

export interface ResourceDefinition<Data> {
    name: string;
    schema: z.ZodType<Data>;
    /** Large resources are kept in files, which leaves AsyncStorage to the tracking queue. */
    isLarge: boolean;
    timeoutMs?: number;
    /** The path and query for the current language and other settings. */
    getPath(): string;
    /**
     * Chooses what to show. `cachedData` is null when nothing is cached, and `isCurrent` is false
     * when it was fetched from another path, such as another language's. Defaults to `cachedData`.
     */
    selectData?(cachedData: Data | null, isCurrent: boolean): Data | null;
    /** Requests only what changed since the cached data, after one full request per launch. */
    incremental?: {
        getQuery(cachedData: Data): string;
        merge(cachedData: Data, response: Data, isPartial: boolean): Data;
    };
}

export type ResourceDependencies = Pick<Gateways, 'clock' | 'fileStorage' | 'keyValueStorage'> & {
    apiClient: ApiClient;
};

const CONTENT_DIRECTORY = 'documents/content';

const metadataSchema = z.object({
    path: z.string(),
    etag: z.string().nullable(),
    fetchedAtMs: z.number(),
    sizeBytes: z.number(),
});
type Metadata = z.infer<typeof metadataSchema>;

/**
 * One API response with an offline copy. The metadata is stored apart from the data, so
 * revalidating a resource that no screen has opened does not parse it.
 */
export class CachedResource<Data> {
    readonly state = new ObservableValue<ResourceState<Data>>(PENDING_RESOURCE);
    private readonly storedData: StoredValue<Data>;
    private readonly storedMetadata: StoredValue<Metadata>;
    private readonly storageMutex = new Mutex();
    private readonly refreshMutex = new Mutex();
    private queuedRefresh: Promise<void> | null = null;
    /** Undefined until read from storage. */
    private metadata: Metadata | null | undefined;
    private cachedData: Data | null = null;
    private isLoaded = false;
    private hasFetchedInFull = false;

    constructor(
        private readonly definition: ResourceDefinition<Data>,
        private readonly dependencies: ResourceDependencies,
    ) {
        const { name, schema, isLarge } = definition;
        const { fileStorage, keyValueStorage } = dependencies;
        this.storedData = isLarge
            ? new StoredValue(new AtomicFileStorage(fileStorage, CONTENT_DIRECTORY), {
                  key: name,
                  schema,
              })
            : new StoredValue(keyValueStorage, { key: `content.${name}`, schema });
        this.storedMetadata = new StoredValue(keyValueStorage, {
            key: `content.${name}.metadata`,
            schema: metadataSchema,
        });
    }

    /** Reads the offline copy into `state`. Never waits for the network. */
    async load(): Promise<Data | null> {
        await this.storageMutex.runExclusive(async () => {
            if (this.isLoaded) {
                return;
            }
            const metadata = await this.readMetadata();
            this.cachedData ??= await this.storedData.read().catch(() => null);
            this.isLoaded = true;
            if (metadata && !this.cachedData) {
                // The ETag of a lost copy would get 304 responses forever.
                this.metadata = null;
                this.state.update({ status: 'pending' });
                void this.refresh();
            }
            this.publishData();
        });
        return this.state.get().data;
    }

    /** Never rejects. A call during a request is answered by one later request. */
    refresh(): Promise<void> {
        this.queuedRefresh ??= this.refreshMutex.runExclusive(() => {
            this.queuedRefresh = null;
            return this.fetchData();
        });
        return this.queuedRefresh;
    }

    /** Applies `selectData` again; call it when the result of `getPath` changes. */
    publishData(): void {
        if (!this.isLoaded) {
            return;
        }
        const isCurrent = this.metadata?.path === this.definition.getPath();
        const data = this.definition.selectData?.(this.cachedData, isCurrent) ?? this.cachedData;
        const fetchedAtMs = data === this.cachedData ? (this.metadata?.fetchedAtMs ?? null) : null;
        this.state.update({ data, fetchedAtMs });
    }

    async getSizeBytes(): Promise<number> {
        const metadata = await this.storageMutex.runExclusive(() => this.readMetadata());
        return metadata?.sizeBytes ?? 0;
    }

    clear(): Promise<void> {
        return this.storageMutex.runExclusive(async () => {
            await this.storedMetadata.remove();
            await this.storedData.remove();
            this.metadata = null;
            this.cachedData = null;
            this.state.update({ status: 'pending' });
            this.publishData();
        });
    }

    private async fetchData(): Promise<void> {
        const { incremental, schema, timeoutMs } = this.definition;
        if (incremental) {
            await this.load();
        }
        const path = this.definition.getPath();
        const metadata = await this.storageMutex.runExclusive(() => this.readMetadata());
        const isCurrent = metadata?.path === path;
        const baseData = isCurrent ? this.cachedData : null;
        const query =
            baseData && this.hasFetchedInFull ? (incremental?.getQuery(baseData) ?? '') : '';
        const result = await this.dependencies.apiClient.sendRequest({
            method: 'GET',
            path: path + query,
            responseSchema: schema,
            etag: isCurrent ? metadata.etag : null,
            timeoutMs,
        });
        if (result.kind === 'problem' || result.kind === 'unreachable') {
            this.state.update({ status: 'failed' });
            return;
        }
        await this.storageMutex.runExclusive(() => {
            if (result.kind === 'notModified') {
                return this.confirmData();
            }
            const data =
                baseData && incremental
                    ? incremental.merge(baseData, result.data, query !== '')
                    : result.data;
            return this.replaceData(data, path, result.etag);
        });
        this.hasFetchedInFull = true;
        this.publishData();
        this.state.update({ status: 'fresh' });
    }

    private async confirmData(): Promise<void> {
        if (this.metadata) {
            this.metadata = { ...this.metadata, fetchedAtMs: this.dependencies.clock.getTimeMs() };
            // On a full disk, the offline copy keeps its earlier time.
            await this.storedMetadata.write(this.metadata).catch(() => undefined);
        }
    }

    private async replaceData(data: Data, path: string, etag: string | null): Promise<void> {
        const previousMetadata = this.metadata;
        const metadata = {
            path,
            etag,
            fetchedAtMs: this.dependencies.clock.getTimeMs(),
        };
        this.cachedData = data;
        try {
            if (previousMetadata) {
                // A kill between the next two writes must not pair the new data with the old ETag.
                await this.storedMetadata.write({ ...previousMetadata, etag: null });
            }
            this.metadata = { ...metadata, sizeBytes: await this.storedData.write(data) };
            await this.storedMetadata.write(this.metadata);
        } catch {
            // On a full disk, the data lasts for this launch and the next refresh stores it again.
            this.metadata = null;
        }
    }

    private async readMetadata(): Promise<Metadata | null> {
        if (this.metadata === undefined) {
            this.metadata = await this.storedMetadata.read().catch(() => null);
        }
        return this.metadata;
    }
}
