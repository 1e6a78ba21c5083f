import type { FeedAlert } from '../alert/interfaces/feedAlert.interface';
import { convertToSimplified } from '../content/simplifiedChinese';
import type { StoredWarning } from '../weather/interfaces/weatherReport.interface';
import { PRE_8_ANNOUNCEMENT_CODE, WARNING_TYPES } from '../weather/warningTypes';
import { collectTranslations } from './parsers/feedText';
import type { WarningStatement, WarningSummary } from './parsers/weather.parser';

export interface WarningStatements {
    english: WarningStatement[];
    chinese: WarningStatement[];
}

const CODES_BY_SEVERITY = Object.keys(WARNING_TYPES);

function createWarning(summary: WarningSummary, statements: WarningStatements): StoredWarning {
    const { code } = summary;
    const type = WARNING_TYPES[code];
    const english = statements.english.find((statement) => statement.code === code);
    const chinese = statements.chinese.find((statement) => statement.code === code);
    return {
        ...summary,
        name: type
            ? {
                  en: type.englishName,
                  'zh-Hant': type.chineseName,
                  'zh-Hans': convertToSimplified(type.chineseName),
              }
            : { en: summary.name },
        paragraphs: {
            en: english?.paragraphs ?? [],
            'zh-Hant': chinese?.paragraphs ?? [],
            'zh-Hans': chinese?.paragraphs.map((text) => convertToSimplified(text)) ?? [],
        },
    };
}

/** Joins the warnings in force with their statements, the most severe first. */
export function createWarnings(
    summaries: WarningSummary[],
    statements: WarningStatements,
): StoredWarning[] {
    const announcements = statements.english
        .filter(({ code }) => code === PRE_8_ANNOUNCEMENT_CODE)
        .map(({ code, updatedAt }) => ({ code, name: code, issuedAt: updatedAt, expiresAt: null }));
    const summariesByCode = new Map(
        [...announcements, ...summaries].map((summary) => [summary.code, summary]),
    );
    return [...summariesByCode.values()]
        .map((summary) => createWarning(summary, statements))
        .sort(
            (first, second) =>
                CODES_BY_SEVERITY.indexOf(first.code) - CODES_BY_SEVERITY.indexOf(second.code),
        );
}

/** Recovers the statements of stored warnings, for a poll that could not fetch new ones. */
export function extractStatements(warnings: StoredWarning[]): WarningStatements {
    const extractStatements = (language: 'en' | 'zh-Hant'): WarningStatement[] =>
        warnings.map(({ code, issuedAt, paragraphs }) => ({
            code,
            updatedAt: issuedAt,
            paragraphs: paragraphs[language],
        }));
    return { english: extractStatements('en'), chinese: extractStatements('zh-Hant') };
}

/** Each signal has its own id, so every step from No. 1 to No. 10 is a new alert and notifies. */
export function convertWarningToAlert(warning: StoredWarning): FeedAlert {
    const { code, name, paragraphs } = warning;
    return {
        id: `weather-${code}`,
        type: 'weather',
        level: WARNING_TYPES[code]?.level ?? 'none',
        destination: null,
        countryCode: null,
        scope: null,
        title: name,
        body:
            collectTranslations((language) => paragraphs[language].join('\n') || name[language]) ??
            name,
        issuedAt: warning.issuedAt,
        expiresAt: warning.expiresAt,
    };
}
