import { Body, Controller, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import type { RescueSearchResponse, StaffAccount } from '@waypost/common';

import { CurrentStaff, RequireRole } from '../auth/access.decorators';
import { RescueResultDto, RescueSearchDto } from './interfaces/rescue.dto';
import { RescueService } from './rescue.service';

@Controller('rescue')
@RequireRole('rescuer')
export class RescueController {
    constructor(private readonly rescueService: RescueService) {}

    @Post('searches')
    @HttpCode(HttpStatus.OK)
    @ApiOkResponse({ type: RescueResultDto })
    searchSessions(
        @CurrentStaff() rescuer: StaffAccount,
        @Body() request: RescueSearchDto,
    ): Promise<RescueSearchResponse> {
        return this.rescueService.searchSessions(rescuer, request);
    }
}
