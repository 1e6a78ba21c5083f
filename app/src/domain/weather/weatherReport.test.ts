import { createWarning, createWeather } from '../../../../test/fixtures/weather';
import { HOUR_MS, MINUTE_MS } from '../time';
import { createWarningReport, listUpcomingDays } from './weatherReport';

const CHECKED_AT_MS = Date.parse('2027-01-11T09:00:00+08:00');

describe('createWarningReport', () => {
    it.each([
        [30 * MINUTE_MS, true],
        [31 * MINUTE_MS, false],
        [-3 * HOUR_MS, false],
    ])('%d ms after the check, isCurrent is %s', (ageMs, expectedIsCurrent) => {
        expect(createWarningReport(createWeather(), CHECKED_AT_MS + ageMs).isCurrent).toBe(
            expectedIsCurrent,
        );
    });

    it('is not current when the warnings were never checked', () => {
        expect(
            createWarningReport(createWeather({ warningsCheckedAt: null }), CHECKED_AT_MS)
                .isCurrent,
        ).toBe(false);
    });

    it('orders warnings from black to amber and keeps an unknown code', () => {
        const warningDetails = ['WNEW', 'TC8NE', 'WRAINB'].map((code) => createWarning(code, code));

        const { warnings } = createWarningReport(createWeather({ warningDetails }), CHECKED_AT_MS);

        expect(warnings.map((warning) => warning.code)).toEqual(['WRAINB', 'TC8NE', 'WNEW']);
    });
});

describe('listUpcomingDays', () => {
    it.each([
        ['2027-01-11T23:59:00+08:00', ['2027-01-11', '2027-01-12']],
        ['2027-01-12T00:00:00+08:00', ['2027-01-12']],
    ])('at %s lists %j', (now, expectedDates) => {
        const days = listUpcomingDays(createWeather().forecast, Date.parse(now));

        expect(days.map((day) => day.date)).toEqual(expectedDates);
    });
});
