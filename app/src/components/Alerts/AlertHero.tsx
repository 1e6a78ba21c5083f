import { isAlertActive, type Alert } from '@waypost/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTheme } from '../../theme';
import { AppText, Flag, Icon, useLayoutStyles } from '../ui';
import {
    ENDED_APPEARANCE,
    getAlertHeading,
    LEVEL_APPEARANCES,
    TYPE_APPEARANCES,
} from './appearance';
import { useStyles } from './style';
import { useAlertTime } from './useAlertTime';

const FLAG_WIDTH = 60;

export function AlertHero({ alert, nowMs }: { alert: Alert; nowMs: number }): ReactElement {
    const { t } = useTranslation('alerts');
    const styles = useStyles();
    const layout = useLayoutStyles();
    const { colors } = useTheme();
    const time = useAlertTime(alert, nowMs);
    const isActive = isAlertActive(alert, nowMs);
    const { level, type } = alert;
    const activeAppearance =
        LEVEL_APPEARANCES[type === 'emergency' && level === 'none' ? 'red' : level];
    const { icon, background, foreground, border } = isActive ? activeAppearance : ENDED_APPEARANCE;
    const heading = getAlertHeading(alert);
    const activeLabel = level === 'none' ? t(`type.${type}`) : t(`level.${level}`);
    return (
        <View
            style={[
                styles.hero,
                { backgroundColor: colors[background], borderColor: colors[border] },
            ]}
        >
            <View style={layout.row}>
                <View style={[layout.tightRow, layout.fill]}>
                    <Icon
                        name={isActive && level === 'none' ? TYPE_APPEARANCES[type].icon : icon}
                        color={foreground}
                    />
                    <AppText variant="cardTitle" color={foreground} style={layout.shrink}>
                        {isActive ? activeLabel : t('lifted')}
                    </AppText>
                </View>
                {alert.countryCode && <Flag countryCode={alert.countryCode} width={FLAG_WIDTH} />}
            </View>
            <View>
                <AppText
                    variant={heading === alert.title ? 'headline' : 'title'}
                    color={foreground}
                    role="heading"
                >
                    {heading}
                </AppText>
                {heading !== alert.title && (
                    <AppText variant="bodyStrong" color={foreground}>
                        {alert.title}
                    </AppText>
                )}
            </View>
            <AppText variant="secondary" color={foreground}>
                {time}
            </AppText>
        </View>
    );
}
