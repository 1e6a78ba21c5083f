import { Module, type DynamicModule } from '@nestjs/common';
import { APP_FILTER, APP_PIPE } from '@nestjs/core';

import { AlertModule } from './alert/alert.module';
import { AnalyticsModule } from './analytics/analytics.module';
import { AuthModule } from './auth/auth.module';
import { ContentModule } from './content/content.module';
import { FeedModule } from './feed/feed.module';
import { ProblemFilter } from './http/problem.filter';
import { ValidationPipe } from './http/validation.pipe';
import { PushModule } from './push/push.module';
import { RedemptionModule } from './redemption/redemption.module';
import { StaffModule } from './staff/staff.module';
import { WeatherModule } from './weather/weather.module';

@Module({
    imports: [
        AlertModule,
        AnalyticsModule,
        AuthModule,
        ContentModule,
        FeedModule,
        PushModule,
        RedemptionModule,
        StaffModule,
        WeatherModule,
    ],
    providers: [
        { provide: APP_FILTER, useClass: ProblemFilter },
        { provide: APP_PIPE, useClass: ValidationPipe },
    ],
})
export class AppModule {
    static register(coreModule: DynamicModule): DynamicModule {
        return { module: AppModule, imports: [coreModule] };
    }
}
