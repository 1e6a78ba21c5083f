import { Button, Group } from '@mantine/core';
import { mdiBellOffOutline, mdiCheckCircle, mdiPencil } from '@mdi/js';
import { useMutation } from '@tanstack/react-query';
import { isAlertActive, type ManagedAlert } from '@waypost/common';
import type { ReactElement } from 'react';
import { Link } from 'react-router';

import { withdrawAlert } from '../../api/alerts.api';
import { describeValidity, getAlertHeading } from '../../domain/alerts/describeAlert';
import {
    confirmAction,
    ErrorNotice,
    Icon,
    PageHeader,
    Panel,
    showSuccessToast,
    StatusBadge,
    useNow,
} from '../ui';
import { AlertText } from './AlertText';
import { ALERT_TYPE_STYLES, getAlertRoute } from './alertTypes';
import { DeliveryPanel } from './DeliveryPanel';
import { FeedNotice } from './FeedNotice';
import { LevelBadge } from './LevelBadge';
import classes from './style.module.css';

export function AlertDetailPage({ alert }: { alert: ManagedAlert }): ReactElement {
    const nowMs = useNow();
    const isActive = isAlertActive(alert, nowMs);
    const withdrawal = useMutation({
        mutationFn: withdrawAlert,
        onSuccess: () => showSuccessToast('Alert withdrawn'),
    });

    async function confirmWithdrawal(): Promise<void> {
        const isConfirmed = await confirmAction({
            title: 'Withdraw this alert?',
            message:
                'The app will show it as lifted, and notifications that are still waiting will not be sent. Phones are not notified of the withdrawal.',
            confirmLabel: 'Withdraw alert',
            isDestructive: true,
        });
        if (isConfirmed) {
            withdrawal.mutate(alert);
        }
    }

    return (
        <>
            <PageHeader
                title={getAlertHeading(alert)}
                description={`${ALERT_TYPE_STYLES[alert.type].name} alert · ${describeValidity(alert, nowMs)}`}
                back={{ to: '/alerts', label: 'Alerts' }}
                actions={
                    <>
                        {isActive && (
                            <Button
                                variant="default"
                                leftSection={<Icon path={mdiBellOffOutline} />}
                                loading={withdrawal.isPending}
                                onClick={confirmWithdrawal}
                            >
                                Withdraw
                            </Button>
                        )}
                        <Button
                            component={Link}
                            to={`${getAlertRoute(alert)}/edit`}
                            leftSection={<Icon path={mdiPencil} />}
                        >
                            {isActive ? 'Edit' : 'Edit and publish again'}
                        </Button>
                    </>
                }
            />
            <ErrorNotice title="The alert was not withdrawn" error={withdrawal.error} />
            <FeedNotice alert={alert} />
            <div className={classes.columns}>
                <Panel
                    title="Alert"
                    actions={
                        <Group gap="xs">
                            {alert.isSample && <StatusBadge>Sample</StatusBadge>}
                            <LevelBadge level={alert.level} />
                            {isActive ? (
                                <StatusBadge tone="success" icon={mdiCheckCircle}>
                                    In force
                                </StatusBadge>
                            ) : (
                                <StatusBadge icon={mdiBellOffOutline}>Not in force</StatusBadge>
                            )}
                        </Group>
                    }
                >
                    <AlertText alert={alert} />
                </Panel>
                <DeliveryPanel deliveries={alert.deliveries} />
            </div>
        </>
    );
}
