import { Body, Controller, Get, HttpCode, HttpStatus, Param, Post, Put } from '@nestjs/common';
import { ApiCreatedResponse, ApiOkResponse } from '@nestjs/swagger';
import type { ManagedAlert, ManagedAlertList, StaffAccount } from '@waypost/common';

import { CurrentStaff, RequireRole } from '../auth/access.decorators';
import { AlertEditingService } from './alertEditing.service';
import {
    AlertParametersDto,
    ManagedAlertDto,
    ManagedAlertListDto,
    PublishAlertDto,
    UpdateAlertDto,
    WithdrawAlertDto,
} from './interfaces/alert.dto';

@Controller('staff/alerts')
@RequireRole('editor')
export class AlertEditingController {
    constructor(private readonly alertEditing: AlertEditingService) {}

    @Get()
    @ApiOkResponse({ type: ManagedAlertListDto })
    async listAlerts(): Promise<ManagedAlertList> {
        return { items: await this.alertEditing.listAlerts() };
    }

    @Get(':id')
    @ApiOkResponse({ type: ManagedAlertDto })
    getAlert(@Param() { id }: AlertParametersDto): Promise<ManagedAlert> {
        return this.alertEditing.getAlert(id);
    }

    @Post()
    @ApiCreatedResponse({ type: ManagedAlertDto })
    publishAlert(
        @CurrentStaff() staff: StaffAccount,
        @Body() request: PublishAlertDto,
    ): Promise<ManagedAlert> {
        return this.alertEditing.publishAlert(staff, request);
    }

    @Put(':id')
    @ApiOkResponse({ type: ManagedAlertDto })
    updateAlert(
        @CurrentStaff() staff: StaffAccount,
        @Param() { id }: AlertParametersDto,
        @Body() request: UpdateAlertDto,
    ): Promise<ManagedAlert> {
        return this.alertEditing.updateAlert(staff, id, request);
    }

    @Post(':id/withdrawal')
    @HttpCode(HttpStatus.OK)
    @ApiOkResponse({ type: ManagedAlertDto })
    withdrawAlert(
        @CurrentStaff() staff: StaffAccount,
        @Param() { id }: AlertParametersDto,
        @Body() { version }: WithdrawAlertDto,
    ): Promise<ManagedAlert> {
        return this.alertEditing.withdrawAlert(staff, id, version);
    }
}
