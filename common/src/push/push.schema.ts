import { z } from 'zod';

import { ALERT_TYPES } from '../content/alert.schema';
import { idSchema } from '../fields';
import { languageSchema } from '../language';

/** The body of `PUT /devices`, which answers 204. The server adds the emergency topic. */
export const registerDeviceRequestSchema = z.object({
    token: z.string().min(1).max(4096),
    platform: z.enum(['ios', 'android']),
    apnsEnvironment: z.enum(['development', 'production']).optional(),
    language: languageSchema,
    topics: z.array(z.enum(ALERT_TYPES)).max(ALERT_TYPES.length),
    /** The token that `token` replaces; the server removes it. */
    previousToken: z.string().min(1).max(4096).optional(),
});
export type RegisterDeviceRequest = z.infer<typeof registerDeviceRequestSchema>;

/** The custom data of an alert notification. Its Android channel id is the alert's type. */
export const pushDataSchema = z.object({ alertId: idSchema, version: z.number().int() });
export type PushData = z.infer<typeof pushDataSchema>;
