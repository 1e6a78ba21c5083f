import { countReportSchema, type CountReport } from '@waypost/common';

import { flushPromises } from '../../../../dev/gateways/clock.fake';
import { NO_CONTENT_RESPONSE } from '../../../../dev/servers/responses';
import { HikerPhone } from '../../../../test/fixtures/tracking';
import { REPORT_INTERVAL_MS } from './analytics.service';

let phone: HikerPhone;
let reports: CountReport[];

beforeEach(async () => {
    phone = new HikerPhone();
    reports = [];
    phone.environment.servers.push({
        async handleRequest({ url, body = '' }) {
            if (!url.endsWith('/analytics/counts')) {
                return null;
            }
            reports.push(countReportSchema.parse(JSON.parse(body)));
            return NO_CONTENT_RESPONSE;
        },
    });
    await phone.launch();
});

async function reopenApp() {
    phone.gateways.lifecycle.setForeground(false);
    phone.gateways.lifecycle.setForeground(true);
    await flushPromises();
}

async function setAnalyticsEnabled(isAnalyticsEnabled: boolean) {
    await phone.services.settings.updateSettings({ isAnalyticsEnabled });
    await flushPromises();
}

function sumReportedCounts(eventName: string) {
    return reports
        .flatMap(({ counts }) => counts)
        .filter(({ name }) => name === eventName)
        .reduce((sum, { count }) => sum + count, 0);
}

it('sends nothing during the first launch', () => {
    expect(reports).toEqual([]);
});

it('reports the counts of the previous launch', async () => {
    phone.services.analytics.countScreenView('Journal');
    phone.services.analytics.countScreenView('Journal');
    await flushPromises();

    await phone.restart();

    expect(reports[0].counts).toContainEqual({
        day: '2027-01-11',
        name: 'screen.Journal',
        count: 2,
    });
});

it('reports at most once an hour while it runs', async () => {
    await reopenApp();
    await reopenApp();

    expect(reports).toHaveLength(1);
});

it('reports an event once', async () => {
    await phone.startTracking();
    await reopenApp();
    await phone.gateways.clock.advance(REPORT_INTERVAL_MS);
    await reopenApp();

    expect([reports.length, sumReportedCounts('tracking.start')]).toEqual([2, 1]);
});

it('does not count a restored session as a start', async () => {
    await phone.startTracking();

    await phone.restart();
    await phone.restart();

    expect(sumReportedCounts('tracking.start')).toBe(1);
});

it('keeps the counts when a report fails', async () => {
    phone.gateways.network.setMode('captivePortal');
    await reopenApp();
    phone.gateways.network.setMode('online');

    await reopenApp();

    expect(sumReportedCounts('app.open')).toBe(2);
});

it('sends nothing while switched off', async () => {
    await setAnalyticsEnabled(false);
    await phone.startTracking();

    await phone.restart();
    await reopenApp();

    expect(reports).toEqual([]);
});

it('discards unsent counts when switched off', async () => {
    await setAnalyticsEnabled(false);
    await setAnalyticsEnabled(true);

    await reopenApp();

    expect(reports).toEqual([]);
});
