import { dateTimeSchema, giftSchema } from '@waypost/common';
import { z } from 'zod';

import type { StoredValueFormat } from './storedValue';

const stampSchema = z.object({ attractionId: z.string(), collectedAt: dateTimeSchema });
export type Stamp = z.infer<typeof stampSchema>;

const stampCardSchema = z.object({
    /** Kept apart from the attractions, so that no content update or cleared cache changes them. */
    stamps: z.array(stampSchema),
    /** Random. Created when the card is first complete, and stored before the API sees it. */
    cardId: z.string().nullable(),
    gift: giftSchema.nullable().catch(null),
});
export type StampCard = z.infer<typeof stampCardSchema>;

export const EMPTY_STAMP_CARD: StampCard = { stamps: [], cardId: null, gift: null };

export const STAMP_CARD_FORMAT: StoredValueFormat<StampCard> = {
    key: 'stamps',
    schema: stampCardSchema,
};
