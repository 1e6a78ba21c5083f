import type { Geometry } from 'geojson';
import { z } from 'zod';

import { matchOption } from '../fieldValues';
import { createImportError, getErrorMessage, quoteValue } from '../importError';
import { SourceRecord } from '../sourceRecord';

const GEOMETRY_TYPES = ['Point', 'LineString', 'MultiLineString', 'Polygon', 'MultiPolygon'];

const objectSchema = z.record(z.string(), z.unknown());

const featureSchema = z.object({
    id: z.union([z.string(), z.number()]).nullish(),
    properties: objectSchema.nullable(),
    geometry: z.object({ type: z.string(), coordinates: z.unknown() }).nullish(),
});

const documentSchema = z.union([
    z.array(z.unknown()),
    z.object({ features: z.array(z.unknown()) }).transform(({ features }) => features),
    z.object({ items: z.array(z.unknown()) }).transform(({ items }) => items),
    featureSchema.transform((feature) => [feature]),
]);

/** ArcGIS sets this flag on a download that stopped at the server's record limit. */
const partialDownloadSchema = z.union([
    z.object({ exceededTransferLimit: z.literal(true) }),
    z.object({ properties: z.object({ exceededTransferLimit: z.literal(true) }) }),
]);

function parseJson(fileName: string, text: string): unknown {
    try {
        return JSON.parse(text);
    } catch (error) {
        throw createImportError(
            fileName,
            `is not valid JSON and may be truncated (${getErrorMessage(error)})`,
        );
    }
}

/** Accepts numbers written as text, and the null that ArcGIS writes for a missing elevation. */
function parseCoordinates(value: unknown): unknown {
    if (Array.isArray(value)) {
        const isElevationNull = value[2] === null && !Array.isArray(value[0]);
        return (isElevationNull ? value.slice(0, 2) : value).map(parseCoordinates);
    }
    return typeof value === 'string' && /^-?\d+(\.\d+)?$/.test(value) ? Number(value) : value;
}

function createRecord(fileName: string, element: unknown, index: number): SourceRecord {
    const feature = featureSchema.safeParse(element).data;
    if (feature) {
        // A numeric feature id is a row number that changes between exports.
        const id = typeof feature.id === 'string' ? { id: feature.id } : {};
        return new SourceRecord(
            fileName,
            `feature ${index + 1}`,
            Object.entries({ ...id, ...feature.properties }),
            feature.geometry &&
                ({
                    type: matchOption(GEOMETRY_TYPES, feature.geometry.type),
                    coordinates: parseCoordinates(feature.geometry.coordinates),
                } as Geometry),
        );
    }
    const item = objectSchema.safeParse(element).data;
    if (!item) {
        throw createImportError(
            `${fileName}, item ${index + 1}`,
            `must be an object, received ${quoteValue(element)}`,
        );
    }
    return new SourceRecord(fileName, `item ${index + 1}`, Object.entries(item));
}

/** Reads GeoJSON features or plain JSON items. */
export function readJson(fileName: string, text: string): SourceRecord[] {
    const document = parseJson(fileName, text);
    if (partialDownloadSchema.safeParse(document).success) {
        throw createImportError(fileName, 'is a partial download: exceededTransferLimit is true');
    }
    const elements = documentSchema.safeParse(document).data;
    if (!elements) {
        throw createImportError(fileName, 'must be a GeoJSON FeatureCollection or a list of items');
    }
    return elements.map((element, index) => createRecord(fileName, element, index));
}
