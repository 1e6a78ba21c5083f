import { z } from 'zod';

import { COLLECTIONS, type CollectionName, type StoredItemOf } from '../content';
import { idSchema } from '../fields';

/** The fields that the server maintains. An editor's form shows them but does not send them. */
export const COMPUTED_FIELDS: { [Name in CollectionName]?: (keyof StoredItemOf<Name>)[] } = {
    trails: ['distanceKm', 'estMinutes', 'ascentM', 'facilities', 'distancePostIds'],
    'cycle-routes': ['distanceKm', 'ascentM'],
    'control-points': [
        'arrivalMinutes',
        'departureMinutes',
        'arrivalBand',
        'departureBand',
        'updatedAt',
    ],
};

/** Collections whose `id` is an official code, which the editor has to enter. */
export const COLLECTIONS_WITH_OFFICIAL_IDS: readonly CollectionName[] = [
    'distance-posts',
    'control-points',
];

export function listComputedFields(name: CollectionName): readonly string[] {
    return COMPUTED_FIELDS[name] ?? [];
}

/** An item without its computed fields. The server generates an omitted `id`. */
export function createDraftSchema(name: CollectionName): z.ZodObject {
    const computedFields = listComputedFields(name);
    const draftFields = Object.entries(COLLECTIONS[name].schema.shape).filter(
        ([field]) => !computedFields.includes(field),
    );
    return z.object({
        ...Object.fromEntries(draftFields),
        id: COLLECTIONS_WITH_OFFICIAL_IDS.includes(name) ? idSchema : idSchema.optional(),
    });
}
