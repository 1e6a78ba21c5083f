import Papa from 'papaparse';

import { createImportError, ImportError, quoteValue, type ImportIssue } from '../importError';
import { normalizeName, SourceRecord } from '../sourceRecord';

const DELIMITERS = [',', ';', '\t', '|'];
/** How far down the header may be, below titles and notes. */
const MAX_HEADER_ROW_COUNT = 20;
const MIN_KNOWN_COLUMN_COUNT = 2;

interface Header {
    delimiter: string;
    rowIndex: number;
    columns: string[];
    knownColumnCount: number;
}

/** Finds the delimiter and the row that give the most known column names. */
function findHeader(text: string, knownNames: ReadonlySet<string>): Header | undefined {
    const candidates = DELIMITERS.flatMap((delimiter) =>
        Papa.parse<string[]>(text, { delimiter, preview: MAX_HEADER_ROW_COUNT }).data.map(
            (cells, rowIndex) => ({
                delimiter,
                rowIndex,
                columns: cells.map((cell) => cell.trim()),
                knownColumnCount: cells.filter((cell) => knownNames.has(normalizeName(cell)))
                    .length,
            }),
        ),
    );
    return candidates
        .filter((candidate) => candidate.knownColumnCount >= MIN_KNOWN_COLUMN_COUNT)
        .sort((first, second) => second.knownColumnCount - first.knownColumnCount)[0];
}

function countCells(cells: string[]): number {
    return cells.findLastIndex((cell) => cell.trim() !== '') + 1;
}

function findRepeatedColumn(columns: string[]): string | undefined {
    const names = columns.map(normalizeName);
    return columns.find((_, index) => names[index] && names.indexOf(names[index]) !== index);
}

function countDecimals(cell: string | undefined): number {
    return /^-?\d+[.,](\d+)$/.exec(cell ?? '')?.[1]?.length ?? 0;
}

/** A file that is cut inside its last coordinate still parses, with that point far off. */
function isLastCoordinateCut(dataRows: string[][]): boolean {
    const decimalCounts = dataRows.map((cells) => countDecimals(cells.at(-1)));
    const lastCount = decimalCounts.pop() ?? 0;
    const preciseCount = decimalCounts.filter((count) => count >= lastCount + 3).length;
    return lastCount > 0 && lastCount < 3 && preciseCount > decimalCounts.length / 2;
}

/** `expectedColumns` is only for the message when no header is found. */
export function readCsv(
    fileName: string,
    rawText: string,
    knownNames: ReadonlySet<string>,
    expectedColumns: string[],
): SourceRecord[] {
    const text = rawText.replace(/\r\n?/g, '\n');
    const header = findHeader(text, knownNames);
    if (!header) {
        throw createImportError(
            fileName,
            `no header row was found; expected the columns ${expectedColumns.join(', ')}`,
        );
    }
    const formatRow = (rowIndex: number): string => `${fileName}, row ${rowIndex + 1}`;
    const repeatedColumn = findRepeatedColumn(header.columns);
    if (repeatedColumn) {
        throw createImportError(
            formatRow(header.rowIndex),
            `column ${repeatedColumn} occurs twice`,
        );
    }

    const { data: rows, errors } = Papa.parse<string[]>(text, { delimiter: header.delimiter });
    if (errors[0]) {
        throw createImportError(
            formatRow(errors[0].row ?? 0),
            'a quotation mark is misplaced or not closed; the file may be truncated',
        );
    }

    if (isLastCoordinateCut(rows.slice(header.rowIndex + 1))) {
        throw createImportError(
            formatRow(rows.length - 1),
            `ends in ${quoteValue(rows.at(-1)?.at(-1))}, which is shorter than the values above it; the file may be truncated, and if not, end it with a line break`,
        );
    }

    const columns = header.columns.slice(0, countCells(header.columns));
    const records: SourceRecord[] = [];
    const issues: ImportIssue[] = [];
    rows.forEach((cells, rowIndex) => {
        const isHeader = columns.every((column, index) => cells[index]?.trim() === column);
        if (rowIndex < header.rowIndex || isHeader || countCells(cells) === 0) {
            return;
        }
        if (cells.length < columns.length || countCells(cells) > columns.length) {
            const cause =
                cells.length < columns.length
                    ? 'the file may be truncated, or the row may be a note to delete'
                    : `put quotation marks around values that contain ${quoteValue(header.delimiter)}`;
            issues.push({
                path: formatRow(rowIndex),
                message: `has ${cells.length} of the header's ${columns.length} columns in ${quoteValue(cells.join(header.delimiter))}; ${cause}`,
            });
            return;
        }
        const values = columns.map((column, index): [string, unknown] => [column, cells[index]]);
        records.push(
            new SourceRecord(
                fileName,
                `row ${rowIndex + 1}`,
                values.filter(([column]) => column !== ''),
            ),
        );
    });
    if (issues.length > 0) {
        throw new ImportError(issues);
    }
    return records;
}
