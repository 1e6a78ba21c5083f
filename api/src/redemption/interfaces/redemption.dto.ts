import {
    giftRequestSchema,
    giftSchema,
    redemptionRequestSchema,
    redemptionResultSchema,
} from '@waypost/common';
import { createZodDto } from 'nestjs-zod';

export class GiftRequestDto extends createZodDto(giftRequestSchema) {}
export class GiftDto extends createZodDto(giftSchema) {}
export class RedemptionRequestDto extends createZodDto(redemptionRequestSchema) {}
export class RedemptionResultDto extends createZodDto(redemptionResultSchema) {}
