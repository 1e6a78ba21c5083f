import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../providers/ServicesProvider';
import { isLocationIssue } from '../../reducers/tracking.selectors';
import type { ReadinessIssue } from '../../services/tracking/readinessMonitor';
import { useAppSelector } from '../../store/useAppSelector';
import { ListRow, type IconName } from '../ui';
import { ActionRow } from './ActionRow';

/** `action` is a translation key; null when the app cannot help. */
const ISSUE_ROWS = {
    locationOff: { icon: 'map-marker-off', action: 'issue.settings' },
    notAlways: { icon: 'map-marker-alert', action: 'issue.settings' },
    updatesFailed: { icon: 'crosshairs-off', action: 'retry' },
    approximate: { icon: 'map-marker-radius', action: 'issue.settings' },
    batteryLow: { icon: 'battery-10', action: null },
    batterySaver: { icon: 'battery-plus-variant', action: 'issue.settings' },
    notifications: { icon: 'bell-off', action: 'issue.turnOn' },
} as const satisfies Record<ReadinessIssue, { icon: IconName; action: string | null }>;

export function IssueRow({ issue }: { issue: ReadinessIssue }): ReactElement {
    const { t } = useTranslation('tracking');
    const { tracking } = useServices();
    const percent = useAppSelector((state) => state.tracking.device.battery.percent);
    const { icon, action } = ISSUE_ROWS[issue];
    return (
        <ActionRow
            icon={icon}
            tone={isLocationIssue(issue) ? 'danger' : 'warning'}
            title={t(`issue.${issue}.title`, { percent })}
            subtitle={t(`issue.${issue}.hint`)}
            actionLabel={action ? t(action) : ''}
            onPress={action ? () => void tracking.resolveReadinessIssue(issue) : undefined}
        />
    );
}

export function ReadyRow(): ReactElement {
    const { t } = useTranslation('tracking');
    const percent = useAppSelector((state) => state.tracking.device.battery.percent);
    const batterySuffix = percent === null ? '' : ` · ${t('ready.battery', { percent })}`;
    return (
        <ListRow
            icon="check-all"
            tone="success"
            title={t('ready.title')}
            subtitle={t('ready.hint') + batterySuffix}
        />
    );
}
