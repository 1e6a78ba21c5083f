import { z } from 'zod';

import { dateTimeSchema } from '../fields';
import { storedCustomsArticleSchema } from './customs.schema';
import { createServedSchema, type ServedItem } from './defineItem';
import { storedEmergencyNumbersSchema } from './emergencyNumbers.schema';
import { storedAttractionSchema, storedFeaturedDistrictSchema } from './guide.schema';
import {
    storedFacilitySchema,
    storedFirstAidTopicSchema,
    storedHelplineSchema,
    storedSafetyGuideSchema,
} from './help.schema';
import {
    storedAmenitySchema,
    storedBikeParkingSchema,
    storedCycleRouteSchema,
    storedDistancePostSchema,
    storedTerrainFeatureSchema,
    storedTrailSchema,
} from './outdoor.schema';
import { storedPhraseSchema } from './phrasebook.schema';
import { storedConsulateSchema, storedControlPointSchema } from './travel.schema';

/**
 * The content collections by URL path. `schema` validates a stored item. The translations of
 * `searchFields` are served as `searchTerms`.
 */
export const COLLECTIONS = {
    trails: { schema: storedTrailSchema, searchFields: ['name', 'startName', 'finishName'] },
    'cycle-routes': { schema: storedCycleRouteSchema, searchFields: ['name'] },
    parking: { schema: storedBikeParkingSchema, searchFields: [] },
    'distance-posts': { schema: storedDistancePostSchema, searchFields: [] },
    amenities: { schema: storedAmenitySchema, searchFields: [] },
    terrain: { schema: storedTerrainFeatureSchema, searchFields: [] },
    facilities: { schema: storedFacilitySchema, searchFields: [] },
    helplines: { schema: storedHelplineSchema, searchFields: [] },
    'first-aid': { schema: storedFirstAidTopicSchema, searchFields: ['title'] },
    'safety-guides': { schema: storedSafetyGuideSchema, searchFields: ['title'] },
    'emergency-numbers': { schema: storedEmergencyNumbersSchema, searchFields: ['country'] },
    'control-points': { schema: storedControlPointSchema, searchFields: [] },
    consulates: { schema: storedConsulateSchema, searchFields: ['country', 'city'] },
    customs: { schema: storedCustomsArticleSchema, searchFields: ['category', 'name', 'keywords'] },
    phrases: { schema: storedPhraseSchema, searchFields: [] },
    'featured-districts': { schema: storedFeaturedDistrictSchema, searchFields: [] },
    attractions: { schema: storedAttractionSchema, searchFields: [] },
} satisfies Record<string, { schema: z.ZodObject; searchFields: string[] }>;

export type CollectionName = keyof typeof COLLECTIONS;
export const COLLECTION_NAMES = Object.keys(COLLECTIONS) as CollectionName[];
export const collectionNameSchema = z.enum(COLLECTION_NAMES);

export type StoredItemOf<Name extends CollectionName> = z.infer<
    (typeof COLLECTIONS)[Name]['schema']
>;
export type ItemOf<Name extends CollectionName> = ServedItem<StoredItemOf<Name>>;

export interface CollectionResponse<Name extends CollectionName> {
    updatedAt: string;
    /** The credit that the data's licence requires. */
    attribution?: string;
    /** True for development data, which the app labels on screen. */
    isSample?: boolean;
    items: ItemOf<Name>[];
}

/** `fieldSchemas` replaces the schemas of the item's fields that have the same names. */
export function createCollectionResponseSchema<Name extends CollectionName>(
    name: Name,
    fieldSchemas: Record<string, z.ZodType> = {},
): z.ZodType<CollectionResponse<Name>> {
    const fields = Object.entries(COLLECTIONS[name].schema.shape).map(([key, schema]) => [
        key,
        fieldSchemas[key] ?? schema,
    ]);
    const responseSchema: z.ZodType = z.object({
        updatedAt: dateTimeSchema,
        attribution: z.string().optional(),
        isSample: z.boolean().optional(),
        items: z.array(createServedSchema(z.object(Object.fromEntries(fields)))),
    });
    return responseSchema as z.ZodType<CollectionResponse<Name>>;
}
