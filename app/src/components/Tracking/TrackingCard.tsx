import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '../../providers/useFormatter';
import { useTheme } from '../../theme';
import { AppText, Icon, IconTile, Touchable, useLayoutStyles } from '../ui';
import { useStyles } from './style';
import { useTrackingSummary } from './useTrackingSummary';

const APPEARANCES = {
    off: { icon: 'map-marker-account', tone: 'active', color: 'white' },
    healthy: { icon: 'shield-check', tone: 'active', color: 'mint' },
    needsAttention: { icon: 'alert', tone: 'warning', color: 'amber' },
} as const;

/** The entry to hiker tracking on the Outdoor tab, with its live state. */
export function TrackingCard(): ReactElement {
    const { t } = useTranslation('tracking');
    const styles = useStyles();
    const layout = useLayoutStyles();
    const formatter = useFormatter();
    const navigation = useNavigation();
    const { isLargeText } = useTheme();
    const { condition, remainingMinutes, description } = useTrackingSummary();
    const { icon, tone, color } = APPEARANCES[condition];
    return (
        <Touchable style={styles.entryCard} onPress={() => navigation.navigate('Tracking')}>
            {!isLargeText && <IconTile name={icon} tone={tone} />}
            <View style={layout.fill}>
                <AppText variant="cardTitle" color="white">
                    {t('title')}
                </AppText>
                {remainingMinutes !== null && (
                    <AppText variant="label" color="white">
                        {t('card.active', { remaining: formatter.formatMinutes(remainingMinutes) })}
                    </AppText>
                )}
                <AppText variant="secondary" color={color}>
                    {description}
                </AppText>
            </View>
            <Icon name="chevron-right" color="white" />
        </Touchable>
    );
}
