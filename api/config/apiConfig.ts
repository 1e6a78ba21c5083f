import type { z } from 'zod';

import { feedsConfigSchema, type FeedsConfig } from './feeds.config';
import { pushConfigSchema, type PushConfig } from './push.config';
import { serverConfigSchema, type ServerConfig } from './server.config';

export type Environment = Record<string, string | undefined>;

/** The error omits the received values, because they can be secrets. */
function parseEnvironment<Config>(schema: z.ZodType<Config>, environment: Environment): Config {
    // Compose passes an unset variable as an empty string.
    const result = schema.safeParse(
        Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
    );
    if (!result.success) {
        const lines = result.error.issues.map(
            ({ path, message }) => `${path.join('.')}: ${message}`,
        );
        throw new Error(['Invalid configuration.', ...lines].join('\n  '));
    }
    return result.data;
}

/** The validated environment variables. Injectable in every module. */
export class ApiConfig {
    readonly server: ServerConfig;
    readonly feeds: FeedsConfig;
    readonly push: PushConfig;

    constructor(environment: Environment) {
        this.server = parseEnvironment(serverConfigSchema, environment);
        this.feeds = parseEnvironment(feedsConfigSchema, environment);
        this.push = parseEnvironment(pushConfigSchema, environment);
    }
}
