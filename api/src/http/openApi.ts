import type { INestApplication } from '@nestjs/common';
import { DocumentBuilder, SwaggerModule, type OpenAPIObject } from '@nestjs/swagger';
import { PROBLEM_CONTENT_TYPE, problemSchema } from '@waypost/common';
import { cleanupOpenApiDoc } from 'nestjs-zod';
import { z } from 'zod';

import { SESSION_COOKIE_NAME } from '../auth/interfaces/staffSession';

function createDocument(application: INestApplication): OpenAPIObject {
    const description = new DocumentBuilder()
        .setTitle('Waypost API')
        .setOpenAPIVersion('3.1.0')
        .addCookieAuth(SESSION_COOKIE_NAME)
        .addGlobalResponse({
            status: 'default',
            description: 'An error',
            content: {
                [PROBLEM_CONTENT_TYPE]: { schema: z.toJSONSchema(problemSchema) as object },
            },
        })
        .build();
    return cleanupOpenApiDoc(SwaggerModule.createDocument(application, description));
}

/** Serves `/openapi.json`, generated from the zod schemas at its first request. */
export function serveOpenApi(application: INestApplication): void {
    SwaggerModule.setup('openapi', application, () => createDocument(application), {
        ui: false,
        raw: ['json'],
        jsonDocumentUrl: 'openapi.json',
    });
}
