import type { z } from 'zod';

import { capitalizeText, formatCount } from './formatText';

/** Messages by the dotted path of a field, such as `steps.0`. */
export type FieldErrors = Record<string, string>;

const REQUIRED_MESSAGE = 'Fill in this field';
const TYPE_MESSAGES: FieldErrors = { int: 'Enter a whole number', number: 'Enter a number' };

function describeMinimum({ origin, minimum, inclusive }: z.core.$ZodIssueTooSmall): string {
    if (origin === 'string') {
        return minimum === 1 ? REQUIRED_MESSAGE : `Enter at least ${minimum} characters`;
    }
    if (origin === 'array') {
        return `Add at least ${formatCount(Number(minimum), 'entry', 'entries')}`;
    }
    return inclusive ? `Enter ${minimum} or more` : `Enter more than ${minimum}`;
}

function describeMaximum({ origin, maximum, inclusive }: z.core.$ZodIssueTooBig): string {
    if (origin === 'string') {
        return `Use at most ${formatCount(Number(maximum), 'character')}`;
    }
    if (origin === 'array') {
        return `Keep at most ${formatCount(Number(maximum), 'entry', 'entries')}`;
    }
    return inclusive ? `Enter ${maximum} or less` : `Enter less than ${maximum}`;
}

/** Replaces zod's default messages. A message that a schema declares takes precedence. */
function describeIssue(issue: z.core.$ZodRawIssue): string | undefined {
    if (issue.input === undefined || issue.input === null || issue.input === '') {
        return issue.code === 'invalid_value' ? 'Choose an option' : REQUIRED_MESSAGE;
    }
    switch (issue.code) {
        case 'too_small':
            return describeMinimum(issue as z.core.$ZodIssueTooSmall);
        case 'too_big':
            return describeMaximum(issue as z.core.$ZodIssueTooBig);
        case 'invalid_type':
            return TYPE_MESSAGES[issue.expected] ?? 'Check this value';
        case 'invalid_format':
            return issue.format === 'email' ? 'Enter an email address' : 'Check the format';
        default:
            return undefined;
    }
}

/**
 * Validates `values` with a schema that the API also uses, and returns the first error of each
 * field. `messages` replaces every error of the fields that it names.
 */
export function validateForm(
    schema: z.ZodType,
    values: unknown,
    messages: FieldErrors = {},
): FieldErrors {
    const errors: FieldErrors = {};
    for (const issue of schema.safeParse(values, { error: describeIssue }).error?.issues ?? []) {
        const path = issue.path.join('.');
        errors[path] ??= messages[path] ?? capitalizeText(issue.message);
    }
    return errors;
}
