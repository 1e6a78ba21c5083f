import { countryCodeSchema } from '@waypost/common';
import { z } from 'zod';

import { emergencyContactSchema } from '../domain/sos/emergencyContact';
import type { StoredValueFormat } from './storedValue';

/** A damaged contact or field is dropped alone. */
const sosDataSchema = z.object({
    contacts: z
        .array(emergencyContactSchema.nullable().catch(null))
        .transform((contacts) => contacts.filter((contact) => contact !== null))
        .catch([]),
    /** The country whose emergency numbers the user picked. */
    countryCode: countryCodeSchema.nullable().catch(null),
});
export type SosData = z.infer<typeof sosDataSchema>;

export const EMPTY_SOS_DATA: SosData = { contacts: [], countryCode: null };

export const SOS_FORMAT: StoredValueFormat<SosData> = { key: 'sos', schema: sosDataSchema };
