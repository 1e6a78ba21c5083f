import { Progress, Text } from '@mantine/core';
import type { DeliveryCounts } from '@waypost/common';
import type { ReactElement } from 'react';

import { formatCount, formatNumber } from '../../domain/formatText';
import { formatDateTime } from '../../domain/formatTime';
import { Panel } from '../ui';
import classes from './style.module.css';

const UNSENT_LABELS = [
    ['pendingCount', 'Waiting to be sent'],
    ['unregisteredCount', 'App removed or topic off'],
    ['failedCount', 'Could not be sent'],
    ['cancelledCount', 'Stopped by a later change'],
] as const;

function Delivery({ delivery }: { delivery: DeliveryCounts }): ReactElement {
    const { queuedAt, sentCount, recipientCount } = delivery;
    return (
        <div className={classes.delivery}>
            <Text c="dimmed" size="sm">
                {formatDateTime(queuedAt)}
            </Text>
            {recipientCount === 0 ? (
                <Text>No phone had this topic switched on.</Text>
            ) : (
                <>
                    <Text>
                        <span className={classes.figure}>{formatNumber(sentCount)}</span> of{' '}
                        {formatCount(recipientCount, 'phone')}
                    </Text>
                    <Progress aria-label="Sent" value={(100 * sentCount) / recipientCount} />
                </>
            )}
            <dl className={classes.counts}>
                {UNSENT_LABELS.filter(([key]) => delivery[key] > 0).map(([key, label]) => (
                    <div key={key}>
                        <dt>{label}</dt>
                        <dd>{formatNumber(delivery[key])}</dd>
                    </div>
                ))}
            </dl>
        </div>
    );
}

export function DeliveryPanel({ deliveries }: { deliveries: DeliveryCounts[] }): ReactElement {
    if (deliveries.length === 0) {
        return (
            <Panel title="Notifications sent">
                <Text c="dimmed">
                    None. Alerts that were already in force when a feed was first read appear in the
                    app without a notification.
                </Text>
            </Panel>
        );
    }
    return (
        <Panel title="Notifications sent" description="Handed to Apple or Google for delivery.">
            {deliveries.map((delivery) => (
                <Delivery key={delivery.version} delivery={delivery} />
            ))}
        </Panel>
    );
}
