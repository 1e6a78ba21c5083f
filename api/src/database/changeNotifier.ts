import { Injectable, Logger, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common';
import { Client } from 'pg';
import {
    DataSource,
    type EntityManager,
    type EntitySubscriberInterface,
    type QueryRunner,
    type TransactionCommitEvent,
} from 'typeorm';

import { ApiConfig } from '../../config/apiConfig';
import { CONNECT_TIMEOUT_MS } from './databaseUrl';

const CHANNEL = 'waypost_change';
const RECONNECT_DELAY_MS = 500;
const KEEP_ALIVE_DELAY_MS = 10_000;

/** Tells every API process that a topic changed, so that each drops its cache of it. */
@Injectable()
export class ChangeNotifier implements OnModuleInit, OnModuleDestroy, EntitySubscriberInterface {
    private readonly logger = new Logger(ChangeNotifier.name);
    private readonly subscriptions: { topic: string; listener: () => void }[] = [];
    private readonly uncommittedTopics = new WeakMap<QueryRunner, string[]>();
    private client?: Client;
    private reconnectTimer?: NodeJS.Timeout;
    private isStopped = false;

    constructor(
        private readonly config: ApiConfig,
        private readonly dataSource: DataSource,
    ) {
        dataSource.subscribers.push(this);
    }

    /**
     * Calls `listener` after each change to `topic`, possibly twice, and after each reconnection
     * to PostgreSQL, because the notifications sent in between are lost.
     */
    subscribe(topic: string, listener: () => void): void {
        this.subscriptions.push({ topic, listener });
    }

    /**
     * Announces a change, at the commit of `manager`'s transaction when it has one. This process's
     * listeners run before the commit returns, so a request sees its own write.
     */
    async publish(topic: string, manager: EntityManager = this.dataSource.manager): Promise<void> {
        await manager.query('SELECT pg_notify($1, $2)', [CHANNEL, topic]);
        const { queryRunner } = manager;
        if (queryRunner?.isTransactionActive) {
            const earlierTopics = this.uncommittedTopics.get(queryRunner) ?? [];
            this.uncommittedTopics.set(queryRunner, [...earlierTopics, topic]);
        } else {
            this.callListeners(topic);
        }
    }

    afterTransactionCommit({ queryRunner }: TransactionCommitEvent): void {
        this.uncommittedTopics.get(queryRunner)?.forEach((topic) => this.callListeners(topic));
    }

    async onModuleInit(): Promise<void> {
        await this.connect();
    }

    async onModuleDestroy(): Promise<void> {
        this.isStopped = true;
        clearTimeout(this.reconnectTimer);
        await this.client?.end();
    }

    private async connect(): Promise<void> {
        const client = new Client({
            connectionString: this.config.server.DATABASE_URL,
            application_name: CHANNEL,
            connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
            keepAlive: true,
            keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
        });
        this.client = client;
        client.on('notification', ({ payload }) => this.callListeners(payload));
        client.on('error', (error) => this.logger.warn(`Connection lost: ${error.message}`));
        client.once('end', () => this.scheduleReconnect());
        try {
            await client.connect();
            await client.query(`LISTEN ${CHANNEL}`);
        } catch (error) {
            this.logger.warn(`Cannot listen for changes: ${String(error)}`);
            await client.end();
            return;
        }
        this.subscriptions.forEach(({ listener }) => listener());
    }

    private scheduleReconnect(): void {
        if (!this.isStopped) {
            this.reconnectTimer = setTimeout(() => void this.connect(), RECONNECT_DELAY_MS);
        }
    }

    private callListeners(changedTopic: string | undefined): void {
        this.subscriptions
            .filter(({ topic }) => topic === changedTopic)
            .forEach(({ listener }) => listener());
    }
}
