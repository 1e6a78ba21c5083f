import type { CookieSerializeOptions } from '@fastify/cookie';
import {
    Body,
    Controller,
    Get,
    Header,
    HttpCode,
    HttpStatus,
    Ip,
    Post,
    Put,
    Res,
} from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { STAFF_ROLES, type StaffAccount } from '@waypost/common';
import type { FastifyReply } from 'fastify';

import { ApiConfig } from '../../config/apiConfig';
import { RouteLimits } from '../http/limits';
import { StaffAccountDto } from '../staff/interfaces/staff.dto';
import { CurrentSession, CurrentStaff, Public, RequireRole } from './access.decorators';
import { AuthService } from './auth.service';
import { ChangePasswordDto, LoginDto } from './interfaces/auth.dto';
import {
    SESSION_COOKIE_NAME,
    SESSION_DURATION_SECONDS,
    type StaffSession,
} from './interfaces/staffSession';

@Controller('staff')
export class AuthController {
    private readonly cookieOptions: CookieSerializeOptions;

    constructor(
        private readonly authService: AuthService,
        config: ApiConfig,
    ) {
        this.cookieOptions = {
            path: '/',
            httpOnly: true,
            sameSite: 'strict',
            secure: config.server.SECURE_COOKIE,
        };
    }

    @Post('login')
    @Public()
    @RouteLimits({ requestsPerAddressPerMinute: 600 })
    @HttpCode(HttpStatus.OK)
    @Header('cache-control', 'no-store')
    @ApiOkResponse({ type: StaffAccountDto })
    async logIn(
        @Body() request: LoginDto,
        @Ip() address: string,
        @Res({ passthrough: true }) reply: FastifyReply,
    ): Promise<StaffAccount> {
        const { account, sessionToken } = await this.authService.logIn(request, address);
        reply.setCookie(SESSION_COOKIE_NAME, sessionToken, {
            ...this.cookieOptions,
            maxAge: SESSION_DURATION_SECONDS,
        });
        return account;
    }

    @Post('logout')
    @RequireRole(...STAFF_ROLES)
    @HttpCode(HttpStatus.NO_CONTENT)
    async logOut(
        @CurrentSession() session: StaffSession,
        @Res({ passthrough: true }) reply: FastifyReply,
    ): Promise<void> {
        await this.authService.logOut(session);
        reply.clearCookie(SESSION_COOKIE_NAME, this.cookieOptions);
    }

    @Get('me')
    @RequireRole(...STAFF_ROLES)
    @ApiOkResponse({ type: StaffAccountDto })
    getOwnAccount(@CurrentStaff() staff: StaffAccount): StaffAccount {
        return staff;
    }

    @Put('me/password')
    @RequireRole(...STAFF_ROLES)
    @HttpCode(HttpStatus.NO_CONTENT)
    changePassword(
        @CurrentSession() session: StaffSession,
        @Body() request: ChangePasswordDto,
        @Ip() address: string,
    ): Promise<void> {
        return this.authService.changePassword(session, request, address);
    }
}
