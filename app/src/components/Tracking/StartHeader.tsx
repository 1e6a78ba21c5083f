import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServices } from '../../providers/ServicesProvider';
import { useFormatter } from '../../providers/useFormatter';
import { useNow } from '../../providers/useNow';
import { hasEndedRecently } from '../../reducers/tracking.selectors';
import { useAppSelector } from '../../store/useAppSelector';
import { useTheme } from '../../theme';
import { AppText, Banner, Card, IconTile, useDialog, useLayoutStyles } from '../ui';
import { useStyles } from './style';

function Introduction(): ReactElement {
    const { t } = useTranslation('tracking');
    const styles = useStyles();
    const layout = useLayoutStyles();
    const { isLargeText } = useTheme();
    return (
        <Card style={[layout.row, styles.heroCard]}>
            {!isLargeText && <IconTile name="map-marker-account" tone="active" />}
            <View style={[layout.fill, layout.tightColumn]}>
                <AppText variant="cardTitle" color="white">
                    {t('intro.title')}
                </AppText>
                <AppText variant="secondary" color="white">
                    {t('intro.message')}
                </AppText>
            </View>
        </Card>
    );
}

function RetainedRouteBanner({ time }: { time: string }): ReactElement {
    const { t } = useTranslation(['tracking', 'common']);
    const { tracking } = useServices();
    const showDialog = useDialog();

    async function deleteRoute(): Promise<void> {
        const isConfirmed = await showDialog({
            title: t('retained.confirmTitle'),
            message: t('retained.confirmMessage'),
            confirmLabel: t('common:delete'),
            isDestructive: true,
        });
        if (isConfirmed) {
            await tracking.stop();
        }
    }

    return (
        <Banner
            icon="calendar-week"
            title={t('retained.title', { time })}
            message={t('retained.message')}
            action={{ label: t('common:delete'), onPress: () => void deleteRoute() }}
        />
    );
}

/** Above the start form: how the last session ended, or else what tracking is. */
export function StartHeader(): ReactElement {
    const { t } = useTranslation('tracking');
    const formatter = useFormatter();
    const nowMs = useNow();
    const trackingState = useAppSelector((state) => state.tracking);
    const { status, endedAtMs, retainedUntilMs, isDeletionPending } = trackingState;

    function renderOutcome(): ReactElement {
        if (endedAtMs === null || !(isDeletionPending || hasEndedRecently(trackingState, nowMs))) {
            return <Introduction />;
        }
        return status === 'expired' ? (
            <Banner
                icon="timer-off-outline"
                tone="warning"
                title={t('expired.title')}
                message={t('expired.message', { time: formatter.formatDateTime(endedAtMs, nowMs) })}
            />
        ) : (
            <Banner
                icon={isDeletionPending ? 'cloud-clock' : 'check-circle'}
                tone={isDeletionPending ? 'neutral' : 'success'}
                title={t('stopped.title')}
                message={t(isDeletionPending ? 'stopped.pending' : 'stopped.deleted')}
            />
        );
    }

    return (
        <>
            {renderOutcome()}
            {retainedUntilMs !== null && (
                <RetainedRouteBanner time={formatter.formatDateTime(retainedUntilMs, nowMs)} />
            )}
        </>
    );
}
