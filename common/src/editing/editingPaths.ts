import type { CollectionName } from '../content';

/** The paths of the editing endpoints. All of them need the `editor` role. */
export const EDITING_PATHS = {
    /** GET: `CollectionOverview`. */
    collections: '/editing/collections',
    /** PUT `AttributionUpdate`: 204. */
    getAttributionPath: (name: CollectionName): string =>
        `/editing/collections/${name}/attribution`,
    /** GET with an `ItemQuery`: `ItemPage`. POST `ItemCreation`: `EditableItem`. */
    getItemsPath: (name: CollectionName): string => `/editing/collections/${name}/items`,
    /** GET: `EditableItem`. PUT `ItemUpdate`: `EditableItem`. DELETE with `?version=`: 204. */
    getItemPath: (name: CollectionName, id: string): string =>
        `/editing/collections/${name}/items/${encodeURIComponent(id)}`,
    /** PUT `BorderMinutesUpdate`: 204. */
    borderMinutes: '/editing/border-minutes',
    /** POST multipart files with an `ImportQuery`: `ImportPreview`. Changes nothing. */
    getImportPreviewPath: (name: CollectionName): string =>
        `/editing/collections/${name}/import-previews`,
    /** POST the same files with an `ImportCommitQuery`: `ImportPreview`. */
    getImportPath: (name: CollectionName): string => `/editing/collections/${name}/imports`,
    /** POST one multipart file: `UploadedPhoto`. */
    photos: '/editing/photos',
} as const;
