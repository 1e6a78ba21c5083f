import { localizeItem, type StoredAlert } from '@waypost/common';

import { createStoredAlert } from '../../../test/fixtures/alerts';
import { listActiveAlerts, mergeAlerts } from './alerts';

const NOW = '2027-01-11T01:00:00.000Z';

function createAlert(overrides: Partial<StoredAlert>) {
    return localizeItem(createStoredAlert(overrides), 'en');
}

function listActiveIds(alerts: Partial<StoredAlert>[], followedCountryCodes: string[] = []) {
    return listActiveAlerts(alerts.map(createAlert), followedCountryCodes, Date.parse(NOW)).map(
        ({ id }) => id,
    );
}

it('lists emergencies and weather warnings before travel alerts', () => {
    const ids = listActiveIds([
        { id: 'travel', level: 'black' },
        { id: 'weather', type: 'weather' },
        { id: 'emergency', type: 'emergency', level: 'none' },
    ]);

    expect(ids).toEqual(['emergency', 'weather', 'travel']);
});

it('lists a followed destination before a higher level', () => {
    const ids = listActiveIds(
        [
            { id: 'black', level: 'black', countryCode: 'SY' },
            { id: 'followed', countryCode: 'JP' },
        ],
        ['JP'],
    );

    expect(ids).toEqual(['followed', 'black']);
});

it('lists the newer of two alerts of one level first', () => {
    expect(listActiveIds([{ id: 'older' }, { id: 'newer', issuedAt: NOW }])).toEqual([
        'newer',
        'older',
    ]);
});

it('forgets an alert 30 days after it was lifted', () => {
    const cached = {
        updatedAt: NOW,
        items: [createAlert({ withdrawnAt: '2026-12-11T00:00:00.000Z' })],
    };

    expect(mergeAlerts(cached, { updatedAt: NOW, items: [] }, true).items).toEqual([]);
});
