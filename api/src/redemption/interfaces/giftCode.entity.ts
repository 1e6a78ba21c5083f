import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('gift_code')
export class GiftCodeEntity {
    @PrimaryColumn('text')
    code!: string;

    @Column('bytea', { name: 'card_id_hash' })
    cardIdHash!: Buffer;

    @Column('timestamptz', { name: 'issued_at' })
    issuedAt!: Date;

    @Column('timestamptz', { name: 'redeemed_at', nullable: true })
    redeemedAt!: Date | null;

    @Column('text', { name: 'clerk_email', nullable: true })
    clerkEmail!: string | null;
}
