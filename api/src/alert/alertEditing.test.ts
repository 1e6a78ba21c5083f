import { randomUUID } from 'node:crypto';

import { managedAlertListSchema } from '@waypost/common';

import { AlertEditor, createAlertDraft, fetchAlert } from '../../../test/fixtures/alertDrafts';
import { setUpTestApi } from '../../../test/support/testApi';

const api = setUpTestApi({ environment: { WORKER_CONCURRENCY: '0' } });
let editor: AlertEditor;

beforeAll(async () => {
    editor = new AlertEditor(await api.logIn('editor'));
});

describe('publishing', () => {
    it('publishes one alert when the request is repeated', async () => {
        const request = { id: randomUUID(), draft: createAlertDraft() };
        await editor.agent.post('/staff/alerts').send(request).expect(201);

        const { body } = await editor.agent.post('/staff/alerts').send(request).expect(201);

        expect([body.version, body.deliveries.length]).toEqual([1, 1]);
    });

    it('refuses other text under the id of a published alert', async () => {
        const { id } = await editor.publish();

        const draft = createAlertDraft({ level: 'red' });
        await editor.agent.post('/staff/alerts').send({ id, draft }).expect(409);
    });

    it.each([
        ['draft.destination', { destination: null }],
        ['draft.level', { level: 'none' as const }],
        ['draft.title', { title: {} }],
        ['draft.title', { title: { en: 'x'.repeat(121) } }],
        ['draft.expiresAt', { expiresAt: '2020-01-01T00:00:00Z' }],
    ])('names %s when it is invalid', async (path, overrides) => {
        const request = { id: randomUUID(), draft: createAlertDraft(overrides) };

        const { body } = await editor.agent.post('/staff/alerts').send(request).expect(400);

        expect(body.errors).toEqual([expect.objectContaining({ path })]);
    });

    it('refuses text with a NUL character', async () => {
        const request = { id: randomUUID(), draft: createAlertDraft({ body: { en: 'a\0b' } }) };

        await editor.agent.post('/staff/alerts').send(request).expect(400);
    });

    it('lists the alert for editors', async () => {
        const alert = await editor.publish();

        const { body } = await editor.agent.get('/staff/alerts').expect(200);

        expect(managedAlertListSchema.parse(body).items).toContainEqual(alert);
    });
});

describe('changing', () => {
    it('accepts exactly one of two edits of the same version', async () => {
        const { id, version } = await editor.publish();

        const responses = await Promise.all(
            (['red', 'black'] as const).map((level) =>
                editor.agent
                    .put(`/staff/alerts/${id}`)
                    .send({ version, draft: createAlertDraft({ level }) }),
            ),
        );

        expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
    });

    it('refuses to withdraw a version that the editor has not seen', async () => {
        const alert = await editor.publish();
        await editor.update(alert, { level: 'black' });

        const path = `/staff/alerts/${alert.id}/withdrawal`;
        await editor.agent.post(path).send({ version: alert.version }).expect(409);
    });

    it('refuses a change of type', async () => {
        const { id, version } = await editor.publish();

        const draft = createAlertDraft({ type: 'emergency' });
        await editor.agent.put(`/staff/alerts/${id}`).send({ version, draft }).expect(400);
    });

    it('keeps issuedAt on a text fix', async () => {
        const alert = await editor.publish();
        api.clock.advance(60_000);

        const { issuedAt } = await editor.update(alert, { body: { en: 'Take care' } });

        expect(issuedAt).toBe(alert.issuedAt);
    });

    it('puts a withdrawn alert back in force', async () => {
        const alert = await editor.withdraw(await editor.publish());

        await editor.update(alert, {});

        expect(await fetchAlert(api, alert.id)).toMatchObject({ version: 3, withdrawnAt: null });
    });

    it('audits each change with its editor', async () => {
        const alert = await editor.publish();
        await editor.withdraw(await editor.update(alert, { level: 'red' }));

        const entries = await api.query(
            `SELECT action, details->>'level' AS level FROM audit_entry
            WHERE target = $1 AND actor_email IS NOT NULL ORDER BY id`,
            [alert.id],
        );

        expect(entries).toEqual([
            { action: 'alert.publish', level: 'amber' },
            { action: 'alert.update', level: 'red' },
            { action: 'alert.withdraw', level: 'red' },
        ]);
    });
});

describe.each([
    ['get', '/staff/alerts'],
    ['post', '/staff/alerts'],
    ['put', '/staff/alerts/any'],
    ['post', '/staff/alerts/any/withdrawal'],
    ['get', '/staff/audience'],
    ['get', '/staff/feeds'],
    ['post', '/staff/feeds/weather/polls'],
] as const)('%s %s', (method, path) => {
    it('answers 401 without a login', async () => {
        await api.request()[method](path).expect(401);
    });

    it('answers 403 to an administrator', async () => {
        const admin = await api.logIn('admin');

        await admin[method](path).expect(403);
    });
});
