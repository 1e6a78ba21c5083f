import { once } from 'node:events';
import { connect, type ClientHttp2Session, type IncomingHttpHeaders } from 'node:http2';

export interface Http2Response {
    status: number;
    headers: IncomingHttpHeaders;
    body: string;
}

/** FCM allows 100 concurrent streams on a connection; this many carry one batch at once. */
const CONNECTION_COUNT = 5;
const TIMEOUT_MS = 10_000;
/** Firewalls drop idle connections silently, and the next alert would wait for `TIMEOUT_MS`. */
const KEEP_ALIVE_DELAY_MS = 60_000;

interface Connection {
    session: ClientHttp2Session;
    /** Resolves when the server has stated how many concurrent streams it allows. */
    ready: Promise<unknown>;
}

/** Multiplexes POST requests to one origin over persistent HTTP/2 connections. */
export class Http2Client {
    private readonly connections = new Map<number, Connection>();
    private requestCount = 0;

    constructor(private readonly origin: string) {}

    async post(
        path: string,
        headers: Record<string, string>,
        body: string,
    ): Promise<Http2Response> {
        const { session, ready } = this.getConnection(this.requestCount++ % CONNECTION_COUNT);
        await ready;
        return new Promise((resolve, reject) => {
            const stream = session.request({ ':method': 'POST', ':path': path, ...headers });
            let response: Http2Response | undefined;
            stream.setEncoding('utf8');
            // A stream that times out suggests a dead connection, which must not be reused.
            stream.setTimeout(TIMEOUT_MS, () =>
                session.destroy(new Error(`${this.origin} did not respond in ${TIMEOUT_MS} ms`)),
            );
            stream.on('response', (responseHeaders) => {
                const status = Number(responseHeaders[':status']);
                response = { status, headers: responseHeaders, body: '' };
            });
            stream.on('data', (chunk: string) => {
                if (response) {
                    response.body += chunk;
                }
            });
            stream.on('error', reject);
            stream.on('close', () =>
                response
                    ? resolve(response)
                    : reject(new Error(`${this.origin} closed the stream without a response`)),
            );
            stream.end(body);
        });
    }

    close(): void {
        this.connections.forEach(({ session }) => session.destroy());
        this.connections.clear();
    }

    private getConnection(index: number): Connection {
        const current = this.connections.get(index);
        if (current && !current.session.closed && !current.session.destroyed) {
            return current;
        }
        const session = connect(this.origin);
        session.once('connect', (_session, socket) =>
            socket.setKeepAlive(true, KEEP_ALIVE_DELAY_MS),
        );
        const ready = once(session, 'remoteSettings', { signal: AbortSignal.timeout(TIMEOUT_MS) });
        ready.catch(() => session.destroy());
        // The session's streams receive the same error and report it to their callers.
        session.on('error', () => undefined);
        const connection = { session, ready };
        this.connections.set(index, connection);
        return connection;
    }
}
