import { z } from 'zod';

/** `GET /staff/settings`, for any role. */
export const officeSettingsSchema = z.object({
    /** Null when the operator has set no tile server. `url` holds `{z}`, `{x}` and `{y}`. */
    tiles: z.object({ url: z.string(), attribution: z.string() }).nullable(),
});
export type OfficeSettings = z.infer<typeof officeSettingsSchema>;
