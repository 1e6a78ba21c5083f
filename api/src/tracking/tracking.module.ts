import { Module, type OnModuleInit } from '@nestjs/common';

import { JobService } from '../job/job.service';
import { TrackingController } from './tracking.controller';
import { TrackingService } from './tracking.service';
import { UploadService } from './upload.service';

export const PURGE_TRACKING_TASK = 'purgeTracking';

@Module({ controllers: [TrackingController], providers: [TrackingService, UploadService] })
export class TrackingModule implements OnModuleInit {
    constructor(
        private readonly jobService: JobService,
        private readonly trackingService: TrackingService,
    ) {}

    onModuleInit(): void {
        this.jobService.registerTask(PURGE_TRACKING_TASK, () =>
            this.trackingService.purgeSessions(),
        );
        this.jobService.registerCronItem({ task: PURGE_TRACKING_TASK, match: '* * * * *' });
    }
}
