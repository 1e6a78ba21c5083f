import { z } from 'zod';

function isPosition(value: unknown): boolean {
    return Array.isArray(value) && typeof value[0] === 'number' && typeof value[1] === 'number';
}

function isLine(value: unknown): boolean {
    return Array.isArray(value) && value.length >= 2 && value.every(isPosition);
}

function isLineList(value: unknown): boolean {
    return Array.isArray(value) && value.length >= 1 && value.every(isLine);
}

/**
 * The geometry fields of the content, checked for their structure only. The API has checked the
 * ranges, and on Hermes a zod schema for each position takes several times as long as parsing it.
 */
export const GEOMETRY_FIELD_SCHEMAS = {
    path: z.discriminatedUnion('type', [
        z.object({ type: z.literal('LineString'), coordinates: z.custom(isLine) }),
        z.object({ type: z.literal('MultiLineString'), coordinates: z.custom(isLineList) }),
    ]),
    geometry: z.discriminatedUnion('type', [
        z.object({ type: z.literal('Point'), coordinates: z.custom(isPosition) }),
        z.object({ type: z.literal('Polygon'), coordinates: z.custom(isLineList) }),
    ]),
};
