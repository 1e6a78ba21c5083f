const LOCAL_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/waypost';

/** Also bounds the wait for a pooled connection, so that an overloaded API answers 503. */
export const CONNECT_TIMEOUT_MS = 5000;

/** The database of commands, development and tests. The production server has no default. */
export function getDatabaseUrl(): string {
    return process.env.DATABASE_URL || LOCAL_DATABASE_URL;
}

/** Builds the message for a failed first connection. It omits the password of `databaseUrl`. */
export function createConnectionError(databaseUrl: string, cause: unknown): Error {
    const { host, username } = new URL(databaseUrl);
    const { message, code } = cause as NodeJS.ErrnoException;
    return new Error(
        `Cannot connect to PostgreSQL at ${host} as "${username}": ${message || code}\n` +
            'Start PostgreSQL, or set DATABASE_URL=postgres://user:password@host:5432/database',
        { cause },
    );
}
