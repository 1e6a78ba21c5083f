import { Controller, Get, Query, Req, Res, type Type } from '@nestjs/common';
import { ApiOkResponse, ApiOperation, ApiTags, type ApiResponseSchemaHost } from '@nestjs/swagger';
import {
    COLLECTION_NAMES,
    createCollectionResponseSchema,
    type CollectionName,
} from '@waypost/common';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';

import { Public } from '../auth/access.decorators';
import { ContentService } from './content.service';
import { LanguageQueryDto } from './interfaces/content.dto';

/** A class for each collection gives each path its own response schema in OpenAPI. */
function createContentController(name: CollectionName): Type {
    const schema = z.toJSONSchema(createCollectionResponseSchema(name), { target: 'openapi-3.0' });

    @Controller(name)
    @Public()
    @ApiTags('Content')
    class ContentController {
        constructor(private readonly contentService: ContentService) {}

        @Get()
        @ApiOperation({ operationId: `list-${name}` })
        @ApiOkResponse({ schema } as ApiResponseSchemaHost)
        listItems(
            @Req() request: FastifyRequest,
            @Res() reply: FastifyReply,
            @Query() { lang }: LanguageQueryDto,
        ): Promise<void> {
            return this.contentService.sendCollection(request, reply, name, lang);
        }
    }
    return ContentController;
}

export const CONTENT_CONTROLLERS = COLLECTION_NAMES.map(createContentController);
