import { Controller, Get, Query, Req, Res } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import type { FastifyReply, FastifyRequest } from 'fastify';

import { Public } from '../auth/access.decorators';
import { ResponseCache } from '../content/responseCache';
import { ChangeNotifier } from '../database/changeNotifier';
import { Clock } from '../gateway/clock';
import { WeatherDto, WeatherQueryDto } from './interfaces/weather.dto';
import { WEATHER_TOPIC, WeatherService } from './weather.service';

/** A warning expires without a write, so the cache is also rebuilt this often. */
const EXPIRY_REFRESH_MS = 60_000;

@Controller('weather')
@Public()
export class WeatherController {
    private readonly cache = new ResponseCache(() => this.loadRevision());

    constructor(
        private readonly weatherService: WeatherService,
        private readonly clock: Clock,
        changeNotifier: ChangeNotifier,
    ) {
        changeNotifier.subscribe(WEATHER_TOPIC, () => this.cache.expire());
    }

    @Get()
    @ApiOkResponse({ type: WeatherDto })
    getWeather(
        @Query() { district, lang }: WeatherQueryDto,
        @Req() request: FastifyRequest,
        @Res() reply: FastifyReply,
    ): Promise<void> {
        return this.cache.sendResponse(request, reply, `${lang} ${district}`, () =>
            this.weatherService.getWeather(district, lang),
        );
    }

    private async loadRevision(): Promise<string> {
        const { revision } = await this.weatherService.loadReport();
        return `${revision} ${Math.floor(this.clock.getNow().getTime() / EXPIRY_REFRESH_MS)}`;
    }
}
