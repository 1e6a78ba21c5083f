import { Injectable } from '@nestjs/common';
import {
    EVENT_NAMES,
    getHongKongDay,
    MAX_USAGE_DAY_COUNT,
    REPORTABLE_DAY_COUNT,
    type CountReport,
    type DailyCount,
    type Usage,
    type UsageQuery,
} from '@waypost/common';
import { DataSource } from 'typeorm';

import { Clock } from '../gateway/clock';

/** Bounds the table, since anyone can report any version. Further versions count as `other`. */
export const MAX_VERSION_COUNT = 30;
const OTHER_VERSION = 'other';

@Injectable()
export class AnalyticsService {
    constructor(
        private readonly dataSource: DataSource,
        private readonly clock: Clock,
    ) {}

    /** Ignores the counts of days that are too old or, by the server's clock, in the future. */
    async addCounts({ appVersion, platform, counts }: CountReport): Promise<void> {
        const days = this.listDays(REPORTABLE_DAY_COUNT);
        const recentCounts = counts.filter(({ day }) => days.includes(day));
        const versions = await this.listVersions(days);
        const isVersionAccepted =
            versions.includes(appVersion) || versions.length < MAX_VERSION_COUNT;
        // The order makes concurrent reports lock their rows in one sequence, without a deadlock.
        await this.dataSource.query(
            `INSERT INTO event_count (day, app_version, platform, name, count)
            SELECT day, $1, $2, name, count
            FROM json_to_recordset($3) AS report (day date, name text, count integer)
            ORDER BY day, name
            ON CONFLICT (day, app_version, platform, name)
                DO UPDATE SET count = event_count.count + excluded.count`,
            [
                isVersionAccepted ? appVersion : OTHER_VERSION,
                platform,
                JSON.stringify(recentCounts),
            ],
        );
    }

    async getUsage({ dayCount, platform, appVersion }: UsageQuery): Promise<Usage> {
        const days = this.listDays(dayCount);
        const rows = await this.dataSource.query<DailyCount[]>(
            `SELECT to_char(day, 'YYYY-MM-DD') AS day, name, sum(count)::float8 AS count
            FROM event_count
            WHERE day = ANY ($1) AND platform = coalesce($2, platform)
                AND app_version = coalesce($3, app_version)
            GROUP BY day, name`,
            [days, platform, appVersion],
        );
        const counts = new Map(rows.map(({ day, name, count }) => [day + name, count]));
        return {
            days,
            appVersions: await this.listVersions(days),
            events: EVENT_NAMES.map((name) => ({
                name,
                counts: days.map((day) => counts.get(day + name) ?? 0),
            })),
        };
    }

    async purgeCounts(): Promise<void> {
        const [oldestDay] = this.listDays(MAX_USAGE_DAY_COUNT);
        await this.dataSource.query('DELETE FROM event_count WHERE day < $1', [oldestDay]);
    }

    /** Oldest first, ending today. */
    private listDays(dayCount: number): string[] {
        const nowMs = this.clock.getNow().getTime();
        return Array.from({ length: dayCount }, (_value, index) =>
            getHongKongDay(nowMs, index + 1 - dayCount),
        );
    }

    private async listVersions(days: string[]): Promise<string[]> {
        const rows = await this.dataSource.query<{ version: string }[]>(
            'SELECT DISTINCT app_version AS version FROM event_count WHERE day = ANY ($1)',
            [days],
        );
        return rows
            .map(({ version }) => version)
            .sort((first, second) => second.localeCompare(first, 'en', { numeric: true }));
    }
}
