import {
    DEFAULT_DISTRICT_ID,
    districtIdSchema,
    languageSchema,
    weatherSchema,
} from '@waypost/common';
import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';

/** A district's id is its English name in lower case with hyphens, so either is accepted. */
const districtSchema = z
    .string()
    .transform((name) => name.trim().toLowerCase().replace(/\s+/g, '-') || DEFAULT_DISTRICT_ID)
    .pipe(districtIdSchema);

const weatherQuerySchema = z.object({
    district: districtSchema.default(DEFAULT_DISTRICT_ID),
    lang: languageSchema.default('en'),
});

export class WeatherQueryDto extends createZodDto(weatherQuerySchema) {}
export class WeatherDto extends createZodDto(weatherSchema) {}
