import { z } from 'zod';

import { dateTimeSchema, idSchema } from '../fields';
import { giftCodeSchema } from './giftCode';

export const MAX_SCANNED_TEXT_LENGTH = 500;
const MAX_STAMP_COUNT = 100;

/** `POST /gift-codes`. The same `cardId` always gets the same code. */
export const giftRequestSchema = z.object({
    cardId: z.string().regex(/^[\w-]{21}$/, 'must be 21 URL-safe characters'),
    attractionIds: z.array(idSchema).min(1).max(MAX_STAMP_COUNT),
});
export type GiftRequest = z.infer<typeof giftRequestSchema>;

export const giftSchema = z.object({ code: giftCodeSchema, redeemedAt: dateTimeSchema.nullable() });
export type Gift = z.infer<typeof giftSchema>;

/** `POST /staff/redemptions`. `text` is what the scanner or the clerk typed. */
export const redemptionRequestSchema = z.object({
    text: z.string().trim().min(1).max(MAX_SCANNED_TEXT_LENGTH),
});
export type RedemptionRequest = z.infer<typeof redemptionRequestSchema>;

export const redemptionResultSchema = z.object({
    outcome: z.enum(['redeemed', 'alreadyRedeemed', 'unknown']),
    /** Null when the text does not have the form of a code. */
    code: giftCodeSchema.nullable(),
    /** The code's one redemption; null for an unknown code. */
    redemption: z.object({ redeemedAt: dateTimeSchema, clerkEmail: z.string() }).nullable(),
    checkedAt: dateTimeSchema,
});
export type RedemptionResult = z.infer<typeof redemptionResultSchema>;
