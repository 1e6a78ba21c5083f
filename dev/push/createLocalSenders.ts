import { generateKeyPairSync } from 'node:crypto';

import { PushSenders } from '@waypost/api/push/pushSenders';
import { ApnsSender } from '@waypost/api/push/senders/apns.sender';
import { FcmSender } from '@waypost/api/push/senders/fcm.sender';

export const FAKE_ACCESS_TOKEN = 'fake-access-token';
export const APNS_KEY_PAIR = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const FCM_KEY_PAIR = generateKeyPairSync('rsa', { modulusLength: 2048 });
const PEM_FORMAT = { type: 'pkcs8', format: 'pem' } as const;

async function fetchFakeAccessToken(): Promise<Response> {
    return Response.json({ access_token: FAKE_ACCESS_TOKEN, expires_in: 3600 });
}

/** The real senders with generated keys. They connect to the given origins and nowhere else. */
export function createLocalSenders(origin: string, sandboxOrigin = origin): PushSenders {
    const apnsCredentials = {
        privateKey: APNS_KEY_PAIR.privateKey.export(PEM_FORMAT).toString(),
        keyId: 'KEY1234567',
        teamId: 'TEAM123456',
        bundleId: 'test.waypost',
    };
    const fcmCredentials = {
        projectId: 'waypost-test',
        clientEmail: 'push@waypost.test',
        privateKey: FCM_KEY_PAIR.privateKey.export(PEM_FORMAT).toString(),
    };
    return new PushSenders({
        ios: new ApnsSender(apnsCredentials, { production: origin, development: sandboxOrigin }),
        android: new FcmSender(fcmCredentials, {
            origin,
            fetchImplementation: fetchFakeAccessToken,
        }),
    });
}
