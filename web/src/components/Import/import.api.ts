import {
    EDITING_PATHS,
    importPreviewSchema,
    MAX_IMPORT_BYTES,
    type CollectionName,
    type ImportPreview,
    type ImportQuery,
} from '@waypost/common';

import { uploadFiles } from '../../api/uploadFiles';

export interface ImportRequest {
    name: CollectionName;
    files: File[];
    options: Partial<ImportQuery>;
}

export function previewImport({ name, files, options }: ImportRequest): Promise<ImportPreview> {
    return uploadFiles(EDITING_PATHS.getImportPreviewPath(name), importPreviewSchema, {
        files,
        maxBytes: MAX_IMPORT_BYTES,
        query: options,
    });
}

/** `digest` is that of the preview that the editor saw. */
export function commitImport(
    { name, files, options }: ImportRequest,
    digest: string,
): Promise<ImportPreview> {
    return uploadFiles(EDITING_PATHS.getImportPath(name), importPreviewSchema, {
        files,
        maxBytes: MAX_IMPORT_BYTES,
        query: { ...options, digest },
    });
}
