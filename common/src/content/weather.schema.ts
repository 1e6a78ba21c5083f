import { z } from 'zod';

import { districtIdSchema } from '../districts';
import { dateTimeSchema } from '../fields';

export const weatherWarningSchema = z.object({
    /** The Observatory's most specific code, such as TC8NE, WRAINA or WHOT. */
    code: z.string(),
    name: z.string(),
    issuedAt: dateTimeSchema,
    /** The paragraphs of the Observatory's statement. */
    details: z.array(z.string()),
});
export type WeatherWarning = z.infer<typeof weatherWarningSchema>;

export const forecastDaySchema = z.object({
    date: z.iso.date(),
    summary: z.string(),
    minC: z.number(),
    maxC: z.number(),
    iconCode: z.number().int().nullable(),
});
export type ForecastDay = z.infer<typeof forecastDaySchema>;

/** The response of `GET /weather?district=`. A value that was not observed is null. */
export const weatherSchema = z.object({
    updatedAt: dateTimeSchema,
    district: districtIdSchema,
    observedAt: dateTimeSchema.nullable(),
    /** The station that measured `tempC`. */
    stationName: z.string().nullable(),
    tempC: z.number().nullable(),
    humidity: z.number().int().nullable(),
    /** The Observatory's icon number, 50 to 93. */
    iconCode: z.number().int().nullable(),
    /** The names of the warnings in force, in the order of `warningDetails`. */
    warnings: z.array(z.string()),
    warningDetails: z.array(weatherWarningSchema),
    /** When the warnings were last confirmed with the Observatory; null if they never were. */
    warningsCheckedAt: dateTimeSchema.nullable(),
    forecast: z.array(forecastDaySchema),
    /** True for development data, which the app labels on screen. */
    isSample: z.boolean().optional(),
});
export type Weather = z.infer<typeof weatherSchema>;
