import { Injectable, Logger, type OnModuleInit } from '@nestjs/common';
import {
    FEED_NAMES,
    FEED_POLL_INTERVAL_MINUTES,
    type AlertFeedName,
    type FeedName,
} from '@waypost/common';
import { DataSource } from 'typeorm';

import { AlertSyncService } from '../alert/alertSync.service';
import type { FeedAlert } from '../alert/interfaces/feedAlert.interface';
import { BorderWaitService } from '../content/borderWait.service';
import { Clock } from '../gateway/clock';
import { JobService } from '../job/job.service';
import { describeError } from './describeError';
import { FeedFetcher } from './feedFetcher';
import { FeedHealthService } from './feedHealth.service';
import { parseBorderWaits } from './parsers/border.parser';
import { parseTrafficNews } from './parsers/traffic.parser';
import { parseTravelAlerts } from './parsers/travelAlerts.parser';
import { WeatherFeedService } from './weatherFeed.service';

const TASK_NAME = 'poll_feed';

@Injectable()
export class FeedService implements OnModuleInit {
    private readonly logger = new Logger(FeedService.name);

    constructor(
        private readonly dataSource: DataSource,
        private readonly fetcher: FeedFetcher,
        private readonly feedHealth: FeedHealthService,
        private readonly weatherFeed: WeatherFeedService,
        private readonly alertSync: AlertSyncService,
        private readonly borderWaits: BorderWaitService,
        private readonly jobService: JobService,
        private readonly clock: Clock,
    ) {}

    onModuleInit(): void {
        this.jobService.registerTask(TASK_NAME, (payload) =>
            this.pollFeed((payload as { name: FeedName }).name),
        );
        for (const name of FEED_NAMES.filter((feedName) => this.fetcher.isEnabled(feedName))) {
            this.jobService.registerCronItem({
                task: TASK_NAME,
                identifier: `${TASK_NAME}_${name}`,
                match: `*/${FEED_POLL_INTERVAL_MINUTES[name]} * * * *`,
                payload: { name },
                options: { maxAttempts: 1 },
            });
        }
    }

    /** A failure is recorded in the feed's health, and the last good data stays. */
    async pollFeed(name: FeedName): Promise<void> {
        if (!this.fetcher.isEnabled(name) || !(await this.feedHealth.lockFeed(name))) {
            return;
        }
        try {
            await this.feedHealth.recordSuccess(name, await this.updateFromFeed(name));
        } catch (error) {
            const description = describeError(error);
            this.logger.warn(`Polling feed ${name} failed: ${description}`);
            await this.feedHealth.recordFailure(name, description);
        }
    }

    /** Returns the number of items that the feed lists. */
    private updateFromFeed(name: FeedName): Promise<number> {
        switch (name) {
            case 'weather':
                return this.weatherFeed.updateWeather();
            case 'travel-alerts':
                return this.updateAlerts(name, parseTravelAlerts);
            case 'traffic':
                return this.updateAlerts(name, parseTrafficNews);
            case 'border':
                return this.updateBorderWaits();
        }
    }

    private async updateAlerts(
        name: AlertFeedName,
        parse: (text: string) => FeedAlert[],
    ): Promise<number> {
        const alerts = parse((await this.fetcher.fetchFeed(name)).text);
        const isSample = this.fetcher.isSample(name);
        await this.dataSource.transaction((manager) =>
            this.alertSync.applyFeed(manager, name, alerts, { isSample }),
        );
        return alerts.length;
    }

    private async updateBorderWaits(): Promise<number> {
        const { text, lastModified } = await this.fetcher.fetchFeed('border');
        const waits = parseBorderWaits(text);
        const now = this.clock.getNow();
        // The body has no time of its own.
        const reportedAt = lastModified && lastModified < now ? lastModified : now;
        const unknownIds = await this.borderWaits.applyFeedReport(
            reportedAt,
            waits,
            this.fetcher.isSample('border'),
        );
        return waits.length - unknownIds.length;
    }
}
