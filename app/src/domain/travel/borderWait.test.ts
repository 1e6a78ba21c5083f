import { localizeItem } from '@waypost/common';

import { createControlPoint } from '../../../../test/fixtures/travel';
import { isWaitStale, resolveWait } from './borderWait';

it.each([
    ['2027-01-11T09:30:00+08:00', false],
    ['2027-01-11T09:30:01+08:00', true],
])('at %s, a 09:00 report is stale: %s', (now, expected) => {
    expect(isWaitStale(localizeItem(createControlPoint(), 'en'), Date.parse(now))).toBe(expected);
});

it('gives no minutes for a closed control point', () => {
    expect(resolveWait(0, 'closed')).toEqual({ band: 'closed', minutes: null });
});

it('prefers an editor’s minutes to the feed’s band', () => {
    expect(resolveWait(40, 'under15')).toEqual({ band: 'over30', minutes: 40 });
});

it('keeps an unreported wait unknown', () => {
    expect(resolveWait(null, null)).toEqual({ band: 'unknown', minutes: null });
});
