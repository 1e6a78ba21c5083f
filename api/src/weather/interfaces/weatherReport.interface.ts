import type { ForecastDay, Language, LocalizedText } from '@waypost/common';

import type { StationId } from '../stations';

export interface Observation {
    observedAt: string;
    temperaturesC: Partial<Record<StationId, number>>;
    humidity: number | null;
    iconCode: number | null;
}

export interface StoredForecastDay extends Omit<ForecastDay, 'summary'> {
    summary: LocalizedText;
}

export interface StoredWarning {
    code: string;
    name: LocalizedText;
    issuedAt: string;
    expiresAt: string | null;
    /** The paragraphs of the Observatory's statement; empty if it could not be fetched. */
    paragraphs: Record<Language, string[]>;
}

/** The parts of the weather. Each is replaced on its own, so one failed request costs one part. */
export interface WeatherReport {
    observation?: Observation;
    forecast?: StoredForecastDay[];
    warnings?: StoredWarning[];
    warningsCheckedAt?: string;
    isSample?: boolean;
}
