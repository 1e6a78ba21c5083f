import { DAY_MS, HOUR_MS, MINUTE_MS } from '../domain/time';
import { createI18n } from '../i18n/createI18n';
import { formatPhoneNumber, Formatter } from './formatter';

const formatter = new Formatter(createI18n('en'));
const NOW_MS = Date.parse('2027-01-11T09:00:00+08:00');

it.each([
    ['2027-01-11T07:05:00+08:00', '07:05'],
    ['2027-01-10T23:59:00+08:00', '10 Jan 23:59'],
    ['2026-09-19T07:05:00+08:00', '19 Sep 2026 07:05'],
])('formats %s as "%s"', (time, expected) => {
    expect(formatter.formatDateTime(Date.parse(time), NOW_MS)).toBe(expected);
});

it('formats a date in Chinese', () => {
    expect(new Formatter(createI18n('zh-Hant')).formatDate(NOW_MS, NOW_MS)).toBe('1月11日');
});

it('formats a time in a given time zone', () => {
    expect(formatter.formatTime(NOW_MS, 9 * 60)).toBe('10:00');
});

it.each([
    [-5000, 'just now'],
    [2 * MINUTE_MS, '2 min ago'],
    [3 * HOUR_MS + 5 * MINUTE_MS, '3 h 5 min ago'],
    [3 * HOUR_MS, '3 h ago'],
    [4 * DAY_MS, '4 days ago'],
])('formats an age of %d ms as "%s"', (ageMs, expected) => {
    expect(formatter.formatAge(ageMs)).toBe(expected);
});

it.each([
    [45.4, '45 m'],
    [999.6, '1 km'],
    [8540, '8.5 km'],
    [2_890_000, '2,890 km'],
])('formats %d m as "%s"', (distanceM, expected) => {
    expect(formatter.formatDistance(distanceM)).toBe(expected);
});

it.each([
    ['999', '999'],
    ['23456789', '2345 6789'],
    ['+8521868', '+852 1868'],
    ['+861012308', '+86 10 12308'],
    ['+442072994049', '+44 20 7299 4049'],
    ['+85223456789', '+852 2345 6789'],
])('groups %s as "%s"', (phone, expected) => {
    expect(formatPhoneNumber(phone)).toBe(expected);
});
