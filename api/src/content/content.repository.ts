import { isDeepStrictEqual } from 'node:util';

import { Injectable, type OnModuleInit } from '@nestjs/common';
import {
    COLLECTION_NAMES,
    type CollectionName,
    type StoredItemOf,
    type StoredTrail,
} from '@waypost/common';
import { DataSource, type EntityManager } from 'typeorm';

import { ChangeNotifier } from '../database/changeNotifier';
import { Clock } from '../gateway/clock';
import { ContentCollectionEntity } from './interfaces/contentCollection.entity';
import { ContentItemEntity, type ItemRow } from './interfaces/contentItem.entity';
import { createSearchText } from './itemText';
import { mapCooperatively } from './mapCooperatively';
import { findTrailWaymarks, type Waymarks } from './routeFigures';

export const CONTENT_CHANGE_TOPIC = 'content';

/** An arbitrary key that every API process and command shares. */
const WRITE_LOCK_KEY = 7_301_100;
/** The driver encodes a statement's parameters in one blocking step. */
const UPSERT_BATCH_SIZE = 200;
const WAYMARK_COLLECTIONS: readonly CollectionName[] = ['amenities', 'distance-posts'];

type CollectionSettings = Partial<Omit<ContentCollectionEntity, 'name' | 'revision' | 'updatedAt'>>;

/** Stores the items of all collections. Writers must be inside `runWrite`. */
@Injectable()
export class ContentRepository implements OnModuleInit {
    constructor(
        private readonly dataSource: DataSource,
        private readonly changeNotifier: ChangeNotifier,
        private readonly clock: Clock,
    ) {}

    async onModuleInit(): Promise<void> {
        await this.dataSource
            .createQueryBuilder()
            .insert()
            .into(ContentCollectionEntity)
            .values(COLLECTION_NAMES.map((name) => ({ name, updatedAt: this.clock.getNow() })))
            .orIgnore()
            .execute();
    }

    /** Writers take turns, because a trail depends on the rows of two other collections. */
    runWrite<Result>(write: (manager: EntityManager) => Promise<Result>): Promise<Result> {
        return this.dataSource.transaction(async (manager) => {
            await manager.query('SELECT pg_advisory_xact_lock($1)', [WRITE_LOCK_KEY]);
            return write(manager);
        });
    }

    getCollection(manager: EntityManager, name: CollectionName): Promise<ContentCollectionEntity> {
        return manager.findOneByOrFail(ContentCollectionEntity, { name });
    }

    listRows(
        manager: EntityManager,
        collection: CollectionName,
        filter: { isRemoved?: boolean } = { isRemoved: false },
    ): Promise<ContentItemEntity[]> {
        return manager.find(ContentItemEntity, {
            where: { collection, ...filter },
            order: { position: 'ASC', id: 'ASC' },
        });
    }

    /** Returns empty lists unless `name` is a collection whose items refer to waymarks. */
    async loadWaymarks(manager: EntityManager, name: CollectionName): Promise<Waymarks> {
        if (name !== 'trails') {
            return { amenities: [], distancePosts: [] };
        }
        return {
            amenities: await this.listItems(manager, 'amenities'),
            distancePosts: await this.listItems(manager, 'distance-posts'),
        };
    }

    async saveRows(manager: EntityManager, name: CollectionName, rows: ItemRow[]): Promise<void> {
        if (rows.length === 0) {
            return;
        }
        for (let index = 0; index < rows.length; index += UPSERT_BATCH_SIZE) {
            await this.upsertRows(manager, name, rows.slice(index, index + UPSERT_BATCH_SIZE));
        }
        await this.updateCollection(manager, name);
        if (WAYMARK_COLLECTIONS.includes(name)) {
            await this.refreshTrailWaymarks(manager);
        }
    }

    /** Starts a new revision of the collection and tells every API process at the commit. */
    async updateCollection(
        manager: EntityManager,
        name: CollectionName,
        settings: CollectionSettings = {},
    ): Promise<void> {
        await manager.update(
            ContentCollectionEntity,
            { name },
            { ...settings, revision: () => 'revision + 1', updatedAt: this.clock.getNow() },
        );
        await this.changeNotifier.publish(CONTENT_CHANGE_TOPIC, manager);
    }

    private async upsertRows(
        manager: EntityManager,
        name: CollectionName,
        rows: ItemRow[],
    ): Promise<void> {
        await manager.query(
            `INSERT INTO content_item (collection, updated_at, id, item, search_text, position,
                source, version, is_removed, editor_action, edited_by)
            SELECT $1, $2, * FROM unnest($3::text[], $4::json[], $5::text[], $6::integer[],
                $7::text[], $8::integer[], $9::boolean[], $10::text[], $11::text[])
            ON CONFLICT (collection, id) DO UPDATE SET
                item = excluded.item, search_text = excluded.search_text,
                position = excluded.position, source = excluded.source, version = excluded.version,
                is_removed = excluded.is_removed, editor_action = excluded.editor_action,
                edited_by = excluded.edited_by,
                updated_at = CASE content_item.version WHEN excluded.version
                    THEN content_item.updated_at ELSE excluded.updated_at END`,
            [
                name,
                this.clock.getNow(),
                rows.map((row) => row.item.id),
                rows.map((row) => JSON.stringify(row.item)),
                rows.map((row) => createSearchText(row.item)),
                rows.map((row) => row.position),
                rows.map((row) => row.source),
                rows.map((row) => row.version),
                rows.map((row) => row.isRemoved),
                rows.map((row) => row.editorAction),
                rows.map((row) => row.editedBy),
            ],
        );
    }

    private async listItems<Name extends CollectionName>(
        manager: EntityManager,
        name: Name,
    ): Promise<StoredItemOf<Name>[]> {
        const rows = await this.listRows(manager, name);
        return rows.map((row) => row.item as StoredItemOf<Name>);
    }

    private async refreshTrailWaymarks(manager: EntityManager): Promise<void> {
        const waymarks = await this.loadWaymarks(manager, 'trails');
        const rows = await this.listRows(manager, 'trails');
        const changedRows = await mapCooperatively(rows, (row) => {
            const trail = row.item as StoredTrail;
            const item = { ...trail, ...findTrailWaymarks(trail.path, waymarks) };
            return isDeepStrictEqual(item, trail) ? [] : [{ ...row, item }];
        });
        await this.saveRows(manager, 'trails', changedRows.flat());
    }
}
