import { z } from 'zod';

/** A feed response or an imported file does not have the publisher's format. */
export class FeedFormatError extends Error {}

/** Throws a `FeedFormatError` that names the path and the value of the first invalid field. */
export function validateFeedValue<Value>(
    value: unknown,
    schema: z.ZodType<Value>,
    path: PropertyKey[] = [],
): Value {
    const result = schema.safeParse(value, { reportInput: true });
    if (result.success) {
        return result.data;
    }
    const [issue] = result.error.issues;
    const location = z.core.toDotPath([...path, ...(issue?.path ?? [])]) || 'document';
    const received = JSON.stringify(issue?.input)?.slice(0, 80) ?? 'nothing';
    throw new FeedFormatError(`${location}: ${issue?.message}; the value is ${received}`);
}

export function parseJsonFeed<Value>(text: string, schema: z.ZodType<Value>): Value {
    let value: unknown;
    try {
        value = JSON.parse(text);
    } catch (error) {
        throw new FeedFormatError(`document is not JSON: ${(error as Error).message}`);
    }
    return validateFeedValue(value, schema);
}
