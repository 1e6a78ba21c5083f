import { Injectable } from '@nestjs/common';
import {
    ALERT_HISTORY_MS,
    ALERT_SEARCH_FIELDS,
    DAY_MS,
    localizeItem,
    type AlertsResponse,
    type Language,
} from '@waypost/common';
import { DataSource, type EntityManager } from 'typeorm';

import { Clock } from '../gateway/clock';
import { AlertEntity, toStoredAlert } from './interfaces/alert.entity';

/** Traffic news ends within hours and arrives all day, so 30 days of it would swamp a phone. */
export const TRAFFIC_NEWS_HISTORY_MS = DAY_MS;

const IS_IN_HISTORY = `(
    alert.ends_at IS NULL
    OR alert.ends_at > :trafficHistoryStart
    OR (alert.ends_at > :historyStart AND alert.feed_name IS DISTINCT FROM 'traffic')
)`;

@Injectable()
export class AlertQueryService {
    constructor(
        private readonly dataSource: DataSource,
        private readonly clock: Clock,
    ) {}

    /** The time of the latest committed change; the epoch if there is no alert. */
    async getCursor(manager: EntityManager = this.dataSource.manager): Promise<Date> {
        const [row] = await manager.query<{ cursor: Date | null }[]>(
            'SELECT max(updated_at) AS cursor FROM alert',
        );
        return row?.cursor ?? new Date(0);
    }

    /**
     * Lists the alerts in force and the history, or those of them that changed after `since`. An
     * alert that existed at `since` is listed however long ago it ended: a client may still hold it.
     */
    listAlerts(since: Date | null = null): Promise<AlertEntity[]> {
        const nowMs = this.clock.getNow().getTime();
        const condition = since
            ? `alert.updated_at > :since AND (${IS_IN_HISTORY} OR alert.created_at <= :since)`
            : IS_IN_HISTORY;
        return this.dataSource
            .createQueryBuilder(AlertEntity, 'alert')
            .where(condition, {
                since,
                historyStart: new Date(nowMs - ALERT_HISTORY_MS),
                trafficHistoryStart: new Date(nowMs - TRAFFIC_NEWS_HISTORY_MS),
            })
            .orderBy({ 'alert.issued_at': 'DESC', 'alert.id': 'ASC' })
            .getMany();
    }

    async getAlertsResponse(since: Date | null, language: Language): Promise<AlertsResponse> {
        // The cursor is read first: a change that commits in between is repeated, never skipped.
        const cursor = await this.getCursor();
        const alerts = await this.listAlerts(since);
        return {
            updatedAt: cursor.toISOString(),
            items: alerts.map((alert) =>
                localizeItem(toStoredAlert(alert), language, ALERT_SEARCH_FIELDS),
            ),
        };
    }
}
