import { z } from 'zod';

import { isLocalizedText, type LocalizedText } from '../language';

/** In order of preference. */
const TITLE_FIELDS = ['name', 'title', 'sourceText', 'country', 'category'];

export function findTitleText(item: Record<string, unknown>): LocalizedText | undefined {
    return TITLE_FIELDS.map((field) => item[field]).find(isLocalizedText);
}

/** Removes the nullable, optional and default wrappers. */
export function unwrapSchema(schema: z.core.$ZodType): z.core.$ZodType {
    const isWrapper =
        schema instanceof z.ZodNullable ||
        schema instanceof z.ZodOptional ||
        schema instanceof z.ZodDefault;
    return isWrapper ? unwrapSchema(schema.unwrap()) : schema;
}

/** The name of a field's column in an import file: `startName` is `start_name`. */
export function formatColumnName(field: string): string {
    return field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}
