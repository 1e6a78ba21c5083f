import {
    calculatePathLengthM,
    convertToCoordinate,
    getPathLines,
    pathSchema,
    type LocalizedText,
    type Path,
} from '@waypost/common';

import { convertToKm } from '../../content/routeFigures';
import { parseNumber } from '../fieldValues';
import { quoteValue } from '../importError';
import { normalizeName, type Cell, type SourceRecord } from '../sourceRecord';
import type { CollectionAdapter } from './collectionAdapter';
import { compactPath } from './compactGeometry';
import { formatRouteName } from './formatRouteName';
import { estimateTrailRegion, TRAIL_REGIONS } from './trailRegions';

/** AFCD's names for difficulties 1 to 5. */
const DIFFICULTY_NAMES = ['Easy', 'Moderate', 'Demanding', 'Difficult', 'Very Difficult'];
/** An out-and-back trail is twice its line. A larger difference means a wrong unit or value. */
const MAX_LENGTH_RATIO = 5;

function parseDifficulty(record: SourceRecord, cell: Cell): number {
    const name = normalizeName(String(cell.value));
    const index = DIFFICULTY_NAMES.findIndex((candidate) => normalizeName(candidate) === name);
    if (index < 0 && !/^\d+$/.test(name)) {
        throw record.createError(
            cell.column,
            `must be 1 to 5 or one of ${DIFFICULTY_NAMES.join(', ')}, received ${quoteValue(cell.value)}`,
        );
    }
    return index < 0 ? parseNumber(record, cell) : index + 1;
}

function formatTrailName(name: LocalizedText, record: SourceRecord): LocalizedText {
    const cell = record.findCell(['sectionno', 'section']);
    const section = cell?.value === undefined ? 0 : parseNumber(record, cell);
    return Object.fromEntries(
        Object.entries(name).map(([language, text]) => {
            const isEnglish = language === 'en';
            const suffix = isEnglish ? ` ${section}` : `第${section}段`;
            return [language, (isEnglish ? formatRouteName(text) : text) + (section ? suffix : '')];
        }),
    );
}

/** AFCD's length is measured on the ground and is the one on the signposts. */
function readMeasuredKm(record: SourceRecord, path: Path): number | undefined {
    const cell = record.findCell(['measurelen']);
    const measuredM = cell?.value === undefined ? 0 : parseNumber(record, cell);
    if (measuredM === 0) {
        return undefined;
    }
    const lineM = calculatePathLengthM(path);
    if (measuredM > lineM * MAX_LENGTH_RATIO || measuredM < lineM / MAX_LENGTH_RATIO) {
        throw record.createError(
            cell?.column,
            `must be the length in metres; the line is ${Math.round(lineM)} m, received ${quoteValue(cell?.value)}`,
        );
    }
    return convertToKm(measuredM);
}

function findRegion(path: unknown): LocalizedText {
    const validPath = pathSchema.safeParse(path).data;
    const positions = validPath ? getPathLines(validPath).flat() : [];
    const midpoint = positions[Math.floor(positions.length / 2)];
    // An invalid path fails validation, whichever region it gets.
    return midpoint ? estimateTrailRegion(convertToCoordinate(midpoint)) : TRAIL_REGIONS.central;
}

export const trailAdapter: CollectionAdapter = {
    cellParsers: { difficulty: parseDifficulty },
    adaptInput: (input) => [{ ...input, region: input.region ?? findRegion(input.path) }],
    finalizeDraft: (draft, record) => ({
        ...draft,
        name: formatTrailName(draft.name as LocalizedText, record),
        path: compactPath(draft.path as Path),
        distanceKm: readMeasuredKm(record, draft.path as Path),
    }),
};
