import { alertsResponseSchema, DAY_MS } from '@waypost/common';
import { DataSource } from 'typeorm';

import { waitUntil } from '../../../dev/api/waitUntil';
import {
    AlertEditor,
    createAlertDraft,
    fetchAlert,
    fetchAlerts,
} from '../../../test/fixtures/alertDrafts';
import { setUpTestApi, TestApi } from '../../../test/support/testApi';
import { AlertSyncService } from './alertSync.service';

const api = setUpTestApi({ environment: { WORKER_CONCURRENCY: '0' } });
let editor: AlertEditor;

beforeEach(async () => {
    editor = new AlertEditor(await api.logIn('editor'));
});

async function listIdsSince(since: string) {
    return (await fetchAlerts(api, { since })).items.map(({ id }) => id);
}

describe('GET /alerts', () => {
    it('serves an alert in the requested language, or else the closest one', async () => {
        const { id } = await editor.publish();

        const response = alertsResponseSchema.parse(await fetchAlerts(api, { lang: 'zh-Hans' }));

        expect(response.items.find((alert) => alert.id === id)).toMatchObject({
            destination: '尼泊尔',
            title: '有威脅跡象',
            version: 1,
        });
    });

    it('answers 304 to the ETag of an unchanged list', async () => {
        const { headers } = await api.request().get('/alerts').expect(200);

        await api.request().get('/alerts').set('If-None-Match', `${headers.etag}`).expect(304);
    });

    it('rejects a since that is not a datetime', async () => {
        const { body } = await api.request().get('/alerts?since=yesterday').expect(400);

        expect(body.errors).toEqual([expect.objectContaining({ path: 'since' })]);
    });

    it('serves a change made through another process', async () => {
        const otherApi = await new TestApi().start({ databaseUrl: api.databaseUrl });
        try {
            await fetchAlerts(otherApi);

            const { id } = await editor.publish();

            await waitUntil(async () => (await fetchAlert(otherApi, id)) !== undefined);
            expect(await fetchAlert(otherApi, id)).toMatchObject({ version: 1 });
        } finally {
            await otherApi.stop();
        }
    });
});

describe('GET /alerts?since=', () => {
    it('returns nothing when nothing changed', async () => {
        await editor.publish();
        const { updatedAt } = await fetchAlerts(api);

        expect(await fetchAlerts(api, { since: updatedAt })).toEqual({ updatedAt, items: [] });
    });

    it('returns a withdrawal as a higher version', async () => {
        const alert = await editor.publish();
        const { updatedAt } = await fetchAlerts(api);

        await editor.withdraw(alert);

        expect((await fetchAlerts(api, { since: updatedAt })).items).toEqual([
            expect.objectContaining({ id: alert.id, version: 2, withdrawnAt: expect.any(String) }),
        ]);
    });

    it('returns an alert that committed while the client was syncing', async () => {
        const feedAlert = { ...createAlertDraft(), id: 'slow', issuedAt: null };
        const transaction = api.application.get(DataSource).createQueryRunner();
        await transaction.startTransaction();
        const alertSync = api.application.get(AlertSyncService);
        await alertSync.applyFeed(transaction.manager, 'travel-alerts', [feedAlert]);
        const laterPublication = editor.publish();
        await waitUntil(async () => {
            const waitingBackends = await api.query(
                "SELECT FROM pg_stat_activity WHERE wait_event = 'advisory' AND datname = current_database()",
            );
            return waitingBackends.length > 0;
        });

        const { updatedAt } = await fetchAlerts(api);
        await transaction.commitTransaction();
        await transaction.release();

        const { id } = await laterPublication;
        expect((await listIdsSince(updatedAt)).sort()).toEqual([id, 'slow'].sort());
    });

    it('returns an alert published after the server clock moved back', async () => {
        await editor.publish();
        const { updatedAt } = await fetchAlerts(api);
        api.clock.advance(-60_000);

        const { id } = await editor.publish();

        expect(await listIdsSince(updatedAt)).toEqual([id]);
    });
});

describe('history', () => {
    /** Publishing renews the cached responses at once, as the passing of real time would. */
    async function advanceDays(dayCount: number) {
        api.clock.advance(dayCount * DAY_MS);
        editor = new AlertEditor(await api.logIn('editor'));
        await editor.publish();
    }

    it.each([
        [29, true],
        [31, false],
    ])('%d days after a withdrawal lists the alert: %s', async (dayCount, isListed) => {
        const { id } = await editor.withdraw(await editor.publish());

        await advanceDays(dayCount);

        expect((await fetchAlert(api, id)) !== undefined).toBe(isListed);
    });

    it('reports a withdrawal to a client that was offline for longer than the history', async () => {
        const alert = await editor.publish();
        const { updatedAt } = await fetchAlerts(api);
        await editor.withdraw(alert);

        await advanceDays(40);

        expect(await listIdsSince(updatedAt)).toContain(alert.id);
    });
});
