import type { z } from 'zod';

const TYPE_NAMES: Record<string, string> = {
    array: 'a list',
    boolean: 'yes or no',
    int: 'a whole number',
    number: 'a number',
    string: 'text',
};

/** Replaces zod's default messages with words for editors. A schema's own message comes first. */
export function describeSchemaIssue(issue: z.core.$ZodRawIssue): string | undefined {
    switch (issue.code) {
        case 'invalid_value':
            return `must be one of ${issue.values.join(', ')}`;
        case 'invalid_type':
            return `must be ${TYPE_NAMES[issue.expected] ?? 'a JSON object'}`;
        case 'too_small':
            return issue.origin === 'number'
                ? `must be ${issue.inclusive ? `${issue.minimum} or more` : `more than ${issue.minimum}`}`
                : `is too short; the minimum length is ${issue.minimum}`;
        case 'too_big':
            return issue.origin === 'number'
                ? `must be ${issue.inclusive ? `${issue.maximum} or less` : `less than ${issue.maximum}`}`
                : `is too long; the maximum length is ${issue.maximum}`;
        default:
            return undefined;
    }
}
