import { createHash } from 'node:crypto';

import { Injectable } from '@nestjs/common';
import {
    ALERT_TYPES,
    type AlertType,
    type Audience,
    type Language,
    type RegisterDeviceRequest,
} from '@waypost/common';
import { DataSource, type EntityManager } from 'typeorm';

import { PUSH_PLATFORMS, type PushTarget } from './interfaces/pushSender.interface';
import { PushSenders } from './pushSenders';

export interface Device extends PushTarget {
    id: string;
    language: Language;
}

/** A token can exceed the size of an index entry, so devices are looked up by its hash. */
function hashToken(token: string): Buffer {
    return createHash('sha256').update(token).digest();
}

@Injectable()
export class DeviceService {
    constructor(
        private readonly dataSource: DataSource,
        private readonly senders: PushSenders,
    ) {}

    async registerDevice(request: RegisterDeviceRequest): Promise<void> {
        const { token, previousToken, platform, language } = request;
        if (previousToken !== undefined && previousToken !== token) {
            await this.rotateToken(previousToken, token);
        }
        const topics = [...new Set([...request.topics, 'emergency'])];
        await this.dataSource.query(
            `INSERT INTO push_device (token, token_hash, platform, apns_environment, language, topics)
            VALUES ($1, $2, $3, $4, $5, $6)
            ON CONFLICT (token_hash) DO UPDATE SET
                platform = $3, apns_environment = $4, language = $5, topics = $6`,
            [
                token,
                hashToken(token),
                platform,
                request.apnsEnvironment ?? 'production',
                language,
                topics,
            ],
        );
    }

    async getAudience(): Promise<Audience> {
        const rows = await this.dataSource.query<{ topics: AlertType[]; count: number }[]>(
            'SELECT topics, count(*)::int FROM push_device GROUP BY topics',
        );
        const recipientCounts = ALERT_TYPES.map((type) => [
            type,
            rows.reduce((sum, { topics, count }) => sum + (topics.includes(type) ? count : 0), 0),
        ]);
        return {
            recipientCounts: Object.fromEntries(recipientCounts),
            unconfiguredPlatforms: PUSH_PLATFORMS.filter((name) => !this.senders.byPlatform[name]),
        };
    }

    /** Returns the devices among `ids` that still exist and subscribe to `topic`. */
    findSubscribers(manager: EntityManager, ids: string[], topic: AlertType): Promise<Device[]> {
        return manager.query(
            `SELECT id, token, language, apns_environment AS "apnsEnvironment"
            FROM push_device WHERE id = ANY ($1) AND $2 = ANY (topics)`,
            [ids, topic],
        );
    }

    /** Matches by token, so a device that has rotated its token in the meantime stays. */
    async removeTokens(manager: EntityManager, tokens: string[]): Promise<void> {
        // SKIP LOCKED avoids a deadlock with another batch that removes the same devices.
        await manager.query(
            `DELETE FROM push_device WHERE id IN (
                SELECT id FROM push_device WHERE token_hash = ANY ($1) FOR UPDATE SKIP LOCKED
            )`,
            [tokens.map(hashToken)],
        );
    }

    /** The device keeps its id, so notifications that are already queued reach the new token. */
    private async rotateToken(previousToken: string, token: string): Promise<void> {
        const previousHash = hashToken(previousToken);
        await this.dataSource.query(
            `UPDATE push_device SET token = $2, token_hash = $3
            WHERE token_hash = $1 AND NOT EXISTS (SELECT FROM push_device WHERE token_hash = $3)`,
            [previousHash, token, hashToken(token)],
        );
        await this.dataSource.query('DELETE FROM push_device WHERE token_hash = $1', [
            previousHash,
        ]);
    }
}
