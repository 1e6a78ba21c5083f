import {
    calculatePathLengthM,
    COLLECTION_NAMES,
    createDraftSchema,
    type CollectionName,
    type Path,
    type Position,
} from '@waypost/common';
import type { z } from 'zod';

import { describeSchemaIssue } from './describeSchemaIssue';

/** Hong Kong with a margin for the surrounding terrain. */
const LOCAL_BOUNDS = { south: 21.5, north: 23.2, west: 113, east: 115.2 };
const WORLDWIDE_COLLECTIONS: readonly CollectionName[] = ['consulates'];
/** Coordinates above this are metres of a projected grid. */
const MIN_GRID_VALUE = 10_000;
/** Control characters, and the path segments that a URL cannot hold. */
const INVALID_ID = /\p{Cc}|^\.{1,2}$/u;

const DRAFT_SCHEMAS = Object.fromEntries(
    COLLECTION_NAMES.map((name) => [name, createDraftSchema(name)]),
) as Record<CollectionName, z.ZodObject>;

export interface FieldIssue {
    fieldPath: PropertyKey[];
    message: string;
    /** True when `message` already states the invalid value. */
    hasValue?: boolean;
}

export type DraftValidation =
    | { draft: Record<string, unknown> & { id?: string }; issues?: never }
    | { draft?: never; issues: FieldIssue[] };

export function getDraftSchema(name: CollectionName): z.ZodObject {
    return DRAFT_SCHEMAS[name];
}

function isInArea(name: CollectionName, lat: number, lng: number): boolean {
    const { south, north, west, east } = LOCAL_BOUNDS;
    return WORLDWIDE_COLLECTIONS.includes(name)
        ? Math.abs(lat) <= 90 && Math.abs(lng) <= 180
        : lat >= south && lat <= north && lng >= west && lng <= east;
}

function describeMisplacement(name: CollectionName, [lng, lat]: Position): string {
    const values = `latitude ${lat} and longitude ${lng}`;
    if (isInArea(name, lng, lat)) {
        return `${values} appear to be swapped`;
    }
    if (Math.abs(lat) > MIN_GRID_VALUE && Math.abs(lng) > MIN_GRID_VALUE) {
        return `${values} are grid coordinates; use WGS 84 degrees`;
    }
    return `${values} are ${WORLDWIDE_COLLECTIONS.includes(name) ? 'out of range' : 'outside Hong Kong'}`;
}

/** Searches GeoJSON coordinates of any depth. Malformed values are left to the schema. */
function findMisplacedPosition(name: CollectionName, coordinates: unknown): Position | undefined {
    if (!Array.isArray(coordinates)) {
        return undefined;
    }
    const [lng, lat]: unknown[] = coordinates;
    if (typeof lng === 'number' && typeof lat === 'number') {
        return isInArea(name, lat, lng) ? undefined : [lng, lat];
    }
    for (const element of coordinates) {
        const position = findMisplacedPosition(name, element);
        if (position) {
            return position;
        }
    }
    return undefined;
}

function findLocationIssues(name: CollectionName, input: Record<string, unknown>): FieldIssue[] {
    const coordinatesByField = {
        lat: [input.lng, input.lat],
        path: (input.path as Partial<Path> | null | undefined)?.coordinates,
        geometry: (input.geometry as Partial<Path> | null | undefined)?.coordinates,
    };
    return Object.entries(coordinatesByField).flatMap(([field, coordinates]) => {
        const position = findMisplacedPosition(name, coordinates);
        return position
            ? { fieldPath: [field], message: describeMisplacement(name, position), hasValue: true }
            : [];
    });
}

function findConsistencyIssues(draft: Record<string, unknown>): FieldIssue[] {
    const issues: FieldIssue[] = [];
    if (typeof draft.id === 'string' && INVALID_ID.test(draft.id)) {
        issues.push({ fieldPath: ['id'], message: 'must not be dots or have control characters' });
    }
    if ((draft.lat === null) !== (draft.lng === null)) {
        issues.push({
            fieldPath: [draft.lat === null ? 'lat' : 'lng'],
            message: 'latitude and longitude must both be given or both be empty',
        });
    }
    if (draft.path && calculatePathLengthM(draft.path as Path) === 0) {
        issues.push({ fieldPath: ['path'], message: 'must have two different positions' });
    }
    return issues;
}

/** Applies the same rules to an editor's form and to a row of an imported file. */
export function validateDraft(
    name: CollectionName,
    input: Record<string, unknown>,
): DraftValidation {
    // These run first because the schema reports a swapped pair only as out of range.
    const locationIssues = findLocationIssues(name, input);
    if (locationIssues.length > 0) {
        return { issues: locationIssues };
    }
    const { data, error } = getDraftSchema(name).safeParse(input, { error: describeSchemaIssue });
    if (error) {
        return { issues: error.issues.map(({ path, message }) => ({ fieldPath: path, message })) };
    }
    const issues = findConsistencyIssues(data);
    return issues.length > 0 ? { issues } : { draft: data };
}
