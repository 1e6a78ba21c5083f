import { Body, Controller, Get, HttpCode, HttpStatus, Post, Query } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import type { Usage } from '@waypost/common';

import { Public, RequireRole } from '../auth/access.decorators';
import { RouteLimits } from '../http/limits';
import { AnalyticsService } from './analytics.service';
import { CountReportDto, UsageDto, UsageQueryDto } from './interfaces/analytics.dto';

/** A phone reports when the app opens, and keeps its counts when it is refused. */
const REPORTS_PER_ADDRESS_PER_MINUTE = 300;
const MAX_REPORT_BYTES = 32 * 1024;

@Controller()
export class AnalyticsController {
    constructor(private readonly analyticsService: AnalyticsService) {}

    @Post('analytics/counts')
    @Public()
    @HttpCode(HttpStatus.NO_CONTENT)
    @RouteLimits({
        bodyBytes: MAX_REPORT_BYTES,
        requestsPerAddressPerMinute: REPORTS_PER_ADDRESS_PER_MINUTE,
    })
    addCounts(@Body() report: CountReportDto): Promise<void> {
        return this.analyticsService.addCounts(report);
    }

    @Get('staff/usage')
    @RequireRole('admin')
    @ApiOkResponse({ type: UsageDto })
    getUsage(@Query() query: UsageQueryDto): Promise<Usage> {
        return this.analyticsService.getUsage(query);
    }
}
