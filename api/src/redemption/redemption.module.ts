import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';

import { ContentModule } from '../content/content.module';
import { GiftCodeService } from './giftCode.service';
import { GiftCodeEntity } from './interfaces/giftCode.entity';
import { RedemptionController } from './redemption.controller';
import { RedemptionService } from './redemption.service';

@Module({
    imports: [ContentModule, TypeOrmModule.forFeature([GiftCodeEntity])],
    controllers: [RedemptionController],
    providers: [GiftCodeService, RedemptionService],
})
export class RedemptionModule {}
