import { readFileSync } from 'node:fs';

import type { OnApplicationShutdown } from '@nestjs/common';
import { z } from 'zod';

import type { PushConfig } from '../../config/push.config';
import type { PushPlatform, PushSender } from './interfaces/pushSender.interface';
import { ApnsSender } from './senders/apns.sender';
import { FcmSender } from './senders/fcm.sender';

const serviceAccountSchema = z.object({
    project_id: z.string(),
    client_email: z.string(),
    private_key: z.string(),
});

/** The sender of each platform that has credentials. */
export class PushSenders implements OnApplicationShutdown {
    constructor(readonly byPlatform: Partial<Record<PushPlatform, PushSender>>) {}

    onApplicationShutdown(): void {
        Object.values(this.byPlatform).forEach((sender) => sender?.close());
    }
}

function createApnsSender(config: PushConfig): ApnsSender | undefined {
    const { APNS_KEY_FILE, APNS_KEY_ID, APNS_TEAM_ID, APNS_BUNDLE_ID } = config;
    if (!APNS_KEY_FILE || !APNS_KEY_ID || !APNS_TEAM_ID || !APNS_BUNDLE_ID) {
        return undefined;
    }
    return new ApnsSender({
        privateKey: readFileSync(APNS_KEY_FILE, 'utf8'),
        keyId: APNS_KEY_ID,
        teamId: APNS_TEAM_ID,
        bundleId: APNS_BUNDLE_ID,
    });
}

function createFcmSender({ FCM_SERVICE_ACCOUNT_FILE }: PushConfig): FcmSender | undefined {
    if (!FCM_SERVICE_ACCOUNT_FILE) {
        return undefined;
    }
    const text = readFileSync(FCM_SERVICE_ACCOUNT_FILE, 'utf8');
    let account: z.infer<typeof serviceAccountSchema>;
    try {
        account = serviceAccountSchema.parse(JSON.parse(text));
    } catch {
        // The parser's own message can quote the private key.
        throw new Error(
            `FCM_SERVICE_ACCOUNT_FILE ${FCM_SERVICE_ACCOUNT_FILE} must be JSON with project_id, client_email and private_key`,
        );
    }
    return new FcmSender({
        projectId: account.project_id,
        clientEmail: account.client_email,
        privateKey: account.private_key,
    });
}

export function createPushSenders(config: PushConfig): PushSenders {
    return new PushSenders({ ios: createApnsSender(config), android: createFcmSender(config) });
}
