import type { CollectionName } from '@waypost/common';
import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('content_collection')
export class ContentCollectionEntity {
    @PrimaryColumn('text')
    name!: CollectionName;

    /** Increases with each change of what the collection serves. */
    @Column('integer', { default: 0 })
    revision!: number;

    @Column('timestamptz', { name: 'updated_at' })
    updatedAt!: Date;

    @Column('text', { nullable: true })
    attribution!: string | null;

    @Column('boolean', { name: 'is_attribution_edited', default: false })
    isAttributionEdited!: boolean;

    /** True when real items hold values from a sample feed, such as border waiting times. */
    @Column('boolean', { name: 'has_sample_values', default: false })
    hasSampleValues!: boolean;
}
