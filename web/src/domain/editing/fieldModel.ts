import {
    COLLECTIONS,
    COLLECTIONS_WITH_OFFICIAL_IDS,
    countryCodeSchema,
    createDraftSchema,
    dateTimeSchema,
    dialNumberSchema,
    listComputedFields,
    pathSchema,
    storedTerrainFeatureSchema,
    text,
    unwrapSchema,
    type CollectionName,
} from '@waypost/common';
import { z } from 'zod';

import { getFieldWording, type FieldWording } from './fieldWording';

type PlainKind =
    | 'text'
    | 'string'
    | 'phone'
    | 'countryCode'
    | 'dateTime'
    | 'number'
    | 'boolean'
    | 'photo'
    | 'path'
    | 'geometry'
    /** The `lat` and `lng` of an object, as one field. */
    | 'location'
    /** Any schema that has no input of its own. */
    | 'json';

type FieldType =
    | { kind: PlainKind }
    | { kind: 'enum' | 'enumList'; options: string[] }
    | { kind: 'references'; collection: CollectionName }
    | { kind: 'list'; entry: FieldModel; minLength: number }
    | { kind: 'object'; fields: FieldModel[] };

/** What a form needs to know about one field of a schema. */
export type FieldModel = FieldType & {
    key: string;
    label: string;
    hint?: string;
    isMultiline?: boolean;
    isRequired: boolean;
    /** What is stored when the field is left empty. */
    emptyValue: null | undefined;
};

export type FieldModelOf<Kind extends FieldModel['kind']> = FieldModel & { kind: Kind };

const KINDS_BY_SCHEMA = new Map<z.core.$ZodType, PlainKind>([
    [text, 'text'],
    [dialNumberSchema, 'phone'],
    [countryCodeSchema, 'countryCode'],
    [dateTimeSchema, 'dateTime'],
    [pathSchema, 'path'],
    [storedTerrainFeatureSchema.shape.geometry, 'geometry'],
]);

function describeList(key: string, schema: z.ZodArray, wording: FieldWording): FieldType {
    if (wording.references) {
        return { kind: 'references', collection: wording.references };
    }
    if (schema.element instanceof z.ZodEnum) {
        return { kind: 'enumList', options: schema.element.options.map(String) };
    }
    const label = wording.entryLabel ?? getFieldWording(key).label.replace(/s$/, '');
    return {
        kind: 'list',
        entry: describeField(key, schema.element, { label, isMultiline: wording.isMultiline }),
        minLength: schema.safeParse([]).success ? 0 : 1,
    };
}

function describeType(key: string, schema: z.core.$ZodType, wording: FieldWording): FieldType {
    const knownKind = key === 'photoUrl' ? 'photo' : KINDS_BY_SCHEMA.get(schema);
    if (knownKind) {
        return { kind: knownKind };
    }
    if (schema instanceof z.ZodEnum) {
        return { kind: 'enum', options: schema.options.map(String) };
    }
    if (schema instanceof z.ZodArray) {
        return describeList(key, schema, wording);
    }
    if (schema instanceof z.ZodObject) {
        return { kind: 'object', fields: describeShape(schema.shape) };
    }
    const { type } = schema._zod.def;
    return { kind: type === 'string' || type === 'number' || type === 'boolean' ? type : 'json' };
}

function describeField(
    key: string,
    schema: z.core.$ZodType,
    wording = getFieldWording(key),
): FieldModel {
    const isNullable = z.safeParse(schema, null).success;
    const { label, hint, isMultiline } = wording;
    return {
        ...describeType(key, unwrapSchema(schema), wording),
        key,
        label,
        hint,
        isMultiline,
        isRequired: !isNullable && !z.safeParse(schema, undefined).success,
        emptyValue: isNullable ? null : undefined,
    };
}

export function describeShape(shape: z.ZodRawShape): FieldModel[] {
    const hasLocation = 'lat' in shape && 'lng' in shape;
    return Object.entries(shape)
        .filter(([key]) => !(hasLocation && key === 'lng'))
        .map(([key, schema]) =>
            hasLocation && key === 'lat'
                ? { ...describeField('location', schema), kind: 'location' }
                : describeField(key, schema),
        );
}

/** The fields that an editor enters. */
export function listEditableFields(name: CollectionName): FieldModel[] {
    const hasOfficialId = COLLECTIONS_WITH_OFFICIAL_IDS.includes(name);
    const { id, ...shape } = createDraftSchema(name).shape;
    return describeShape(hasOfficialId ? { id, ...shape } : shape);
}

/** The fields that the server maintains. */
export function listReadOnlyFields(name: CollectionName): FieldModel[] {
    return describeShape(COLLECTIONS[name].schema.shape).filter(({ key }) =>
        listComputedFields(name).includes(key),
    );
}
