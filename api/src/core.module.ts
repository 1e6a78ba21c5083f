import { Module, type DynamicModule, type Provider } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';

import { ApiConfig } from '../config/apiConfig';
import { AuditService } from './audit/audit.service';
import { AuditEntryEntity } from './audit/interfaces/auditEntry.entity';
import { DatabaseModule } from './database/database.module';
import { FEED_GATEWAYS } from './feed/feed.gateways';
import { Clock } from './gateway/clock';
import { TotpVerifier } from './gateway/totpVerifier';
import { UploadParser } from './import/uploadParser';
import { JobService } from './job/job.service';
import { PUSH_GATEWAYS } from './push/push.gateways';

/** The providers that every module can inject, in the server and in commands. */
@Module({})
export class CoreModule {
    static register(config: ApiConfig, gatewayOverrides: Provider[] = []): DynamicModule {
        const providers = [
            { provide: ApiConfig, useValue: config },
            AuditService,
            JobService,
            Clock,
            TotpVerifier,
            UploadParser,
            ...FEED_GATEWAYS,
            ...PUSH_GATEWAYS,
            // Nest keeps the last provider of a token.
            ...gatewayOverrides,
        ];
        return {
            module: CoreModule,
            global: true,
            imports: [DatabaseModule, TypeOrmModule.forFeature([AuditEntryEntity])],
            providers,
            exports: [DatabaseModule, ...providers],
        };
    }
}
