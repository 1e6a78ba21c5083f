import { Text } from '@mantine/core';
import { mdiBellOffOutline, mdiCellphoneMessage } from '@mdi/js';
import { useQuery } from '@tanstack/react-query';
import type { AlertType } from '@waypost/common';
import type { ReactElement } from 'react';

import { audienceQuery } from '../../api/alerts.api';
import { formatCount } from '../../domain/formatText';
import { IconTile, Notice } from '../ui';
import classes from './style.module.css';

const PLATFORM_NAMES = { ios: 'iPhones', android: 'Android phones' };

interface RecipientSummaryProps {
    type: AlertType;
    shouldNotify: boolean;
}

export function RecipientSummary({ type, shouldNotify }: RecipientSummaryProps): ReactElement {
    const { data: audience } = useQuery(audienceQuery);
    const phones = audience ? formatCount(audience.recipientCounts[type], 'phone') : 'Phones';
    const unreachablePlatforms = audience?.unconfiguredPlatforms ?? [];
    const recipients =
        type === 'emergency' ? 'Everyone with the app.' : `Everyone with ${type} alerts on.`;
    return (
        <>
            <div className={classes.recipients} role="status">
                <IconTile
                    path={shouldNotify ? mdiCellphoneMessage : mdiBellOffOutline}
                    tone={shouldNotify ? 'success' : 'neutral'}
                />
                <div>
                    <Text fw={700}>
                        {shouldNotify ? `${phones} will be notified` : 'No new notification'}
                    </Text>
                    <Text c="dimmed" size="sm">
                        {shouldNotify ? recipients : 'Only a new level notifies phones again.'}
                    </Text>
                </div>
            </div>
            {shouldNotify && unreachablePlatforms.length > 0 && (
                <Notice tone="warning" title="Notifications are not set up">
                    {unreachablePlatforms.map((platform) => PLATFORM_NAMES[platform]).join(' and ')}{' '}
                    will see this alert only in the app. Tell the person who runs the server.
                </Notice>
            )}
        </>
    );
}
