import { z } from 'zod';

/** Removes the spaces, hyphens, +852 prefix and full-width forms of a pasted number. */
export function normalizeMobileNumber(input: string): string {
    return input
        .normalize('NFKC')
        .replace(/[\s\p{Cf}()-]/gu, '')
        .replace(/^(\+|00)?852(?=\d{8}$)/, '');
}

/** A Hong Kong mobile number: 8 digits, the first from 4 to 9. */
export const mobileNumberSchema = z
    .string()
    .max(40)
    .overwrite(normalizeMobileNumber)
    .regex(/^[4-9]\d{7}$/, 'must be 8 digits starting with 4 to 9');
