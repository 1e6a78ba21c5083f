import { createTravelEntry, createTravelIndex } from '../../../../test/fixtures/feeds';
import { parseTravelAlerts } from './travelAlerts.parser';

function parseEntries(...overrides: Record<string, unknown>[]) {
    return parseTravelAlerts(createTravelIndex(overrides.map((entry) => createTravelEntry(entry))));
}

describe('parseTravelAlerts', () => {
    it('converts the escaped advice list to one line per item', () => {
        expect(parseEntries({})[0]?.body.en).toBe('Monitor situation\nExercise caution');
    });

    it('reads updateDate as Hong Kong time', () => {
        const [alert] = parseEntries({ updateDate: '20261011000000' });

        expect(alert?.issuedAt).toBe('2026-10-10T16:00:00.000Z');
    });

    it('moves a regional suffix to scope, with either kind of parentheses', () => {
        const [alert] = parseEntries({
            titleEn: 'Japan (Hokkaido)',
            titleTc: '日本（北海道）',
            titleSc: '日本(北海道)',
        });

        expect(alert).toMatchObject({
            destination: { en: 'Japan', 'zh-Hant': '日本', 'zh-Hans': '日本' },
            scope: { en: 'Hokkaido', 'zh-Hant': '北海道', 'zh-Hans': '北海道' },
        });
    });

    it('skips a withdrawn entry, even one with blank fields', () => {
        const alerts = parseEntries({}, { dataCaptureId: '', updateDate: '', showInIndex: 0 });

        expect(alerts).toHaveLength(1);
    });

    it('keeps two alerts of one country apart', () => {
        const alerts = parseEntries({}, { dataCaptureId: 'nepal-west', level: 'red' });

        expect(alerts.map((alert) => alert.id)).toEqual(['travel-nepal', 'travel-nepal-west']);
    });

    it('gives an entry that is listed twice the more severe level', () => {
        const alerts = parseEntries({ level: 'black' }, { level: 'amber' });

        expect(alerts.map((alert) => alert.level)).toEqual(['black']);
    });

    it('names the path and the value of an invalid field', () => {
        expect(() => parseEntries({}, { dataCaptureId: 'peru', updateDate: 'soon' })).toThrow(
            'otas[1].countries[0].updateDate: must be YYYYMMDDHHmmss; the value is "soon"',
        );
    });

    it.each([
        ['an empty body', ''],
        ['a truncated index', createTravelIndex().slice(0, -20)],
        ['an error page', '<html>Service unavailable</html>'],
        ['an index with no alert in force', createTravelIndex([])],
    ])('rejects %s', (_description, text) => {
        expect(() => parseTravelAlerts(text)).toThrow(/not JSON|no entry/);
    });
});
