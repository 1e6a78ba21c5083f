import type { ServerResponse } from 'node:http';

import { HttpAdapterHost } from '@nestjs/core';
import { DeviceService } from '@waypost/api/push/device.service';
import type { PushSender } from '@waypost/api/push/interfaces/pushSender.interface';
import { PushSenders } from '@waypost/api/push/pushSenders';
import { ALERT_TYPES } from '@waypost/common';
import type { FastifyInstance } from 'fastify';

import type { StandIn } from './standIn';

const EVENT_STREAM_TOKEN = 'development-event-stream';

function serveEventStreams(fastify: FastifyInstance, streams: Set<ServerResponse>): void {
    fastify.get('/dev/pushes', (_request, reply) => {
        const stream = reply.hijack().raw;
        stream.writeHead(200, {
            'content-type': 'text/event-stream',
            'cache-control': 'no-store',
            'access-control-allow-origin': '*',
        });
        stream.flushHeaders();
        streams.add(stream);
        stream.on('close', () => streams.delete(stream));
    });
    fastify.addHook('preClose', async () => streams.forEach((stream) => stream.destroy()));
}

/**
 * Accepts every notification in place of APNs and FCM. It registers one device for all topics and
 * publishes that device's notifications as server-sent events at `GET /dev/pushes`.
 */
export async function createPushStandIn(): Promise<StandIn> {
    const streams = new Set<ServerResponse>();
    const fakeSender: PushSender = {
        async sendNotification({ token }, { data, type, title, body }) {
            if (token === EVENT_STREAM_TOKEN) {
                const event = { id: data.alertId, version: data.version, type, title, body };
                streams.forEach((stream) => stream.write(`data: ${JSON.stringify(event)}\n\n`));
            }
            return { status: 'sent' };
        },
        close: () => undefined,
    };
    const senders = new PushSenders({ ios: fakeSender, android: fakeSender });
    return {
        gatewayOverrides: [{ provide: PushSenders, useValue: senders }],
        async start(application) {
            serveEventStreams(application.get(HttpAdapterHost).httpAdapter.getInstance(), streams);
            await application.get(DeviceService).registerDevice({
                token: EVENT_STREAM_TOKEN,
                platform: 'android',
                language: 'en',
                topics: [...ALERT_TYPES],
            });
        },
    };
}
