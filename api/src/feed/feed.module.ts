import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';

import { AlertModule } from '../alert/alert.module';
import { ContentModule } from '../content/content.module';
import { WeatherModule } from '../weather/weather.module';
import { FeedController } from './feed.controller';
import { FeedService } from './feed.service';
import { FeedHealthService } from './feedHealth.service';
import { FeedStateEntity } from './interfaces/feedState.entity';
import { WeatherFeedService } from './weatherFeed.service';

@Module({
    imports: [
        AlertModule,
        ContentModule,
        WeatherModule,
        TypeOrmModule.forFeature([FeedStateEntity]),
    ],
    controllers: [FeedController],
    providers: [FeedHealthService, FeedService, WeatherFeedService],
})
export class FeedModule {}
