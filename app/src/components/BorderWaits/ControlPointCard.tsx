import type { ControlPoint } from '@waypost/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isWaitStale, resolveWait } from '../../domain/travel/borderWait';
import { useFormatter } from '../../providers/useFormatter';
import { AppText, Card, Tag, useLayoutStyles } from '../ui';
import { useStyles } from './style';
import { WaitFigure } from './WaitFigure';

export function ControlPointCard({
    controlPoint,
    nowMs,
}: {
    controlPoint: ControlPoint;
    nowMs: number;
}): ReactElement {
    const { t } = useTranslation('travel');
    const styles = useStyles();
    const layout = useLayoutStyles();
    const formatter = useFormatter();
    const { name, openingHours, updatedAt } = controlPoint;
    const isStale = isWaitStale(controlPoint, nowMs);
    const updateTime =
        updatedAt &&
        t('border.updated', { time: formatter.formatDateTime(Date.parse(updatedAt), nowMs) });
    return (
        <Card>
            <View style={styles.titleRow}>
                <View style={layout.shrink}>
                    <AppText variant="cardTitle" role="heading">
                        {name}
                    </AppText>
                    <AppText variant="secondary">
                        {[openingHours, updateTime].filter(Boolean).join(' · ')}
                    </AppText>
                </View>
                {isStale && <Tag icon="history" tone="warning" label={t('border.stale')} />}
            </View>
            <View style={styles.waits}>
                <WaitFigure
                    label={t('border.arrival')}
                    wait={resolveWait(controlPoint.arrivalMinutes, controlPoint.arrivalBand)}
                    isStale={isStale}
                />
                <WaitFigure
                    label={t('border.departure')}
                    wait={resolveWait(controlPoint.departureMinutes, controlPoint.departureBand)}
                    isStale={isStale}
                />
            </View>
        </Card>
    );
}
