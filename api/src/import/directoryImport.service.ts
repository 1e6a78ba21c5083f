import { Injectable } from '@nestjs/common';
import type { CollectionName, ImportPreview } from '@waypost/common';
import type { EntityManager } from 'typeorm';

import { AlertSyncService } from '../alert/alertSync.service';
import type { AlertSyncResult, FeedAlert } from '../alert/interfaces/feedAlert.interface';
import { ContentRepository } from '../content/content.repository';
import { FeedFormatError } from '../feed/parsers/parseJsonFeed';
import { parseTravelAlerts } from '../feed/parsers/travelAlerts.parser';
import { ImportService, type ImportOptions } from './import.service';
import { createImportError } from './importError';
import { parseImportFiles, type ParsedImport } from './parseImportFiles';
import { decodeFile, type ImportFile } from './readers/readRecords';
import { readImportDirectory } from './readImportDirectory';

export interface DirectoryImportOptions extends Pick<
    ImportOptions,
    'source' | 'mode' | 'shouldOverwriteEdits'
> {
    isLargeRemovalConfirmed?: boolean;
    isDryRun?: boolean;
}

export interface DirectoryImportResult {
    previews: ImportPreview[];
    alerts?: AlertSyncResult;
}

interface ParsedCollection {
    name: CollectionName;
    attribution?: string;
    parsedImport: ParsedImport;
}

function parseAlertFile(file: ImportFile): FeedAlert[] {
    try {
        return parseTravelAlerts(decodeFile(file));
    } catch (error) {
        throw error instanceof FeedFormatError
            ? createImportError(file.name, error.message)
            : error;
    }
}

@Injectable()
export class DirectoryImportService {
    constructor(
        private readonly repository: ContentRepository,
        private readonly importService: ImportService,
        private readonly alertSyncService: AlertSyncService,
    ) {}

    /** Imports `<directory>/<collection>/**` in one transaction. */
    async importDirectory(
        directory: string,
        options: DirectoryImportOptions,
    ): Promise<DirectoryImportResult> {
        const subdirectories = await readImportDirectory(directory);
        const collections = subdirectories.flatMap(({ name, files, attribution }) =>
            name === 'alerts'
                ? []
                : { name, attribution, parsedImport: parseImportFiles(name, files) },
        );
        // Trails come last, because they refer to amenities and distance posts.
        collections.sort(
            (first, second) => Number(first.name === 'trails') - Number(second.name === 'trails'),
        );
        // Each alert file is a complete snapshot, so the last one supersedes the others.
        const alertFiles = subdirectories.find(({ name }) => name === 'alerts')?.files ?? [];
        const feedAlerts = alertFiles.map(parseAlertFile).at(-1);

        return this.repository.runWrite(async (manager) => {
            await manager.query('SAVEPOINT before_import');
            const previews: ImportPreview[] = [];
            for (const collection of collections) {
                previews.push(await this.importCollection(manager, collection, options));
            }
            const alerts =
                feedAlerts &&
                (await this.alertSyncService.applyFeed(manager, 'travel-alerts', feedAlerts));
            if (options.isDryRun) {
                await manager.query('ROLLBACK TO SAVEPOINT before_import');
            }
            return { previews, alerts };
        });
    }

    private async importCollection(
        manager: EntityManager,
        { parsedImport, ...collection }: ParsedCollection,
        { isLargeRemovalConfirmed, isDryRun, ...options }: DirectoryImportOptions,
    ): Promise<ImportPreview> {
        const preparedImport = await this.importService.prepareImport(manager, parsedImport, {
            ...options,
            ...collection,
        });
        const { preview } = preparedImport;
        if (preview.isLargeRemoval && !isLargeRemovalConfirmed && !isDryRun) {
            throw createImportError(
                collection.name,
                `would lose ${preview.removed.length} items, so the files may be incomplete; pass --merge to keep them or --confirm-large-removal to remove them`,
            );
        }
        await this.importService.applyImport(manager, null, preparedImport);
        return preview;
    }
}
