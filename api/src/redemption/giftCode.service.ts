import { createHash, randomInt } from 'node:crypto';

import { ConflictException, Injectable } from '@nestjs/common';
import {
    GIFT_CODE_ALPHABET,
    GIFT_CODE_LENGTH,
    isCardComplete,
    isStampSpot,
    type Gift,
    type GiftRequest,
    type StoredAttraction,
} from '@waypost/common';
import { DataSource } from 'typeorm';

import { ContentRepository } from '../content/content.repository';
import { Clock } from '../gateway/clock';
import { GiftCodeEntity } from './interfaces/giftCode.entity';

function generateCode(): string {
    return Array.from({ length: GIFT_CODE_LENGTH }, () =>
        GIFT_CODE_ALPHABET.charAt(randomInt(GIFT_CODE_ALPHABET.length)),
    ).join('');
}

@Injectable()
export class GiftCodeService {
    constructor(
        private readonly dataSource: DataSource,
        private readonly contentRepository: ContentRepository,
        private readonly clock: Clock,
    ) {}

    /** A card that has a code keeps it, even after the stamp spots change. */
    async issueCode({ cardId, attractionIds }: GiftRequest): Promise<Gift> {
        const giftCodes = this.dataSource.getRepository(GiftCodeEntity);
        const cardIdHash = createHash('sha256').update(cardId).digest();
        if (!(await giftCodes.existsBy({ cardIdHash }))) {
            await this.assertCardComplete(attractionIds);
            // Of two concurrent requests for one card, the second inserts nothing.
            await this.dataSource.query(
                `INSERT INTO gift_code (code, card_id_hash, issued_at) VALUES ($1, $2, $3)
                ON CONFLICT (card_id_hash) DO NOTHING`,
                [generateCode(), cardIdHash, this.clock.getNow()],
            );
        }
        const { code, redeemedAt } = await giftCodes.findOneByOrFail({ cardIdHash });
        return { code, redeemedAt: redeemedAt?.toISOString() ?? null };
    }

    private async assertCardComplete(attractionIds: string[]): Promise<void> {
        const rows = await this.contentRepository.listRows(this.dataSource.manager, 'attractions');
        const spots = rows.map((row) => row.item as StoredAttraction).filter(isStampSpot);
        if (!isCardComplete(spots, attractionIds)) {
            throw new ConflictException(
                `attractionIds must include all ${spots.length} current stamp spots`,
            );
        }
    }
}
