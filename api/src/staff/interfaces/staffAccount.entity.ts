import type { StaffAccount, StaffRole } from '@waypost/common';
import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';

@Entity('staff_account')
export class StaffAccountEntity {
    @PrimaryGeneratedColumn('uuid')
    id!: string;

    @Column('text')
    email!: string;

    @Column('text')
    role!: StaffRole;

    @Column('text', { name: 'password_hash' })
    passwordHash!: string;

    @Column('bytea', { name: 'encrypted_totp_secret' })
    encryptedTotpSecret!: Buffer;

    /** The time step of the last accepted code. A code of this step or an earlier one is refused. */
    @Column('bigint', { name: 'last_totp_step', default: 0 })
    lastTotpStep!: string;

    @Column('boolean', { name: 'is_disabled', default: false })
    isDisabled!: boolean;

    @Column('timestamptz', { name: 'created_at' })
    createdAt!: Date;

    @Column('timestamptz', { name: 'last_login_at', nullable: true })
    lastLoginAt!: Date | null;
}

/** The account without its credentials. */
export function toStaffAccount(entity: StaffAccountEntity): StaffAccount {
    return {
        id: entity.id,
        email: entity.email,
        role: entity.role,
        isDisabled: entity.isDisabled,
        createdAt: entity.createdAt.toISOString(),
        lastLoginAt: entity.lastLoginAt?.toISOString() ?? null,
    };
}
