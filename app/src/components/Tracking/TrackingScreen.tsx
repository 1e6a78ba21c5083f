import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../providers/ServicesProvider';
import type { SessionSummary } from '../../services/tracking/trackingState';
import { useAppSelector } from '../../store/useAppSelector';
import { useTheme } from '../../theme';
import { Button, EmptyState, Screen } from '../ui';
import { ActiveSession } from './ActiveSession';
import { StartFields } from './StartFields';
import { StartHeader } from './StartHeader';
import { useStartForm } from './useStartForm';
import { useStopTracking } from './useStopTracking';

function StartView(): ReactElement {
    const { t } = useTranslation('tracking');
    const { isLargeText } = useTheme();
    const form = useStartForm();
    const startButton = (
        <Button label={t('start')} isBusy={form.isBusy} onPress={() => void form.submitForm()} />
    );
    // Large text pushes the consent off the screen, so the button then follows it unpinned.
    return (
        <Screen title={t('title')} footer={!isLargeText && startButton}>
            <StartHeader />
            <StartFields form={form} />
            {isLargeText && startButton}
        </Screen>
    );
}

function ActiveView({ session }: { session: SessionSummary }): ReactElement {
    const { t } = useTranslation('tracking');
    const { tracking } = useServices();
    const stopTracking = useStopTracking();
    return (
        <Screen
            title={t('title')}
            onRefresh={() => tracking.uploadNow()}
            footer={
                <Button label={t('stop')} variant="outline" onPress={() => void stopTracking()} />
            }
        >
            <ActiveSession session={session} />
        </Screen>
    );
}

export function TrackingScreen(): ReactElement {
    const { t } = useTranslation(['tracking', 'common']);
    const { tracking } = useServices();
    const { status, session } = useAppSelector((state) => state.tracking);
    const refreshTracking = useCallback(() => void tracking.refresh(), [tracking]);

    useFocusEffect(refreshTracking);

    if (status === 'unavailable') {
        return (
            <Screen title={t('title')}>
                <EmptyState
                    icon="alert"
                    title={t('unavailable.title')}
                    message={t('unavailable.message')}
                    action={{ label: t('common:retry'), onPress: refreshTracking }}
                />
            </Screen>
        );
    }
    return session ? <ActiveView session={session} /> : <StartView />;
}
