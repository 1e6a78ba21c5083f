import { z } from 'zod';

export const idSchema = z.string().trim().min(1).max(200);
export const dateTimeSchema = z.iso.datetime({ offset: true });
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
/** ISO 3166-1 alpha-2. */
export const countryCodeSchema = z.string().regex(/^[A-Z]{2}$/, 'must be two capital letters');
/** A number that a phone can dial: digits with an optional leading plus sign. */
export const dialNumberSchema = z
    .string()
    .regex(/^\+?\d{2,15}$/, 'must be digits with an optional leading +');

/** A GeoJSON position: `[lng, lat]` or `[lng, lat, elevationM]`. */
// `z.tuple(items, rest)` detects `rest` through `Symbol.hasInstance`, which Hermes ignores.
export const positionSchema = z.tuple([longitudeSchema, latitudeSchema]).rest(z.number());
export type Position = z.infer<typeof positionSchema>;

const lineSchema = z.array(positionSchema).min(2);

export const pathSchema = z.discriminatedUnion('type', [
    z.object({ type: z.literal('LineString'), coordinates: lineSchema }),
    z.object({ type: z.literal('MultiLineString'), coordinates: z.array(lineSchema).min(1) }),
]);
export type Path = z.infer<typeof pathSchema>;
