import { Injectable } from '@nestjs/common';
import type { DistrictId, Language, Weather } from '@waypost/common';
import { DataSource, type EntityManager } from 'typeorm';

import { ChangeNotifier } from '../database/changeNotifier';
import { Clock } from '../gateway/clock';
import type { WeatherReport } from './interfaces/weatherReport.interface';
import { localizeWeather } from './localizeWeather';

export const WEATHER_TOPIC = 'weather';

interface WeatherRow {
    report: WeatherReport;
    revision: number;
    updatedAt: Date;
}

@Injectable()
export class WeatherService {
    constructor(
        private readonly dataSource: DataSource,
        private readonly changeNotifier: ChangeNotifier,
        private readonly clock: Clock,
    ) {}

    /** The table has exactly one row. */
    async loadReport(): Promise<WeatherRow> {
        const [row] = await this.dataSource.query<[WeatherRow]>(
            'SELECT report, revision, updated_at AS "updatedAt" FROM weather_report',
        );
        return row;
    }

    /** Replaces the parts that `parts` has and keeps the others. */
    async saveParts(manager: EntityManager, parts: WeatherReport): Promise<void> {
        await manager.query(
            'UPDATE weather_report SET report = report || $1, revision = revision + 1, updated_at = $2',
            [JSON.stringify(parts), this.clock.getNow()],
        );
        await this.changeNotifier.publish(WEATHER_TOPIC, manager);
    }

    async getWeather(district: DistrictId, language: Language): Promise<Weather> {
        const { report, updatedAt } = await this.loadReport();
        return {
            updatedAt: updatedAt.toISOString(),
            ...localizeWeather(report, district, language, this.clock.getNow()),
        };
    }
}
