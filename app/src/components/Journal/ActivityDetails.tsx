import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ActivitySummary } from '../../domain/recording/activityRecord';
import { createTrackProfile } from '../../domain/recording/altitude';
import { ElevationChart } from '../Map/ElevationChart';
import { formatDuration } from '../Record/formatFigures';
import { AppText, Banner, Card } from '../ui';
import { ActivityRouteMap } from './ActivityRouteMap';
import { useStyles } from './style';
import { SummaryFigures } from './SummaryFigures';
import { useActivityText } from './useActivityText';
import type { LoadedTrack } from './useJournal';

interface ActivityDetailsProps {
    summary: ActivitySummary;
    loadedTrack: LoadedTrack;
}

/** The map shows the record's outline until its points have been read. */
export function ActivityDetails({ summary, loadedTrack }: ActivityDetailsProps): ReactElement {
    const { t } = useTranslation(['journal', 'common']);
    const styles = useStyles();
    const navigation = useNavigation();
    const { name, period } = useActivityText(summary);
    const { segments, status } = loadedTrack;
    const profile = useMemo(() => createTrackProfile(segments ?? []), [segments]);
    return (
        <>
            <View>
                <AppText variant="headline" role="heading">
                    {name}
                </AppText>
                <AppText variant="secondary">{period}</AppText>
            </View>
            {status === 'unreadable' && (
                <Banner
                    tone="warning"
                    icon="alert-outline"
                    title={t('trackUnreadableTitle')}
                    message={t('trackUnreadableMessage')}
                />
            )}
            {summary.outline.length > 0 && (
                <View style={styles.map}>
                    <ActivityRouteMap
                        lines={segments ?? summary.outline}
                        onExpand={() =>
                            navigation.navigate('ActivityMap', { recordId: summary.id })
                        }
                    />
                </View>
            )}
            <Card>
                <SummaryFigures summary={summary} />
                <ElevationChart samples={profile} />
                <View style={styles.sideFigures}>
                    <AppText variant="secondary">
                        {t('movingTime')} {formatDuration(summary.movingTimeS)}
                    </AppText>
                    {summary.kind === 'hike' && (
                        <AppText variant="secondary">
                            {t('maxSpeed')} {summary.maxSpeedKmh.toFixed(1)} {t('common:unit.kmh')}
                        </AppText>
                    )}
                </View>
                {summary.isStepCountPartial && (
                    <AppText variant="secondary">{t('partialStepsNote')}</AppText>
                )}
            </Card>
        </>
    );
}
