import type { RegisterDeviceRequest } from '@waypost/common';

import { ApiConfig } from '../../config/apiConfig';
import { setUpTestApi } from '../../../test/support/testApi';
import { REGISTRATIONS_PER_ADDRESS_PER_MINUTE } from './device.controller';

const api = setUpTestApi({ environment: { WORKER_CONCURRENCY: '0' } });

beforeEach(() => api.query('DELETE FROM push_device'));

function registerDevice(overrides: Partial<RegisterDeviceRequest> = {}) {
    const request = { token: 'a', platform: 'ios', language: 'en', topics: [], ...overrides };
    return api.request().put('/devices').send(request).expect(204);
}

function listDevices() {
    return api.query('SELECT token, language, topics FROM push_device ORDER BY token');
}

describe('PUT /devices', () => {
    it('adds the emergency topic', async () => {
        await registerDevice({ topics: [] });

        expect(await listDevices()).toEqual([
            { token: 'a', language: 'en', topics: ['emergency'] },
        ]);
    });

    it('replaces the language and topics of a known token', async () => {
        await registerDevice({ topics: ['travel'] });

        await registerDevice({ topics: ['weather'], language: 'zh-Hant' });

        expect(await listDevices()).toEqual([
            { token: 'a', language: 'zh-Hant', topics: ['weather', 'emergency'] },
        ]);
    });

    it.each([
        ['only the old token', ['a']],
        ['both tokens', ['a', 'b']],
        ['neither token', []],
    ])('leaves one device after a rotation when it knew %s', async (_description, tokens) => {
        for (const token of tokens) {
            await registerDevice({ token });
        }

        await registerDevice({ token: 'b', previousToken: 'a' });

        expect(await listDevices()).toEqual([expect.objectContaining({ token: 'b' })]);
    });

    it('rejects an unknown topic', async () => {
        const request = { token: 'a', platform: 'ios', language: 'en', topics: ['sport'] };

        await api.request().put('/devices').send(request).expect(400);
    });

    it('answers 429 past the limit of one address', async () => {
        const request = { method: 'PUT', url: '/devices', remoteAddress: '192.0.2.1' } as const;
        for (let index = 0; index < REGISTRATIONS_PER_ADDRESS_PER_MINUTE; index += 1) {
            await api.application.inject(request);
        }

        expect((await api.application.inject(request)).statusCode).toBe(429);
    });
});

it('counts the recipients of each topic and names the platforms without credentials', async () => {
    await registerDevice({ token: 'a', topics: ['travel', 'weather'] });
    await registerDevice({ token: 'b', topics: ['travel'] });
    await registerDevice({ token: 'c', topics: [] });
    const editor = await api.logIn('editor');

    await editor.get('/staff/audience').expect(200, {
        recipientCounts: { travel: 2, traffic: 0, weather: 1, emergency: 3 },
        unconfiguredPlatforms: ['ios', 'android'],
    });
});

it('refuses to start with incomplete APNs settings', () => {
    const environment = { DATABASE_URL: api.databaseUrl, APNS_KEY_ID: 'KEY1234567' };

    expect(() => new ApiConfig(environment)).toThrow(
        'APNS_KEY_FILE: is required when APNS_KEY_ID is set',
    );
});
