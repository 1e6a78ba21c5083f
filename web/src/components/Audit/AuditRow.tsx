import { Text } from '@mantine/core';
import type { AuditEntry } from '@waypost/common';
import type { ReactElement } from 'react';

import { formatIdentifier } from '../../domain/formatText';
import { formatDate, formatTimeWithSeconds } from '../../domain/formatTime';
import { IconTile, Row } from '../ui';
import { getActionIcon, getActionName } from './auditActions';

export function AuditRow({ entry }: { entry: AuditEntry }): ReactElement {
    const { action, actorEmail, target, occurredAt } = entry;
    const details = Object.entries(entry.details)
        .filter(([, value]) => value !== null && value !== '')
        .map(([key, value]) => `${formatIdentifier(key)}: ${value}`);
    const tone = action === 'staff.loginFailed' ? 'warning' : 'success';
    return (
        <Row
            leading={<IconTile path={getActionIcon(action)} tone={tone} />}
            title={[getActionName(action), target].filter(Boolean).join(': ')}
            description={[actorEmail ?? 'No signed-in account', ...details].join(' · ')}
            trailing={
                <Text component="time" dateTime={occurredAt} c="dimmed" size="sm">
                    {formatDate(occurredAt)}, {formatTimeWithSeconds(occurredAt)}
                </Text>
            }
        />
    );
}
