import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';

import { PushModule } from '../push/push.module';
import { AlertController } from './alert.controller';
import { AlertEditingController } from './alertEditing.controller';
import { AlertEditingService } from './alertEditing.service';
import { AlertQueryService } from './alertQuery.service';
import { AlertSyncService } from './alertSync.service';
import { AlertWriterService } from './alertWriter.service';
import { AlertEntity } from './interfaces/alert.entity';

@Module({
    imports: [PushModule, TypeOrmModule.forFeature([AlertEntity])],
    controllers: [AlertController, AlertEditingController],
    providers: [AlertEditingService, AlertQueryService, AlertSyncService, AlertWriterService],
    exports: [AlertSyncService],
})
export class AlertModule {}
