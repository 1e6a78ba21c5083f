import { BadRequestException, PayloadTooLargeException } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';

import { BYTES_PER_MB } from './parseImportFiles';
import type { ImportFile } from './readers/readRecords';

/** Room for the part headers of the largest number of files. */
const MULTIPART_OVERHEAD_BYTES = BYTES_PER_MB;

export interface UploadLimits {
    maxFileCount: number;
    maxTotalBytes: number;
}

/** Reads the files of a multipart request, and stops as soon as they exceed the limits. */
export async function readUploadedFiles(
    request: FastifyRequest,
    { maxFileCount, maxTotalBytes }: UploadLimits,
): Promise<[ImportFile, ...ImportFile[]]> {
    const sizeException = new PayloadTooLargeException(
        `The upload is over the limit of ${maxTotalBytes / BYTES_PER_MB} MB`,
    );
    if (Number(request.headers['content-length']) > maxTotalBytes + MULTIPART_OVERHEAD_BYTES) {
        throw sizeException;
    }
    const files: ImportFile[] = [];
    let byteCount = 0;
    const parts = request.files({
        preservePath: true,
        throwFileSizeLimit: false,
        limits: { files: maxFileCount, fileSize: maxTotalBytes + 1 },
    });
    for await (const part of parts) {
        const content = await part.toBuffer();
        byteCount += content.byteLength;
        if (byteCount > maxTotalBytes) {
            throw sizeException;
        }
        files.push({ name: part.filename, content });
    }
    const [firstFile, ...otherFiles] = files;
    if (!firstFile) {
        throw new BadRequestException('The request must have at least one file');
    }
    return [firstFile, ...otherFiles];
}
