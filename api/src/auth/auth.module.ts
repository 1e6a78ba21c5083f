import { Module, type OnModuleInit } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { JwtModule } from '@nestjs/jwt';

import { JobService } from '../job/job.service';
import { KeyModule } from '../key/key.module';
import { KeyService } from '../key/key.service';
import { StaffModule } from '../staff/staff.module';
import { AuthController } from './auth.controller';
import { AuthService } from './auth.service';
import { AccessGuard } from './guards/access.guard';
import { LoginThrottleService } from './loginThrottle.service';
import { SESSION_KEY_PURPOSE, SessionService } from './session.service';
import { SessionStrategy } from './strategy/session.strategy';

const PURGE_TASK = 'purgeLogins';

@Module({
    imports: [
        KeyModule,
        StaffModule,
        JwtModule.registerAsync({
            imports: [KeyModule],
            inject: [KeyService],
            useFactory: (keyService: KeyService) => ({
                secret: keyService.deriveKey(SESSION_KEY_PURPOSE),
            }),
        }),
    ],
    controllers: [AuthController],
    providers: [
        AuthService,
        LoginThrottleService,
        SessionService,
        SessionStrategy,
        { provide: APP_GUARD, useClass: AccessGuard },
    ],
})
export class AuthModule implements OnModuleInit {
    constructor(
        private readonly jobService: JobService,
        private readonly sessionService: SessionService,
        private readonly throttleService: LoginThrottleService,
    ) {}

    onModuleInit(): void {
        this.jobService.registerTask(PURGE_TASK, async () => {
            await this.sessionService.deleteExpiredSessions();
            await this.throttleService.deleteExpiredCounters();
        });
        this.jobService.registerCronItem({ task: PURGE_TASK, match: '0 * * * *' });
    }
}
