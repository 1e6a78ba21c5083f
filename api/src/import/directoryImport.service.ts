import { Injectable } from '@nestjs/common';
import type { ImportPreview } from '@waypost/common';

import { ContentRepository } from '../content/content.repository';
import { ImportService, type ImportOptions } from './import.service';
import { createImportError } from './importError';
import { parseImportFiles } from './parseImportFiles';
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
}

@Injectable()
export class DirectoryImportService {
    constructor(
        private readonly repository: ContentRepository,
        private readonly importService: ImportService,
    ) {}

    /** Imports `<directory>/<collection>/**` in one transaction. */
    async importDirectory(
        directory: string,
        options: DirectoryImportOptions,
    ): Promise<DirectoryImportResult> {
        const subdirectories = await readImportDirectory(directory);
        const collections = subdirectories
            .flatMap(({ name, files, attribution }) =>
                name === 'alerts'
                    ? []
                    : { name, attribution, parsedImport: parseImportFiles(name, files) },
            )
            // Trails come last, because they refer to amenities and distance posts.
            .sort(
                (first, second) =>
                    Number(first.name === 'trails') - Number(second.name === 'trails'),
            );

        return this.repository.runWrite(async (manager) => {
            const previews: ImportPreview[] = [];
            for (const { parsedImport, ...collection } of collections) {
                const preparedImport = await this.importService.prepareImport(
                    manager,
                    parsedImport,
                    { ...options, ...collection },
                );
                const { preview } = preparedImport;
                if (
                    preview.isLargeRemoval &&
                    !options.isLargeRemovalConfirmed &&
                    !options.isDryRun
                ) {
                    throw createImportError(
                        collection.name,
                        `would lose ${preview.removed.length} items, so the files may be incomplete; pass --merge to keep them or --confirm-large-removal to remove them`,
                    );
                }
                if (!options.isDryRun) {
                    await this.importService.applyImport(manager, null, preparedImport);
                }
                previews.push(preview);
            }
            return { previews };
        });
    }
}
