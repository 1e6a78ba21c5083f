import { Module, type OnModuleInit } from '@nestjs/common';

import { JobService } from '../job/job.service';
import { AnalyticsController } from './analytics.controller';
import { AnalyticsService } from './analytics.service';

export const PURGE_COUNTS_TASK = 'purgeEventCounts';

@Module({ controllers: [AnalyticsController], providers: [AnalyticsService] })
export class AnalyticsModule implements OnModuleInit {
    constructor(
        private readonly jobService: JobService,
        private readonly analyticsService: AnalyticsService,
    ) {}

    onModuleInit(): void {
        this.jobService.registerTask(PURGE_COUNTS_TASK, () => this.analyticsService.purgeCounts());
        this.jobService.registerCronItem({ task: PURGE_COUNTS_TASK, match: '0 19 * * *' });
    }
}
