import { Controller, Get, Header } from '@nestjs/common';
import { DataSource } from 'typeorm';

import { Public } from '../auth/access.decorators';

@Controller()
@Public()
export class HealthController {
    constructor(private readonly dataSource: DataSource) {}

    /** Independent of the database, so that an outage of it does not restart every process. */
    @Get('health')
    @Header('cache-control', 'no-store')
    checkLiveness(): { status: 'ok' } {
        return { status: 'ok' };
    }

    @Get('ready')
    @Header('cache-control', 'no-store')
    async checkReadiness(): Promise<{ status: 'ok' }> {
        await this.dataSource.query('SELECT 1');
        return { status: 'ok' };
    }
}
