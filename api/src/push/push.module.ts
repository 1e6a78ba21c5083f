import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';

import { BatchDeliveryService } from './batchDelivery.service';
import { DeviceController } from './device.controller';
import { DeviceService } from './device.service';
import { PushBatchEntity } from './interfaces/pushBatch.entity';
import { PushFanOutEntity } from './interfaces/pushFanOut.entity';
import { PushQueueService } from './pushQueue.service';
import { PushWorkerService } from './pushWorker.service';

@Module({
    imports: [TypeOrmModule.forFeature([PushBatchEntity, PushFanOutEntity])],
    controllers: [DeviceController],
    providers: [BatchDeliveryService, DeviceService, PushQueueService, PushWorkerService],
    exports: [PushQueueService],
})
export class PushModule {}
