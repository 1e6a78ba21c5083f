import { once } from 'node:events';
import path from 'node:path';
import { Worker } from 'node:worker_threads';

import { Injectable } from '@nestjs/common';
import type { CollectionName } from '@waypost/common';

import { mapCooperatively } from '../content/mapCooperatively';
import type { AdapterOptions } from './adapters/collectionAdapter';
import { ImportError, type ImportIssue } from './importError';
import type { ParsedImport, ParsedItem } from './parseImportFiles';
import type { ImportFile } from './readers/readRecords';

const WORKER_PATH = path.join(__dirname, 'uploadParser.worker.js');

export interface ParseRequest {
    name: CollectionName;
    files: ImportFile[];
    options: AdapterOptions;
}

export type ParseResponse =
    /** Items are sent as JSON, because receiving them as objects is one long blocking step. */
    | (Omit<ParsedImport, 'items'> & { serializedItems: string[] })
    /** An `ImportError` would lose its class between threads. */
    | { issues: ImportIssue[]; issueCount: number };

/** Parses on a worker thread, because a large file would stall tracking uploads for seconds. */
@Injectable()
export class UploadParser {
    async parseFiles(request: ParseRequest): Promise<ParsedImport> {
        const worker = new Worker(WORKER_PATH, { workerData: request });
        const [response] = (await once(worker, 'message')) as [ParseResponse];
        if ('issues' in response) {
            throw new ImportError(response.issues, response.issueCount);
        }
        const { serializedItems, ...details } = response;
        const items = await mapCooperatively(serializedItems, (json): ParsedItem =>
            JSON.parse(json),
        );
        return { ...details, items };
    }
}
