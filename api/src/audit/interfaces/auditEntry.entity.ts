import type { AuditDetails } from '@waypost/common';
import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';

@Entity('audit_entry')
export class AuditEntryEntity {
    @PrimaryGeneratedColumn('identity', { type: 'bigint', generatedIdentity: 'ALWAYS' })
    id!: string;

    @Column('timestamptz', { name: 'occurred_at' })
    occurredAt!: Date;

    @Column('text', { name: 'actor_email', nullable: true })
    actorEmail!: string | null;

    @Column('text')
    action!: string;

    @Column('text', { nullable: true })
    target!: string | null;

    @Column('bytea', { name: 'phone_hash', nullable: true })
    phoneHash!: Buffer | null;

    @Column('jsonb')
    details!: AuditDetails;
}
