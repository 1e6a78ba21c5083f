import { z } from 'zod';

import { collectionNameSchema, type CollectionName, type StoredItemOf } from '../content';
import { dateTimeSchema, idSchema } from '../fields';

export const MAX_ITEM_PAGE_SIZE = 2000;
export const MAX_BORDER_MINUTES = 600;
export const MAX_PHOTO_BYTES = 20 * 1024 * 1024;

export const attributionSchema = z.string().trim().min(1).max(500);
const versionSchema = z.number().int().positive();

export const collectionSummarySchema = z.object({
    name: collectionNameSchema,
    itemCount: z.number().int(),
    /** The number of items that an editor added or changed. */
    editedCount: z.number().int(),
    updatedAt: dateTimeSchema,
    attribution: z.string().nullable(),
    isSample: z.boolean(),
});
export type CollectionSummary = z.infer<typeof collectionSummarySchema>;

export const collectionOverviewSchema = z.object({ collections: z.array(collectionSummarySchema) });
export type CollectionOverview = z.infer<typeof collectionOverviewSchema>;

export const attributionUpdateSchema = z.object({
    attribution: attributionSchema.nullable(),
    /** The attribution that the editor saw. The response is 409 if it has changed since. */
    previousAttribution: z.string().nullable(),
});
export type AttributionUpdate = z.infer<typeof attributionUpdateSchema>;

export const itemQuerySchema = z.object({
    /** Words that must all occur in the item's id or text, in any language. */
    search: z.string().max(200).default(''),
    offset: z.coerce.number().int().nonnegative().default(0),
    limit: z.coerce.number().int().min(1).max(MAX_ITEM_PAGE_SIZE).default(50),
});
export type ItemQuery = z.infer<typeof itemQuerySchema>;

export const editableItemSchema = z.object({
    item: z.looseObject({ id: idSchema }),
    version: versionSchema,
    updatedAt: dateTimeSchema,
    /** The email address of the last editor; null for an item as imported or bundled. */
    editedBy: z.string().nullable(),
});
export type EditableItem<Name extends CollectionName = CollectionName> = Omit<
    z.infer<typeof editableItemSchema>,
    'item'
> & { item: StoredItemOf<Name> };

export const itemPageSchema = z.object({
    /** The number of items that match `search`. */
    totalCount: z.number().int(),
    items: z.array(editableItemSchema),
});
export interface ItemPage<Name extends CollectionName = CollectionName> {
    totalCount: number;
    items: EditableItem<Name>[];
}

/** `item` must match `createDraftSchema`. The response is 409 if its `id` is in use. */
export const itemCreationSchema = z.object({ item: z.looseObject({}) });
export type ItemCreation = z.infer<typeof itemCreationSchema>;

/** The response is 409 if `version` is not the item's current version. */
export const itemUpdateSchema = itemCreationSchema.extend({ version: versionSchema });
export type ItemUpdate = z.infer<typeof itemUpdateSchema>;

export const itemRemovalQuerySchema = z.object({ version: z.coerce.number().int().positive() });

const borderMinutesSchema = z.number().int().min(0).max(MAX_BORDER_MINUTES).nullable();

/** Reports waiting times as of now. All entries are saved, or none. */
export const borderMinutesUpdateSchema = z.object({
    controlPoints: z
        .array(
            z.object({
                id: idSchema,
                arrivalMinutes: borderMinutesSchema,
                departureMinutes: borderMinutesSchema,
                /** The `updatedAt` that the editor saw. The response is 409 if it has changed. */
                previousUpdatedAt: dateTimeSchema.nullable(),
            }),
        )
        .min(1)
        .max(100),
});
export type BorderMinutesUpdate = z.infer<typeof borderMinutesUpdateSchema>;

/** `photoUrl` is a public path on the API, for an attraction's field of the same name. */
export const uploadedPhotoSchema = z.object({ photoUrl: z.string() });
export type UploadedPhoto = z.infer<typeof uploadedPhotoSchema>;
