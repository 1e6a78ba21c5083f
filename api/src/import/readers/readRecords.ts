import { extname } from 'node:path';

import { IMPORT_FILE_EXTENSIONS } from '@waypost/common';

import type { RecordMapper } from '../recordMapper';
import { createImportError } from '../importError';
import type { SourceRecord } from '../sourceRecord';
import { readCsv } from './readCsv';
import { readGpxLines, readGpxWaypoints } from './readGpx';
import { readJson } from './readJson';

export interface ImportFile {
    /** The path to show in messages. */
    name: string;
    content: Uint8Array;
}

export function decodeFile({ name, content }: ImportFile): string {
    try {
        return new TextDecoder('utf-8', { fatal: true }).decode(content);
    } catch {
        throw createImportError(
            name,
            'is not complete UTF-8 text; save it again with the UTF-8 encoding ("CSV UTF-8" in Excel)',
        );
    }
}

function parseRecords(file: ImportFile, mapper: RecordMapper): SourceRecord[] {
    const extension = extname(file.name).toLowerCase();
    if (!IMPORT_FILE_EXTENSIONS.includes(extension)) {
        throw createImportError(
            file.name,
            `the file extension must be one of ${IMPORT_FILE_EXTENSIONS.join(', ')}`,
        );
    }
    const text = decodeFile(file);
    if (text.trim() === '') {
        throw createImportError(file.name, 'is empty');
    }
    if (extension === '.gpx') {
        return (mapper.hasField('path') ? readGpxLines : readGpxWaypoints)(file.name, text);
    }
    if (extension.endsWith('json')) {
        return readJson(file.name, text);
    }
    return readCsv(file.name, text, mapper.knownNames, mapper.listColumns());
}

/** Returns at least one record, so that an empty file cannot empty a collection. */
export function readRecords(file: ImportFile, mapper: RecordMapper): SourceRecord[] {
    const records = parseRecords(file, mapper);
    if (records.length === 0) {
        throw createImportError(file.name, 'has no items; the file may be truncated');
    }
    return records;
}
