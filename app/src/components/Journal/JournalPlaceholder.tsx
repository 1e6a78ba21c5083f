import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../providers/ServicesProvider';
import { EmptyState, Skeleton } from '../ui';

/** Stands in for the journal's content until it has been read. */
export function JournalPlaceholder({ status }: { status: 'loading' | 'failed' }): ReactElement {
    const { t } = useTranslation(['journal', 'common']);
    const { journal } = useServices();
    return status === 'loading' ? (
        <Skeleton />
    ) : (
        <EmptyState
            icon="alert-circle-outline"
            title={t('loadFailedTitle')}
            message={t('loadFailedMessage')}
            action={{ label: t('common:retry'), onPress: () => void journal.loadSummaries() }}
        />
    );
}
