import type { Coordinate } from '@waypost/common';
import { getTimes } from 'suncalc';

import { DAY_MS, HONG_KONG_UTC_OFFSET_MINUTES, HOUR_MS, MINUTE_MS } from '../time';

export type DaylightStatus = 'daylight' | 'nearSunset' | 'afterSunset' | 'startsInDark';

export interface DaylightForecast {
    status: DaylightStatus;
    finishMs: number;
    /** The sunrise that begins the current day, or ends the current night. */
    sunriseMs: number;
    /** The sunset that follows `sunriseMs`. */
    sunsetMs: number;
}

/** The walking time is an estimate, so a finish this close to sunset gets a caution. */
const SUNSET_MARGIN_MS = HOUR_MS;

type SunTimes = Pick<DaylightForecast, 'sunriseMs' | 'sunsetMs'>;

/** For the Hong Kong calendar day of `timeMs`. Suncalc picks the day by the nearest solar noon. */
function calculateSunTimes(timeMs: number, { lat, lng }: Coordinate): SunTimes {
    const offsetMs = HONG_KONG_UTC_OFFSET_MINUTES * MINUTE_MS;
    const midnightMs = Math.floor((timeMs + offsetMs) / DAY_MS) * DAY_MS - offsetMs;
    const { sunrise, sunset } = getTimes(new Date(midnightMs + DAY_MS / 2), lat, lng);
    return { sunriseMs: sunrise.getTime(), sunsetMs: sunset.getTime() };
}

function getStatus(startMs: number, finishMs: number, sunTimes: SunTimes): DaylightStatus {
    if (startMs < sunTimes.sunriseMs) {
        return 'startsInDark';
    }
    if (finishMs > sunTimes.sunsetMs) {
        return 'afterSunset';
    }
    return finishMs > sunTimes.sunsetMs - SUNSET_MARGIN_MS ? 'nearSunset' : 'daylight';
}

export function forecastDaylight(
    startMs: number,
    durationMinutes: number,
    location: Coordinate,
): DaylightForecast {
    const today = calculateSunTimes(startMs, location);
    const sunTimes =
        startMs < today.sunsetMs ? today : calculateSunTimes(startMs + DAY_MS, location);
    const finishMs = startMs + durationMinutes * MINUTE_MS;
    return { status: getStatus(startMs, finishMs, sunTimes), finishMs, ...sunTimes };
}
