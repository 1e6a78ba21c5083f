import { Module, type DynamicModule } from '@nestjs/common';
import { APP_FILTER, APP_PIPE } from '@nestjs/core';

import { AlertModule } from './alert/alert.module';
import { AnalyticsModule } from './analytics/analytics.module';
import { AuditModule } from './audit/audit.module';
import { AuthModule } from './auth/auth.module';
import { ContentModule } from './content/content.module';
import { FeedModule } from './feed/feed.module';
import { HealthModule } from './health/health.module';
import { ProblemFilter } from './http/problem.filter';
import { ValidationPipe } from './http/validation.pipe';
import { ImportModule } from './import/import.module';
import { OfficeModule } from './office/office.module';
import { PhotoModule } from './photo/photo.module';
import { PushModule } from './push/push.module';
import { RedemptionModule } from './redemption/redemption.module';
import { RescueModule } from './rescue/rescue.module';
import { StaffModule } from './staff/staff.module';
import { TrackingModule } from './tracking/tracking.module';
import { WeatherModule } from './weather/weather.module';

@Module({
    imports: [
        AlertModule,
        AnalyticsModule,
        AuditModule,
        AuthModule,
        ContentModule,
        FeedModule,
        HealthModule,
        ImportModule,
        OfficeModule,
        PhotoModule,
        PushModule,
        RedemptionModule,
        RescueModule,
        StaffModule,
        TrackingModule,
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
