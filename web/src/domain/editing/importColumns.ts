import { formatColumnName, type CollectionName } from '@waypost/common';

import { formatIdentifier } from '../formatText';
import { listEditableFields, type FieldModel } from './fieldModel';
import { getOptionLabel } from './fieldWording';

const LANGUAGE_SUFFIXES = ['en', 'zh_hant', 'zh_hans'];
const GEOMETRY_KINDS: FieldModel['kind'][] = ['path', 'geometry'];

/** Required fields that the importer can work out when a file lacks them. */
const DERIVED_FIELDS: Partial<Record<CollectionName, string[]>> = {
    trails: ['region'],
    'cycle-routes': ['kind'],
    consulates: ['country'],
};

const ID_COLUMNS: ColumnGroup = {
    names: ['id'],
    description: 'Identifies the item in later imports, even if it is renamed or moved.',
    isRequired: false,
};

/** The columns of an import file that hold one field. */
export interface ColumnGroup {
    names: string[];
    description: string;
    isRequired: boolean;
}

function listColumnNames({ kind, key }: FieldModel): string[] {
    const name = formatColumnName(key);
    if (kind === 'location') {
        return ['lat', 'lng'];
    }
    return kind === 'text' ? LANGUAGE_SUFFIXES.map((suffix) => `${name}_${suffix}`) : [name];
}

/** Explains a code such as `gopc`, and leaves a plain word as it is. */
function describeOption(option: string): string {
    const label = getOptionLabel(option);
    return label === formatIdentifier(option) ? option : `${option} (${label})`;
}

function describeValues(field: FieldModel): string {
    switch (field.kind) {
        case 'text':
            return 'Text; one language is enough.';
        case 'location':
            return 'Degrees, such as 22.3965 and 114.3268.';
        case 'enum':
            return `One of ${field.options.map(describeOption).join(', ')}.`;
        case 'boolean':
            return 'Yes or no.';
        case 'phone':
            return 'Digits, with + before a country code.';
        case 'number':
            return field.hint ?? 'A number.';
        case 'list':
        case 'enumList':
        case 'references':
        case 'object':
        case 'json':
            return 'JSON.';
        default:
            return field.hint ?? 'Text.';
    }
}

function canBeEmpty(field: FieldModel): boolean {
    if (field.kind === 'list') {
        return field.minLength === 0;
    }
    return !field.isRequired || field.kind === 'enumList' || field.kind === 'references';
}

/** Whether the items are lines or shapes, which a CSV file cannot hold. */
export function hasGeometry(name: CollectionName): boolean {
    return listEditableFields(name).some(({ kind }) => GEOMETRY_KINDS.includes(kind));
}

export function listImportColumns(name: CollectionName): ColumnGroup[] {
    const fields = listEditableFields(name).filter(({ kind }) => !GEOMETRY_KINDS.includes(kind));
    const groups = fields.map((field) => ({
        names: listColumnNames(field),
        description: field.key === 'id' ? 'The official code.' : describeValues(field),
        isRequired: !canBeEmpty(field) && !DERIVED_FIELDS[name]?.includes(field.key),
    }));
    return fields.some(({ key }) => key === 'id') ? groups : [ID_COLUMNS, ...groups];
}
