import { countryCodeSchema, dialNumberSchema } from '@waypost/common';
import { z } from 'zod';

import { quoteValue } from './importError';
import { normalizeName, type Cell, type SourceRecord } from './sourceRecord';

const DECIMAL_NUMBER = /^[+-]?(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d+)?$/i;
/** 1,234 and 1.234 mean a thousand in one locale and a fraction in another. */
const AMBIGUOUS_NUMBER = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;
const SPACE_BEFORE_THOUSANDS = /(?<=\d) (?=\d{3}\b)/g;
const DEGREES_WITH_HEMISPHERE = /^([\d.,]+)\s*°?\s*([NSEW])?$/i;

const BOOLEANS = new Map([
    ...['true', 'yes', 'y', '1'].map((word) => [word, true] as const),
    ...['false', 'no', 'n', '0'].map((word) => [word, false] as const),
]);

export function isChinese(text: string): boolean {
    return /\p{Script=Han}/u.test(text) && !/[a-z]{4}/i.test(text);
}

/** Also removes the apostrophe or formula with which spreadsheets mark a number as text. */
function normalizeDigits(value: unknown): string {
    return String(value)
        .normalize('NFKC')
        .replace(/\u2212/g, '-')
        .replace(/^'|^="(.*)"$/, '$1');
}

function parseDecimal(record: SourceRecord, cell: Cell, text: string): number {
    if (!DECIMAL_NUMBER.test(text)) {
        throw record.createError(
            cell.column,
            `must be a plain number such as 22.3964, received ${quoteValue(cell.value)}`,
        );
    }
    return Number(text.replace(',', '.'));
}

export function parseNumber(record: SourceRecord, cell: Cell): number {
    if (typeof cell.value === 'number') {
        return cell.value;
    }
    const text = normalizeDigits(cell.value).replace(SPACE_BEFORE_THOUSANDS, '');
    if (AMBIGUOUS_NUMBER.test(text)) {
        throw record.createError(
            cell.column,
            `${quoteValue(cell.value)} is ambiguous; remove the thousands separator or round the number`,
        );
    }
    return parseDecimal(record, cell, text);
}

export function parseDegrees(record: SourceRecord, cell: Cell): number {
    const text = normalizeDigits(cell.value);
    const [, digits = text, hemisphere = ''] = DEGREES_WITH_HEMISPHERE.exec(text) ?? [];
    return parseDecimal(record, cell, digits) * (/[SW]/i.test(hemisphere) ? -1 : 1);
}

/** Returns the option that `value` names in any letter case, or else `value`. */
export function matchOption(options: readonly unknown[], value: unknown): unknown {
    const name = normalizeName(String(value));
    return options.find((option) => normalizeName(String(option)) === name) ?? value;
}

function parseNestedValue(record: SourceRecord, { column, value }: Cell): unknown {
    try {
        return typeof value === 'string' ? JSON.parse(value) : value;
    } catch {
        throw record.createError(column, `must be JSON, received ${quoteValue(value)}`);
    }
}

/** Converts a non-empty cell to the type of `schema`. Validation reports what remains wrong. */
export function parseCell(record: SourceRecord, cell: Cell, schema: z.core.$ZodType): unknown {
    const { value } = cell;
    if (schema === dialNumberSchema) {
        return normalizeDigits(value).replace(/[\s()\p{Pd}]|\.0$/gu, '');
    }
    if (schema === countryCodeSchema) {
        return String(value).toUpperCase();
    }
    if (schema instanceof z.ZodNumber) {
        return parseNumber(record, cell);
    }
    if (schema instanceof z.ZodEnum) {
        return matchOption(schema.options, value);
    }
    if (schema instanceof z.ZodBoolean) {
        return BOOLEANS.get(String(value).toLowerCase()) ?? value;
    }
    if (schema._zod.def.type === 'string') {
        return typeof value === 'number' ? String(value) : value;
    }
    return parseNestedValue(record, cell);
}
