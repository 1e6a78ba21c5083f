import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../providers/ServicesProvider';
import { useFormatter } from '../../providers/useFormatter';
import { getVisibility } from '../../reducers/tracking.selectors';
import type { SessionSummary } from '../../services/tracking/trackingState';
import { AppText } from '../ui';
import { ActionRow } from './ActionRow';

interface ContactRowProps {
    session: SessionSummary;
    nowMs: number;
}

/** When the server last received a position, and what is still waiting on the phone. */
export function ContactRow({ session, nowMs }: ContactRowProps): ReactElement {
    const { t } = useTranslation('tracking');
    const formatter = useFormatter();
    const { tracking } = useServices();
    const { isRegistered, lastPositionUploadAtMs, queuedPointCount, hasUploadFailure } = session;
    const visibility = getVisibility(session, nowMs);
    const isHealthy = visibility === 'visible' && !hasUploadFailure;

    function getTitle(): string {
        if (lastPositionUploadAtMs !== null) {
            const age = formatter.formatAge(nowMs - lastPositionUploadAtMs);
            return t('contact.received', { age });
        }
        if (hasUploadFailure) {
            return t('contact.offline');
        }
        return t(isRegistered ? 'contact.locating' : 'contact.connecting');
    }

    function getSubtitle(): string {
        if (queuedPointCount > 0) {
            return t('queue.count', { count: queuedPointCount });
        }
        return t(visibility === 'stale' && !hasUploadFailure ? 'queue.noFix' : 'queue.empty');
    }

    return (
        <ActionRow
            icon={isHealthy ? 'cloud-check' : hasUploadFailure ? 'cloud-off-outline' : 'crosshairs'}
            tone={isHealthy ? 'success' : 'warning'}
            title={getTitle()}
            subtitle={getSubtitle()}
            actionLabel={t('retry')}
            onPress={hasUploadFailure ? () => void tracking.uploadNow() : undefined}
        >
            {hasUploadFailure && (
                <AppText variant="secondary" color="warningText">
                    {t('queue.retrying')}
                </AppText>
            )}
        </ActionRow>
    );
}
