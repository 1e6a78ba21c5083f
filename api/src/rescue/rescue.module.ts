import { Module } from '@nestjs/common';

import { KeyModule } from '../key/key.module';
import { RescueController } from './rescue.controller';
import { RescueService } from './rescue.service';

@Module({ imports: [KeyModule], controllers: [RescueController], providers: [RescueService] })
export class RescueModule {}
