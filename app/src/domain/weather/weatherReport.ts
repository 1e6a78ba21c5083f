import type { ForecastDay, Weather, WeatherWarning } from '@waypost/common';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';
import { classifyWarning, WARNING_LEVELS } from './warningKind';

/** The Observatory reports hourly, so a newer observation exists after this time. */
const MAX_OBSERVATION_AGE_MS = 1.5 * HOUR_MS;
/** A rainstorm warning can be issued within minutes, so an older check proves nothing. */
const MAX_WARNING_CHECK_AGE_MS = 30 * MINUTE_MS;

export interface WarningReport {
    /** The most severe first. */
    warnings: WeatherWarning[];
    /** Null when the warnings were never checked. */
    checkAgeMs: number | null;
    /** When false, an empty `warnings` does not mean that none is in force. */
    isCurrent: boolean;
}

function getSeverity(warning: WeatherWarning): number {
    return WARNING_LEVELS.indexOf(classifyWarning(warning.code).level);
}

export function createWarningReport(weather: Weather | null, nowMs: number): WarningReport {
    const checkAgeMs = weather?.warningsCheckedAt
        ? nowMs - Date.parse(weather.warningsCheckedAt)
        : null;
    return {
        warnings: [...(weather?.warningDetails ?? [])].sort(
            (first, second) => getSeverity(second) - getSeverity(first),
        ),
        checkAgeMs,
        // A check far in the future means that the phone's clock is wrong and the age is unknown.
        isCurrent: checkAgeMs !== null && Math.abs(checkAgeMs) <= MAX_WARNING_CHECK_AGE_MS,
    };
}

export function isObservationOld(observedAtMs: number, nowMs: number): boolean {
    return nowMs - observedAtMs > MAX_OBSERVATION_AGE_MS;
}

/** Returns the start of the forecast day in Hong Kong. */
export function getForecastStartMs(day: ForecastDay): number {
    return Date.parse(`${day.date}T00:00:00+08:00`);
}

/** Drops the days of a cached forecast that have ended. */
export function listUpcomingDays(forecast: readonly ForecastDay[], nowMs: number): ForecastDay[] {
    return forecast.filter((day) => getForecastStartMs(day) + DAY_MS > nowMs);
}
