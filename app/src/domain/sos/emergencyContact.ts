import { mobileNumberSchema, normalizeMobileNumber } from '@waypost/common';
import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { z } from 'zod';

export const MAX_CONTACT_COUNT = 10;
export const MAX_CONTACT_NAME_LENGTH = 40;

export const emergencyContactSchema = z.object({
    id: z.string().min(1),
    name: z.string().min(1),
    /** E.164. */
    phone: z.string().regex(/^\+\d{5,15}$/),
});
export type EmergencyContact = z.infer<typeof emergencyContactSchema>;

/** The form's fields as the user typed them. */
export type ContactDraft = Pick<EmergencyContact, 'name' | 'phone'>;

export interface ContactErrors {
    name?: 'missingName';
    phone?: 'invalidPhone' | 'duplicatePhone';
}

/**
 * Returns the E.164 form of a Hong Kong mobile number or of a number with a "+" country code,
 * otherwise null. A "00" prefix is refused: Hong Kong's 001 to 009 prefixes make it ambiguous.
 */
export function parseContactPhone(input: string): string | null {
    const localNumber = mobileNumberSchema.safeParse(input).data;
    if (localNumber) {
        return `+852${localNumber}`;
    }
    const phone = parsePhoneNumberFromString(normalizeMobileNumber(input), { extract: false });
    return phone?.isValid() && phone.country !== 'HK' && !phone.ext ? phone.number : null;
}

export function validateContact(
    draft: ContactDraft,
    otherContacts: readonly EmergencyContact[],
): ContactErrors {
    const errors: ContactErrors = {};
    const phone = parseContactPhone(draft.phone);
    if (draft.name.trim() === '') {
        errors.name = 'missingName';
    }
    if (phone === null) {
        errors.phone = 'invalidPhone';
    } else if (otherContacts.some((contact) => contact.phone === phone)) {
        errors.phone = 'duplicatePhone';
    }
    return errors;
}
