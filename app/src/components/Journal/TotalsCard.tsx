import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ActivitySummary } from '../../domain/recording/activityRecord';
import { calculateTotals } from '../../domain/recording/journalTotals';
import { useFormatter } from '../../providers/useFormatter';
import { MinorFigure } from '../Record/ActivityFigures';
import { Card, Figure } from '../ui';
import { DarkTheme } from './DarkTheme';
import { useStyles } from './style';

export function TotalsCard({ summaries }: { summaries: readonly ActivitySummary[] }): ReactElement {
    const { t } = useTranslation(['journal', 'common']);
    const formatter = useFormatter();
    const styles = useStyles();
    const totals = useMemo(() => calculateTotals(summaries), [summaries]);
    const distanceKm = totals.distanceM / 1000;
    return (
        <Card style={styles.brandCard}>
            <DarkTheme>
                <Figure
                    variant="figure"
                    label={t('totalDistance')}
                    value={
                        distanceKm < 1000
                            ? distanceKm.toFixed(1)
                            : formatter.formatInteger(distanceKm)
                    }
                    unit={t('common:unit.km')}
                />
                <View style={styles.figureRow}>
                    <MinorFigure
                        label={t('activities')}
                        value={formatter.formatInteger(totals.activityCount)}
                    />
                    <MinorFigure
                        label={t('time')}
                        value={(totals.durationS / 3600).toFixed(1)}
                        unit={t('hourUnit')}
                    />
                    <MinorFigure
                        label={t('ascent')}
                        value={formatter.formatInteger(totals.ascentM)}
                        unit={t('common:unit.m')}
                    />
                </View>
            </DarkTheme>
        </Card>
    );
}
