import { z } from 'zod';

const APNS_SETTINGS = ['APNS_KEY_FILE', 'APNS_KEY_ID', 'APNS_TEAM_ID', 'APNS_BUNDLE_ID'] as const;

/** A platform receives notifications only if its credentials are set. */
export const pushConfigSchema = z
    .object({
        APNS_KEY_FILE: z.string().optional(),
        APNS_KEY_ID: z.string().optional(),
        APNS_TEAM_ID: z.string().optional(),
        APNS_BUNDLE_ID: z.string().optional(),
        FCM_SERVICE_ACCOUNT_FILE: z.string().optional(),
    })
    .superRefine((config, context) => {
        const presentSetting = APNS_SETTINGS.find((name) => config[name]);
        for (const name of APNS_SETTINGS) {
            if (presentSetting && !config[name]) {
                const message = `is required when ${presentSetting} is set`;
                context.addIssue({ code: 'custom', path: [name], message });
            }
        }
    });
export type PushConfig = z.infer<typeof pushConfigSchema>;
