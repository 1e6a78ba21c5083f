import { formatGiftCode, type RedemptionResult } from '@waypost/common';
import type { ReactElement } from 'react';

import { formatDateTime, formatDuration } from '../../domain/formatTime';
import { useAccount } from '../../providers/AccountContext';
import { Icon } from '../ui';
import { OUTCOMES } from './outcomes';
import classes from './style.module.css';

/** The age and "by you" tell a double scan or a retry from a code that is being used again. */
function describeRedemption(
    { redemption, checkedAt }: RedemptionResult,
    ownEmail: string,
): string | null {
    if (!redemption) {
        return null;
    }
    const { redeemedAt, clerkEmail } = redemption;
    const age = formatDuration(Date.parse(checkedAt) - Date.parse(redeemedAt));
    const clerk = clerkEmail === ownEmail ? 'you' : clerkEmail;
    return `${age} ago by ${clerk} (${formatDateTime(redeemedAt)})`;
}

export function ResultPanel({ result }: { result: RedemptionResult }): ReactElement {
    const { email } = useAccount();
    const { title, instruction, icon, tone } = OUTCOMES[result.outcome];
    return (
        <section className={classes.result} data-tone={tone} aria-label="Result">
            <span className={classes.resultIcon}>
                <Icon path={icon} size={48} />
            </span>
            <h2 className={classes.resultTitle}>{title}</h2>
            {result.outcome === 'alreadyRedeemed' && (
                <strong>{describeRedemption(result, email)}</strong>
            )}
            <span>{instruction}</span>
            {result.code && <span className={classes.code}>{formatGiftCode(result.code)}</span>}
        </section>
    );
}
