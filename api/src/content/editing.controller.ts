import {
    Body,
    Controller,
    Delete,
    Get,
    HttpCode,
    HttpStatus,
    Param,
    Post,
    Put,
    Query,
} from '@nestjs/common';
import { ApiCreatedResponse, ApiOkResponse } from '@nestjs/swagger';
import type { CollectionOverview, EditableItem, ItemPage, StaffAccount } from '@waypost/common';

import { CurrentStaff, RequireRole } from '../auth/access.decorators';
import { RouteLimits } from '../http/limits';
import { BorderWaitService } from './borderWait.service';
import { CollectionService } from './collection.service';
import { EditingService } from './editing.service';
import {
    AttributionUpdateDto,
    BorderMinutesUpdateDto,
    CollectionOverviewDto,
    CollectionParametersDto,
    EditableItemDto,
    ItemCreationDto,
    ItemPageDto,
    ItemParametersDto,
    ItemQueryDto,
    ItemRemovalQueryDto,
    ItemUpdateDto,
} from './interfaces/content.dto';

/** Holds a path or a coastline of about 150,000 positions. */
const MAX_ITEM_BYTES = 4 * 1024 * 1024;

@Controller('editing')
@RequireRole('editor')
export class EditingController {
    constructor(
        private readonly editingService: EditingService,
        private readonly collectionService: CollectionService,
        private readonly borderWaitService: BorderWaitService,
    ) {}

    @Get('collections')
    @ApiOkResponse({ type: CollectionOverviewDto })
    async listCollections(): Promise<CollectionOverview> {
        return { collections: await this.collectionService.listSummaries() };
    }

    @Put('collections/:name/attribution')
    @HttpCode(HttpStatus.NO_CONTENT)
    updateAttribution(
        @CurrentStaff() editor: StaffAccount,
        @Param() { name }: CollectionParametersDto,
        @Body() update: AttributionUpdateDto,
    ): Promise<void> {
        return this.collectionService.updateAttribution(editor, name, update);
    }

    @Get('collections/:name/items')
    @ApiOkResponse({ type: ItemPageDto })
    listItems(
        @Param() { name }: CollectionParametersDto,
        @Query() query: ItemQueryDto,
    ): Promise<ItemPage> {
        return this.editingService.listItems(name, query);
    }

    @Post('collections/:name/items')
    @RouteLimits({ bodyBytes: MAX_ITEM_BYTES })
    @ApiCreatedResponse({ type: EditableItemDto })
    createItem(
        @CurrentStaff() editor: StaffAccount,
        @Param() { name }: CollectionParametersDto,
        @Body() { item }: ItemCreationDto,
    ): Promise<EditableItem> {
        return this.editingService.createItem(editor, name, item);
    }

    @Get('collections/:name/items/:id')
    @ApiOkResponse({ type: EditableItemDto })
    getItem(@Param() { name, id }: ItemParametersDto): Promise<EditableItem> {
        return this.editingService.getItem(name, id);
    }

    @Put('collections/:name/items/:id')
    @RouteLimits({ bodyBytes: MAX_ITEM_BYTES })
    @ApiOkResponse({ type: EditableItemDto })
    updateItem(
        @CurrentStaff() editor: StaffAccount,
        @Param() { name, id }: ItemParametersDto,
        @Body() update: ItemUpdateDto,
    ): Promise<EditableItem> {
        return this.editingService.updateItem(editor, name, id, update);
    }

    @Delete('collections/:name/items/:id')
    @HttpCode(HttpStatus.NO_CONTENT)
    removeItem(
        @CurrentStaff() editor: StaffAccount,
        @Param() { name, id }: ItemParametersDto,
        @Query() { version }: ItemRemovalQueryDto,
    ): Promise<void> {
        return this.editingService.removeItem(editor, name, id, version);
    }

    @Put('border-minutes')
    @HttpCode(HttpStatus.NO_CONTENT)
    reportBorderMinutes(
        @CurrentStaff() editor: StaffAccount,
        @Body() update: BorderMinutesUpdateDto,
    ): Promise<void> {
        return this.borderWaitService.reportMinutes(editor, update);
    }
}
