import { Module, type OnModuleInit } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';

import { JobService } from '../job/job.service';
import { PhotoEntity } from './interfaces/photo.entity';
import { PhotoController } from './photo.controller';
import { PhotoService } from './photo.service';

const PURGE_PHOTOS_TASK = 'purgePhotos';

@Module({
    imports: [TypeOrmModule.forFeature([PhotoEntity])],
    controllers: [PhotoController],
    providers: [PhotoService],
})
export class PhotoModule implements OnModuleInit {
    constructor(
        private readonly jobService: JobService,
        private readonly photoService: PhotoService,
    ) {}

    onModuleInit(): void {
        this.jobService.registerTask(PURGE_PHOTOS_TASK, () =>
            this.photoService.purgeUnusedPhotos(),
        );
        // 19:00 UTC is 03:00 in Hong Kong.
        this.jobService.registerCronItem({ task: PURGE_PHOTOS_TASK, match: '0 19 * * *' });
    }
}
