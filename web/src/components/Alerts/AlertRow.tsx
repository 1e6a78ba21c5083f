import { mdiAlert, mdiPencil } from '@mdi/js';
import type { ManagedAlert } from '@waypost/common';
import type { ReactElement } from 'react';

import { describeValidity, getAlertHeading } from '../../domain/alerts/describeAlert';
import { formatCount } from '../../domain/formatText';
import { FEED_DESCRIPTIONS } from '../Feeds/feedDescriptions';
import { IconTile, Row, StatusBadge } from '../ui';
import { ALERT_TYPE_STYLES, getAlertRoute } from './alertTypes';
import { LevelBadge } from './LevelBadge';

export function AlertRow({ alert, nowMs }: { alert: ManagedAlert; nowMs: number }): ReactElement {
    const { name, icon, tone } = ALERT_TYPE_STYLES[alert.type];
    const [delivery] = alert.deliveries;
    const facts = [
        name,
        alert.feedName && FEED_DESCRIPTIONS[alert.feedName].publisher,
        describeValidity(alert, nowMs),
        delivery && `Sent to ${formatCount(delivery.sentCount, 'phone')}`,
    ];
    return (
        <Row
            to={getAlertRoute(alert)}
            leading={<IconTile path={icon} tone={tone} />}
            title={getAlertHeading(alert)}
            description={facts.filter(Boolean).join(' · ')}
            trailing={
                <>
                    {alert.isSample && <StatusBadge>Sample</StatusBadge>}
                    {alert.editStatus === 'kept' && (
                        <StatusBadge icon={mdiPencil}>Edited</StatusBadge>
                    )}
                    {alert.editStatus === 'replaced' && (
                        <StatusBadge tone="warning" icon={mdiAlert}>
                            Edit replaced
                        </StatusBadge>
                    )}
                    <LevelBadge level={alert.level} />
                </>
            }
        />
    );
}
