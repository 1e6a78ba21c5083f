import { createHash } from 'node:crypto';
import type { AddressInfo } from 'node:net';

import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { createApplication, startListening } from '@waypost/api/createApplication';
import { getDatabaseUrl } from '@waypost/api/database/databaseUrl';
import { TotpVerifier } from '@waypost/api/gateway/totpVerifier';

import { createDatabaseIfMissing } from './database';
import { createFeedStandIn } from './feedStandIn';
import { loadDevelopmentContent } from './loadDevelopmentContent';
import { createPushStandIn } from './pushStandIn';
import { seedStaffLogins } from './staffLogins';
import type { StandIn } from './standIn';
import { FakeTotpVerifier } from './totpVerifier.fake';

export interface DevelopmentApiOptions {
    /** Defaults to `PORT`, then 3000. 0 selects a free port. */
    port?: number;
    databaseUrl?: string;
    openDataDirectory?: string;
    /** Applied after the feed, push and TOTP stand-ins. */
    extraStandIn?: StandIn;
}

export interface DevelopmentApi {
    url: string;
    port: number;
    application: NestFastifyApplication;
    stop(): Promise<void>;
}

/** Starts the real API with stand-ins, test logins and content. */
export async function startDevelopmentApi({
    port = Number(process.env.PORT || 3000),
    databaseUrl = getDatabaseUrl(),
    openDataDirectory = process.env.OPEN_DATA_DIRECTORY || undefined,
    extraStandIn = {},
}: DevelopmentApiOptions = {}): Promise<DevelopmentApi> {
    await createDatabaseIfMissing(databaseUrl);
    const standIns: StandIn[] = [
        { gatewayOverrides: [{ provide: TotpVerifier, useValue: new FakeTotpVerifier() }] },
        await createFeedStandIn(openDataDirectory),
        await createPushStandIn(),
        extraStandIn,
    ];
    const application = await createApplication({
        environment: {
            // Stable across restarts, so that logins and enrolled authenticators stay valid.
            APP_SECRET: createHash('sha256').update(databaseUrl).digest('base64'),
            SECURE_COOKIE: 'false',
            LOG_LEVEL: 'warn',
            ...process.env,
            ...Object.assign({}, ...standIns.map(({ environment }) => environment)),
            DATABASE_URL: databaseUrl,
            PORT: String(port),
        },
        gatewayOverrides: standIns.flatMap(({ gatewayOverrides = [] }) => gatewayOverrides),
    });
    // The browser preview runs on another origin; a phone needs no CORS.
    application.enableCors({
        methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
        exposedHeaders: ['etag', 'retry-after'],
    });
    await application.init();
    await seedStaffLogins(application);
    await loadDevelopmentContent(application, openDataDirectory);
    for (const standIn of standIns) {
        await standIn.start?.(application);
    }
    await startListening(application);

    const listeningPort = (application.getHttpServer().address() as AddressInfo).port;
    return {
        url: `http://localhost:${listeningPort}`,
        port: listeningPort,
        application,
        stop: async () => {
            await application.close();
            await Promise.all(standIns.map((standIn) => standIn.stop?.()));
        },
    };
}
