import { JwtService } from '@nestjs/jwt';
import { createNotificationText } from '@waypost/common';

import {
    APNS_KEY_PAIR,
    createLocalSenders,
    FAKE_ACCESS_TOKEN,
} from '../../../../dev/push/createLocalSenders';
import {
    FakePushServer,
    type PushReply,
    type PushRequest,
} from '../../../../dev/push/fakePushServer';
import { createAlertDraft } from '../../../../test/fixtures/alertDrafts';
import type { PushMessage, PushPlatform, PushTarget } from '../interfaces/pushSender.interface';
import type { PushSenders } from '../pushSenders';
import { parseRetryAfterMs } from './classifyFailure';

const TARGET: PushTarget = { token: 'abc123', apnsEnvironment: 'production' };
const MESSAGE: PushMessage = {
    title: 'Emergency: Hill fire',
    body: 'Leave the area.',
    type: 'emergency',
    data: { alertId: 'fire', version: 1 },
    collapseId: 'collapse-1',
    expiresAtMs: 4_000_000_000_000,
};

const server = new FakePushServer();
const sandboxServer = new FakePushServer();
let senders: PushSenders;
let requests: PushRequest[];
let reply: PushReply;

beforeAll(() => Promise.all([server.start(), sandboxServer.start()]));
beforeEach(() => {
    senders = createLocalSenders(server.origin, sandboxServer.origin);
    server.setStreamLimit();
    requests = [];
    reply = { status: 200 };
    server.handleRequest = (request) => {
        requests.push(request);
        return reply;
    };
});
afterEach(() => senders.onApplicationShutdown());
afterAll(() => Promise.all([server.stop(), sandboxServer.stop()]));

function sendMessage(platform: PushPlatform, message = MESSAGE, target = TARGET) {
    return senders.byPlatform[platform]?.sendNotification(target, message);
}

async function sendBatch(platform: PushPlatform, count: number) {
    const results = await Promise.all(Array.from({ length: count }, () => sendMessage(platform)));
    return results.filter((result) => result?.status === 'sent').length;
}

describe('ApnsSender', () => {
    it('puts the custom data under body, where expo-notifications reads it', async () => {
        await sendMessage('ios');

        expect(JSON.parse(requests[0]?.body ?? '')).toEqual({
            aps: expect.objectContaining({
                alert: { title: 'Emergency: Hill fire', body: 'Leave the area.' },
                sound: 'default',
            }),
            body: { alertId: 'fire', version: 1 },
        });
    });

    it('sends the topic, the expiration in seconds and the collapse id', async () => {
        await sendMessage('ios');

        expect(requests[0]?.headers).toMatchObject({
            ':path': '/3/device/abc123',
            'apns-topic': 'test.waypost',
            'apns-push-type': 'alert',
            'apns-expiration': '4000000000',
            'apns-collapse-id': 'collapse-1',
        });
    });

    it('signs one provider token for all requests', async () => {
        await Promise.all([sendMessage('ios'), sendMessage('ios')]);

        const [first, second] = requests.map(({ headers }) => headers.authorization);
        const publicKey = APNS_KEY_PAIR.publicKey.export({ type: 'spki', format: 'pem' });
        const jwt = new JwtService().verify(`${first}`.replace('bearer ', ''), {
            publicKey,
            complete: true,
        });
        expect(second).toBe(first);
        expect(jwt).toMatchObject({
            header: { alg: 'ES256', kid: 'KEY1234567' },
            payload: { iss: 'TEAM123456', iat: expect.any(Number) },
        });
    });

    it('renews the provider token before it is an hour old', async () => {
        await sendMessage('ios');
        const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 59 * 60_000);

        await sendMessage('ios');

        clock.mockRestore();
        expect(requests[1]?.headers.authorization).not.toBe(requests[0]?.headers.authorization);
    });

    it('queues requests while a new connection allows one stream', async () => {
        server.setStreamLimit(1);

        expect(await sendBatch('ios', 50)).toBe(50);
    });

    it("sends a development build's token to the sandbox", async () => {
        const result = await sendMessage('ios', MESSAGE, {
            ...TARGET,
            apnsEnvironment: 'development',
        });

        expect([result, requests]).toEqual([{ status: 'sent' }, []]);
    });

    it('keeps a token within its path segment', async () => {
        await sendMessage('ios', MESSAGE, { ...TARGET, token: 'a/b?c' });

        expect(requests[0]?.headers[':path']).toBe('/3/device/a%2Fb%3Fc');
    });
});

describe('FcmSender', () => {
    it('sends the data-only message that expo-notifications displays', async () => {
        await sendMessage('android');

        expect(requests[0]?.headers).toMatchObject({
            ':path': '/v1/projects/waypost-test/messages:send',
            authorization: `Bearer ${FAKE_ACCESS_TOKEN}`,
        });
        expect(JSON.parse(requests[0]?.body ?? '').message).toEqual({
            token: 'abc123',
            android: { priority: 'high', ttl: expect.stringMatching(/^\d+s$/) },
            data: {
                title: 'Emergency: Hill fire',
                message: 'Leave the area.',
                channelId: 'emergency',
                tag: 'collapse-1',
                body: '{"alertId":"fire","version":1}',
            },
        });
    });
});

it.each([
    ['ios', 410, { reason: 'Unregistered' }, 'unregistered'],
    ['ios', 400, { reason: 'BadDeviceToken' }, 'rejected'],
    ['ios', 403, { reason: 'ExpiredProviderToken' }, 'retryable'],
    ['ios', 503, { reason: 'ServiceUnavailable' }, 'retryable'],
    ['android', 404, { error: { details: [{ errorCode: 'UNREGISTERED' }] } }, 'unregistered'],
    ['android', 404, { error: { status: 'NOT_FOUND' } }, 'rejected'],
    ['android', 429, { error: { status: 'RESOURCE_EXHAUSTED' } }, 'retryable'],
] as const)('%s treats %d %j as %s', async (platform, status, body, expectedStatus) => {
    reply = { status, body };

    expect(await sendMessage(platform)).toMatchObject({ status: expectedStatus });
});

describe.each(['ios', 'android'] as const)('%s', (platform) => {
    it('reports Retry-After', async () => {
        reply = { status: 429, headers: { 'retry-after': '120' } };

        expect(await sendMessage(platform)).toMatchObject({ retryAfterMs: 120_000 });
    });

    it('stays within 4,096 bytes with the longest text in the widest encoding', async () => {
        const text = { en: '\u0001'.repeat(10_000) };
        const draft = createAlertDraft({ destination: text, title: text, body: text });
        const data = { alertId: 'x'.repeat(200), version: 1 };

        const message = { ...MESSAGE, ...createNotificationText(draft, 'en'), data };

        expect(await sendMessage(platform, message)).toEqual({ status: 'sent' });
    });

    it('finishes the open request after GOAWAY, then reconnects', async () => {
        server.handleRequest = () => {
            server.drainConnections();
            return reply;
        };
        const firstResult = await sendMessage(platform);
        server.handleRequest = () => reply;

        expect([firstResult, await sendBatch(platform, 10)]).toEqual([{ status: 'sent' }, 10]);
    });

    it('rejects when the connection closes before the response', async () => {
        server.handleRequest = () => {
            server.closeConnections();
            return reply;
        };

        await expect(sendMessage(platform)).rejects.toBeDefined();
    });
});

it('reads Retry-After as an HTTP date', () => {
    const nowMs = Date.parse('2027-01-11T00:00:00Z');

    expect(parseRetryAfterMs('Mon, 11 Jan 2027 00:00:30 GMT', nowMs)).toBe(30_000);
});
