import { dialNumberSchema } from '@waypost/common';
import { z } from 'zod';

import { validateForm } from './validateForm';

it.each([
    [z.string(), undefined, 'Fill in this field'],
    [z.enum(['a']), '', 'Choose an option'],
    [z.string().min(12), 'short', 'Enter at least 12 characters'],
    [z.number().max(5), 6, 'Enter 5 or less'],
    [z.number().int(), 1.5, 'Enter a whole number'],
    [z.number(), 'ten', 'Enter a number'],
    [z.array(z.string()).min(1), [], 'Add at least 1 entry'],
    [dialNumberSchema, 'abc', 'Must be digits with an optional leading +'],
])('words error %# for the user', (schema, value, expected) => {
    expect(validateForm(z.object({ field: schema }), { field: value })).toEqual({
        field: expected,
    });
});
