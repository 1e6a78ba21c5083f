import { z } from 'zod';

import { countryCodeSchema, dialNumberSchema } from '../fields';
import { defineItem, text, type ServedItem } from './defineItem';

export const EMERGENCY_SERVICES = ['general', 'police', 'ambulance', 'fire'] as const;
export type EmergencyService = (typeof EMERGENCY_SERVICES)[number];

/** The local emergency numbers of one destination. */
export const storedEmergencyNumbersSchema = defineItem({
    countryCode: countryCodeSchema,
    country: text,
    numbers: z
        .array(z.object({ phone: dialNumberSchema, services: z.array(z.enum(EMERGENCY_SERVICES)) }))
        .min(1),
});
export type StoredEmergencyNumbers = z.infer<typeof storedEmergencyNumbersSchema>;
export type EmergencyNumbers = ServedItem<StoredEmergencyNumbers>;
