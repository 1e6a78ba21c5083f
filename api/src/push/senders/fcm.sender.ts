import { JWT } from 'google-auth-library';

import type {
    PushMessage,
    PushResult,
    PushSender,
    PushTarget,
} from '../interfaces/pushSender.interface';
import { classifyFailure } from './classifyFailure';
import { Http2Client } from './http2Client';

export interface FcmCredentials {
    projectId: string;
    clientEmail: string;
    privateKey: string;
}

export interface FcmTransport {
    origin: string;
    /** Performs the OAuth token request. */
    fetchImplementation: typeof fetch;
}

const FCM_TRANSPORT: FcmTransport = {
    origin: 'https://fcm.googleapis.com',
    fetchImplementation: fetch,
};
const FCM_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
const TOKEN_REQUEST_TIMEOUT_MS = 10_000;

/** expo-notifications displays a data-only message with these keys without running JavaScript. */
function createPayload(token: string, message: PushMessage): string {
    const ttlS = Math.max(0, Math.floor((message.expiresAtMs - Date.now()) / 1000));
    return JSON.stringify({
        message: {
            token,
            android: { priority: 'high', ttl: `${ttlS}s` },
            data: {
                title: message.title,
                message: message.body,
                channelId: message.type,
                tag: message.collapseId,
                body: JSON.stringify(message.data),
            },
        },
    });
}

export class FcmSender implements PushSender {
    private readonly client: Http2Client;
    private readonly authClient: JWT;

    constructor(
        private readonly credentials: FcmCredentials,
        { origin, fetchImplementation } = FCM_TRANSPORT,
    ) {
        this.client = new Http2Client(origin);
        this.authClient = new JWT({
            email: credentials.clientEmail,
            key: credentials.privateKey,
            scopes: FCM_SCOPE,
            transporterOptions: { fetchImplementation, timeout: TOKEN_REQUEST_TIMEOUT_MS },
        });
    }

    async sendNotification(target: PushTarget, message: PushMessage): Promise<PushResult> {
        const { token: accessToken } = await this.authClient.getAccessToken();
        const response = await this.client.post(
            `/v1/projects/${this.credentials.projectId}/messages:send`,
            { authorization: `Bearer ${accessToken}`, 'content-type': 'application/json' },
            createPayload(target.token, message),
        );
        if (response.status === 200) {
            return { status: 'sent' };
        }
        // A wrong project id is a 404 too, and must not remove every token.
        const isUnregistered = response.status === 404 && response.body.includes('"UNREGISTERED"');
        return isUnregistered ? { status: 'unregistered' } : classifyFailure(response);
    }

    close(): void {
        this.client.close();
    }
}
