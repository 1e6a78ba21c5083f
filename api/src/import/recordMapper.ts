import {
    formatColumnName,
    LANGUAGES,
    text,
    unwrapSchema,
    type CollectionName,
    type Language,
} from '@waypost/common';
import { z } from 'zod';

import { getDraftSchema, type FieldIssue } from '../content/validateDraft';
import { isChinese, parseCell, parseDegrees } from './fieldValues';
import { quoteValue, type ImportIssue } from './importError';
import { normalizeName, type Cell, type SourceRecord } from './sourceRecord';

/** Other names of a field's column, normalized. The publishers' own names are among them. */
const COLUMN_ALIASES: Record<string, string[]> = {
    id: ['trailid'],
    name: ['trailname'],
    startName: ['start', 'startpt'],
    finishName: ['finish', 'finishpt'],
    difficulty: ['difficultyen'],
    lat: ['latitude'],
    lng: ['lon', 'long', 'longitude'],
    spaces: ['parkingspace'],
    addressText: ['address'],
    phone: ['tel', 'telephone'],
    elevationM: ['elevation', 'ele'],
};

const LANGUAGE_SUFFIXES: Record<Language, string[]> = {
    en: ['en'],
    'zh-Hant': ['zhhant', 'tc', 'zh'],
    'zh-Hans': ['zhhans', 'sc'],
};

export type ItemInput = Record<string, unknown>;

/** Converts a cell that the schema's type does not describe, such as a difficulty in words. */
export type CellParsers = Record<string, (record: SourceRecord, cell: Cell) => unknown>;

interface FieldMapping {
    field: string;
    /** Without its nullable, optional and default wrappers. */
    schema: z.core.$ZodType;
    emptyValue: null | [] | undefined;
    names: string[];
    /** The column names of each translation; empty unless the field is a text. */
    translations: { language: Language; names: string[] }[];
}

function createMapping(field: string, wrappedSchema: z.core.$ZodType): FieldMapping {
    const schema = unwrapSchema(wrappedSchema);
    const names = [normalizeName(field), ...(COLUMN_ALIASES[field] ?? [])];
    const emptyValues: FieldMapping['emptyValue'][] = [undefined, null, []];
    return {
        field,
        schema,
        names,
        emptyValue: emptyValues.find((value) => z.safeParse(wrappedSchema, value).success),
        translations: (schema === text ? LANGUAGES : []).map((language) => ({
            language,
            names: names.flatMap((name) => LANGUAGE_SUFFIXES[language].map((end) => name + end)),
        })),
    };
}

function listNames({ names, translations }: FieldMapping): string[] {
    return [...names, ...translations.flatMap((translation) => translation.names)];
}

function formatColumn({ field, schema }: FieldMapping): string {
    const column = formatColumnName(field);
    return schema === text ? `${column}_en` : column;
}

function readText(record: SourceRecord, { names, translations }: FieldMapping): unknown {
    const plainValue = record.findCell(names)?.value;
    if (typeof plainValue === 'object') {
        return plainValue;
    }
    const entries = [
        [isChinese(String(plainValue)) ? 'zh-Hant' : 'en', plainValue],
        ...translations.map(({ language, names }) => [language, record.findCell(names)?.value]),
    ]
        .filter(([, value]) => value !== undefined)
        .map(([language, value]) => [language, typeof value === 'number' ? String(value) : value]);
    return entries.length > 0 ? Object.fromEntries(entries) : undefined;
}

/** Maps records to a collection's fields, as its schema describes them. */
export class RecordMapper {
    /** Every column name that the collection reads, normalized. */
    readonly knownNames: ReadonlySet<string>;
    private readonly mappings: FieldMapping[];
    private readonly cellParsers: CellParsers;

    constructor(name: CollectionName, cellParsers: CellParsers = {}) {
        this.mappings = Object.entries(getDraftSchema(name).shape).map(([field, schema]) =>
            createMapping(field, schema),
        );
        this.knownNames = new Set(this.mappings.flatMap(listNames));
        this.cellParsers = { lat: parseDegrees, lng: parseDegrees, ...cellParsers };
    }

    hasField(field: string): boolean {
        return this.mappings.some((mapping) => mapping.field === field);
    }

    listColumns(): string[] {
        return this.mappings.map(formatColumn);
    }

    mapRecord(record: SourceRecord): ItemInput {
        const geometryValues = this.readGeometry(record);
        return Object.fromEntries(
            this.mappings.map((mapping) => [
                mapping.field,
                geometryValues[mapping.field] ??
                    this.readField(record, mapping) ??
                    mapping.emptyValue,
            ]),
        );
    }

    /** Restates a validation issue with the file's own column and value. */
    describeIssue(record: SourceRecord, input: ItemInput, issue: FieldIssue): ImportIssue {
        const [field, ...nestedPath] = issue.fieldPath.map(String);
        const mapping = this.mappings.find((candidate) => candidate.field === field);
        if (!mapping) {
            return { path: record.formatLocation(), message: issue.message };
        }
        const translation = mapping.translations.find(({ language }) => language === nestedPath[0]);
        const cell = record.findCell(translation?.names ?? listNames(mapping));
        const isGeometry = mapping.field in this.readGeometry(record);
        const column = isGeometry ? 'geometry' : (cell?.column ?? formatColumn(mapping));
        const path = record.formatLocation([column, ...(translation ? [] : nestedPath)].join('.'));
        if (input[mapping.field] === undefined) {
            return { path, message: cell ? 'is required but empty' : 'is required but missing' };
        }
        const value = isGeometry
            ? issue.fieldPath.reduce<unknown>((parent, key) => Object(parent)[key], input)
            : (cell?.value ?? input[mapping.field]);
        return {
            path,
            message: issue.hasValue
                ? issue.message
                : `${issue.message} (value: ${quoteValue(value)})`,
        };
    }

    private readField(record: SourceRecord, mapping: FieldMapping): unknown {
        if (mapping.schema === text) {
            return readText(record, mapping);
        }
        const cell = record.findCell(mapping.names);
        if (cell?.value === undefined) {
            return undefined;
        }
        const parser = this.cellParsers[mapping.field];
        return parser ? parser(record, cell) : parseCell(record, cell, mapping.schema);
    }

    private readGeometry(record: SourceRecord): ItemInput {
        const { geometry } = record;
        if (!geometry) {
            return {};
        }
        if (!this.hasField('lat')) {
            return { path: geometry, geometry };
        }
        if (geometry.type !== 'Point' || !Array.isArray(geometry.coordinates)) {
            throw record.createError(
                'geometry',
                `must be a Point with coordinates, received ${quoteValue(geometry)}`,
            );
        }
        return { lng: geometry.coordinates[0], lat: geometry.coordinates[1] };
    }
}
