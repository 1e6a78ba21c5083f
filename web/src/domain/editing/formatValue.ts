import {
    calculatePathLengthM,
    COLLECTIONS_WITH_OFFICIAL_IDS,
    findTitleText,
    getPathLines,
    LANGUAGES,
    localizeText,
    type CollectionName,
    type LocalizedText,
    type Path,
    type StoredEmergencyNumbers,
} from '@waypost/common';

import { capitalizeText, formatCount, formatDistance } from '../formatText';
import { formatDateTime } from '../formatTime';
import { COLLECTION_INFO } from './collectionInfo';
import type { FieldModel } from './fieldModel';
import { getOptionLabel } from './fieldWording';
import { createFormValues, type FormValues, type LocationValue } from './formValues';

const SUMMARY_KINDS = ['enum', 'phone', 'countryCode', 'string', 'number', 'location', 'path'];
const MAX_SUMMARY_FIELD_COUNT = 3;

export function formatPath(path: Path): string {
    const pointCount = getPathLines(path).flat().length;
    return `${formatDistance(calculatePathLengthM(path))}, ${formatCount(pointCount, 'point')}`;
}

/** A form value as readable text; empty when there is no value. */
export function formatValue(field: FieldModel, value: unknown): string {
    if (value === null || value === undefined) {
        return '';
    }
    switch (field.kind) {
        case 'text':
            return LANGUAGES.flatMap((language) => (value as LocalizedText)[language] ?? []).join(
                ' / ',
            );
        case 'enum':
        case 'enumList':
            return [value].flat().map(String).map(getOptionLabel).join(', ');
        case 'references':
            return (value as string[]).join(', ');
        case 'boolean':
            return value ? 'Yes' : 'No';
        case 'dateTime':
            return formatDateTime(String(value));
        case 'location': {
            const { lat, lng } = value as LocationValue;
            return lat === null ? '' : `${Number(lat).toFixed(5)}, ${Number(lng).toFixed(5)}`;
        }
        case 'path':
            return formatPath(value as Path);
        case 'geometry':
            return 'A shape on the map';
        case 'photo':
            return 'An uploaded photograph';
        case 'list':
            return (value as unknown[])
                .map((entry) => formatValue(field.entry, entry))
                .join(field.entry.kind === 'string' ? ', ' : '\n');
        case 'object':
            return field.fields
                .map((child) => formatValue(child, (value as FormValues)[child.key]))
                .filter(Boolean)
                .join('\n');
        default:
            return String(value);
    }
}

/** An item without a name is known by its official code, or else by what it is. */
export function getItemTitle(name: CollectionName, item: FormValues): string {
    const titleText = findTitleText(item);
    if (titleText) {
        return localizeText(titleText, 'en');
    }
    return COLLECTIONS_WITH_OFFICIAL_IDS.includes(name)
        ? String(item.id)
        : capitalizeText(COLLECTION_INFO[name].itemName);
}

/** The short values that tell the items of a list apart. */
export function summarizeItem(fields: FieldModel[], item: FormValues): string {
    const titleText = findTitleText(item);
    const summaryFields = fields.filter(
        ({ kind, key }) => SUMMARY_KINDS.includes(kind) && key !== 'id',
    );
    const values = createFormValues(summaryFields, item);
    const parts = summaryFields.flatMap((field) => {
        const text = formatValue(field, values[field.key]);
        if (text === '') {
            return [];
        }
        return field.kind === 'number' ? `${field.label}: ${text}` : text;
    });
    const chineseTitle = titleText?.en && titleText['zh-Hant'];
    const { numbers = [] } = item as Partial<StoredEmergencyNumbers>;
    const phones = numbers.map(({ phone }) => phone).join(', ');
    return [chineseTitle, phones, ...parts.slice(0, MAX_SUMMARY_FIELD_COUNT)]
        .filter(Boolean)
        .join(' · ');
}
