import { isAlertActive, weatherSchema } from '@waypost/common';

import { fetchAlerts } from '../../../test/fixtures/alertDrafts';
import {
    createForecast,
    createObservation,
    createWarningInfo,
    createWarningSummary,
} from '../../../test/fixtures/feeds';
import { setUpFeedServer } from '../../../test/support/testFeedServer';

const CALM_WEATHER = {
    rhrread: createObservation({ 'Hong Kong Observatory': 21, 'Sha Tin': 19 }),
    fnd: createForecast('Sunny periods.'),
    'fnd.tc': createForecast('部分時間有陽光。'),
    warnsum: '{}',
    warningInfo: '{}',
};
const AMBER_RAINSTORM = {
    warnsum: createWarningSummary(),
    warningInfo: createWarningInfo(['Heavy rain has fallen.', 'Stay away from watercourses.']),
};

const feeds = setUpFeedServer();
const { api } = feeds;

beforeEach(() => api.clock.setTime('2027-01-11T10:05:00+08:00'));

async function fetchWeather(query: Record<string, string> = {}) {
    return weatherSchema.parse((await api.request().get('/weather').query(query).expect(200)).body);
}

async function listActiveAlerts() {
    const { items } = await fetchAlerts(api);
    return items.filter((alert) => isAlertActive(alert, api.clock.getNow().getTime()));
}

it('reports unknown values before the first poll', async () => {
    expect(await fetchWeather()).toMatchObject({ tempC: null, warningsCheckedAt: null });
});

describe('GET /weather', () => {
    beforeEach(() => feeds.poll('weather', CALM_WEATHER));

    it.each(['sha-tin', 'Sha Tin'])('serves the station of district "%s"', async (district) => {
        expect(await fetchWeather({ district })).toMatchObject({
            district: 'sha-tin',
            stationName: 'Sha Tin',
            tempC: 19,
            humidity: 74,
        });
    });

    it('names the Observatory when the station of the district is absent', async () => {
        expect(await fetchWeather({ district: 'islands' })).toMatchObject({
            stationName: 'Hong Kong Observatory',
            tempC: 21,
        });
    });

    it('rejects an unknown district', async () => {
        await api.request().get('/weather?district=Macau').expect(400);
    });

    it('derives the Simplified Chinese forecast', async () => {
        expect((await fetchWeather({ lang: 'zh-Hans' })).forecast[0]?.summary).toBe(
            '部分时间有阳光。',
        );
    });

    it('omits forecast days that have passed in Hong Kong', async () => {
        api.clock.setTime('2027-01-13T00:01:00+08:00');

        expect((await fetchWeather()).forecast).toEqual([]);
    });
});

describe('warnings', () => {
    beforeEach(() => feeds.poll('weather', CALM_WEATHER));

    it('turns a warning into an alert', async () => {
        await feeds.poll('weather', AMBER_RAINSTORM);

        expect(await listActiveAlerts()).toEqual([
            expect.objectContaining({
                type: 'weather',
                level: 'amber',
                title: 'Amber Rainstorm Warning',
                body: 'Heavy rain has fallen.\nStay away from watercourses.',
            }),
        ]);
    });

    it('notifies of each signal once, starting with the first after calm weather', async () => {
        for (const code of ['TC9', 'TC9', 'TC10']) {
            await feeds.poll('weather', { warnsum: createWarningSummary({ code }) });
        }

        expect(await api.query('SELECT alert_id FROM push_fan_out ORDER BY 1 DESC')).toEqual([
            { alert_id: 'weather-TC9' },
            { alert_id: 'weather-TC10' },
        ]);
    });

    it('ends the alert when the warning is cancelled', async () => {
        await feeds.poll('weather', AMBER_RAINSTORM);

        await feeds.poll('weather', { warnsum: createWarningSummary({ actionCode: 'CANCEL' }) });

        expect([await listActiveAlerts(), (await fetchWeather()).warnings]).toEqual([[], []]);
    });

    it('ends a warning at its expiry without a further poll', async () => {
        const expireTime = '2027-01-11T10:30:00+08:00';
        await feeds.poll('weather', { warnsum: createWarningSummary({ code: 'WTS', expireTime }) });

        api.clock.setTime(expireTime);

        expect([await listActiveAlerts(), (await fetchWeather()).warnings]).toEqual([[], []]);
    });

    it('includes the Pre-No. 8 announcement, which only warningInfo lists', async () => {
        await feeds.poll('weather', { warningInfo: createWarningInfo(['Soon.'], 'WTCPRE8') });

        expect((await fetchWeather()).warnings).toEqual(['Pre-No. 8 Special Announcement']);
    });

    it("uses the Observatory's name for an unknown code", async () => {
        const warnsum = createWarningSummary({ code: 'WNEW', name: 'New Warning' });

        await feeds.poll('weather', { warnsum });

        expect((await fetchWeather()).warnings).toEqual(['New Warning']);
    });
});

describe('a partly failed poll', () => {
    beforeEach(() => feeds.poll('weather', { ...CALM_WEATHER, ...AMBER_RAINSTORM }));

    it('keeps the warnings and their check time when warnsum is empty', async () => {
        api.clock.advance(60_000);

        await feeds.poll('weather', { warnsum: '' });

        expect(await fetchWeather()).toMatchObject({
            warnings: ['Amber Rainstorm Warning'],
            warningsCheckedAt: '2027-01-11T02:05:00.000Z',
        });
    });

    it('publishes a new warning although the other parts fail', async () => {
        const warnsum = createWarningSummary({ code: 'WRAINB' });

        await feeds.poll('weather', { warnsum, warningInfo: '', fnd: '', rhrread: '' });

        expect(await fetchWeather()).toMatchObject({
            warnings: ['Black Rainstorm Warning'],
            tempC: 21,
        });
    });

    it('keeps the statement when warningInfo fails, and names the failed request', async () => {
        const health = await feeds.poll('weather', { warningInfo: '' });

        expect((await fetchWeather()).warningDetails[0]?.details).toHaveLength(2);
        expect(health.lastError).toContain('dataType=warningInfo');
    });
});
