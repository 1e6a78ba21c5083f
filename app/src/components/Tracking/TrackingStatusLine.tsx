import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Icon, Touchable, useLayoutStyles } from '../ui';
import { useStyles } from './style';
import { useTrackingSummary } from './useTrackingSummary';

const APPEARANCES = {
    off: { icon: 'shield-off-outline', color: 'secondaryText' },
    healthy: { icon: 'shield-check', color: 'link' },
    needsAttention: { icon: 'alert', color: 'warningText' },
} as const;

/** One line on whether rescuers can find the user. It opens the Tracking screen. */
export function TrackingStatusLine(): ReactElement {
    const { t } = useTranslation('tracking');
    const styles = useStyles();
    const layout = useLayoutStyles();
    const navigation = useNavigation();
    const { condition, remainingMinutes, description } = useTrackingSummary();
    const { icon, color } = APPEARANCES[condition];
    const inactiveText = condition === 'off' ? t('line.off') : description;
    return (
        <Touchable style={styles.statusLine} onPress={() => navigation.navigate('Tracking')}>
            <Icon name={icon} size={20} color={color} />
            <AppText variant="chip" color={color} style={layout.fill}>
                {remainingMinutes === null ? inactiveText : t('line.active', { description })}
            </AppText>
            <Icon name="chevron-right" size={20} color="secondaryText" />
        </Touchable>
    );
}
