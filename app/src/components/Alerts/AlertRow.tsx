import { useNavigation } from '@react-navigation/native';
import { isAlertActive, type Alert } from '@waypost/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { splitBodyLines } from '../../domain/alerts';
import { useAppSelector } from '../../store/useAppSelector';
import { useTheme } from '../../theme';
import { AppText, Flag, Icon, ListRow, useLayoutStyles } from '../ui';
import { formatScope, getAlertHeading, TYPE_APPEARANCES } from './appearance';
import { LevelBadge } from './LevelBadge';
import { useStyles } from './style';
import { useAlertTime } from './useAlertTime';

interface AlertRowProps {
    alert: Alert;
    nowMs: number;
    /** Leaves out the update time. */
    isCompact?: boolean;
}

export function AlertRow({ alert, nowMs, isCompact }: AlertRowProps): ReactElement {
    const { t } = useTranslation('alerts');
    const styles = useStyles();
    const layout = useLayoutStyles();
    const { isLargeText } = useTheme();
    const navigation = useNavigation();
    const isFollowed = useAppSelector((state) =>
        state.settings.followedCountryCodes.includes(alert.countryCode ?? ''),
    );
    const time = useAlertTime(alert, nowMs);
    const isActive = isAlertActive(alert, nowMs);
    const advice = isActive ? splitBodyLines(alert).at(-1) : alert.title;
    const badge = <LevelBadge level={alert.level} isActive={isActive} />;
    return (
        <ListRow
            title={getAlertHeading(alert)}
            subtitle={
                alert.type === 'travel'
                    ? (formatScope(alert) ?? advice)
                    : t(`typeTitle.${alert.type}`)
            }
            {...TYPE_APPEARANCES[alert.type]}
            leading={
                alert.countryCode && !isLargeText ? (
                    <Flag countryCode={alert.countryCode} />
                ) : undefined
            }
            trailing={
                isLargeText || (isActive && alert.level === 'none') ? undefined : (
                    <View>{badge}</View>
                )
            }
            onPress={() => navigation.navigate('AlertDetail', { alertId: alert.id })}
        >
            {!isCompact && (
                <View style={layout.tightRow}>
                    {isFollowed && <Icon name="star" size={14} color="warningText" />}
                    <AppText variant="caption" style={layout.shrink}>
                        {isFollowed ? `${t('followed')} · ${time}` : time}
                    </AppText>
                </View>
            )}
            {isLargeText && <View style={styles.stackedBadge}>{badge}</View>}
        </ListRow>
    );
}
