import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;
const MIN_DISTINCT_SECRET_CHARACTERS = 12;
export const SECRET_HINT = 'generate one with `openssl rand -base64 48`';

const countSchema = z.coerce.number().int();

export const serverConfigSchema = z
    .object({
        DATABASE_URL: z.url({
            protocol: /^postgres(ql)?$/,
            error: 'must be a postgres://user:password@host:port/database URL',
        }),
        DATABASE_POOL_SIZE: countSchema.min(2).default(10),
        HOST: z.string().default('0.0.0.0'),
        PORT: countSchema.min(0).max(65_535).default(3000),
        /** Required by `KeyService`, which commands that handle no credentials do not load. */
        APP_SECRET: z
            .string()
            .refine(
                (secret) =>
                    secret.length >= MIN_SECRET_LENGTH &&
                    new Set(secret).size >= MIN_DISTINCT_SECRET_CHARACTERS,
                `must be at least ${MIN_SECRET_LENGTH} random characters; ${SECRET_HINT}`,
            )
            .optional(),
        SECURE_COOKIE: z.stringbool().default(true),
        TRUSTED_PROXIES: z
            .string()
            .transform((list) => list.split(',').map((address) => address.trim()))
            .pipe(
                z.array(
                    z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
                        error: 'must be an IP address or a CIDR range',
                    }),
                ),
            )
            .default([]),
        RATE_LIMIT_PER_MINUTE: countSchema.min(1).default(60_000),
        /** 0 runs no background jobs in this process. */
        WORKER_CONCURRENCY: countSchema.min(0).default(4),
        LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
        OFFICE_DIRECTORY: z.string().default('web/dist'),
        TILE_URL: z
            .url({ protocol: /^https?$/ })
            .refine(
                (url) => ['{z}', '{x}', '{y}'].every((placeholder) => url.includes(placeholder)),
                'must contain {z}, {x} and {y}',
            )
            .optional(),
        TILE_ATTRIBUTION: z.string().optional(),
    })
    .refine((config) => !config.TILE_URL || config.TILE_ATTRIBUTION, {
        path: ['TILE_ATTRIBUTION'],
        error: 'is required when TILE_URL is set',
    });
export type ServerConfig = z.infer<typeof serverConfigSchema>;
