import type { Geometry } from 'geojson';

import { createImportError, type ImportError } from './importError';

/** What spreadsheets and databases write for a missing value. "NA" is Namibia's code. */
const EMPTY_VALUE = /^(|-|–|—|#?n\/a|null)$/i;

/** Zero-width spaces, and control characters other than tabs and line breaks. */
const INVISIBLE_CHARACTERS = /[\u200b\ufeff]|(?![\t\n])\p{Cc}/gu;

/** French needs one before high punctuation. Any other comes from a copied web page. */
const STRAY_NO_BREAK_SPACE = /\u00a0(?![?!:;])/g;

export interface Cell {
    /** The column's name as the file spells it. */
    column: string;
    value: unknown;
}

/** Makes `Name (EN)`, `name_en` and `nameEn` the same column. */
export function normalizeName(name: string): string {
    return name
        .normalize('NFKC')
        .toLowerCase()
        .replace(/[^\p{L}\p{N}]/gu, '');
}

function cleanValue(value: unknown): unknown {
    if (typeof value !== 'string') {
        return value ?? undefined;
    }
    const text = value
        .normalize('NFC')
        .replace(/\r\n?/g, '\n')
        .replace(INVISIBLE_CHARACTERS, '')
        .replace(STRAY_NO_BREAK_SPACE, ' ')
        .trim();
    return EMPTY_VALUE.test(text) ? undefined : text;
}

/** One CSV row, GeoJSON feature, JSON item or GPX track. */
export class SourceRecord {
    private readonly cells = new Map<string, Cell>();
    private readonly readNames = new Set<string>();

    /** `locator` identifies the record in its file, such as "row 12". */
    constructor(
        readonly fileName: string,
        readonly locator: string,
        values: Iterable<[column: string, value: unknown]>,
        readonly geometry: Geometry | null = null,
    ) {
        for (const [column, value] of values) {
            this.cells.set(normalizeName(column), { column, value: cleanValue(value) });
        }
    }

    /** Returns the first cell with a value among the normalized `names`, or else an empty one. */
    findCell(names: readonly string[]): Cell | undefined {
        let foundCell: Cell | undefined;
        for (const name of names) {
            const cell = this.cells.get(name);
            if (cell && foundCell?.value === undefined) {
                this.readNames.add(name);
                foundCell = cell;
            }
        }
        return foundCell;
    }

    listUnreadColumns(): string[] {
        return [...this.cells]
            .filter(([name, cell]) => !this.readNames.has(name) && cell.value !== undefined)
            .map(([, cell]) => cell.column);
    }

    formatLocation(column?: string): string {
        return [this.fileName, this.locator, ...(column ? [`column ${column}`] : [])].join(', ');
    }

    createError(column: string | undefined, message: string): ImportError {
        return createImportError(this.formatLocation(column), message);
    }
}
