import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';

/** One notification of an alert to all of its recipients. See `DeliveryCounts` for the counts. */
@Entity('push_fan_out')
export class PushFanOutEntity {
    @PrimaryGeneratedColumn('uuid')
    id!: string;

    @Column('text', { name: 'alert_id' })
    alertId!: string;

    /** The version of the alert that caused the notification. */
    @Column('integer')
    version!: number;

    @Column('timestamptz', { name: 'queued_at' })
    queuedAt!: Date;

    @Column('integer', { name: 'recipient_count', default: 0 })
    recipientCount!: number;

    @Column('integer', { name: 'sent_count', default: 0 })
    sentCount!: number;

    @Column('integer', { name: 'failed_count', default: 0 })
    failedCount!: number;

    @Column('integer', { name: 'unregistered_count', default: 0 })
    unregisteredCount!: number;

    @Column('integer', { name: 'cancelled_count', default: 0 })
    cancelledCount!: number;
}
