import type { EventName, Usage } from '@waypost/common';

import { setUpTestApi } from '../../../test/support/testApi';
import { AnalyticsService, MAX_VERSION_COUNT } from './analytics.service';

const TODAY = '2027-01-11';
const COUNT = { day: TODAY, name: 'app.open', count: 2 };

const api = setUpTestApi();

beforeEach(async () => {
    // Still 10 January in UTC.
    api.clock.setTime(`${TODAY}T01:00:00+08:00`);
    await api.query('TRUNCATE event_count');
});

function sendReport(overrides: object = {}) {
    return api
        .request()
        .post('/analytics/counts')
        .send({ appVersion: '1.0.0', platform: 'ios', counts: [COUNT], ...overrides });
}

async function getUsage(query: object = {}): Promise<Usage> {
    const admin = await api.logIn('admin');
    const response = await admin.get('/staff/usage').query({ dayCount: 2, ...query });
    return response.body;
}

async function getCounts(eventName: EventName, query?: object) {
    return (await getUsage(query)).events.find(({ name }) => name === eventName)?.counts;
}

it('adds up concurrent reports for each Hong Kong day', async () => {
    const counts = [COUNT, { ...COUNT, day: '2027-01-10', count: 1 }];

    await Promise.all([sendReport({ counts }), sendReport({ counts: [...counts].reverse() })]);

    expect(await getCounts('app.open')).toEqual([2, 4]);
});

it('stores nothing but the day, version, platform, name and count', async () => {
    await sendReport().expect(204);

    expect(await api.query('SELECT to_json(event_count) AS row FROM event_count')).toEqual([
        { row: { ...COUNT, app_version: '1.0.0', platform: 'ios' } },
    ]);
});

it.each([{ platform: 'android' }, { appVersion: '1.1.0' }])('filters by %j', async (filter) => {
    await sendReport();
    await sendReport({ ...filter, counts: [{ ...COUNT, count: 5 }] });

    expect(await getCounts('app.open', filter)).toEqual([0, 5]);
});

it.each([
    ['a name outside the list', { counts: [{ ...COUNT, name: 'call.91234567' }] }],
    ['a property of an event', { counts: [{ ...COUNT, lat: 22.3 }] }],
    ['an identifier', { deviceId: 'abc' }],
    ['text as the version', { appVersion: '1.0.0 91234567' }],
    ['a count above 500', { counts: [{ ...COUNT, count: 501 }] }],
    ['a negative count', { counts: [{ ...COUNT, count: -1 }] }],
    ['a repeated day and name', { counts: [COUNT, COUNT] }],
])('refuses %s', async (_description, overrides) => {
    expect((await sendReport(overrides)).status).toBe(400);
});

it.each(['2027-01-04', '2027-01-12'])('ignores %s, outside the last 7 days', async (day) => {
    await sendReport({ counts: [{ ...COUNT, day }] }).expect(204);

    expect(await api.query('SELECT FROM event_count')).toEqual([]);
});

it('counts versions past the limit as "other"', async () => {
    for (let patch = 0; patch < MAX_VERSION_COUNT + 2; patch += 1) {
        await sendReport({ appVersion: `1.0.${patch}` });
    }

    expect(await getCounts('app.open', { appVersion: 'other' })).toEqual([0, 4]);
});

it.each([
    [89, 1],
    [90, 0],
])('after %d days, keeps %d rows', async (dayCount, expectedRowCount) => {
    await sendReport();
    api.clock.advance(dayCount * 24 * 3_600_000);

    await api.application.get(AnalyticsService).purgeCounts();

    expect(await api.query('SELECT FROM event_count')).toHaveLength(expectedRowCount);
});
