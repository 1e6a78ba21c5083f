import type { INestApplicationContext, Type } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';

import { ApiConfig } from '../../config/apiConfig';
import { CoreModule } from '../core.module';
import { getDatabaseUrl } from '../database/databaseUrl';

/** Migrates the database and runs `command` with `modules` loaded, without a server or a worker. */
export async function runCommand(
    modules: Type[],
    command: (context: INestApplicationContext) => Promise<void>,
): Promise<void> {
    const coreModule = CoreModule.register(
        new ApiConfig({ ...process.env, DATABASE_URL: getDatabaseUrl(), WORKER_CONCURRENCY: '0' }),
    );
    const context = await NestFactory.createApplicationContext(
        { ...coreModule, imports: [...(coreModule.imports ?? []), ...modules] },
        { logger: false, abortOnError: false },
    );
    try {
        await command(context);
    } finally {
        await context.close();
    }
}
