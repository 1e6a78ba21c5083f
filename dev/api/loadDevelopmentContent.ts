import path from 'node:path';

import type { INestApplicationContext } from '@nestjs/common';
import { ContentRepository } from '@waypost/api/content/content.repository';
import { ContentSyncService } from '@waypost/api/content/contentSync.service';
import { DirectoryImportService } from '@waypost/api/import/directoryImport.service';
import type { CollectionName } from '@waypost/common';

import { SAMPLE_COLLECTIONS } from '../sampleContent';

/** Replaces the items that an earlier start loaded, in each collection that no import filled. */
async function replaceSampleCollections(
    application: INestApplicationContext,
    collections: typeof SAMPLE_COLLECTIONS,
    source: 'sample' | 'seed',
): Promise<void> {
    const repository = application.get(ContentRepository);
    await repository.runWrite(async (manager) => {
        for (const collection of collections) {
            const rows = await repository.listRows(manager, collection.name);
            const sources = rows.map((row) => row.source);
            if (sources.includes('sample') || !sources.includes('import')) {
                await application
                    .get(ContentSyncService)
                    .syncItems(manager, { ...collection, source, mode: 'replace' });
            }
        }
    });
}

async function importOpenData(
    application: INestApplicationContext,
    openDataDirectory: string,
): Promise<CollectionName[]> {
    const { previews } = await application
        .get(DirectoryImportService)
        .importDirectory(path.join(openDataDirectory, 'content'), {
            source: 'seed',
            mode: 'replace',
            isLargeRemovalConfirmed: true,
        });
    return previews.map((preview) => preview.collection);
}

/**
 * Loads the content of `openDataDirectory`, or the sample content when it is undefined. Each
 * replaces the other, edits included. Items that an editor added or imported stay.
 */
export async function loadDevelopmentContent(
    application: INestApplicationContext,
    openDataDirectory: string | undefined,
): Promise<void> {
    if (openDataDirectory === undefined) {
        await replaceSampleCollections(application, SAMPLE_COLLECTIONS, 'sample');
        return;
    }
    const importedNames = await importOpenData(application, openDataDirectory);
    const emptyCollections = SAMPLE_COLLECTIONS.filter(
        ({ name }) => !importedNames.includes(name),
    ).map(({ name }) => ({ name, drafts: [] }));
    await replaceSampleCollections(application, emptyCollections, 'seed');
}
