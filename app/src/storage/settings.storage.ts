import { ALERT_TYPES, countryCodeSchema, districtIdSchema, languageSchema } from '@waypost/common';
import { z } from 'zod';

import type { StoredValueFormat } from './storedValue';

/** Each field has a fallback, so a missing or damaged one does not reset the others. */
const settingsSchema = z.object({
    languagePreference: z.union([languageSchema, z.literal('system')]).catch('system'),
    themePreference: z.enum(['system', 'light', 'dark']).catch('system'),
    /** Multiplies the phone's own text size. */
    textScale: z.literal([1, 1.5, 2]).catch(1),
    followedCountryCodes: z.array(countryCodeSchema).catch([]),
    notificationTopics: z.array(z.enum(ALERT_TYPES)).catch([...ALERT_TYPES]),
    /** The district that the user picked for weather and nearby help. */
    districtId: districtIdSchema.nullable().catch(null),
    isAnalyticsEnabled: z.boolean().catch(true),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});

export const SETTINGS_FORMAT: StoredValueFormat<Settings> = {
    key: 'settings',
    schema: settingsSchema,
};
