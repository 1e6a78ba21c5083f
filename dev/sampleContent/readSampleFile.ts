import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { ItemDraft } from '@waypost/api/content/completeItem';
import { parseImportFiles } from '@waypost/api/import/parseImportFiles';
import type { CollectionName } from '@waypost/common';

export function readSampleFile(collection: CollectionName, name: string): ItemDraft[] {
    const content = readFileSync(path.join(__dirname, name));
    return parseImportFiles(collection, [{ name, content }]).items.map(({ draft }) => draft);
}
