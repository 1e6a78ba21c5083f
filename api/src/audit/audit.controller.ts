import { Body, Controller, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import type { AuditPage } from '@waypost/common';

import { RequireRole } from '../auth/access.decorators';
import { AuditSearchService } from './auditSearch.service';
import { AuditPageDto, AuditSearchDto } from './interfaces/audit.dto';

@Controller('staff/audit')
@RequireRole('admin')
export class AuditController {
    constructor(private readonly auditSearchService: AuditSearchService) {}

    @Post('searches')
    @HttpCode(HttpStatus.OK)
    @ApiOkResponse({ type: AuditPageDto })
    searchEntries(@Body() request: AuditSearchDto): Promise<AuditPage> {
        return this.auditSearchService.searchEntries(request);
    }
}
