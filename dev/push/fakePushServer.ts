import { once } from 'node:events';
import {
    createServer,
    type IncomingHttpHeaders,
    type ServerHttp2Session,
    type ServerHttp2Stream,
} from 'node:http2';
import type { AddressInfo } from 'node:net';

export interface PushRequest {
    token: string;
    headers: IncomingHttpHeaders;
    body: string;
}

export interface PushReply {
    status: number;
    headers?: Record<string, string>;
    body?: unknown;
}

const APNS_PATH_PREFIX = '/3/device/';
const MAX_PAYLOAD_BYTES = 4096;
/** FCM's limit. APNs allows more. */
const MAX_CONCURRENT_STREAMS = 100;

function readToken(path: string, body: string): string {
    return path.startsWith(APNS_PATH_PREFIX)
        ? decodeURIComponent(path.slice(APNS_PATH_PREFIX.length))
        : JSON.parse(body).message.token;
}

/** Answers APNs and FCM v1 requests over HTTP/2 on a free loopback port. */
export class FakePushServer {
    origin = '';
    handleRequest: (request: PushRequest) => PushReply | Promise<PushReply> = () => ({
        status: 200,
    });
    private readonly sessions = new Set<ServerHttp2Session>();
    private readonly server = createServer({
        settings: { maxConcurrentStreams: MAX_CONCURRENT_STREAMS },
    });

    async start(): Promise<this> {
        this.server.on('session', (session) => {
            this.sessions.add(session);
            session.on('close', () => this.sessions.delete(session));
        });
        this.server.on('stream', (stream, headers) => this.receiveRequest(stream, headers));
        await once(this.server.listen(0, '127.0.0.1'), 'listening');
        this.origin = `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
        return this;
    }

    closeConnections(): void {
        this.sessions.forEach((session) => session.destroy());
    }

    /** Sends GOAWAY, as both services do before maintenance. Open streams can finish. */
    drainConnections(): void {
        this.sessions.forEach((session) => session.close());
    }

    setStreamLimit(maxConcurrentStreams = MAX_CONCURRENT_STREAMS): void {
        this.server.updateSettings({ maxConcurrentStreams });
    }

    async stop(): Promise<void> {
        this.closeConnections();
        await once(this.server.close(), 'close');
    }

    private receiveRequest(stream: ServerHttp2Stream, headers: IncomingHttpHeaders): void {
        let body = '';
        stream.setEncoding('utf8');
        // A killed client resets its streams.
        stream.on('error', () => undefined);
        stream.on('data', (chunk: string) => (body += chunk));
        stream.on('end', async () => {
            if (body === '') {
                return;
            }
            const token = readToken(headers[':path'] ?? '', body);
            const reply =
                Buffer.byteLength(body) > MAX_PAYLOAD_BYTES
                    ? { status: 413 }
                    : await this.handleRequest({ token, headers, body });
            if (!stream.closed && !stream.destroyed) {
                stream.respond({ ':status': reply.status, ...reply.headers });
                stream.end(JSON.stringify(reply.body));
            }
        });
    }
}
