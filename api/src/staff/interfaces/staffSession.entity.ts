import { Column, Entity, JoinColumn, ManyToOne, PrimaryGeneratedColumn } from 'typeorm';

import { StaffAccountEntity } from './staffAccount.entity';

@Entity('staff_session')
export class StaffSessionEntity {
    @PrimaryGeneratedColumn('uuid')
    id!: string;

    @Column('uuid', { name: 'account_id' })
    accountId!: string;

    @ManyToOne(() => StaffAccountEntity)
    @JoinColumn({ name: 'account_id' })
    account!: StaffAccountEntity;

    @Column('timestamptz', { name: 'expires_at' })
    expiresAt!: Date;
}
