import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { attributionSchema, COLLECTION_NAMES, type CollectionName } from '@waypost/common';

import { createImportError, getErrorMessage } from './importError';
import { assertWithinLimits } from './parseImportFiles';
import { decodeFile, type ImportFile } from './readers/readRecords';
import { normalizeName } from './sourceRecord';

const SUBDIRECTORY_NAMES = [...COLLECTION_NAMES, 'alerts'] as const;
const ATTRIBUTION_FILE_NAME = 'attribution.txt';
/** Hidden files, notes, and what file managers and Excel leave behind. */
const SKIPPED_NAME = /^(\.|~\$|__MACOSX$|readme|licen[cs]e|thumbs\.db$|desktop\.ini$)/i;

export interface ImportSubdirectory {
    name: CollectionName | 'alerts';
    /** Sorted by path. */
    files: ImportFile[];
    attribution?: string;
}

/** Returns paths relative to `directory`, with their sizes. */
async function listFiles(directory: string): Promise<{ name: string; size: number }[]> {
    const names = await readdir(directory, { recursive: true }).catch((error: unknown) => {
        throw createImportError(
            directory,
            `is not a readable directory (${getErrorMessage(error)})`,
        );
    });
    const entries = await Promise.all(
        names
            .filter((name) => !name.split(path.sep).some((part) => SKIPPED_NAME.test(part)))
            .sort()
            .map(async (name) => ({ name, stats: await stat(path.join(directory, name)) })),
    );
    return entries
        .filter(({ stats }) => stats.isFile())
        .map(({ name, stats }) => ({ name, size: stats.size }));
}

function findSubdirectoryName(filePath: string): ImportSubdirectory['name'] {
    const [firstPart = ''] = filePath.split(path.sep);
    const name = SUBDIRECTORY_NAMES.find(
        (candidate) => normalizeName(candidate) === normalizeName(firstPart),
    );
    if (!name) {
        throw createImportError(
            filePath,
            `must be in a subdirectory named ${SUBDIRECTORY_NAMES.join(', ')}`,
        );
    }
    return name;
}

function parseAttribution(file: ImportFile): string {
    const { data, error } = attributionSchema.safeParse(decodeFile(file));
    if (error) {
        throw createImportError(file.name, error.issues.map(({ message }) => message).join('; '));
    }
    return data;
}

export async function readImportDirectory(directory: string): Promise<ImportSubdirectory[]> {
    const entries = await listFiles(directory);
    if (entries.length === 0) {
        throw createImportError(directory, 'has no files');
    }
    const subdirectories: ImportSubdirectory[] = [];
    for (const name of new Set(entries.map((entry) => findSubdirectoryName(entry.name)))) {
        const ownEntries = entries.filter((entry) => findSubdirectoryName(entry.name) === name);
        const byteCount = ownEntries.reduce((sum, { size }) => sum + size, 0);
        assertWithinLimits(name, ownEntries.length, byteCount);
        const files = await Promise.all(
            ownEntries.map(async (entry) => ({
                name: entry.name,
                content: await readFile(path.join(directory, entry.name)),
            })),
        );
        const attributionFile = files.find(
            (file) => path.basename(file.name).toLowerCase() === ATTRIBUTION_FILE_NAME,
        );
        subdirectories.push({
            name,
            files: files.filter((file) => file !== attributionFile),
            attribution: attributionFile && parseAttribution(attributionFile),
        });
    }
    return subdirectories;
}
