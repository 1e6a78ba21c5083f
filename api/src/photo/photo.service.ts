import { createHash } from 'node:crypto';

import { Injectable, NotFoundException, UnprocessableEntityException } from '@nestjs/common';
import { DAY_MS, type UploadedPhoto } from '@waypost/common';
import sharp from 'sharp';
import { DataSource } from 'typeorm';

import { AuditService, type Actor } from '../audit/audit.service';
import { Clock } from '../gateway/clock';
import { PhotoEntity } from './interfaces/photo.entity';

/** Leaves time to save the form for which a photo was uploaded. */
export const UNUSED_PHOTO_RETENTION_MS = 7 * DAY_MS;

const MAX_INPUT_PIXEL_COUNT = 100_000_000;
const MAX_SIDE_PIXELS = 1600;
const JPEG_QUALITY = 82;
const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];

/** sharp writes no metadata unless asked, so the camera's GPS position is dropped. */
async function encodeJpeg(content: Uint8Array): Promise<Buffer> {
    const image = sharp(content, { limitInputPixels: MAX_INPUT_PIXEL_COUNT });
    const { format } = await image.metadata();
    if (!ACCEPTED_FORMATS.includes(format)) {
        throw new Error(`format must be ${ACCEPTED_FORMATS.join(', ')}, received ${format}`);
    }
    return image
        .autoOrient()
        .resize(MAX_SIDE_PIXELS, MAX_SIDE_PIXELS, { fit: 'inside', withoutEnlargement: true })
        .flatten({ background: 'white' })
        .jpeg({ quality: JPEG_QUALITY, progressive: true })
        .toBuffer();
}

@Injectable()
export class PhotoService {
    constructor(
        private readonly dataSource: DataSource,
        private readonly auditService: AuditService,
        private readonly clock: Clock,
    ) {}

    async savePhoto(actor: Actor, content: Uint8Array): Promise<UploadedPhoto> {
        const jpeg = await encodeJpeg(content).catch((cause: unknown) => {
            throw new UnprocessableEntityException(
                `The file must be a complete JPEG, PNG or WebP picture of at most ${MAX_INPUT_PIXEL_COUNT / 1e6} megapixels`,
                { cause },
            );
        });
        const id = createHash('sha256').update(jpeg).digest('hex');
        await this.dataSource.transaction(async (manager) => {
            await manager.upsert(PhotoEntity, { id, jpeg, uploadedAt: this.clock.getNow() }, [
                'id',
            ]);
            await this.auditService.recordEvent(
                { actor, action: 'content.uploadPhoto', target: id },
                manager,
            );
        });
        return { photoUrl: `/photos/${id}.jpg` };
    }

    async getJpeg(id: string): Promise<Buffer> {
        const photo = await this.dataSource.manager.findOneBy(PhotoEntity, { id });
        if (!photo) {
            throw new NotFoundException(`No photo has the id "${id}"`);
        }
        return photo.jpeg;
    }

    async purgeUnusedPhotos(): Promise<void> {
        await this.dataSource.query(
            `DELETE FROM photo WHERE uploaded_at < $1 AND id NOT IN (
                SELECT (regexp_matches(item::text, '/photos/([0-9a-f]+)', 'g'))[1]
                FROM content_item WHERE NOT is_removed
            )`,
            [new Date(this.clock.getNow().getTime() - UNUSED_PHOTO_RETENTION_MS)],
        );
    }
}
