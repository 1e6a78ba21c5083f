const MAX_DESCRIPTION_LENGTH = 500;

/** Includes the chain of causes: `fetch` reports every network error as "fetch failed". */
export function describeError(error: unknown): string {
    const { message, cause } = Object(error) as Partial<Error>;
    const description = [message ?? String(error), cause && describeError(cause)]
        .filter(Boolean)
        .join(': ');
    // PostgreSQL's text type cannot hold the NUL characters of a quoted binary response.
    return description.replaceAll('\0', '').slice(0, MAX_DESCRIPTION_LENGTH);
}
