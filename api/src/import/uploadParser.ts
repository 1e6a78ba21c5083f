import { once } from 'node:events';
import path from 'node:path';
import { Worker } from 'node:worker_threads';

import { Injectable } from '@nestjs/common';
import type { CollectionName } from '@waypost/common';

import type { AdapterOptions } from './adapters/collectionAdapter';
import { ImportError, type ImportIssue } from './importError';
import type { ParsedImport } from './parseImportFiles';
import type { ImportFile } from './readers/readRecords';

const WORKER_PATH = path.join(__dirname, 'uploadParser.worker.js');

export interface ParseRequest {
    name: CollectionName;
    files: ImportFile[];
    options: AdapterOptions;
}

/** An `ImportError` loses its class between threads, so its fields are sent instead. */
export type ParseResponse =
    { parsedImport: ParsedImport } | { issues: ImportIssue[]; issueCount: number };

/** Parses on a worker thread, because a large file would stall tracking uploads for seconds. */
@Injectable()
export class UploadParser {
    async parseFiles(request: ParseRequest): Promise<ParsedImport> {
        const worker = new Worker(WORKER_PATH, { workerData: request });
        const [response] = (await once(worker, 'message')) as [ParseResponse];
        if ('issues' in response) {
            throw new ImportError(response.issues, response.issueCount);
        }
        return response.parsedImport;
    }
}
