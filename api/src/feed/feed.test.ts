import type { ServerResponse } from 'node:http';

import { isAlertActive } from '@waypost/common';

import { AlertEditor, fetchAlert, fetchAlerts } from '../../../test/fixtures/alertDrafts';
import {
    createTrafficMessage,
    createTrafficNews,
    createTravelEntry,
    createTravelIndex,
} from '../../../test/fixtures/feeds';
import { setUpFeedServer } from '../../../test/support/testFeedServer';
import { MAX_FEED_BYTES } from './feedFetcher';

const NEPAL_ID = 'travel-nepal';
const PERU = { dataCaptureId: 'peru', titleEn: 'Peru', countryCode: 'PE' };

const feeds = setUpFeedServer({ FEED_TIMEOUT_MS: '2000', WEATHER_FEED_URL: undefined });
const { api } = feeds;
let editor: AlertEditor;

beforeEach(async () => {
    editor = new AlertEditor(await api.logIn('editor'));
});

function pollTravelAlerts(...entries: Record<string, unknown>[]) {
    const index = createTravelIndex(entries.map((entry) => createTravelEntry(entry)));
    return feeds.poll('travel-alerts', index);
}

async function listActiveIds() {
    const { items } = await fetchAlerts(api);
    return items.filter((alert) => isAlertActive(alert, Date.now())).map(({ id }) => id);
}

async function listNotifiedIds() {
    const rows = await api.query<{ alert_id: string }>('SELECT alert_id FROM push_fan_out');
    return rows.map((row) => row.alert_id);
}

describe('travel alerts', () => {
    it('publishes the first snapshot without a notification', async () => {
        await pollTravelAlerts({});

        expect([await listActiveIds(), await listNotifiedIds()]).toEqual([[NEPAL_ID], []]);
    });

    it('changes nothing on an unchanged poll', async () => {
        await pollTravelAlerts({});
        const expectedResponse = await fetchAlerts(api);

        await pollTravelAlerts({});

        expect(await fetchAlerts(api)).toEqual(expectedResponse);
    });

    it('notifies of a new destination', async () => {
        await pollTravelAlerts({});

        await pollTravelAlerts({}, PERU);

        expect(await listNotifiedIds()).toEqual(['travel-peru']);
    });

    it('keeps the id and notifies when the level changes', async () => {
        await pollTravelAlerts({});

        await pollTravelAlerts({ level: 'red' });

        expect(await fetchAlert(api, NEPAL_ID)).toMatchObject({ level: 'red', version: 2 });
        expect(await listNotifiedIds()).toEqual([NEPAL_ID]);
    });

    it('does not notify of a new update date', async () => {
        await pollTravelAlerts({});

        await pollTravelAlerts({ updateDate: '20261201000000' });

        expect(await fetchAlert(api, NEPAL_ID)).toMatchObject({ version: 2 });
        expect(await listNotifiedIds()).toEqual([]);
    });

    it('withdraws an alert that left the index, and no alert of an editor', async () => {
        await pollTravelAlerts({}, PERU);
        const { id } = await editor.publish();

        await pollTravelAlerts(PERU);

        expect((await listActiveIds()).sort()).toEqual([id, 'travel-peru'].sort());
    });
});

describe("an editor's change to a feed's alert", () => {
    const editedBody = { en: 'Avoid the airport' };

    beforeEach(() => pollTravelAlerts({}));

    it('stays while the feed changes other fields', async () => {
        await editor.update(await editor.getAlert(NEPAL_ID), { body: editedBody });

        await pollTravelAlerts({ titleEn: 'Nepal (west)' });

        expect(await fetchAlert(api, NEPAL_ID)).toMatchObject({
            body: editedBody.en,
            scope: 'west',
        });
    });

    it('stays withdrawn while the feed lists the same level', async () => {
        await editor.withdraw(await editor.getAlert(NEPAL_ID));

        await pollTravelAlerts({ updateDate: '20261201000000' });

        expect(await listActiveIds()).toEqual([]);
    });

    it('is replaced by a new official level, with a flag and an audit entry', async () => {
        await editor.update(await editor.getAlert(NEPAL_ID), { body: editedBody });

        await pollTravelAlerts({ level: 'black' });

        expect(await editor.getAlert(NEPAL_ID)).toMatchObject({
            level: 'black',
            editStatus: 'replaced',
        });
        expect(
            await api.query(
                "SELECT details->>'message' AS message FROM audit_entry WHERE action = 'alert.replaceEdit'",
            ),
        ).toEqual([{ message: editedBody.en }]);
    });
});

describe('traffic news', () => {
    const laterNews = createTrafficNews([createTrafficMessage({ msgID: '1002' })]);

    beforeEach(() => feeds.poll('traffic', createTrafficNews()));

    it('ends a message that is no longer listed', async () => {
        await feeds.poll('traffic', laterNews);

        expect(await listActiveIds()).toEqual(['traffic-1002']);
    });

    it('ends the last message when the document lists none', async () => {
        await feeds.poll('traffic', createTrafficNews([]));

        expect(await listActiveIds()).toEqual([]);
    });

    it('ignores a new ReferenceDate', async () => {
        const message = createTrafficMessage({ ReferenceDate: ' 2027/1/11 下午 01:15:11' });

        await feeds.poll('traffic', createTrafficNews([message]));

        expect(await fetchAlert(api, 'traffic-1001')).toMatchObject({ version: 1 });
    });

    it('drops an ended message from the history after a day', async () => {
        await feeds.poll('traffic', laterNews);
        api.clock.advance(25 * 60 * 60 * 1000);

        await pollTravelAlerts({});

        expect(await fetchAlert(api, 'traffic-1001')).toBeUndefined();
    });
});

describe('border waits', () => {
    it('sets the bands, with Last-Modified as their time', async () => {
        await feeds.poll('border', (response) => {
            response.setHeader('last-modified', 'Sun, 11 Oct 2026 22:21:03 GMT');
            response.end('{"LWS":{"arrQueue":0,"depQueue":2},"LMC":{"arrQueue":0,"depQueue":0}}');
        });

        const { body } = await api.request().get('/control-points').expect(200);
        expect(body.items).toContainEqual(
            expect.objectContaining({
                id: 'LWS',
                arrivalBand: 'under15',
                departureBand: 'over30',
                updatedAt: '2026-10-11T22:21:03.000Z',
            }),
        );
    });
});

describe('a failed poll', () => {
    it.each([
        ['an empty body', '', 'not JSON'],
        ['a binary body', '\0\0', 'not JSON'],
        ['an index without alerts', '{"otas":[]}', 'no entry'],
        ['status 503', (response: ServerResponse) => response.writeHead(503).end(), '503'],
        ['an oversized body', ' '.repeat(MAX_FEED_BYTES + 1), 'exceeds the limit'],
        ['a body that never ends', (response: ServerResponse) => response.write('{'), 'timeout'],
    ])('with %s keeps the alerts and reports the cause', async (_name, responder, cause) => {
        await pollTravelAlerts({});

        const health = await feeds.poll('travel-alerts', responder);

        expect(await listActiveIds()).toEqual([NEPAL_ID]);
        expect(health).toMatchObject({
            status: 'failing',
            itemCount: 1,
            lastError: expect.stringContaining(cause),
        });
    });
});

describe('feed health', () => {
    async function getStatuses() {
        const agent = await api.logIn('editor');
        const { body } = await agent.get('/staff/feeds').expect(200);
        return Object.fromEntries(
            body.items.map((feed: { name: string; status: string }) => [feed.name, feed.status]),
        );
    }

    it('is off without a URL', async () => {
        expect(await getStatuses()).toMatchObject({ weather: 'off' });
    });

    it('is waiting before the first poll', async () => {
        expect(await getStatuses()).toMatchObject({ traffic: 'waiting' });
    });

    it('recovers when an editor requests a poll that succeeds', async () => {
        await feeds.poll('traffic');
        feeds.responses.traffic = createTrafficNews();

        const { body } = await editor.agent.post('/staff/feeds/traffic/polls').expect(200);

        expect(body).toMatchObject({ status: 'healthy', consecutiveFailureCount: 0 });
    });

    it('is overdue when three 5-minute intervals pass without a poll', async () => {
        await pollTravelAlerts({});

        api.clock.advance(16 * 60_000);

        expect(await getStatuses()).toMatchObject({ 'travel-alerts': 'overdue' });
    });
});
