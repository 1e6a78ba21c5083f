import { z } from 'zod';

import { latitudeSchema, longitudeSchema, pathSchema, positionSchema } from '../fields';
import { defineItem, text, type ServedItem } from './defineItem';

export const AMENITY_TYPES = ['toilet', 'water', 'campsite'] as const;
export type AmenityType = (typeof AMENITY_TYPES)[number];

/** An amenity within this distance of a trail's path is one of the trail's facilities. */
export const AMENITY_RADIUS_M = 200;

export const CYCLE_ROUTE_KINDS = ['cycle', 'mtb'] as const;
export type CycleRouteKind = (typeof CYCLE_ROUTE_KINDS)[number];

export const storedTrailSchema = defineItem({
    name: text,
    region: text,
    difficulty: z.number().int().min(1).max(5).nullable(),
    distanceKm: z.number().positive(),
    estMinutes: z.number().int().positive(),
    /** Null when `path` has no elevations. */
    ascentM: z.number().nonnegative().nullable(),
    startName: text.nullable(),
    finishName: text.nullable(),
    path: pathSchema,
    /** The types of the amenities near `path`. */
    facilities: z.array(z.enum(AMENITY_TYPES)),
    /** The distance posts near `path`, in walking order. */
    distancePostIds: z.array(z.string()),
});
export type StoredTrail = z.infer<typeof storedTrailSchema>;
export type Trail = ServedItem<StoredTrail>;

export const storedCycleRouteSchema = defineItem({
    name: text,
    kind: z.enum(CYCLE_ROUTE_KINDS),
    distanceKm: z.number().positive(),
    ascentM: z.number().nonnegative().nullable(),
    path: pathSchema,
});
export type StoredCycleRoute = z.infer<typeof storedCycleRouteSchema>;
export type CycleRoute = ServedItem<StoredCycleRoute>;

export const storedBikeParkingSchema = defineItem({
    lat: latitudeSchema,
    lng: longitudeSchema,
    /** Capacity, not vacancy. */
    spaces: z.number().int().nonnegative(),
});
export type StoredBikeParking = z.infer<typeof storedBikeParkingSchema>;
export type BikeParking = ServedItem<StoredBikeParking>;

/** `id` is the number on the post, such as H088. */
export const storedDistancePostSchema = defineItem({
    lat: latitudeSchema,
    lng: longitudeSchema,
});
export type StoredDistancePost = z.infer<typeof storedDistancePostSchema>;
export type DistancePost = ServedItem<StoredDistancePost>;

export const storedAmenitySchema = defineItem({
    type: z.enum(AMENITY_TYPES),
    name: text,
    lat: latitudeSchema,
    lng: longitudeSchema,
});
export type StoredAmenity = z.infer<typeof storedAmenitySchema>;
export type Amenity = ServedItem<StoredAmenity>;

/** Features are drawn in the order served, with the even-odd fill rule. */
export const storedTerrainFeatureSchema = defineItem({
    layer: z.enum(['land', 'contour', 'water', 'peak']),
    name: text.nullable(),
    elevationM: z.number().nullable(),
    geometry: z.discriminatedUnion('type', [
        z.object({ type: z.literal('Polygon'), coordinates: z.array(z.array(positionSchema)) }),
        z.object({ type: z.literal('Point'), coordinates: positionSchema }),
    ]),
});
export type StoredTerrainFeature = z.infer<typeof storedTerrainFeatureSchema>;
export type TerrainFeature = ServedItem<StoredTerrainFeature>;
