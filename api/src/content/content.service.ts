import { Injectable } from '@nestjs/common';
import {
    COLLECTION_NAMES,
    COLLECTIONS,
    localizeItem,
    type CollectionName,
    type Language,
} from '@waypost/common';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { DataSource } from 'typeorm';

import { ChangeNotifier } from '../database/changeNotifier';
import { CONTENT_CHANGE_TOPIC, ContentRepository } from './content.repository';
import { mapCooperatively } from './mapCooperatively';
import { ResponseCache } from './responseCache';
import { fillSimplifiedChinese } from './simplifiedChinese';

/** Serializes item by item, because megabytes of terrain at once would block other requests. */
async function serializeCollection(details: object, items: object[]): Promise<Buffer> {
    const serializedItems = await mapCooperatively(items, (item) => JSON.stringify(item));
    const serializedDetails = JSON.stringify(details).slice(1, -1);
    return Buffer.from(`{${serializedDetails},"items":[${serializedItems.join(',')}]}`);
}

/** Serves the collections to the app. */
@Injectable()
export class ContentService {
    private readonly caches = Object.fromEntries(
        COLLECTION_NAMES.map((name) => [name, new ResponseCache(() => this.loadRevision(name))]),
    ) as Record<CollectionName, ResponseCache>;

    constructor(
        private readonly dataSource: DataSource,
        private readonly repository: ContentRepository,
        changeNotifier: ChangeNotifier,
    ) {
        changeNotifier.subscribe(CONTENT_CHANGE_TOPIC, () => {
            Object.values(this.caches).forEach((cache) => cache.expire());
        });
    }

    sendCollection(
        request: FastifyRequest,
        reply: FastifyReply,
        name: CollectionName,
        language: Language,
    ): Promise<void> {
        return this.caches[name].sendResponse(request, reply, language, () =>
            this.loadResponse(name, language),
        );
    }

    private async loadRevision(name: CollectionName): Promise<string> {
        const { revision } = await this.repository.getCollection(this.dataSource.manager, name);
        return String(revision);
    }

    private loadResponse(name: CollectionName, language: Language): Promise<Buffer> {
        return this.dataSource.transaction('REPEATABLE READ', async (manager) => {
            const collection = await this.repository.getCollection(manager, name);
            const rows = await this.repository.listRows(manager, name);
            const isSample =
                collection.hasSampleValues || rows.some((row) => row.source === 'sample');
            const { searchFields } = COLLECTIONS[name];
            const details = {
                updatedAt: collection.updatedAt,
                attribution: collection.attribution ?? undefined,
                isSample: isSample || undefined,
            };
            const items = await mapCooperatively(rows, (row) =>
                localizeItem(fillSimplifiedChinese(row.item), language, searchFields),
            );
            return serializeCollection(details, items);
        });
    }
}
