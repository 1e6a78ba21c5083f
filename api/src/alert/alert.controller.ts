import { Controller, Get, Req, Res } from '@nestjs/common';
import { ApiOkResponse, ApiQuery } from '@nestjs/swagger';
import { HOUR_MS } from '@waypost/common';
import type { FastifyReply, FastifyRequest } from 'fastify';

import { Public } from '../auth/access.decorators';
import { ResponseCache } from '../content/responseCache';
import { ChangeNotifier } from '../database/changeNotifier';
import { Clock } from '../gateway/clock';
import { parseInput } from '../http/validation.pipe';
import { AlertQueryService } from './alertQuery.service';
import { ALERTS_TOPIC } from './alertWriter.service';
import { AlertsQueryDto, AlertsResponseDto } from './interfaces/alert.dto';

/** Alerts leave the history without a write, so the cache is also rebuilt this often. */
const HISTORY_REFRESH_MS = HOUR_MS;

@Controller('alerts')
@Public()
export class AlertController {
    private readonly cache = new ResponseCache(() => this.loadRevision());

    constructor(
        private readonly alertQuery: AlertQueryService,
        private readonly clock: Clock,
        changeNotifier: ChangeNotifier,
    ) {
        changeNotifier.subscribe(ALERTS_TOPIC, () => this.cache.expire());
    }

    /**
     * Every phone polls this route, so it is cached by URL and validated on a cache miss only.
     * Clients send the few most recent cursors as `since`, so those responses are cached too.
     */
    @Get()
    @ApiQuery({ type: AlertsQueryDto })
    @ApiOkResponse({ type: AlertsResponseDto })
    listAlerts(@Req() request: FastifyRequest, @Res() reply: FastifyReply): Promise<void> {
        return this.cache.sendResponse(request, reply, request.url, async () => {
            const { since, lang } = parseInput(AlertsQueryDto.schema, request.query);
            return this.alertQuery.getAlertsResponse(since ? new Date(since) : null, lang);
        });
    }

    private async loadRevision(): Promise<string> {
        const cursor = await this.alertQuery.getCursor();
        const period = Math.floor(this.clock.getNow().getTime() / HISTORY_REFRESH_MS);
        return `${cursor.getTime()} ${period}`;
    }
}
