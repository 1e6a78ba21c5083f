import { createNotificationText, isNotifiableChange } from './notification';

const TRAVEL_ALERT = {
    type: 'travel',
    level: 'red',
    destination: { en: 'Myanmar', 'zh-Hant': '緬甸' },
    scope: { en: 'south-eastern regions', 'zh-Hant': '東南部地區' },
    title: { en: 'Significant threat' },
    body: { en: 'Adjust travel plans' },
} as const;

describe('createNotificationText', () => {
    it('titles a travel alert with its level, destination and scope', () => {
        expect(createNotificationText(TRAVEL_ALERT, 'en')).toEqual({
            title: 'Red travel alert: Myanmar (south-eastern regions)',
            body: 'Significant threat\nAdjust travel plans',
        });
    });

    it('truncates a long body between code points', () => {
        const alert = { ...TRAVEL_ALERT, type: 'weather', body: { en: '𨋢'.repeat(500) } } as const;

        expect(createNotificationText(alert, 'en').body).toBe(`${'𨋢'.repeat(399)}…`);
    });
});

describe('isNotifiableChange', () => {
    const NOW_MS = Date.parse('2027-01-11T00:00:00Z');
    const amber = { level: 'amber', expiresAt: null, withdrawnAt: null } as const;
    const red = { ...amber, level: 'red' } as const;
    const pastTime = '2027-01-10T00:00:00Z';

    it.each([
        ['a new alert', null, amber, true],
        ['a raised level', amber, red, true],
        ['a lowered level', red, amber, true],
        ['a withdrawn alert issued again', { ...amber, withdrawnAt: pastTime }, amber, true],
        ['the same level', amber, amber, false],
        ['a withdrawal', amber, { ...amber, withdrawnAt: pastTime }, false],
        ['a new alert that has already expired', null, { ...amber, expiresAt: pastTime }, false],
    ])('%s', (_description, before, after, expected) => {
        expect(isNotifiableChange(before, after, NOW_MS)).toBe(expected);
    });
});
