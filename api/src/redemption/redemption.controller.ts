import { Body, Controller, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import type { Gift, RedemptionResult, StaffAccount } from '@waypost/common';

import { CurrentStaff, Public, RequireRole } from '../auth/access.decorators';
import { RouteLimits } from '../http/limits';
import { GiftCodeService } from './giftCode.service';
import {
    GiftDto,
    GiftRequestDto,
    RedemptionRequestDto,
    RedemptionResultDto,
} from './interfaces/redemption.dto';
import { RedemptionService } from './redemption.service';

/** Enough for a coach party behind one carrier address. A refused phone tries again later. */
export const GIFT_REQUESTS_PER_ADDRESS_PER_MINUTE = 60;
const MAX_BODY_BYTES = 32 * 1024;

@Controller()
export class RedemptionController {
    constructor(
        private readonly giftCodeService: GiftCodeService,
        private readonly redemptionService: RedemptionService,
    ) {}

    @Post('gift-codes')
    @Public()
    @HttpCode(HttpStatus.OK)
    @RouteLimits({
        bodyBytes: MAX_BODY_BYTES,
        requestsPerAddressPerMinute: GIFT_REQUESTS_PER_ADDRESS_PER_MINUTE,
    })
    @ApiOkResponse({ type: GiftDto })
    issueCode(@Body() request: GiftRequestDto): Promise<Gift> {
        return this.giftCodeService.issueCode(request);
    }

    @Post('staff/redemptions')
    @RequireRole('redemptionClerk')
    @HttpCode(HttpStatus.OK)
    @ApiOkResponse({ type: RedemptionResultDto })
    redeemCode(
        @CurrentStaff() clerk: StaffAccount,
        @Body() { text }: RedemptionRequestDto,
    ): Promise<RedemptionResult> {
        return this.redemptionService.redeemCode(clerk, text);
    }
}
