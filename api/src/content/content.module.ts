import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';

import { BorderWaitService } from './borderWait.service';
import { CollectionService } from './collection.service';
import { CONTENT_CONTROLLERS } from './content.controller';
import { ContentRepository } from './content.repository';
import { ContentService } from './content.service';
import { ContentSyncService } from './contentSync.service';
import { EditingController } from './editing.controller';
import { EditingService } from './editing.service';
import { ContentCollectionEntity } from './interfaces/contentCollection.entity';
import { ContentItemEntity } from './interfaces/contentItem.entity';

@Module({
    imports: [TypeOrmModule.forFeature([ContentCollectionEntity, ContentItemEntity])],
    controllers: [...CONTENT_CONTROLLERS, EditingController],
    providers: [
        BorderWaitService,
        CollectionService,
        ContentRepository,
        ContentService,
        ContentSyncService,
        EditingService,
    ],
    exports: [BorderWaitService, ContentRepository, ContentSyncService],
})
export class ContentModule {}
