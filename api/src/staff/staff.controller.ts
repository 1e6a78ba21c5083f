import { Body, Controller, Get, HttpCode, HttpStatus, Param, Patch, Post } from '@nestjs/common';
import { ApiCreatedResponse, ApiOkResponse } from '@nestjs/swagger';
import type { StaffAccount, StaffAccountList, StaffEnrolment } from '@waypost/common';

import { CurrentStaff, RequireRole } from '../auth/access.decorators';
import {
    AccountParametersDto,
    CreateAccountDto,
    StaffAccountDto,
    StaffAccountListDto,
    StaffEnrolmentDto,
    UpdateAccountDto,
} from './interfaces/staff.dto';
import { StaffService } from './staff.service';

@Controller('staff/accounts')
@RequireRole('admin')
export class StaffController {
    constructor(private readonly staffService: StaffService) {}

    @Get()
    @ApiOkResponse({ type: StaffAccountListDto })
    async listAccounts(): Promise<StaffAccountList> {
        return { items: await this.staffService.listAccounts() };
    }

    @Post()
    @ApiCreatedResponse({ type: StaffEnrolmentDto })
    createAccount(
        @CurrentStaff() staff: StaffAccount,
        @Body() request: CreateAccountDto,
    ): Promise<StaffEnrolment> {
        return this.staffService.createAccount(staff, request);
    }

    @Patch(':id')
    @ApiOkResponse({ type: StaffAccountDto })
    updateAccount(
        @CurrentStaff() staff: StaffAccount,
        @Param() { id }: AccountParametersDto,
        @Body() changes: UpdateAccountDto,
    ): Promise<StaffAccount> {
        return this.staffService.updateAccount(staff, id, changes);
    }

    @Post(':id/credentials')
    @HttpCode(HttpStatus.OK)
    @ApiOkResponse({ type: StaffEnrolmentDto })
    resetCredentials(
        @CurrentStaff() staff: StaffAccount,
        @Param() { id }: AccountParametersDto,
    ): Promise<StaffEnrolment> {
        return this.staffService.resetCredentials(staff, id);
    }
}
