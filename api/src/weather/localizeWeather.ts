import {
    DEFAULT_DISTRICT_ID,
    isAlertActive,
    localizeText,
    type DistrictId,
    type Language,
    type Weather,
} from '@waypost/common';

import type { WeatherReport } from './interfaces/weatherReport.interface';
import { STATION_NAMES } from './stations';

/** The en-CA locale formats a date as YYYY-MM-DD. */
const hongKongDateFormat = new Intl.DateTimeFormat('en-CA', { timeZone: 'Asia/Hong_Kong' });

/** Omits expired warnings and past days, which remain in the report while the feed is failing. */
export function localizeWeather(
    { observation, forecast = [], warnings = [], warningsCheckedAt, isSample }: WeatherReport,
    district: DistrictId,
    language: Language,
    now: Date,
): Omit<Weather, 'updatedAt'> {
    const temperaturesC = observation?.temperaturesC ?? {};
    const stationId = [district, DEFAULT_DISTRICT_ID].find((id) => id in temperaturesC);
    const warningDetails = warnings
        .filter(({ expiresAt }) => isAlertActive({ expiresAt, withdrawnAt: null }, now.getTime()))
        .map(({ code, name, issuedAt, paragraphs }) => ({
            code,
            name: localizeText(name, language),
            issuedAt,
            details: paragraphs[language],
        }));
    const today = hongKongDateFormat.format(now);
    return {
        district,
        observedAt: observation?.observedAt ?? null,
        stationName: stationId ? STATION_NAMES[stationId][language] : null,
        tempC: (stationId && temperaturesC[stationId]) ?? null,
        humidity: observation?.humidity ?? null,
        iconCode: observation?.iconCode ?? null,
        warnings: warningDetails.map(({ name }) => name),
        warningDetails,
        warningsCheckedAt: warningsCheckedAt ?? null,
        forecast: forecast
            .filter(({ date }) => date >= today)
            .map((day) => ({ ...day, summary: localizeText(day.summary, language) })),
        ...(isSample && { isSample }),
    };
}
