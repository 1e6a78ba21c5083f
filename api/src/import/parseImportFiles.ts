import { createHash } from 'node:crypto';

import { MAX_IMPORT_BYTES, MAX_IMPORT_FILE_COUNT, type CollectionName } from '@waypost/common';

import type { ItemDraft } from '../content/completeItem';
import { findItemLabel } from '../content/itemText';
import { validateDraft } from '../content/validateDraft';
import type { AdapterOptions } from './adapters/collectionAdapter';
import { COLLECTION_ADAPTERS } from './adapters/collectionAdapters';
import { createImportError, ImportError, quoteValue, type ImportIssue } from './importError';
import { PUBLIC_SOURCES } from './publicSources';
import { readRecords, type ImportFile } from './readers/readRecords';
import { RecordMapper, type ItemInput } from './recordMapper';
import type { SourceRecord } from './sourceRecord';

export const BYTES_PER_MB = 1024 * 1024;
const ID_HASH_LENGTH = 10;
const MAX_ID_SLUG_LENGTH = 80;

export interface ParsedItem {
    draft: ItemDraft;
    /** The file and row that the item came from. */
    location: string;
}

export interface ParsedImport {
    items: ParsedItem[];
    ignoredColumns: string[];
    /** The credit of the public data set that the files were recognized as. */
    sourceAttribution?: string;
}

export function assertWithinLimits(name: string, fileCount: number, byteCount: number): void {
    if (fileCount === 0) {
        throw createImportError(name, 'has no files');
    }
    if (fileCount > MAX_IMPORT_FILE_COUNT || byteCount > MAX_IMPORT_BYTES) {
        throw createImportError(
            name,
            `the limit is ${MAX_IMPORT_FILE_COUNT} files and ${MAX_IMPORT_BYTES / BYTES_PER_MB} MB in total, received ${fileCount} files and ${Math.ceil(byteCount / BYTES_PER_MB)} MB`,
        );
    }
}

/**
 * Derives an id that is the same in each import. A route is identified by its name, so that a
 * corrected line replaces the old one. Anything else is identified by its name and location.
 */
function generateId(draft: ItemInput): string {
    const label = findItemLabel(draft) ?? '';
    const slug = label
        .toLowerCase()
        .split(/[^\p{L}\p{N}]+/u)
        .filter(Boolean)
        .join('-')
        .slice(0, MAX_ID_SLUG_LENGTH);
    if (draft.path && slug) {
        return slug;
    }
    const degrees = [draft.lat, draft.lng].map((value) => Number(value).toFixed(6));
    const identity = [label, degrees, draft.geometry, draft.elevationM, draft.languageCode];
    const hash = createHash('sha1').update(JSON.stringify(identity)).digest('hex');
    return [slug, hash.slice(0, ID_HASH_LENGTH)].filter(Boolean).join('-');
}

/** Runs `action` and adds the issues that it throws to `issues`, so that all are reported. */
function collectIssues(issues: ImportIssue[], action: () => void): void {
    try {
        action();
    } catch (error) {
        if (!(error instanceof ImportError)) {
            throw error;
        }
        issues.push(...error.issues);
    }
}

function convertRecord(
    name: CollectionName,
    mapper: RecordMapper,
    record: SourceRecord,
    options: AdapterOptions,
): ItemDraft[] {
    const adapter = COLLECTION_ADAPTERS[name];
    const mappedInput = mapper.mapRecord(record);
    return (adapter?.adaptInput?.(mappedInput, record, options) ?? [mappedInput]).map((input) => {
        const { draft, issues } = validateDraft(name, input);
        if (issues) {
            throw new ImportError(
                issues.map((issue) => mapper.describeIssue(record, input, issue)),
            );
        }
        const finalDraft = adapter?.finalizeDraft?.(draft, record) ?? draft;
        return { ...finalDraft, id: draft.id ?? generateId(finalDraft) };
    });
}

/** Reads one collection's files. Throws an `ImportError` that lists every invalid record. */
export function parseImportFiles(
    name: CollectionName,
    files: ImportFile[],
    options: AdapterOptions = {},
): ParsedImport {
    const byteCount = files.reduce((sum, file) => sum + file.content.byteLength, 0);
    assertWithinLimits(name, files.length, byteCount);

    const mapper = new RecordMapper(name, COLLECTION_ADAPTERS[name]?.cellParsers);
    const itemsById = new Map<string, ParsedItem>();
    const ignoredColumns = new Set<string>();
    const issues: ImportIssue[] = [];
    const publicSource = PUBLIC_SOURCES[name];
    let sourceAttribution: string | undefined;
    const addRecord = (record: SourceRecord): void => {
        for (const draft of convertRecord(name, mapper, record, options)) {
            const duplicate = itemsById.get(draft.id);
            if (duplicate) {
                throw record.createError(
                    'id',
                    `${quoteValue(draft.id)} repeats ${duplicate.location}; remove one or give them different ids`,
                );
            }
            itemsById.set(draft.id, { draft, location: record.formatLocation() });
            if (publicSource?.matchesItem(record, draft)) {
                sourceAttribution = publicSource.attribution;
            }
        }
        record.listUnreadColumns().forEach((column) => ignoredColumns.add(column));
    };
    for (const file of files) {
        collectIssues(issues, () => {
            for (const record of readRecords(file, mapper)) {
                collectIssues(issues, () => addRecord(record));
            }
        });
    }
    if (issues.length > 0) {
        throw new ImportError(issues);
    }
    return {
        items: [...itemsById.values()],
        ignoredColumns: [...ignoredColumns],
        sourceAttribution,
    };
}
