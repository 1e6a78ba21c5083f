import { Body, Controller, Get, HttpCode, HttpStatus, Put } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import type { Audience } from '@waypost/common';

import { Public, RequireRole } from '../auth/access.decorators';
import { RouteLimits } from '../http/limits';
import { DeviceService } from './device.service';
import { AudienceDto, RegisterDeviceDto } from './interfaces/push.dto';

/** A phone registers once per launch; thousands of phones can share one carrier address. */
export const REGISTRATIONS_PER_ADDRESS_PER_MINUTE = 1200;
const MAX_REGISTRATION_BYTES = 16 * 1024;

@Controller()
export class DeviceController {
    constructor(private readonly deviceService: DeviceService) {}

    @Put('devices')
    @Public()
    @HttpCode(HttpStatus.NO_CONTENT)
    @RouteLimits({
        bodyBytes: MAX_REGISTRATION_BYTES,
        requestsPerAddressPerMinute: REGISTRATIONS_PER_ADDRESS_PER_MINUTE,
    })
    registerDevice(@Body() request: RegisterDeviceDto): Promise<void> {
        return this.deviceService.registerDevice(request);
    }

    @Get('staff/audience')
    @RequireRole('editor')
    @ApiOkResponse({ type: AudienceDto })
    getAudience(): Promise<Audience> {
        return this.deviceService.getAudience();
    }
}
