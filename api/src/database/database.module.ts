import path from 'node:path';

import { Logger, Module } from '@nestjs/common';
import { TypeOrmModule, type TypeOrmModuleOptions } from '@nestjs/typeorm';
import { DataSource, type DataSourceOptions } from 'typeorm';

import { ApiConfig } from '../../config/apiConfig';
import { ChangeNotifier } from './changeNotifier';
import { CONNECT_TIMEOUT_MS, createConnectionError } from './databaseUrl';
import { migrateDatabase } from './migrateDatabase';

function createOptions({ server }: ApiConfig): TypeOrmModuleOptions {
    return {
        type: 'postgres',
        url: server.DATABASE_URL,
        poolSize: server.DATABASE_POOL_SIZE,
        connectTimeoutMS: CONNECT_TIMEOUT_MS,
        poolErrorHandler: (error: Error) => new Logger('Database').warn(error.message),
        installExtensions: false,
        autoLoadEntities: true,
        migrations: [path.join(__dirname, '../../migrations/*.{js,ts}')],
        toRetry: () => false,
    };
}

async function createDataSource(options?: DataSourceOptions): Promise<DataSource> {
    if (options?.type !== 'postgres' || !options.url) {
        throw new Error('options must have type "postgres" and a url');
    }
    const dataSource = new DataSource(options);
    try {
        await dataSource.initialize();
    } catch (error) {
        // Errors of the network and of PostgreSQL have a code; errors in entities have none.
        throw error instanceof Object && 'code' in error
            ? createConnectionError(options.url, error)
            : error;
    }
    await migrateDatabase(dataSource, options.url);
    return dataSource;
}

@Module({
    imports: [
        TypeOrmModule.forRootAsync({
            inject: [ApiConfig],
            useFactory: createOptions,
            dataSourceFactory: createDataSource,
        }),
    ],
    providers: [ChangeNotifier],
    exports: [ChangeNotifier],
})
export class DatabaseModule {}
