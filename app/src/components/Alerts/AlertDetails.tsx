import { isAlertActive, type Alert } from '@waypost/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { splitBodyLines } from '../../domain/alerts';
import { useFormatter } from '../../providers/useFormatter';
import {
    AppText,
    Banner,
    Card,
    Icon,
    ListRow,
    RowGroup,
    SampleDataNotice,
    useLayoutStyles,
} from '../ui';
import { AlertHero } from './AlertHero';
import { formatScope } from './appearance';
import { useStyles } from './style';

export function AlertDetails({ alert, nowMs }: { alert: Alert; nowMs: number }): ReactElement {
    const { t } = useTranslation('alerts');
    const styles = useStyles();
    const layout = useLayoutStyles();
    const formatter = useFormatter();
    const isActive = isAlertActive(alert, nowMs);
    const isAdvice = alert.type === 'travel' && isActive;
    const area = formatScope(alert) ?? (alert.type === 'travel' ? null : alert.destination);
    return (
        <>
            {alert.isSample && <SampleDataNotice />}
            <AlertHero alert={alert} nowMs={nowMs} />
            {!isActive && <Banner icon="information-outline" title={t('liftedMessage')} />}
            {area && (
                <RowGroup>
                    <ListRow icon="map-marker-radius" title={t('scope')} subtitle={area} />
                </RowGroup>
            )}
            <Card>
                <AppText variant="cardTitle" role="heading">
                    {t(isAdvice ? 'advice' : 'details')}
                </AppText>
                {splitBodyLines(alert).map((line, lineIndex) => (
                    <View key={lineIndex} style={layout.row}>
                        {isAdvice && (
                            <View style={styles.adviceIcon}>
                                <Icon name="arrow-right-circle" size={22} color="link" />
                            </View>
                        )}
                        <AppText selectable style={layout.fill}>
                            {line}
                        </AppText>
                    </View>
                ))}
                {isActive && alert.expiresAt && (
                    <AppText variant="secondary">
                        {t('expiresAt', {
                            time: formatter.formatDateTime(Date.parse(alert.expiresAt), nowMs),
                        })}
                    </AppText>
                )}
            </Card>
        </>
    );
}
