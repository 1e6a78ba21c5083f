import { z } from 'zod';

import { latitudeSchema, longitudeSchema } from '../fields';
import { defineItem, text, type ServedItem } from './defineItem';

export const ATTRACTION_LISTS = ['sights', 'food', 'culture', 'activity'] as const;
export type AttractionList = (typeof ATTRACTION_LISTS)[number];

export const storedAttractionSchema = defineItem({
    list: z.enum(ATTRACTION_LISTS),
    rank: z.number().int().min(1).max(10),
    title: text,
    body: text,
    lat: latitudeSchema,
    lng: longitudeSchema,
    /** Null when it is not known whether a Closed Area Permit is needed. */
    isPermitRequired: z.boolean().nullable(),
    /** Whether the stamp card includes this attraction. */
    hasStamp: z.boolean(),
    /** Path of an editor's photograph on the API; it replaces the drawn artwork. */
    photoUrl: z.string().nullable(),
});
export type StoredAttraction = z.infer<typeof storedAttractionSchema>;
export type Attraction = ServedItem<StoredAttraction>;
