import fastifyCookie from '@fastify/cookie';
import fastifyMultipart from '@fastify/multipart';
import type { Provider } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter, type NestFastifyApplication } from '@nestjs/platform-fastify';
import { LogController, type FastifyReply } from 'fastify';

import { ApiConfig, type Environment } from '../config/apiConfig';
import { AppModule } from './app.module';
import { CoreModule } from './core.module';
import { acceptEmptyDeleteBody } from './http/emptyBody';
import { DEFAULT_BODY_LIMIT_BYTES, registerLimits } from './http/limits';
import {
    createLoggerOptions,
    NestLogger,
    registerRequestLog,
    type LogStream,
} from './http/logging';
import { serveOpenApi } from './http/openApi';
import { sendProblem } from './http/problem.filter';
import { registerSecurityHeaders } from './http/securityHeaders';
import { serveOffice } from './office/serveOffice';

const REQUEST_TIMEOUT_MS = 120_000;
/** Fastify's default of 100 is below the 200 characters of an item id. */
const MAX_PARAMETER_LENGTH = 600;

export interface ApplicationOptions {
    environment: Environment;
    /** Replacements for `Clock`, `TotpVerifier` and the feed and push gateways. */
    gatewayOverrides?: Provider[];
    /** Defaults to standard output. */
    logStream?: LogStream;
}

/** Validates the configuration, migrates the database and returns the API, not yet listening. */
export async function createApplication({
    environment,
    gatewayOverrides,
    logStream,
}: ApplicationOptions): Promise<NestFastifyApplication> {
    const config = new ApiConfig(environment);
    const adapter = new FastifyAdapter({
        bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
        requestTimeout: REQUEST_TIMEOUT_MS,
        routerOptions: { maxParamLength: MAX_PARAMETER_LENGTH },
        frameworkErrors: (error: Error, _request: unknown, reply: FastifyReply) =>
            sendProblem(reply, error),
        trustProxy: config.server.TRUSTED_PROXIES.join(',') || false,
        logger: createLoggerOptions(config.server.LOG_LEVEL, logStream),
        logController: new LogController({ disableRequestLogging: true }),
    });
    const fastify = adapter.getInstance();
    registerRequestLog(fastify);
    registerSecurityHeaders(fastify);
    acceptEmptyDeleteBody(fastify);
    await registerLimits(fastify, config.server.RATE_LIMIT_PER_MINUTE);
    await fastify.register(fastifyCookie);
    await fastify.register(fastifyMultipart);
    await serveOffice(fastify, config.server);

    const application = await NestFactory.create<NestFastifyApplication>(
        AppModule.register(CoreModule.register(config, gatewayOverrides)),
        adapter,
        // Fastify parses JSON itself; Nest's parser would add HTML form bodies.
        { logger: new NestLogger(fastify.log), abortOnError: false, bodyParser: false },
    );
    serveOpenApi(application);
    return application;
}

/** Listens on the configured host and port. */
export async function startListening(application: NestFastifyApplication): Promise<void> {
    const { HOST, PORT } = application.get(ApiConfig).server;
    await application.listen(PORT, HOST);
}
