import { z } from 'zod';

import { idSchema } from '../fields';
import { localizedTextSchema, type LocalizedText } from '../language';

/**
 * Marks a translated field in an item's shape. Editors and the database hold a `LocalizedText`
 * there; the API serves a string in the requested language.
 */
export const text = localizedTextSchema;

/** A stored item as the API serves it: each `LocalizedText` is replaced with a string. */
export type Localized<Value> = Value extends readonly (infer Element)[]
    ? Element extends number
        ? Value
        : Localized<Element>[]
    : Value extends object
      ? keyof LocalizedText extends keyof Value
          ? string
          : { [Key in keyof Value]: Localized<Value[Key]> }
      : Value;

/** Fields that localization adds to an item. */
export interface SearchableFields {
    /** The item's search fields in the other languages, so that a query in any language matches. */
    searchTerms?: string[];
}

export type ServedItem<StoredItem> = Localized<StoredItem> & SearchableFields;

export function defineItem<Shape extends z.ZodRawShape>(
    shape: Shape,
): z.ZodObject<{ id: typeof idSchema } & Shape> {
    return z.object({ id: idSchema, ...shape });
}

function localizeSchema(schema: z.core.$ZodType): z.core.$ZodType {
    if (schema === text) {
        return z.string();
    }
    if (schema instanceof z.ZodObject) {
        return z.object(localizeShape(schema.shape));
    }
    if (schema instanceof z.ZodArray) {
        const element = localizeSchema(schema.element);
        return element === schema.element ? schema : z.array(element);
    }
    if (schema instanceof z.ZodNullable) {
        return z.nullable(localizeSchema(schema.unwrap()));
    }
    if (schema instanceof z.ZodOptional) {
        return z.optional(localizeSchema(schema.unwrap()));
    }
    return schema;
}

function localizeShape(shape: z.ZodRawShape): z.ZodRawShape {
    return Object.fromEntries(
        Object.entries(shape).map(([key, field]) => [key, localizeSchema(field)]),
    );
}

/** Derives the schema of a served item from the schema of the stored item. */
export function createServedSchema<StoredSchema extends z.ZodObject>(
    storedSchema: StoredSchema,
): z.ZodType<ServedItem<z.infer<StoredSchema>>> {
    const servedSchema: z.ZodType = z.object({
        ...localizeShape(storedSchema.shape),
        searchTerms: z.array(z.string()).optional(),
    });
    return servedSchema as z.ZodType<ServedItem<z.infer<StoredSchema>>>;
}
