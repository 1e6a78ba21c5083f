import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parseBorderWaits } from '@waypost/api/feed/parsers/border.parser';
import { parseTrafficNews } from '@waypost/api/feed/parsers/traffic.parser';
import { parseTravelAlerts } from '@waypost/api/feed/parsers/travelAlerts.parser';
import {
    parseForecast,
    parseObservation,
    parseWarningStatements,
    parseWarningSummary,
} from '@waypost/api/feed/parsers/weather.parser';
import { DISTRICT_IDS, type Alert } from '@waypost/common';

import { listActiveAlerts } from '../../app/src/domain/alerts';
import { ExpoHttpGateway } from '../../app/src/gateways/expo/http.expo';
import { createTemporaryDatabase } from '../../dev/api/database';
import { startDevelopmentApi } from '../../dev/api/startDevelopmentApi';
import { FakePhone } from '../../dev/gateways/fakePhone';
import { fetchAlerts } from '../fixtures/alertDrafts';
import { setUpFeedServer } from '../support/testFeedServer';

const OPEN_DATA_DIRECTORY = process.env.OPEN_DATA_DIRECTORY ?? '';
const FEEDS_DIRECTORY = path.join(OPEN_DATA_DIRECTORY, 'feeds');

const PARSERS_BY_PREFIX: Record<string, (text: string) => unknown[]> = {
    CPQueueTimeR: parseBorderWaits,
    fnd: parseForecast,
    ota: parseTravelAlerts,
    rhrread: (text) => Object.keys(parseObservation(text).temperaturesC),
    specialtrafficnews: parseTrafficNews,
    warninginfo: parseWarningStatements,
    warnsum: parseWarningSummary,
};

const EXPECTED_ITEM_COUNTS: Record<string, number> = {
    'border/CPQueueTimeR_2026-09_with_LMC.json': 8,
    'traffic/specialtrafficnews_2026-09-19.xml': 11,
    'travel-alerts/ota_index_2026-09-26.json': 29,
    'travel-alerts/ota_index_2027-01-02.json': 30,
    'weather/fnd_en_2026-07-30.json': 9,
    'weather/fnd_tc_2026-07-30.json': 9,
    'weather/rhrread_en_2024-07-18.json': DISTRICT_IDS.length,
    'weather/rhrread_tc_2026-03-22.json': DISTRICT_IDS.length,
    'weather/rhrread_tc_2026-07-27.json': DISTRICT_IDS.length,
    'weather/rhrread_tc_2026-09-28_night.json': DISTRICT_IDS.length,
    'weather/warninginfo_en_typhoon_kompasu_2021-10-13.json': 3,
    'weather/warninginfo_tc_hot_fire_2026-09-19.json': 2,
    'weather/warnsum_empty.json': 0,
    'weather/warnsum_en_signal8_2025-09-07.json': 2,
    'weather/warnsum_tc_amber_rainstorm_2026-07-27.json': 3,
    'weather/warnsum_tc_hot_fire_2026-09-19.json': 2,
};

function readCapture(relativePath: string) {
    return readFileSync(path.join(FEEDS_DIRECTORY, relativePath), 'utf8');
}

it('parses every captured response', () => {
    const relativePaths = readdirSync(FEEDS_DIRECTORY, { recursive: true, encoding: 'utf8' });

    const itemCounts = relativePaths.filter(path.extname).map((relativePath) => {
        const [prefix = ''] = path.basename(relativePath).split('_');
        return [relativePath, PARSERS_BY_PREFIX[prefix]?.(readCapture(relativePath)).length];
    });

    expect(Object.fromEntries(itemCounts)).toEqual(EXPECTED_ITEM_COUNTS);
});

describe('the two travel alert captures in order', () => {
    const feeds = setUpFeedServer();
    let changes: Alert[];

    beforeEach(async () => {
        await feeds.poll('travel-alerts', readCapture('travel-alerts/ota_index_2026-09-26.json'));
        const { updatedAt } = await fetchAlerts(feeds.api);
        await feeds.poll('travel-alerts', readCapture('travel-alerts/ota_index_2027-01-02.json'));
        changes = (await fetchAlerts(feeds.api, { since: updatedAt })).items;
    });

    it('add France and update the seven entries with a new date', () => {
        const versions = changes.map(({ destination, version }) => `${destination} v${version}`);

        expect(versions.sort()).toEqual([
            'Egypt v2',
            'France v1',
            'Jordan v2',
            'Nepal v2',
            'Philippines v2',
            'Saudi Arabia v2',
            'Thailand v2',
            'Türkiye v2',
        ]);
    });

    it('notify of France only', async () => {
        const france = changes.find(({ countryCode }) => countryCode === 'FR');

        expect(await feeds.api.query('SELECT alert_id FROM push_fan_out')).toEqual([
            { alert_id: france?.id },
        ]);
    });
});

describe('the app, against the development API on the captures', () => {
    let alerts: Alert[];

    beforeAll(async () => {
        const database = await createTemporaryDatabase();
        const api = await startDevelopmentApi({ port: 0, databaseUrl: database.url });
        try {
            const phone = new FakePhone({ apiBaseUrl: api.url }, Date.now());
            const http = new ExpoHttpGateway();
            phone.environment.servers.push({
                handleRequest: (request) => http.sendRequest(request),
            });
            await phone.restart({ relaunchInForeground: false });
            await phone.services.alerts.refresh();
            alerts = listActiveAlerts(phone.services.alerts.state.get().data.items, [], Date.now());
        } finally {
            await api.stop();
            await database.drop();
        }
    });

    it('lists 4 black, 4 red and 22 amber travel alerts', () => {
        const levels = alerts.filter(({ type }) => type === 'travel').map(({ level }) => level);

        expect(levels.sort()).toEqual([
            ...Array(22).fill('amber'),
            ...Array(4).fill('black'),
            ...Array(4).fill('red'),
        ]);
    });

    it("limits Japan's alert to the area near Fukushima Dai-ichi", () => {
        expect(alerts.find(({ countryCode }) => countryCode === 'JP')).toMatchObject({
            destination: 'Japan',
            scope: 'areas near the Fukushima Dai-ichi nuclear power plant',
        });
    });

    it('flags the replayed weather and traffic alerts, and only those, as samples', () => {
        const sampleTypes = new Set(
            alerts.filter(({ isSample }) => isSample).map(({ type }) => type),
        );

        expect([...sampleTypes].sort()).toEqual(['traffic', 'weather']);
    });
});
