import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ActivitySummary } from '../../domain/recording/activityRecord';
import { useFormatter } from '../../providers/useFormatter';
import {
    DistanceFigure,
    DurationFigure,
    MinorFigure,
    SpeedFigure,
    StepsFigure,
} from '../Record/ActivityFigures';
import { UNKNOWN_FIGURE } from '../Record/formatFigures';
import { useStyles } from './style';

/** The figures that both the summary and the shared image show. */
export function SummaryFigures({ summary }: { summary: ActivitySummary }): ReactElement {
    const { t } = useTranslation(['journal', 'common']);
    const formatter = useFormatter();
    const styles = useStyles();
    const { ascentM } = summary;
    return (
        <>
            <View style={styles.figureRow}>
                <DistanceFigure distanceM={summary.distanceM} />
                <DurationFigure durationS={summary.durationS} />
            </View>
            <View style={styles.figureRow}>
                <SpeedFigure label={t('averageSpeed')} speedKmh={summary.avgSpeedKmh} />
                <MinorFigure
                    label={t('ascent')}
                    value={ascentM === null ? UNKNOWN_FIGURE : formatter.formatInteger(ascentM)}
                    unit={ascentM === null ? undefined : t('common:unit.m')}
                />
                {summary.kind === 'hike' ? (
                    <StepsFigure steps={summary.steps} isPartial={summary.isStepCountPartial} />
                ) : (
                    <SpeedFigure label={t('maxSpeed')} speedKmh={summary.maxSpeedKmh} />
                )}
            </View>
        </>
    );
}
