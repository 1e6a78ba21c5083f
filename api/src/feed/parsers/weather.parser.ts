import { dateTimeSchema } from '@waypost/common';
import { z } from 'zod';

import type { Observation } from '../../weather/interfaces/weatherReport.interface';
import { findStationId } from '../../weather/stations';
import { splitLines } from './feedText';
import { parseJsonFeed } from './parseJsonFeed';

export interface ParsedForecastDay {
    date: string;
    summary: string;
    minC: number;
    maxC: number;
    iconCode: number | null;
}

export interface WarningSummary {
    /** The most specific code, such as WRAINA. */
    code: string;
    name: string;
    issuedAt: string;
    expiresAt: string | null;
}

export interface WarningStatement {
    code: string;
    updatedAt: string;
    paragraphs: string[];
}

const timeSchema = dateTimeSchema.transform((time) => new Date(time).toISOString());

const readingsSchema = z.object({
    recordTime: timeSchema,
    // A station under maintenance can be listed without a numeric value.
    data: z.array(z.object({ place: z.string(), value: z.number().nullable().catch(null) })).min(1),
});

const observationSchema = z.object({
    temperature: readingsSchema,
    humidity: readingsSchema.nullable().catch(null),
    icon: z.array(z.int()).catch([]),
});

const forecastDaySchema = z.object({
    forecastDate: z
        .string()
        .transform((digits) => digits.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3'))
        .pipe(z.iso.date()),
    forecastWeather: z.string().trim().min(1),
    forecastMintemp: z.object({ value: z.number() }),
    forecastMaxtemp: z.object({ value: z.number() }),
    ForecastIcon: z.int().nullable().catch(null),
});
const forecastSchema = z.object({ weatherForecast: z.array(forecastDaySchema).min(1) });

const warningSummarySchema = z.record(
    z.string(),
    z.object({
        name: z.string().min(1),
        code: z.string().min(1).max(50),
        actionCode: z.string(),
        issueTime: timeSchema,
        expireTime: timeSchema.optional(),
    }),
);

const statementSchema = z.object({
    warningStatementCode: z.string(),
    subtype: z.string().optional(),
    updateTime: timeSchema,
    contents: z.array(z.string()).default([]),
});
const warningInfoSchema = z.object({ details: z.array(statementSchema).default([]) });

/** Parses the Observatory's `rhrread` response, in English or Traditional Chinese. */
export function parseObservation(text: string): Observation {
    const { temperature, humidity, icon } = parseJsonFeed(text, observationSchema);
    const temperaturesC: Observation['temperaturesC'] = {};
    for (const { place, value } of temperature.data) {
        const stationId = findStationId(place);
        if (stationId !== undefined && value !== null) {
            temperaturesC[stationId] = value;
        }
    }
    const humidityPercent = humidity?.data[0]?.value ?? null;
    return {
        observedAt: temperature.recordTime,
        temperaturesC,
        humidity: humidityPercent === null ? null : Math.round(humidityPercent),
        iconCode: icon[0] ?? null,
    };
}

/** Parses the Observatory's `fnd` response. */
export function parseForecast(text: string): ParsedForecastDay[] {
    return parseJsonFeed(text, forecastSchema).weatherForecast.map((day) => ({
        date: day.forecastDate,
        summary: day.forecastWeather,
        minC: day.forecastMintemp.value,
        maxC: day.forecastMaxtemp.value,
        iconCode: day.ForecastIcon,
    }));
}

/** Returns the warnings in force in the Observatory's `warnsum` response; `{}` means none. */
export function parseWarningSummary(text: string): WarningSummary[] {
    return Object.values(parseJsonFeed(text, warningSummarySchema))
        .filter((warning) => warning.actionCode !== 'CANCEL' && warning.code !== 'CANCEL')
        .map((warning) => ({
            code: warning.code,
            name: warning.name,
            issuedAt: warning.issueTime,
            expiresAt: warning.expireTime ?? null,
        }));
}

/** Parses the Observatory's `warningInfo` response. */
export function parseWarningStatements(text: string): WarningStatement[] {
    return parseJsonFeed(text, warningInfoSchema).details.map((statement) => ({
        code: statement.subtype ?? statement.warningStatementCode,
        updatedAt: statement.updateTime,
        paragraphs: statement.contents.flatMap(splitLines),
    }));
}
