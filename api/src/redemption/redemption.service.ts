import { Injectable } from '@nestjs/common';
import {
    formatGiftCode,
    parseGiftCode,
    type RedemptionResult,
    type StaffAccount,
} from '@waypost/common';
import { DataSource, IsNull, type EntityManager } from 'typeorm';

import { AuditService } from '../audit/audit.service';
import { Clock } from '../gateway/clock';
import { GiftCodeEntity } from './interfaces/giftCode.entity';

type Attempt = Pick<RedemptionResult, 'outcome' | 'redemption'>;

const UNKNOWN_CODE: Attempt = { outcome: 'unknown', redemption: null };

const AUDIT_ACTIONS: Record<RedemptionResult['outcome'], string> = {
    redeemed: 'redemption.redeem',
    alreadyRedeemed: 'redemption.refuseUsed',
    unknown: 'redemption.refuseUnknown',
};

@Injectable()
export class RedemptionService {
    constructor(
        private readonly dataSource: DataSource,
        private readonly auditService: AuditService,
        private readonly clock: Clock,
    ) {}

    /** Audits every attempt. Text that is not a code is not stored: it could be any barcode. */
    redeemCode(clerk: StaffAccount, text: string): Promise<RedemptionResult> {
        const code = parseGiftCode(text);
        return this.dataSource.transaction(async (manager) => {
            const attempt = code ? await this.markRedeemed(manager, code, clerk) : UNKNOWN_CODE;
            await this.auditService.recordEvent(
                {
                    actor: clerk,
                    action: AUDIT_ACTIONS[attempt.outcome],
                    target: code ? formatGiftCode(code) : undefined,
                },
                manager,
            );
            return { ...attempt, code, checkedAt: this.clock.getNow().toISOString() };
        });
    }

    private async markRedeemed(
        manager: EntityManager,
        code: string,
        clerk: StaffAccount,
    ): Promise<Attempt> {
        // A concurrent update waits for the row lock, and then no longer matches the condition.
        const { affected } = await manager.update(
            GiftCodeEntity,
            { code, redeemedAt: IsNull() },
            { redeemedAt: this.clock.getNow(), clerkEmail: clerk.email },
        );
        const row = await manager.findOneBy(GiftCodeEntity, { code });
        if (!row?.redeemedAt || !row.clerkEmail) {
            return UNKNOWN_CODE;
        }
        return {
            outcome: affected ? 'redeemed' : 'alreadyRedeemed',
            redemption: { redeemedAt: row.redeemedAt.toISOString(), clerkEmail: row.clerkEmail },
        };
    }
}
