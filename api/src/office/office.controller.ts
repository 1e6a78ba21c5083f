import { Controller, Get } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { officeSettingsSchema, STAFF_ROLES, type OfficeSettings } from '@waypost/common';
import { createZodDto } from 'nestjs-zod';

import { ApiConfig } from '../../config/apiConfig';
import { RequireRole } from '../auth/access.decorators';

class OfficeSettingsDto extends createZodDto(officeSettingsSchema) {}

@Controller('staff/settings')
@RequireRole(...STAFF_ROLES)
export class OfficeController {
    constructor(private readonly config: ApiConfig) {}

    @Get()
    @ApiOkResponse({ type: OfficeSettingsDto })
    getSettings(): OfficeSettings {
        const { TILE_URL: url, TILE_ATTRIBUTION: attribution } = this.config.server;
        return { tiles: url && attribution ? { url, attribution } : null };
    }
}
