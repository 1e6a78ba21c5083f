import { createPositionReport } from '../../app/src/domain/sos/positionReport';
import { MINUTE_MS } from '../../app/src/domain/time';
import { ExpoHttpGateway } from '../../app/src/gateways/expo/http.expo';
import { createSafetyMessage } from '../../app/src/services/sos/safetyMessage';
import { waitUntil } from '../../dev/api/waitUntil';
import { createFix } from '../../dev/gateways/location.fake';
import { TRAILHEAD } from '../fixtures/tracking';
import { ApiHiker } from '../support/apiHiker';
import { setUpTestApi } from '../support/testApi';

const CONTACT_NUMBER = '68273954';
/** The first digits of the coordinates, so that a rounded one is found too. */
const COORDINATE_PREFIXES = ['22.2', '114.2'];

const api = setUpTestApi({ environment: { LOG_LEVEL: 'debug' } });
let hiker: ApiHiker;
let safetyMessage: string;

/** The database refuses the second upload with an error that quotes the point. */
async function hikeWithFailedUpload() {
    await hiker.start();
    await hiker.reportFixes(5 * MINUTE_MS);
    await api.query(`
        CREATE FUNCTION refuse_point() RETURNS trigger LANGUAGE plpgsql AS $$
            BEGIN RAISE cannot_connect_now USING MESSAGE = NEW::text; END $$;
        CREATE TRIGGER refuse_point BEFORE INSERT ON tracking_point
            FOR EACH ROW EXECUTE FUNCTION refuse_point()`);
    await hiker.reportFixes(5 * MINUTE_MS);
    await api.query('DROP TRIGGER refuse_point ON tracking_point');
    await hiker.reportFixes(5 * MINUTE_MS);
    await hiker.findSessions();
}

/** The messages app opens for the first check, and not for the second. */
async function sendSafetyChecks() {
    const { services, gateways } = hiker.phone;
    const fix = createFix({ ...TRAILHEAD, t: gateways.clock.getTimeMs() });
    safetyMessage = createSafetyMessage(
        'help',
        createPositionReport(fix, [], fix.t),
        services.i18n,
    );
    await services.sos.saveContact('new', { name: 'Mum', phone: CONTACT_NUMBER });
    await services.sos.openComposer(safetyMessage);
    gateways.linking.canOpenUrls = false;
    await services.sos.openComposer(safetyMessage);
}

async function reportCounts() {
    const { environment, gateways, services } = hiker.phone;
    environment.servers.push({
        async handleRequest(request) {
            if (!request.url.includes('/analytics/')) {
                return null;
            }
            return new ExpoHttpGateway().sendRequest(request);
        },
    });
    gateways.lifecycle.setForeground(true);
    await waitUntil(async () => services.analytics.state.get().reportedAtMs !== null);
}

function listAnalyticsRequests() {
    return hiker.phone.gateways.http.requests.filter(({ url }) => url.includes('/analytics/'));
}

function findPrivateValues(text: string) {
    return [hiker.number, CONTACT_NUMBER, ...COORDINATE_PREFIXES].filter((value) =>
        text.includes(value),
    );
}

beforeAll(async () => {
    hiker = new ApiHiker(api);
    await hikeWithFailedUpload();
    await sendSafetyChecks();
    await hiker.stop();
    await reportCounts();
});

it('stores the counts of the hike, the safety checks and both failures', async () => {
    expect(
        await api.query('SELECT name, sum(count)::int AS count FROM event_count GROUP BY name'),
    ).toEqual(
        expect.arrayContaining([
            { name: 'tracking.start', count: 1 },
            { name: 'error.trackingUpload', count: 1 },
            { name: 'sos.safetyCheck', count: 2 },
            { name: 'error.safetyCheck', count: 1 },
        ]),
    );
});

it('would find the values, which the uploads and the safety message do contain', () => {
    const sentText = JSON.stringify(hiker.phone.gateways.http.requests);

    expect(findPrivateValues(sentText)).toEqual([hiker.number, ...COORDINATE_PREFIXES]);
    expect(findPrivateValues(safetyMessage)).toEqual(COORDINATE_PREFIXES);
});

it('has no phone number or coordinate in an analytics request', () => {
    const requests = listAnalyticsRequests();

    expect(requests).not.toEqual([]);
    expect(findPrivateValues(JSON.stringify(requests))).toEqual([]);
});

it('has no phone number or coordinate in a log line', () => {
    // A timestamp's digits can contain a phone number by chance.
    const logText = api.logLines.join('').replace(/"time":\d+/g, '');

    expect(logText).toContain('SQLSTATE 57P03');
    expect(findPrivateValues(logText)).toEqual([]);
});
