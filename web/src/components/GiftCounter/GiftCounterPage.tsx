import { Button, Loader, Text, Title } from '@mantine/core';
import { mdiCloudAlertOutline, mdiGiftOutline } from '@mdi/js';
import { formatGiftCode, type RedemptionResult } from '@waypost/common';
import type { ReactElement } from 'react';

import { formatTimeWithSeconds } from '../../domain/formatTime';
import { EmptyState, IconTile, PageHeader, Row, RowList } from '../ui';
import { CodeForm } from './CodeForm';
import { OUTCOMES } from './outcomes';
import { ResultPanel } from './ResultPanel';
import classes from './style.module.css';
import { useRedemptions } from './useRedemptions';

function EarlierResults({ results }: { results: RedemptionResult[] }): ReactElement {
    return (
        <>
            <Title order={2}>Earlier at this counter</Title>
            <RowList label="Earlier at this counter">
                {results.map(({ outcome, code, checkedAt }) => (
                    <Row
                        key={checkedAt}
                        leading={
                            <IconTile path={OUTCOMES[outcome].icon} tone={OUTCOMES[outcome].tone} />
                        }
                        title={code ? formatGiftCode(code) : 'Not a gift code'}
                        description={outcome === 'redeemed' ? 'Redeemed' : OUTCOMES[outcome].title}
                        trailing={<Text c="dimmed">{formatTimeWithSeconds(checkedAt)}</Text>}
                    />
                ))}
            </RowList>
        </>
    );
}

export function GiftCounterPage(): ReactElement {
    const { redeem, retry, isPending, error, currentResult, earlierResults } = useRedemptions();

    function renderStatus(): ReactElement {
        if (currentResult) {
            return <ResultPanel result={currentResult} />;
        }
        if (isPending) {
            return (
                <div className={classes.result}>
                    <Loader aria-hidden />
                    Checking the code
                </div>
            );
        }
        if (error) {
            return (
                <EmptyState
                    icon={mdiCloudAlertOutline}
                    tone="danger"
                    title="Could not check the code"
                    action={<Button onClick={retry}>Retry</Button>}
                >
                    {error.message} If Retry says that you redeemed it just now, the first attempt
                    worked: hand over the gift.
                </EmptyState>
            );
        }
        return (
            <EmptyState icon={mdiGiftOutline} title="Ready for the next visitor">
                Scan the QR code on their stamp card, or type the 8 characters under it.
            </EmptyState>
        );
    }

    return (
        <>
            <PageHeader
                title="Gift counter"
                description="A valid code is redeemed at once. Every attempt is recorded in the audit log."
            />
            <CodeForm onSubmit={redeem} />
            <div aria-live="assertive">{renderStatus()}</div>
            {earlierResults.length > 0 && <EarlierResults results={earlierResults} />}
        </>
    );
}
