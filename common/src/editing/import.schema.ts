import { z } from 'zod';

import { collectionNameSchema, CYCLE_ROUTE_KINDS } from '../content';
import { attributionSchema } from './editing.schema';

/** The limit on the total size of one collection's files. */
export const MAX_IMPORT_BYTES = 50 * 1024 * 1024;
export const MAX_IMPORT_FILE_COUNT = 500;
export const IMPORT_FILE_EXTENSIONS = ['.csv', '.tsv', '.txt', '.geojson', '.json', '.gpx'];

export const IMPORT_MODES = ['merge', 'replace'] as const;
export type ImportMode = (typeof IMPORT_MODES)[number];

export const importQuerySchema = z.object({
    /** `merge` adds and changes items. `replace` also removes those that the files lack. */
    mode: z.enum(IMPORT_MODES).default('merge'),
    /** Lets the files overwrite the items that the preview lists as `kept`. */
    shouldOverwriteEdits: z.stringbool().default(false),
    /** Must be set to commit an import whose preview has `isLargeRemoval`. */
    isLargeRemovalConfirmed: z.stringbool().default(false),
    /** The kind of each cycle route whose file does not state one. */
    routeKind: z.enum(CYCLE_ROUTE_KINDS).optional(),
    /** Replaces the collection's attribution. */
    attribution: attributionSchema.optional(),
});
export type ImportQuery = z.infer<typeof importQuerySchema>;

/** The response is 409 if the import would no longer do what the preview with `digest` showed. */
export const importCommitQuerySchema = importQuerySchema.extend({ digest: z.string().min(1) });
export type ImportCommitQuery = z.infer<typeof importCommitQuerySchema>;

const itemReferenceSchema = z.object({ id: z.string(), label: z.string() });
export type ItemReference = z.infer<typeof itemReferenceSchema>;

export const EDITOR_ACTIONS = ['added', 'edited', 'removed'] as const;
export type EditorAction = (typeof EDITOR_ACTIONS)[number];

/**
 * Invalid files get a 422 problem instead. Each of its `errors` has the location in `path`, such as
 * `facilities.csv, row 12, column lat`, and the cause with the value in `message`.
 */
export const importPreviewSchema = z.object({
    collection: collectionNameSchema,
    added: z.array(itemReferenceSchema),
    changed: z.array(itemReferenceSchema.extend({ fields: z.array(z.string()) })),
    removed: z.array(itemReferenceSchema),
    /** Items that differ from the files and stay as an editor left them. */
    kept: z.array(
        itemReferenceSchema.extend({ action: z.enum(EDITOR_ACTIONS), editedBy: z.string() }),
    ),
    unchangedCount: z.number().int(),
    /** True when so many items are removed that the files may be incomplete. */
    isLargeRemoval: z.boolean(),
    /** Columns that the collection has no field for. */
    ignoredColumns: z.array(z.string()),
    attribution: z.string().nullable(),
    digest: z.string(),
});
export type ImportPreview = z.infer<typeof importPreviewSchema>;
