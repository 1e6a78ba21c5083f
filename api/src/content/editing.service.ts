import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import { ConflictException, HttpStatus, Injectable, NotFoundException } from '@nestjs/common';
import type {
    CollectionName,
    EditableItem,
    ItemPage,
    ItemQuery,
    ItemUpdate,
    StaffAccount,
} from '@waypost/common';
import { DataSource, Raw, type EntityManager } from 'typeorm';

import { AuditService } from '../audit/audit.service';
import { ProblemException } from '../http/problem.exception';
import { completeItem, type ItemDraft } from './completeItem';
import { ContentRepository } from './content.repository';
import { ContentItemEntity, type ItemRow } from './interfaces/contentItem.entity';
import { getItemLabel, normalizeSearchText } from './itemText';
import { listChangedFields } from './planSync';
import { validateDraft } from './validateDraft';

function parseDraft(name: CollectionName, input: Record<string, unknown>): ItemDraft {
    const { draft, issues } = validateDraft(name, input);
    if (issues) {
        const errors = issues.map(({ fieldPath, message }) => ({
            path: ['item', ...fieldPath].join('.'),
            message,
        }));
        const detail = errors.map(({ path, message }) => `${path}: ${message}`).join('; ');
        throw new ProblemException(HttpStatus.BAD_REQUEST, detail, { errors });
    }
    return { ...draft, id: draft.id ?? randomUUID() };
}

function convertToEditableItem(row: ContentItemEntity): EditableItem {
    return {
        item: row.item as EditableItem['item'],
        version: row.version,
        updatedAt: row.updatedAt.toISOString(),
        editedBy: row.editedBy,
    };
}

function assertVersion(row: ContentItemEntity, version: number): void {
    if (row.version !== version) {
        throw new ConflictException(
            `${getItemLabel(row.item)} was changed by ${row.editedBy ?? 'an import'} after you opened it`,
        );
    }
}

@Injectable()
export class EditingService {
    constructor(
        private readonly dataSource: DataSource,
        private readonly repository: ContentRepository,
        private readonly auditService: AuditService,
    ) {}

    async listItems(collection: CollectionName, query: ItemQuery): Promise<ItemPage> {
        const words = normalizeSearchText(query.search).split(/\s+/);
        const [rows, totalCount] = await this.dataSource.manager.findAndCount(ContentItemEntity, {
            where: {
                collection,
                isRemoved: false,
                searchText: Raw(
                    (column) =>
                        `NOT EXISTS (SELECT FROM unnest(CAST(:words AS text[])) AS word
                        WHERE strpos(${column}, word) = 0)`,
                    { words },
                ),
            },
            order: { position: 'ASC', id: 'ASC' },
            skip: query.offset,
            take: query.limit,
        });
        return { totalCount, items: rows.map(convertToEditableItem) };
    }

    async getItem(name: CollectionName, id: string): Promise<EditableItem> {
        return convertToEditableItem(await this.getRow(this.dataSource.manager, name, id));
    }

    createItem(
        editor: StaffAccount,
        collection: CollectionName,
        input: Record<string, unknown>,
    ): Promise<EditableItem> {
        const draft = parseDraft(collection, input);
        return this.repository.runWrite(async (manager) => {
            const row = await manager.findOneBy(ContentItemEntity, { collection, id: draft.id });
            if (row && !row.isRemoved) {
                throw new ConflictException(`Another item already has the id "${draft.id}"`);
            }
            const waymarks = await this.repository.loadWaymarks(manager, collection);
            const lastPosition = await manager.maximum(ContentItemEntity, 'position', {
                collection,
            });
            await this.saveChange(manager, collection, 'content.create', {
                item: completeItem(collection, draft, undefined, waymarks),
                position: (lastPosition ?? -1) + 1,
                source: 'editor',
                version: (row?.version ?? 0) + 1,
                isRemoved: false,
                editorAction: 'added',
                editedBy: editor.email,
            });
            return convertToEditableItem(await this.getRow(manager, collection, draft.id));
        });
    }

    updateItem(
        editor: StaffAccount,
        name: CollectionName,
        id: string,
        update: ItemUpdate,
    ): Promise<EditableItem> {
        const draft = parseDraft(name, { ...update.item, id });
        return this.repository.runWrite(async (manager) => {
            const row = await this.getRow(manager, name, id);
            assertVersion(row, update.version);
            // A publisher's measured length holds only for the path that came with it.
            const isSamePath = isDeepStrictEqual(draft.path, row.item.path);
            const distanceKm = isSamePath ? (row.item as ItemDraft).distanceKm : undefined;
            const waymarks = await this.repository.loadWaymarks(manager, name);
            const item = completeItem(name, { ...draft, distanceKm }, row.item, waymarks);
            const changedFields = listChangedFields(row.item, item);
            if (changedFields.length > 0) {
                const changedRow: ItemRow = {
                    ...row,
                    item,
                    version: row.version + 1,
                    editorAction: row.editorAction ?? 'edited',
                    editedBy: editor.email,
                };
                await this.saveChange(manager, name, 'content.update', changedRow, changedFields);
            }
            return convertToEditableItem(await this.getRow(manager, name, id));
        });
    }

    removeItem(
        editor: StaffAccount,
        name: CollectionName,
        id: string,
        version: number,
    ): Promise<void> {
        return this.repository.runWrite(async (manager) => {
            const row = await this.getRow(manager, name, id);
            assertVersion(row, version);
            await this.saveChange(manager, name, 'content.remove', {
                ...row,
                version: row.version + 1,
                isRemoved: true,
                editorAction: 'removed',
                editedBy: editor.email,
            });
        });
    }

    private async getRow(
        manager: EntityManager,
        collection: CollectionName,
        id: string,
    ): Promise<ContentItemEntity> {
        const row = await manager.findOneBy(ContentItemEntity, { collection, id });
        if (!row) {
            throw new NotFoundException(`No item of ${collection} has the id "${id}"`);
        }
        if (row.isRemoved) {
            throw new NotFoundException(
                `${getItemLabel(row.item)} was removed by ${row.editedBy ?? 'an import'}`,
            );
        }
        return row;
    }

    private async saveChange(
        manager: EntityManager,
        name: CollectionName,
        action: string,
        row: ItemRow,
        changedFields?: string[],
    ): Promise<void> {
        await this.repository.saveRows(manager, name, [row]);
        await this.auditService.recordEvent(
            {
                actor: row.editedBy === null ? null : { email: row.editedBy },
                action,
                target: `${name}/${row.item.id}`,
                details: {
                    label: getItemLabel(row.item),
                    ...(changedFields && { changedFields: changedFields.join(', ') }),
                },
            },
            manager,
        );
    }
}
