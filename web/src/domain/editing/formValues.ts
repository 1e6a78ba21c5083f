import { LANGUAGES, type LocalizedText } from '@waypost/common';

import type { FieldModel } from './fieldModel';

/**
 * An object as a form holds it: the stored shape, except that numbers and JSON may be unfinished
 * text and that `lat` and `lng` are nested in `location`.
 */
export type FormValues = Record<string, unknown>;

export interface LocationValue {
    lat: unknown;
    lng: unknown;
}

/** `storedValue` is undefined for a new item or a new list entry. */
export function createFormValue(field: FieldModel, storedValue?: unknown): unknown {
    switch (field.kind) {
        case 'object':
            return storedValue || field.isRequired
                ? createFormValues(field.fields, (storedValue ?? {}) as FormValues)
                : null;
        case 'list': {
            const entries = (storedValue ?? Array.from({ length: field.minLength })) as unknown[];
            return entries.map((entry) => createFormValue(field.entry, entry));
        }
        case 'enumList':
        case 'references':
            return storedValue ?? [];
        case 'boolean':
            return storedValue ?? (field.isRequired ? false : null);
        case 'json':
            return (storedValue ?? null) === null ? '' : JSON.stringify(storedValue);
        default:
            return storedValue ?? null;
    }
}

export function createFormValues(fields: FieldModel[], item: FormValues): FormValues {
    return Object.fromEntries(
        fields.map((field) => [
            field.key,
            field.kind === 'location'
                ? { lat: item.lat ?? null, lng: item.lng ?? null }
                : createFormValue(field, item[field.key]),
        ]),
    );
}

function cleanText(text: LocalizedText): LocalizedText | null {
    const entries = LANGUAGES.map((language) => [language, text[language]?.trim()]).filter(
        ([, translation]) => translation,
    );
    return entries.length > 0 ? Object.fromEntries(entries) : null;
}

/** Text that is not a number stays text, for validation to report. */
export function parseNumberInput(value: unknown): unknown {
    const text = String(value ?? '').trim();
    if (text === '') {
        return null;
    }
    return Number.isFinite(Number(text)) ? Number(text) : text;
}

function parseJsonInput(text: string): unknown {
    try {
        return JSON.parse(text);
    } catch {
        return text;
    }
}

/** Returns null for a value that amounts to nothing. */
function convertValue(field: FieldModel, value: unknown): unknown {
    switch (field.kind) {
        case 'text':
            return cleanText(value as LocalizedText);
        case 'string':
            return String(value).trim() || null;
        case 'phone':
            return String(value).replace(/[\s()-]/g, '') || null;
        case 'countryCode':
            return String(value).trim().toUpperCase();
        case 'number':
            return parseNumberInput(value);
        case 'json':
            return parseJsonInput(String(value));
        case 'list':
            return (value as unknown[]).map((entry) => createDraftValue(field.entry, entry));
        case 'object':
            return createDraft(field.fields, value as FormValues);
        default:
            return value;
    }
}

function createDraftValue(field: FieldModel, value: unknown): unknown {
    const isEmpty = value === null || value === undefined || value === '';
    return (isEmpty ? null : convertValue(field, value)) ?? field.emptyValue;
}

/** Converts a form's values to the object that the schema validates and the API stores. */
export function createDraft(fields: FieldModel[], values: FormValues): Record<string, unknown> {
    return Object.fromEntries(
        fields.flatMap((field) => {
            if (field.kind !== 'location') {
                return [[field.key, createDraftValue(field, values[field.key])]];
            }
            return Object.entries(values[field.key] as LocationValue).map(([key, degrees]) => [
                key,
                parseNumberInput(degrees) ?? field.emptyValue,
            ]);
        }),
    );
}

/** Whether two sets of values would store the same thing in `fields`. */
export function isSameDraft(fields: FieldModel[], first: FormValues, second: FormValues): boolean {
    return (
        JSON.stringify(createDraft(fields, first)) === JSON.stringify(createDraft(fields, second))
    );
}

/** Copies `parent` with `value` at the dotted `path`. Every other branch keeps its identity. */
export function replaceValueAt(parent: unknown, path: string, value: unknown): unknown {
    const [key = '', ...childKeys] = path.split('.');
    const child = (parent as FormValues)[key];
    const newChild =
        childKeys.length > 0 ? replaceValueAt(child, childKeys.join('.'), value) : value;
    return Array.isArray(parent)
        ? parent.with(Number(key), newChild)
        : { ...(parent as FormValues), [key]: newChild };
}
