import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';

import type { PushPlatform } from './pushSender.interface';

/** Devices of one platform that a fan-out has yet to reach. */
@Entity('push_batch')
export class PushBatchEntity {
    @PrimaryGeneratedColumn('identity', { type: 'bigint' })
    id!: string;

    @Column('uuid', { name: 'fan_out_id' })
    fanOutId!: string;

    @Column('text')
    platform!: PushPlatform;

    /** The lowest value is sent first. */
    @Column('integer')
    priority!: number;

    @Column('bigint', { name: 'device_ids', array: true })
    deviceIds!: string[];

    @Column('integer', { name: 'attempt_count' })
    attemptCount!: number;

    @Column('timestamptz', { name: 'run_at' })
    runAt!: Date;
}
