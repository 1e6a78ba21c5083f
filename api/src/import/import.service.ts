import { createHash } from 'node:crypto';

import { ConflictException, Injectable } from '@nestjs/common';
import {
    calculateDistanceM,
    type CollectionName,
    type Coordinate,
    type ImportCommitQuery,
    type ImportPreview,
    type ImportQuery,
} from '@waypost/common';
import type { EntityManager } from 'typeorm';

import { AuditService, type Actor } from '../audit/audit.service';
import { ContentRepository } from '../content/content.repository';
import {
    ContentSyncService,
    type PreparedSync,
    type SyncRequest,
} from '../content/contentSync.service';
import type { ItemRow } from '../content/interfaces/contentItem.entity';
import type { ContentItem } from '../content/itemText';
import { mapCooperatively } from '../content/mapCooperatively';
import { createImportError, ImportError } from './importError';
import type { ParsedImport, ParsedItem } from './parseImportFiles';
import type { ImportFile } from './readers/readRecords';
import { UploadParser } from './uploadParser';

/** Within this distance, two coordinates are the same city. */
const SAME_CITY_RADIUS_M = 50_000;

export type ImportOptions = Omit<SyncRequest, 'drafts' | 'sourceAttribution'>;

export interface PreparedImport {
    sync: PreparedSync;
    preview: ImportPreview;
}

function getCoordinate(item: ContentItem | undefined): Coordinate | undefined {
    const { lat, lng } = item ?? { lat: null, lng: null };
    return typeof lat === 'number' && typeof lng === 'number' ? { lat, lng } : undefined;
}

/** Abroad, a swapped pair can be a valid coordinate, and only the stored one reveals it. */
function assertNotSwapped(items: ParsedItem[], storedRows: ItemRow[]): void {
    const storedItems = new Map(storedRows.map(({ item }) => [item.id, item]));
    const issues = items.flatMap(({ draft, location }) => {
        const point = getCoordinate(draft);
        const storedPoint = getCoordinate(storedItems.get(draft.id));
        if (!point || !storedPoint) {
            return [];
        }
        const isSwapped =
            calculateDistanceM(storedPoint, point) > SAME_CITY_RADIUS_M &&
            calculateDistanceM(storedPoint, { lat: point.lng, lng: point.lat }) <
                SAME_CITY_RADIUS_M;
        const message = `latitude ${point.lat} and longitude ${point.lng} are the stored coordinate swapped; if the stored one is wrong, correct it in the item's form`;
        return isSwapped ? { path: `${location}, column lat`, message } : [];
    });
    if (issues.length > 0) {
        throw new ImportError(issues);
    }
}

async function calculateDigest({ name, rowsToWrite }: PreparedSync): Promise<string> {
    const hash = createHash('sha256');
    await mapCooperatively(rowsToWrite, ({ item, version, isRemoved }) => {
        // Waiting times change by the minute, and an import does not write them.
        const values = name === 'control-points' ? [item.id, item.name, item.openingHours] : item;
        hash.update(JSON.stringify([values, version, isRemoved]));
    });
    return hash.digest('base64url');
}

/** Imports the files of one collection, for the back office and for `content:import`. */
@Injectable()
export class ImportService {
    constructor(
        private readonly repository: ContentRepository,
        private readonly syncService: ContentSyncService,
        private readonly uploadParser: UploadParser,
        private readonly auditService: AuditService,
    ) {}

    async previewUpload(
        name: CollectionName,
        files: ImportFile[],
        query: ImportQuery,
    ): Promise<ImportPreview> {
        const parsedImport = await this.uploadParser.parseFiles({ name, files, options: query });
        const { preview } = await this.repository.runWrite((manager) =>
            this.prepareUpload(manager, name, parsedImport, query),
        );
        return preview;
    }

    async commitUpload(
        actor: Actor,
        name: CollectionName,
        files: ImportFile[],
        query: ImportCommitQuery,
    ): Promise<ImportPreview> {
        const parsedImport = await this.uploadParser.parseFiles({ name, files, options: query });
        return this.repository.runWrite(async (manager) => {
            const preparedImport = await this.prepareUpload(manager, name, parsedImport, query);
            const { preview } = preparedImport;
            if (preview.digest !== query.digest) {
                throw new ConflictException(
                    'The collection or the files changed after the preview. Preview them again.',
                );
            }
            if (preview.isLargeRemoval && !query.isLargeRemovalConfirmed) {
                throw createImportError(
                    name,
                    `would lose ${preview.removed.length} items, so the files may be incomplete; confirm the removal to go on`,
                );
            }
            await this.applyImport(manager, actor, preparedImport);
            if (query.attribution) {
                await this.repository.updateCollection(manager, name, {
                    attribution: query.attribution,
                    isAttributionEdited: true,
                });
            }
            return preview;
        });
    }

    async prepareImport(
        manager: EntityManager,
        { items, ignoredColumns, sourceAttribution }: ParsedImport,
        options: ImportOptions,
    ): Promise<PreparedImport> {
        const sync = await this.syncService.prepareSync(manager, {
            ...options,
            drafts: items.map(({ draft }) => draft),
            sourceAttribution,
        });
        assertNotSwapped(items, sync.storedRows);
        const digest = await calculateDigest(sync);
        const { name: collection, summary, attribution } = sync;
        return { sync, preview: { collection, ...summary, ignoredColumns, attribution, digest } };
    }

    async applyImport(
        manager: EntityManager,
        actor: Actor,
        { sync, preview }: PreparedImport,
    ): Promise<void> {
        const hasNewAttribution =
            sync.isAttributionChanged || preview.attribution !== sync.attribution;
        if (sync.rowsToWrite.length === 0 && !hasNewAttribution) {
            return;
        }
        await this.syncService.applySync(manager, sync);
        const details = {
            addedCount: preview.added.length,
            changedCount: preview.changed.length,
            removedCount: preview.removed.length,
            keptCount: preview.kept.length,
            ...(hasNewAttribution && { attribution: preview.attribution ?? '' }),
        };
        await this.auditService.recordEvent(
            { actor, action: 'content.import', target: sync.name, details },
            manager,
        );
    }

    private async prepareUpload(
        manager: EntityManager,
        name: CollectionName,
        parsedImport: ParsedImport,
        { mode, shouldOverwriteEdits, attribution }: ImportQuery,
    ): Promise<PreparedImport> {
        const options = { name, source: 'import', mode, shouldOverwriteEdits } as const;
        const { sync, preview } = await this.prepareImport(manager, parsedImport, options);
        return { sync, preview: { ...preview, attribution: attribution ?? preview.attribution } };
    }
}
