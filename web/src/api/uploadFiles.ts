import { MINUTE_MS } from '@waypost/common';
import type { z } from 'zod';

import { formatMegabytes } from '../domain/formatText';
import { ApiError, requestJson, type RequestOptions } from './apiClient';

const UPLOAD_TIMEOUT_MS = 5 * MINUTE_MS;

interface UploadOptions extends Pick<RequestOptions, 'query'> {
    files: File[];
    /** The API's limit on the total size. */
    maxBytes: number;
}

/** A browser cannot read a chosen file once it changes on disk; `fetch` would blame the network. */
async function readFile(file: File): Promise<Blob> {
    const content = await file.arrayBuffer().catch(() => {
        throw new ApiError(`${file.name} has changed or moved. Choose it again.`);
    });
    return new Blob([content], { type: file.type });
}

export async function uploadFiles<Result>(
    path: string,
    responseSchema: z.ZodType<Result>,
    { files, maxBytes, query }: UploadOptions,
): Promise<Result> {
    const totalBytes = files.reduce((sum, file) => sum + file.size, 0);
    if (totalBytes > maxBytes) {
        throw new ApiError(
            `That is ${formatMegabytes(totalBytes)}, and the limit is ${formatMegabytes(maxBytes)}.`,
        );
    }
    const body = new FormData();
    for (const file of files) {
        body.append('file', await readFile(file), file.name);
    }
    const options = { query, body, timeoutMs: UPLOAD_TIMEOUT_MS };
    return requestJson(path, responseSchema, { method: 'POST', ...options });
}
