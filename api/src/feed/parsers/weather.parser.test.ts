import {
    createForecast,
    createObservation,
    createWarningSummary,
} from '../../../../test/fixtures/feeds';
import { FeedFormatError } from './parseJsonFeed';
import {
    parseForecast,
    parseObservation,
    parseWarningStatements,
    parseWarningSummary,
} from './weather.parser';

describe('parseObservation', () => {
    it('assigns stations to districts by their English or Chinese name', () => {
        const observation = parseObservation(createObservation({ 'Ta Kwu Ling': 12, 長洲: 17 }));

        expect(observation.temperaturesC).toEqual({ north: 12, islands: 17 });
    });

    it('omits a station without a numeric value', () => {
        const observation = parseObservation(createObservation({ 'Sha Tin': '', 'Tai Po': 18 }));

        expect(observation.temperaturesC).toEqual({ 'tai-po': 18 });
    });
});

describe('parseForecast', () => {
    it('converts a day', () => {
        expect(parseForecast(createForecast())).toEqual([
            { date: '2027-01-12', summary: 'Sunny periods.', minC: 16, maxC: 22, iconCode: 51 },
        ]);
    });

    it('rejects a forecast without days', () => {
        expect(() => parseForecast('{"weatherForecast":[]}')).toThrow(FeedFormatError);
    });
});

describe('parseWarningSummary', () => {
    it('reads {} as no warning', () => {
        expect(parseWarningSummary('{}')).toEqual([]);
    });

    it.each(['actionCode', 'code'])('skips a warning whose %s is CANCEL', (field) => {
        expect(parseWarningSummary(createWarningSummary({ [field]: 'CANCEL' }))).toEqual([]);
    });

    it.each(['', '[]', 'null', '{"error":"unavailable"}'])('rejects the body "%s"', (text) => {
        expect(() => parseWarningSummary(text)).toThrow(FeedFormatError);
    });
});

describe('parseWarningStatements', () => {
    it('accepts a response without details', () => {
        expect(parseWarningStatements('{}')).toEqual([]);
    });
});
