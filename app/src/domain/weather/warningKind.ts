/** From the least to the most severe. */
export const WARNING_LEVELS = ['amber', 'red', 'black'] as const;
export type WarningLevel = (typeof WARNING_LEVELS)[number];

/** Warnings of one kind call for the same precautions. */
export type WarningKind =
    | 'typhoonStandby'
    | 'strongWind'
    | 'galeExpected'
    | 'gale'
    | 'hurricane'
    | 'amberRain'
    | 'redRain'
    | 'blackRain'
    | 'thunderstorm'
    | 'landslip'
    | 'flooding'
    | 'hot'
    | 'cold'
    | 'frost'
    | 'fire'
    | 'monsoon'
    | 'tsunami'
    | 'other';

export interface WarningClass {
    kind: WarningKind;
    level: WarningLevel;
}

const GALE: WarningClass = { kind: 'gale', level: 'red' };
const HURRICANE: WarningClass = { kind: 'hurricane', level: 'black' };

const CLASSES_BY_CODE: Record<string, WarningClass> = {
    TC1: { kind: 'typhoonStandby', level: 'amber' },
    TC3: { kind: 'strongWind', level: 'amber' },
    WTCPRE8: { kind: 'galeExpected', level: 'red' },
    TC8NE: GALE,
    TC8SE: GALE,
    TC8NW: GALE,
    TC8SW: GALE,
    TC9: HURRICANE,
    TC10: HURRICANE,
    WRAINA: { kind: 'amberRain', level: 'amber' },
    WRAINR: { kind: 'redRain', level: 'red' },
    WRAINB: { kind: 'blackRain', level: 'black' },
    WTS: { kind: 'thunderstorm', level: 'amber' },
    WL: { kind: 'landslip', level: 'red' },
    WFNTSA: { kind: 'flooding', level: 'amber' },
    WHOT: { kind: 'hot', level: 'amber' },
    WCOLD: { kind: 'cold', level: 'amber' },
    WFROST: { kind: 'frost', level: 'amber' },
    WFIREY: { kind: 'fire', level: 'amber' },
    WFIRER: { kind: 'fire', level: 'red' },
    WMSGNL: { kind: 'monsoon', level: 'amber' },
    WTMW: { kind: 'tsunami', level: 'red' },
};

/** `code` is the Observatory's. A code that it adds later is still shown, with general advice. */
export function classifyWarning(code: string): WarningClass {
    return CLASSES_BY_CODE[code] ?? { kind: 'other', level: 'amber' };
}
