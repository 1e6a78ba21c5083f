import {
    applyDecorators,
    createParamDecorator,
    SetMetadata,
    type ExecutionContext,
} from '@nestjs/common';
import { ApiCookieAuth, ApiExtension } from '@nestjs/swagger';
import type { StaffRole } from '@waypost/common';

import type { StaffSession } from './interfaces/staffSession';

export const ACCESS_METADATA_KEY = 'waypost:access';
export type Access = 'public' | readonly StaffRole[];

/** Opens a route, or a controller's routes, to clients without a login. */
export function Public(): ClassDecorator & MethodDecorator {
    return SetMetadata(ACCESS_METADATA_KEY, 'public');
}

/** Restricts a route, or a controller's routes, to staff with one of `roles`. */
export function RequireRole(...roles: readonly StaffRole[]): ClassDecorator & MethodDecorator {
    return applyDecorators(
        SetMetadata(ACCESS_METADATA_KEY, roles),
        ApiCookieAuth(),
        ApiExtension('x-roles', roles),
    );
}

export function getStaffSession(context: ExecutionContext): StaffSession {
    return context.switchToHttp().getRequest<{ user: StaffSession }>().user;
}

export const CurrentSession = createParamDecorator((_data, context) => getStaffSession(context));

/** The signed-in `StaffAccount`. */
export const CurrentStaff = createParamDecorator(
    (_data, context) => getStaffSession(context).account,
);
