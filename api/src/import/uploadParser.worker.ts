import { parentPort, workerData } from 'node:worker_threads';

import { ImportError } from './importError';
import { parseImportFiles } from './parseImportFiles';
import type { ParseRequest, ParseResponse } from './uploadParser';

function handleRequest({ name, files, options }: ParseRequest): ParseResponse {
    try {
        const { items, ...details } = parseImportFiles(name, files, options);
        return { ...details, serializedItems: items.map((item) => JSON.stringify(item)) };
    } catch (error) {
        if (!(error instanceof ImportError)) {
            throw error;
        }
        return { issues: error.issues, issueCount: error.issueCount };
    }
}

parentPort?.postMessage(handleRequest(workerData as ParseRequest));
