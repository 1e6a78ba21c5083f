import {
    COLLECTION_NAMES,
    COLLECTIONS,
    createCollectionResponseSchema,
    localizeItem,
    type CollectionName,
    type CollectionResponse,
    type ItemOf,
    type Language,
} from '@waypost/common';
import { BUNDLED_CONTENT } from '@waypost/content';

import { GEOMETRY_FIELD_SCHEMAS } from '../../domain/geometrySchemas';
import { ObservableValue } from '../../domain/observableValue';
import { MINUTE_MS } from '../../domain/time';
import type { Gateways } from '../../gateways/gateways';
import type { SettingsService } from '../settings.service';
import {
    CachedResource,
    type ResourceDefinition,
    type ResourceDependencies,
    type ResourceState,
} from './cachedResource';

export type ContentState = { [Name in CollectionName]?: ResourceState<CollectionResponse<Name>> };

type ContentDependencies = ResourceDependencies &
    Pick<Gateways, 'lifecycle' | 'network'> & { settings: SettingsService };

const LARGE_COLLECTIONS: readonly CollectionName[] = [
    'consulates',
    'cycle-routes',
    'distance-posts',
    'parking',
    'phrases',
    'terrain',
    'trails',
];
/** Terrain is several hundred kilobytes, too much for the usual timeout on a weak signal. */
const TERRAIN_TIMEOUT_MS = MINUTE_MS;

function localizeBundledContent<Name extends CollectionName>(
    name: Name,
    language: Language,
): CollectionResponse<Name> | null {
    const storedItems = BUNDLED_CONTENT[name]?.();
    if (!storedItems) {
        return null;
    }
    const items = storedItems.map((item) =>
        localizeItem(item, language, COLLECTIONS[name].searchFields),
    );
    return { updatedAt: new Date(0).toISOString(), items };
}

/** Keeps every content resource cached, and revalidates them on launch and on foreground entry. */
export class ContentService {
    readonly state = new ObservableValue<ContentState>({});
    private readonly collections = new Map<
        CollectionName,
        CachedResource<CollectionResponse<CollectionName>>
    >();
    private readonly resources: Pick<
        CachedResource<unknown>,
        'clear' | 'getSizeBytes' | 'publishData' | 'refresh'
    >[] = [];

    constructor(private readonly dependencies: ContentDependencies) {}

    async initialize(): Promise<void> {
        const { lifecycle, network, settings } = this.dependencies;
        const refreshInForeground = (): void => {
            if (lifecycle.isInForeground()) {
                void this.refreshAll();
            }
        };
        lifecycle.onForegroundChange(refreshInForeground);
        network.onReconnect(refreshInForeground);
        settings.onLanguageChange(() => {
            this.resources.forEach((resource) => resource.publishData());
            refreshInForeground();
        });
        refreshInForeground();
    }

    /** Adds a resource that is not a plain collection. Resources refresh in the order added. */
    createResource<Data>(definition: ResourceDefinition<Data>): CachedResource<Data> {
        const resource = new CachedResource(definition, this.dependencies);
        this.resources.push(resource);
        return resource;
    }

    getCollection<Name extends CollectionName>(
        name: Name,
    ): CachedResource<CollectionResponse<Name>> {
        const resource = this.collections.get(name) ?? this.createCollection(name);
        return resource as unknown as CachedResource<CollectionResponse<Name>>;
    }

    /** Resolves the cached or bundled items without waiting for the network. */
    async loadItems<Name extends CollectionName>(name: Name): Promise<ItemOf<Name>[]> {
        return (await this.getCollection(name).load())?.items ?? [];
    }

    /** One request at a time, so that a weak signal serves alerts first and none times out in a queue. */
    async refreshAll(): Promise<void> {
        for (const resource of this.listResources()) {
            await resource.refresh();
        }
    }

    async getCacheSizeBytes(): Promise<number> {
        const sizesBytes = await Promise.all(
            this.listResources().map((resource) => resource.getSizeBytes()),
        );
        return sizesBytes.reduce((totalBytes, sizeBytes) => totalBytes + sizeBytes, 0);
    }

    /** Downloads the lists again afterwards, so that no open screen is left empty. */
    async clearCache(): Promise<void> {
        await Promise.all(this.listResources().map((resource) => resource.clear()));
        void this.refreshAll();
    }

    private listResources(): ContentService['resources'] {
        COLLECTION_NAMES.forEach((name) => this.getCollection(name));
        return this.resources;
    }

    private createCollection(
        name: CollectionName,
    ): CachedResource<CollectionResponse<CollectionName>> {
        const getLanguage = (): Language => this.dependencies.settings.state.get().language;
        const resource = this.createResource({
            name,
            schema: createCollectionResponseSchema(name, GEOMETRY_FIELD_SCHEMAS),
            isLarge: LARGE_COLLECTIONS.includes(name),
            timeoutMs: name === 'terrain' ? TERRAIN_TIMEOUT_MS : undefined,
            getPath: () => `/${name}?lang=${getLanguage()}`,
            // First aid and helplines must not disappear because a server has no rows yet.
            selectData: (cachedData, isCurrent) =>
                isCurrent && cachedData?.items.length
                    ? cachedData
                    : localizeBundledContent(name, getLanguage()),
        });
        resource.state.subscribe((resourceState) => this.state.update({ [name]: resourceState }));
        this.collections.set(name, resource);
        return resource;
    }
}
