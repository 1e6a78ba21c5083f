import {
    Body,
    Controller,
    Delete,
    Header,
    HttpCode,
    HttpStatus,
    Param,
    Patch,
    Post,
} from '@nestjs/common';
import { ApiBody, ApiCreatedResponse, ApiOkResponse } from '@nestjs/swagger';
import type { CreateSessionResponse, UploadPointsResponse } from '@waypost/common';

import { Public } from '../auth/access.decorators';
import { RouteLimits } from '../http/limits';
import {
    CreatedSessionDto,
    CreateSessionDto,
    DocumentedUploadDto,
    UpdateSessionDto,
    UploadPointsDto,
    UploadResultDto,
} from './interfaces/tracking.dto';
import { TrackingService } from './tracking.service';
import { UploadService } from './upload.service';

/** Thousands of phones can share one carrier address. */
const SESSION_CHANGE_LIMITS = { bodyBytes: 4096, requestsPerAddressPerMinute: 6000 };

/** The session id is the credential. It permits writes only: no route here returns stored data. */
@Controller('tracking/sessions')
@Public()
export class TrackingController {
    constructor(
        private readonly trackingService: TrackingService,
        private readonly uploadService: UploadService,
    ) {}

    @Post()
    @RouteLimits(SESSION_CHANGE_LIMITS)
    @Header('cache-control', 'no-store')
    @ApiCreatedResponse({ type: CreatedSessionDto })
    createSession(@Body() request: CreateSessionDto): Promise<CreateSessionResponse> {
        return this.trackingService.createSession(request);
    }

    @Post(':id/points')
    @RouteLimits({ requestsPerIdPerMinute: 600 })
    @HttpCode(HttpStatus.OK)
    @Header('cache-control', 'no-store')
    @ApiBody({ type: DocumentedUploadDto })
    @ApiOkResponse({ type: UploadResultDto })
    uploadPoints(
        @Param('id') sessionId: string,
        @Body() upload: UploadPointsDto,
    ): Promise<UploadPointsResponse> {
        return this.uploadService.storePoints(sessionId, upload);
    }

    @Patch(':id')
    @RouteLimits(SESSION_CHANGE_LIMITS)
    @HttpCode(HttpStatus.NO_CONTENT)
    @Header('cache-control', 'no-store')
    updateSession(
        @Param('id') sessionId: string,
        @Body() { tripPlan }: UpdateSessionDto,
    ): Promise<void> {
        return this.trackingService.updateTripPlan(sessionId, tripPlan);
    }

    @Delete(':id')
    @RouteLimits(SESSION_CHANGE_LIMITS)
    @HttpCode(HttpStatus.NO_CONTENT)
    @Header('cache-control', 'no-store')
    stopSession(@Param('id') sessionId: string): Promise<void> {
        return this.trackingService.stopSession(sessionId);
    }
}
