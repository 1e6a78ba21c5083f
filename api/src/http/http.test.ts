import { problemSchema } from '@waypost/common';

import { setUpTestApi } from '../../../test/support/testApi';

describe('responses', () => {
    const api = setUpTestApi();

    it.each(['/health', '/ready'])('answers %s', async (path) => {
        expect((await api.request().get(path)).body).toEqual({ status: 'ok' });
    });

    it('sets security headers', async () => {
        expect((await api.request().get('/health')).headers).toMatchObject({
            'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
            'strict-transport-security': expect.stringContaining('max-age='),
            'x-content-type-options': 'nosniff',
        });
    });

    it('allows no other origin', async () => {
        const response = await api.request().get('/health').set('origin', 'https://example.org');

        expect(response.headers).not.toHaveProperty('access-control-allow-origin');
    });

    it.each([
        ['/unknown', 404],
        ['/tracking/sessions/%E0%A4', 400],
    ])('answers %s with a %d problem', async (path, status) => {
        const response = await api.request().delete(path);

        expect(response.type).toBe('application/problem+json');
        expect(problemSchema.parse(response.body).status).toBe(status);
    });

    it('names the field and the value of invalid input', async () => {
        const response = await api.request().post('/tracking/sessions').send({ phone: '12ab' });

        expect(response.body.detail).toContain(
            'phone: must be 8 digits starting with 4 to 9 (received 12ab)',
        );
    });

    it('refuses an HTML form, which another site could submit', async () => {
        const response = await api.request().post('/staff/login').type('form').send({ a: 'b' });

        expect(response.status).toBe(415);
    });

    it('generates OpenAPI from the schemas', async () => {
        const { body } = await api.request().get('/openapi.json');

        expect(body.components.schemas.CreateSessionDto.required).toEqual([
            'phone',
            'startedAt',
            'expiresAt',
        ]);
    });
});

describe.each([
    {
        name: 'a trusted proxy',
        trustedProxies: '127.0.0.1',
        expectedStatuses: [200, 200, 429, 200],
    },
    { name: 'anyone else', trustedProxies: undefined, expectedStatuses: [200, 200, 429, 429] },
])('X-Forwarded-For from $name', ({ trustedProxies, expectedStatuses }) => {
    const api = setUpTestApi({
        environment: { RATE_LIMIT_PER_MINUTE: '2', TRUSTED_PROXIES: trustedProxies },
    });

    it(`${trustedProxies ? 'selects' : 'cannot evade'} the rate limit's counter`, async () => {
        const statuses = [];
        for (const address of ['192.0.2.1', '192.0.2.1', '192.0.2.1', '192.0.2.2']) {
            const response = await api.request().get('/health').set('x-forwarded-for', address);
            statuses.push(response.status);
        }

        expect(statuses).toEqual(expectedStatuses);
    });
});
