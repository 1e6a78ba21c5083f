import { Injectable, type OnApplicationBootstrap } from '@nestjs/common';
import { COLLECTION_NAMES, type CollectionName } from '@waypost/common';
import { BUNDLED_CONTENT } from '@waypost/content';
import type { EntityManager } from 'typeorm';

import { completeItem, type ItemDraft } from './completeItem';
import { ContentRepository } from './content.repository';
import type { ContentCollectionEntity } from './interfaces/contentCollection.entity';
import type { ItemRow } from './interfaces/contentItem.entity';
import { planSync, type SyncOptions, type SyncPlan } from './planSync';

export interface SyncRequest extends SyncOptions {
    name: CollectionName;
    drafts: ItemDraft[];
    /** The credit that comes with `drafts`. */
    attribution?: string;
    /** The credit for a collection that has none, when `drafts` become its whole content. */
    defaultAttribution?: string;
}

export interface PreparedSync extends SyncPlan {
    name: CollectionName;
    storedRows: ItemRow[];
    attribution: string | null;
    isAttributionChanged: boolean;
}

function selectAttribution(
    collection: ContentCollectionEntity,
    rows: ItemRow[],
    request: SyncRequest,
): string | null {
    if (collection.isAttributionEdited && !request.shouldOverwriteEdits) {
        return collection.attribution;
    }
    const sources = rows.filter((row) => !row.isRemoved).map((row) => row.source);
    if (request.source !== 'import' && sources.includes('import')) {
        return collection.attribution;
    }
    if (request.mode === 'merge') {
        const defaultAttribution = sources.length === 0 ? request.defaultAttribution : null;
        return request.attribution ?? collection.attribution ?? defaultAttribution ?? null;
    }
    const isSampleSwitch = sources.includes('sample') !== (request.source === 'sample');
    const storedAttribution = isSampleSwitch ? null : collection.attribution;
    return request.attribution ?? storedAttribution ?? request.defaultAttribution ?? null;
}

/** Brings a collection in line with a list of items, without undoing what editors changed. */
@Injectable()
export class ContentSyncService implements OnApplicationBootstrap {
    constructor(private readonly repository: ContentRepository) {}

    async onApplicationBootstrap(): Promise<void> {
        await this.loadBundledContent(BUNDLED_CONTENT);
    }

    async loadBundledContent(content: {
        [Name in CollectionName]?: () => ItemDraft[];
    }): Promise<void> {
        await this.repository.runWrite(async (manager) => {
            for (const name of COLLECTION_NAMES) {
                const drafts = content[name]?.();
                if (drafts) {
                    await this.syncItems(manager, {
                        name,
                        drafts,
                        source: 'seed',
                        mode: 'replace',
                    });
                }
            }
        });
    }

    async syncItems(manager: EntityManager, request: SyncRequest): Promise<void> {
        await this.applySync(manager, await this.prepareSync(manager, request));
    }

    /** Changes nothing. */
    async prepareSync(manager: EntityManager, request: SyncRequest): Promise<PreparedSync> {
        const { name, drafts } = request;
        const collection = await this.repository.getCollection(manager, name);
        const storedRows = await this.repository.listRows(manager, name, {});
        const waymarks = await this.repository.loadWaymarks(manager, name);
        const storedItems = new Map(storedRows.map((row) => [row.id, row.item]));
        const items = drafts.map((draft) =>
            completeItem(name, draft, storedItems.get(draft.id), waymarks),
        );
        const { summary, rowsToWrite } = planSync(storedRows, items, request);
        const attribution = selectAttribution(collection, storedRows, request);
        const isAttributionChanged = attribution !== collection.attribution;
        return { name, storedRows, summary, rowsToWrite, attribution, isAttributionChanged };
    }

    async applySync(manager: EntityManager, sync: PreparedSync): Promise<void> {
        await this.repository.saveRows(manager, sync.name, sync.rowsToWrite);
        if (sync.isAttributionChanged) {
            await this.repository.updateCollection(manager, sync.name, {
                attribution: sync.attribution,
                isAttributionEdited: false,
            });
        }
    }
}
