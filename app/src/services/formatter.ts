import { getCompassPoint } from '@waypost/common';
import type { i18n as I18n } from 'i18next';
import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

import { convertToCalendarTime, DAY_MS, HOUR_MS, isSameDay, MINUTE_MS } from '../domain/time';

export function padTwoDigits(value: number): string {
    return String(value).padStart(2, '0');
}

/** Groups a number as it is read aloud: "2345 6789", "+852 1868", "+86 10 12308". */
export function formatPhoneNumber(phone: string): string {
    const internationalNumber = parsePhoneNumberFromString(phone);
    return internationalNumber?.formatInternational() ?? phone.replace(/^(\d{4})(\d{4})$/, '$1 $2');
}

/**
 * Formats values in the app's language. A time is shown in the phone's time zone unless
 * `utcOffsetMinutes` is given.
 */
export class Formatter {
    constructor(private readonly i18n: I18n) {}

    /** "07:05" */
    formatTime(timeMs: number, utcOffsetMinutes?: number): string {
        const { hour, minute } = convertToCalendarTime(timeMs, utcOffsetMinutes);
        return `${padTwoDigits(hour)}:${padTwoDigits(minute)}`;
    }

    /** "19 Sep", with the year when it differs from that of `nowMs`. */
    formatDate(timeMs: number, nowMs: number, utcOffsetMinutes?: number): string {
        const time = convertToCalendarTime(timeMs, utcOffsetMinutes);
        const isCurrentYear = time.year === convertToCalendarTime(nowMs, utcOffsetMinutes).year;
        const monthName = this.i18n.t('date.monthNames').split(',')[time.month - 1];
        return this.i18n.t(isCurrentYear ? 'date.short' : 'date.long', { ...time, monthName });
    }

    /** "Sat" */
    formatWeekday(timeMs: number, utcOffsetMinutes?: number): string {
        const { weekday } = convertToCalendarTime(timeMs, utcOffsetMinutes);
        return this.i18n.t('date.weekdayNames').split(',')[weekday] ?? '';
    }

    /** "07:05" on the day of `nowMs`, otherwise "19 Sep 07:05". */
    formatDateTime(timeMs: number, nowMs: number, utcOffsetMinutes?: number): string {
        const time = this.formatTime(timeMs, utcOffsetMinutes);
        const isToday = isSameDay(
            convertToCalendarTime(timeMs, utcOffsetMinutes),
            convertToCalendarTime(nowMs, utcOffsetMinutes),
        );
        return isToday ? time : `${this.formatDate(timeMs, nowMs, utcOffsetMinutes)} ${time}`;
    }

    /** "just now", "2 min ago", "3 h 5 min ago" or "4 days ago". */
    formatAge(ageMs: number): string {
        const totalMinutes = Math.floor(ageMs / MINUTE_MS);
        if (ageMs < MINUTE_MS) {
            return this.i18n.t('age.now');
        }
        if (ageMs < HOUR_MS) {
            return this.i18n.t('age.minutes', { value: totalMinutes });
        }
        if (ageMs < 2 * DAY_MS) {
            const hours = Math.floor(totalMinutes / 60);
            const minutes = totalMinutes % 60;
            return this.i18n.t(minutes === 0 ? 'age.hours' : 'age.hoursMinutes', {
                hours,
                minutes,
            });
        }
        return this.i18n.t('age.days', { value: Math.floor(ageMs / DAY_MS) });
    }

    /** "45 min", "3 h" or "2 h 45". */
    formatMinutes(totalMinutes: number): string {
        const hours = Math.floor(totalMinutes / 60);
        const minutes = totalMinutes % 60;
        if (hours === 0) {
            return this.i18n.t('duration.minutes', { minutes });
        }
        return this.i18n.t(minutes === 0 ? 'duration.hours' : 'duration.hoursMinutes', {
            hours,
            minutes: padTwoDigits(minutes),
        });
    }

    /** "45 m", "8.5 km" or "120 km". */
    formatDistance(distanceM: number): string {
        if (Math.round(distanceM) < 1000) {
            return `${Math.round(distanceM)} ${this.i18n.t('unit.m')}`;
        }
        const distanceKm = distanceM / 1000;
        const value =
            distanceKm < 100 ? Number(distanceKm.toFixed(1)) : this.formatInteger(distanceKm);
        return `${value} ${this.i18n.t('unit.km')}`;
    }

    /** "8,214" */
    formatInteger(value: number): string {
        return String(Math.round(value)).replace(/\B(?=(\d{3})+$)/g, ',');
    }

    /** "north-west" */
    formatDirection(bearingDegrees: number): string {
        return this.i18n.t(`compass.${getCompassPoint(bearingDegrees)}`);
    }
}
