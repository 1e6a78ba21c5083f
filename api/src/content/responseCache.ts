import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import type { FastifyReply, FastifyRequest } from 'fastify';

/** A change made by another process is served after at most this long. */
export const REVISION_CHECK_INTERVAL_MS = 500;
export const MAX_CACHE_ENTRY_COUNT = 200;

/** Matches an Accept-Encoding header that lists gzip without `q=0`. */
const ACCEPTS_GZIP = /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/i;

const compress = promisify(gzip);

export interface SerializedResponse {
    etag: string;
    json: Buffer;
    gzippedJson: Buffer;
}

/** A Buffer is JSON that the caller has serialized. */
async function serializeResponse(body: unknown): Promise<SerializedResponse> {
    const json = Buffer.isBuffer(body) ? body : Buffer.from(JSON.stringify(body));
    const etag = `"${createHash('sha1').update(json).digest('base64url')}"`;
    return { etag, json, gzippedJson: await compress(json) };
}

/** Serializes and compresses each response once per revision of the data behind it. */
export class ResponseCache {
    private readonly entries = new Map<string, Promise<SerializedResponse>>();
    private revision: string | null = null;
    private revisionCheck: Promise<void> | null = null;
    private revisionCheckedAtMs = 0;

    /** `loadRevision` must return a different string after each change of the data. */
    constructor(private readonly loadRevision: () => Promise<string>) {}

    /** Makes the next request check the revision. Call it after committing a change. */
    expire(): void {
        this.revisionCheck = null;
    }

    async sendResponse(
        request: FastifyRequest,
        reply: FastifyReply,
        key: string,
        loadBody: () => Promise<unknown>,
    ): Promise<void> {
        const { etag, json, gzippedJson } = await this.getResponse(key, loadBody);
        // The ETag is weak because both encodings share it.
        reply.headers({ etag: `W/${etag}`, 'cache-control': 'no-cache', vary: 'Accept-Encoding' });
        if (request.headers['if-none-match']?.includes(etag)) {
            reply.code(304).send();
            return;
        }
        reply.type('application/json; charset=utf-8');
        if (ACCEPTS_GZIP.test(request.headers['accept-encoding'] ?? '')) {
            reply.header('content-encoding', 'gzip').send(gzippedJson);
        } else {
            reply.send(json);
        }
    }

    async getResponse(key: string, loadBody: () => Promise<unknown>): Promise<SerializedResponse> {
        await this.checkRevision();
        const entry = this.entries.get(key) ?? loadBody().then(serializeResponse);
        // A Map iterates in insertion order, so reinsertion leaves the least recently used first.
        this.entries.delete(key);
        this.entries.set(key, entry);
        if (this.entries.size > MAX_CACHE_ENTRY_COUNT) {
            const [leastRecentKey = key] = this.entries.keys();
            this.entries.delete(leastRecentKey);
        }
        try {
            return await entry;
        } catch (error) {
            this.entries.delete(key);
            throw error;
        }
    }

    private checkRevision(): Promise<void> {
        const nowMs = performance.now();
        if (!this.revisionCheck || nowMs - this.revisionCheckedAtMs >= REVISION_CHECK_INTERVAL_MS) {
            this.revisionCheckedAtMs = nowMs;
            this.revisionCheck = this.loadRevision().then((revision) => {
                if (revision !== this.revision) {
                    this.revision = revision;
                    this.entries.clear();
                }
            });
        }
        return this.revisionCheck;
    }
}
