import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('photo')
export class PhotoEntity {
    /** The SHA-256 hash of `jpeg` in hexadecimal, so that a URL's content never changes. */
    @PrimaryColumn('text')
    id!: string;

    @Column('bytea')
    jpeg!: Buffer;

    @Column('timestamptz', { name: 'uploaded_at' })
    uploadedAt!: Date;
}
