import { ForbiddenException, Injectable, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { AuthGuard } from '@nestjs/passport';
import type { StaffRole } from '@waypost/common';
import type { FastifyReply } from 'fastify';

import { ACCESS_METADATA_KEY, getStaffSession, type Access } from '../access.decorators';
import { SessionStrategy } from '../strategy/session.strategy';

/** Guards every route. One with neither `@Public()` nor `@RequireRole()` admits nobody. */
@Injectable()
export class AccessGuard extends AuthGuard() {
    constructor(
        private readonly reflector: Reflector,
        sessionStrategy: SessionStrategy,
    ) {
        // Passport's registry of names is global, so two applications in a process would share one.
        super({ defaultStrategy: sessionStrategy.registeredName });
    }

    override canActivate(context: ExecutionContext): boolean | Promise<boolean> {
        const access = this.reflector.getAllAndOverride<Access | undefined>(ACCESS_METADATA_KEY, [
            context.getHandler(),
            context.getClass(),
        ]);
        return access === 'public' || this.authorizeStaff(context, access ?? []);
    }

    private async authorizeStaff(
        context: ExecutionContext,
        roles: readonly StaffRole[],
    ): Promise<boolean> {
        context.switchToHttp().getResponse<FastifyReply>().header('cache-control', 'no-store');
        await super.canActivate(context);
        const { role } = getStaffSession(context).account;
        if (!roles.includes(role)) {
            throw new ForbiddenException(
                `role must be one of [${roles.join(', ')}], received ${role}`,
            );
        }
        return true;
    }
}
