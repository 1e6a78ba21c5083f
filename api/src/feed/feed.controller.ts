import { Controller, Get, HttpCode, HttpStatus, Param, Post } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { FEED_NAMES, type FeedHealth, type FeedHealthList } from '@waypost/common';

import { RequireRole } from '../auth/access.decorators';
import { FeedService } from './feed.service';
import { FeedHealthService } from './feedHealth.service';
import { FeedHealthDto, FeedHealthListDto, FeedParametersDto } from './interfaces/feed.dto';

@Controller('staff/feeds')
@RequireRole('editor')
export class FeedController {
    constructor(
        private readonly feedService: FeedService,
        private readonly feedHealth: FeedHealthService,
    ) {}

    @Get()
    @ApiOkResponse({ type: FeedHealthListDto })
    async listHealth(): Promise<FeedHealthList> {
        const items = await Promise.all(FEED_NAMES.map((name) => this.feedHealth.getHealth(name)));
        return { items };
    }

    @Post(':name/polls')
    @HttpCode(HttpStatus.OK)
    @ApiOkResponse({ type: FeedHealthDto })
    async pollFeed(@Param() { name }: FeedParametersDto): Promise<FeedHealth> {
        await this.feedService.pollFeed(name);
        return this.feedHealth.getHealth(name);
    }
}
