import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';

import { AlertSyncService } from '../alert/alertSync.service';
import { fillSimplifiedChinese } from '../content/simplifiedChinese';
import { Clock } from '../gateway/clock';
import type { WeatherReport } from '../weather/interfaces/weatherReport.interface';
import { WeatherService } from '../weather/weather.service';
import { FeedFetcher } from './feedFetcher';
import {
    parseForecast,
    parseObservation,
    parseWarningStatements,
    parseWarningSummary,
} from './parsers/weather.parser';
import {
    convertWarningToAlert,
    createWarnings,
    extractStatements,
    type WarningStatements,
} from './weatherWarnings';

@Injectable()
export class WeatherFeedService {
    constructor(
        private readonly dataSource: DataSource,
        private readonly fetcher: FeedFetcher,
        private readonly weatherService: WeatherService,
        private readonly alertSync: AlertSyncService,
        private readonly clock: Clock,
    ) {}

    /**
     * Stores every part that can be fetched, then throws the error of the first part that cannot.
     * Returns the number of warnings in force.
     */
    async updateWeather(): Promise<number> {
        const warningUpdate = this.updateWarnings();
        const updates = [warningUpdate, this.updateObservation(), this.updateForecast()];
        await Promise.allSettled(updates);
        await Promise.all(updates);
        return warningUpdate;
    }

    private async updateWarnings(): Promise<number> {
        const statementRequest = this.fetchStatements();
        const [summaries, statements] = await Promise.all([
            this.fetchPart('warnsum', 'en', parseWarningSummary),
            // A warning must not wait for its statement; that failure is reported afterwards.
            statementRequest.catch(() => this.loadStoredStatements()),
        ]);
        const warnings = createWarnings(summaries, statements);
        const isSample = this.fetcher.isSample('weather');
        const warningsCheckedAt = this.clock.getNow().toISOString();
        await this.dataSource.transaction(async (manager) => {
            const alerts = warnings.map(convertWarningToAlert);
            await this.alertSync.applyFeed(manager, 'weather', alerts, { isSample });
            await this.weatherService.saveParts(manager, { warnings, warningsCheckedAt, isSample });
        });
        await statementRequest;
        return warnings.length;
    }

    private async fetchStatements(): Promise<WarningStatements> {
        const [english, chinese] = await Promise.all([
            this.fetchPart('warningInfo', 'en', parseWarningStatements),
            this.fetchPart('warningInfo', 'tc', parseWarningStatements),
        ]);
        return { english, chinese };
    }

    private async loadStoredStatements(): Promise<WarningStatements> {
        const { report } = await this.weatherService.loadReport();
        return extractStatements(report.warnings ?? []);
    }

    private async updateObservation(): Promise<void> {
        await this.saveParts({
            observation: await this.fetchPart('rhrread', 'en', parseObservation),
        });
    }

    private async updateForecast(): Promise<void> {
        const [englishDays, chineseDays] = await Promise.all([
            this.fetchPart('fnd', 'en', parseForecast),
            this.fetchPart('fnd', 'tc', parseForecast),
        ]);
        const forecast = englishDays.map((day) => {
            const chineseSummary = chineseDays.find(({ date }) => date === day.date)?.summary;
            return { ...day, summary: { en: day.summary, 'zh-Hant': chineseSummary } };
        });
        await this.saveParts({ forecast: fillSimplifiedChinese(forecast) });
    }

    private saveParts(parts: WeatherReport): Promise<void> {
        return this.weatherService.saveParts(this.dataSource.manager, parts);
    }

    private async fetchPart<Part>(
        dataType: string,
        lang: 'en' | 'tc',
        parse: (text: string) => Part,
    ): Promise<Part> {
        try {
            return parse((await this.fetcher.fetchFeed('weather', { dataType, lang })).text);
        } catch (cause) {
            throw new Error(`dataType=${dataType}&lang=${lang}`, { cause });
        }
    }
}
