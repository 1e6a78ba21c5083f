import {
    changeClassification,
    createDraft,
    EMPTY_ALERT_FORM,
    validateAlertForm,
} from './alertForm';

const NOW_MS = Date.parse('2027-01-11T12:00:00+08:00');
const TRAFFIC_FORM = {
    ...EMPTY_ALERT_FORM,
    type: 'traffic' as const,
    title: { en: 'Road closed' },
    body: { en: 'Use another route.' },
};

describe('changeClassification', () => {
    it('replaces the standard advice when the travel level changes', () => {
        const amberValues = changeClassification(EMPTY_ALERT_FORM, { level: 'amber' });

        const blackValues = changeClassification(amberValues, { level: 'black' });

        expect(blackValues.body.en).toBe('Avoid all travel');
    });

    it('keeps text that the editor wrote', () => {
        const values = { ...EMPTY_ALERT_FORM, body: { en: 'Avoid the airport' } };

        expect(changeClassification(values, { level: 'red' }).body).toEqual(values.body);
    });
});

describe('createDraft', () => {
    it('omits the destination of an alert that is not a travel alert', () => {
        const draft = createDraft({ ...TRAFFIC_FORM, countryCode: 'JP', destination: { en: 'J' } });

        expect(draft).toMatchObject({ countryCode: null, destination: null });
    });
});

describe('validateAlertForm', () => {
    it('reports every missing field of a travel alert at once', () => {
        const errors = validateAlertForm(EMPTY_ALERT_FORM, NOW_MS);

        expect(Object.keys(errors).sort()).toEqual(['body', 'destination', 'level', 'title']);
    });

    it('treats a blank translation as absent', () => {
        const values = { ...TRAFFIC_FORM, title: { en: 'Road closed', 'zh-Hant': ' ' } };

        expect(validateAlertForm(values, NOW_MS)).toEqual({});
    });

    it('rejects an end time in the past, in Hong Kong time', () => {
        const values = { ...TRAFFIC_FORM, expiresAt: '2027-01-11T11:59' };

        expect(validateAlertForm(values, NOW_MS)).toEqual({
            expiresAt: 'Choose a time in the future',
        });
    });
});
