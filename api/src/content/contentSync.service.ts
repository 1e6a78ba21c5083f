import { Injectable, type OnApplicationBootstrap } from '@nestjs/common';
import { COLLECTION_NAMES, type CollectionName } from '@waypost/common';
import { BUNDLED_CONTENT } from '@waypost/content';
import type { EntityManager } from 'typeorm';

import { completeItem, type ItemDraft } from './completeItem';
import { ContentRepository } from './content.repository';
import type { ContentCollectionEntity } from './interfaces/contentCollection.entity';
import type { ItemRow } from './interfaces/contentItem.entity';
import { mapCooperatively } from './mapCooperatively';
import { planSync, type SyncOptions, type SyncPlan } from './planSync';

export interface SyncRequest extends SyncOptions {
    name: CollectionName;
    drafts: ItemDraft[];
    /** The credit that comes with `drafts`. */
    attribution?: string;
    /** The credit of the public data set that `drafts` match; used if no other applies. */
    sourceAttribution?: string;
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
    rowsToWrite: ItemRow[],
    request: SyncRequest,
): string | null {
    if (collection.isAttributionEdited && !request.shouldOverwriteEdits) {
        return collection.attribution;
    }
    const loadedRows = rows.filter((row) => !row.isRemoved && row.source !== 'editor');
    if (request.source !== 'import' && loadedRows.some((row) => row.source === 'import')) {
        return collection.attribution;
    }
    // The stored credit lasts as long as one of the items that it came with.
    const writtenRows = new Map(rowsToWrite.map((row) => [row.item.id, row]));
    const hasCreditedItem = loadedRows.some((row) => {
        const nextRow = writtenRows.get(row.item.id) ?? row;
        return !nextRow.isRemoved && (nextRow.source === 'sample') === (row.source === 'sample');
    });
    const storedAttribution = hasCreditedItem ? collection.attribution : null;
    return request.attribution ?? storedAttribution ?? request.sourceAttribution ?? null;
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
        const items = await mapCooperatively(drafts, (draft) =>
            completeItem(name, draft, storedItems.get(draft.id), waymarks),
        );
        const { summary, rowsToWrite } = await planSync(storedRows, items, request);
        const attribution = selectAttribution(collection, storedRows, rowsToWrite, request);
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
