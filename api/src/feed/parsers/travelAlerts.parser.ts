import { countryCodeSchema, dateTimeSchema, type Language } from '@waypost/common';
import { decodeHTML } from 'entities';
import { z } from 'zod';

import type { FeedAlert } from '../../alert/interfaces/feedAlert.interface';
import { collectTranslations, splitLines } from './feedText';
import { FeedFormatError, parseJsonFeed, validateFeedValue } from './parseJsonFeed';

const FIELD_SUFFIXES = { en: 'En', 'zh-Hant': 'Tc', 'zh-Hans': 'Sc' } as const;
const LEVELS_BY_SEVERITY = ['amber', 'red', 'black'] as const;
const SCOPED_NAME_PATTERN = /^(.+?)\s*[(（](.+)[)）]$/;

const titleShape = {
    titleEn: z.string().trim(),
    titleTc: z.string().trim(),
    titleSc: z.string().trim(),
};

const groupSchema = z.object({
    ...titleShape,
    level: z.enum(LEVELS_BY_SEVERITY),
    adviceEn: z.string(),
    adviceTc: z.string(),
    adviceSc: z.string(),
    // Withdrawn entries stay in the index with blank fields, so only those in force are validated.
    countries: z.array(z.looseObject({ showInIndex: z.literal([0, 1]) })),
});
type Group = z.infer<typeof groupSchema>;

const hongKongTimeSchema = z
    .string()
    .regex(/^\d{14}$/, 'must be YYYYMMDDHHmmss')
    .transform((digits) => digits.replace(/(....)(..)(..)(..)(..)(..)/, '$1-$2-$3T$4:$5:$6+08:00'))
    .pipe(dateTimeSchema);

const countrySchema = z.object({
    ...titleShape,
    dataCaptureId: z.string().min(1).max(100),
    countryCode: countryCodeSchema.nullable().catch(null),
    updateDate: hongKongTimeSchema,
});
type Country = z.infer<typeof countrySchema>;

const indexSchema = z.object({ otas: z.array(groupSchema) });

function splitDestination(country: Country, language: Language): { name: string; scope?: string } {
    const title = country[`title${FIELD_SUFFIXES[language]}`];
    const [, name = title, scope] = SCOPED_NAME_PATTERN.exec(title) ?? [];
    return { name, scope };
}

/** The advice is an HTML list, escaped once more. Returns one line of plain text per item. */
function convertAdvice(escapedHtml: string): string {
    const text = decodeHTML(escapedHtml)
        .replace(/<\/?(li|p|br)\b[^>]*>/gi, '\n')
        .replace(/<[^>]*>/g, '');
    return splitLines(decodeHTML(text)).join('\n');
}

function createAlert(group: Group, country: Country): FeedAlert {
    const destination = collectTranslations((language) => splitDestination(country, language).name);
    const title = collectTranslations((language) => group[`title${FIELD_SUFFIXES[language]}`]);
    if (destination === null || title === null) {
        throw new FeedFormatError(`entry ${country.dataCaptureId} or its level has no title`);
    }
    const advice = collectTranslations((language) =>
        convertAdvice(group[`advice${FIELD_SUFFIXES[language]}`]),
    );
    return {
        id: `travel-${country.dataCaptureId}`,
        type: 'travel',
        level: group.level,
        destination,
        countryCode: country.countryCode,
        scope: collectTranslations((language) => splitDestination(country, language).scope),
        title,
        body: advice ?? title,
        issuedAt: new Date(country.updateDate).toISOString(),
        expiresAt: null,
    };
}

/** Returns the alerts in force in the Security Bureau's Outbound Travel Alert index. */
export function parseTravelAlerts(text: string): FeedAlert[] {
    const { otas } = parseJsonFeed(text, indexSchema);
    const alertsById = new Map<string, FeedAlert>();
    // An entry that is listed under two levels gets the more severe one, which is stored last.
    for (const level of LEVELS_BY_SEVERITY) {
        for (const group of otas.filter((candidate) => candidate.level === level)) {
            for (const [index, entry] of group.countries.entries()) {
                if (entry.showInIndex === 1) {
                    const path = ['otas', otas.indexOf(group), 'countries', index];
                    const alert = createAlert(group, validateFeedValue(entry, countrySchema, path));
                    alertsById.set(alert.id, alert);
                }
            }
        }
    }
    if (alertsById.size === 0) {
        throw new FeedFormatError('otas has no entry with showInIndex 1');
    }
    return [...alertsById.values()];
}
