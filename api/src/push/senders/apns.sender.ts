import { JwtService } from '@nestjs/jwt';
import { MINUTE_MS } from '@waypost/common';

import type {
    ApnsEnvironment,
    PushMessage,
    PushResult,
    PushSender,
    PushTarget,
} from '../interfaces/pushSender.interface';
import { classifyFailure } from './classifyFailure';
import { Http2Client } from './http2Client';

export interface ApnsCredentials {
    /** The contents of the `.p8` file. */
    privateKey: string;
    keyId: string;
    teamId: string;
    bundleId: string;
}

const APNS_ORIGINS: Record<ApnsEnvironment, string> = {
    production: 'https://api.push.apple.com',
    development: 'https://api.sandbox.push.apple.com',
};

/** APNs refuses a provider token older than 60 minutes, and renewals under 20 minutes apart. */
const PROVIDER_TOKEN_LIFETIME_MS = 40 * MINUTE_MS;

function createPayload({ title, body, type, data }: PushMessage): string {
    const isUrgent = type === 'emergency' || type === 'weather';
    return JSON.stringify({
        aps: {
            alert: { title, body },
            sound: 'default',
            'thread-id': type,
            'interruption-level': isUrgent ? 'time-sensitive' : 'active',
        },
        // expo-notifications exposes only this key as the notification's data.
        body: data,
    });
}

export class ApnsSender implements PushSender {
    private readonly clients: Record<ApnsEnvironment, Http2Client>;
    private providerToken = { value: '', renewAtMs: 0 };

    constructor(
        private readonly credentials: ApnsCredentials,
        origins = APNS_ORIGINS,
    ) {
        this.clients = {
            production: new Http2Client(origins.production),
            development: new Http2Client(origins.development),
        };
        // Signing now makes an invalid key a start-up error.
        this.getProviderToken();
    }

    async sendNotification(target: PushTarget, message: PushMessage): Promise<PushResult> {
        const headers = {
            authorization: `bearer ${this.getProviderToken()}`,
            'apns-topic': this.credentials.bundleId,
            'apns-push-type': 'alert',
            'apns-priority': '10',
            'apns-expiration': String(Math.floor(message.expiresAtMs / 1000)),
            'apns-collapse-id': message.collapseId,
        };
        const response = await this.clients[target.apnsEnvironment].post(
            `/3/device/${encodeURIComponent(target.token)}`,
            headers,
            createPayload(message),
        );
        if (response.status === 200) {
            return { status: 'sent' };
        }
        // 400 BadDeviceToken can mean the wrong environment, so only 410 removes a token.
        return response.status === 410 ? { status: 'unregistered' } : classifyFailure(response);
    }

    close(): void {
        Object.values(this.clients).forEach((client) => client.close());
    }

    private getProviderToken(): string {
        if (Date.now() >= this.providerToken.renewAtMs) {
            const { privateKey, keyId, teamId } = this.credentials;
            const value = new JwtService().sign(
                {},
                { privateKey, algorithm: 'ES256', issuer: teamId, keyid: keyId },
            );
            this.providerToken = { value, renewAtMs: Date.now() + PROVIDER_TOKEN_LIFETIME_MS };
        }
        return this.providerToken.value;
    }
}
