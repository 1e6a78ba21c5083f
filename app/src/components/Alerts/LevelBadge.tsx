import type { AlertLevel } from '@waypost/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTheme } from '../../theme';
import { AppText, Icon } from '../ui';
import { ENDED_APPEARANCE, LEVEL_APPEARANCES } from './appearance';
import { useStyles } from './style';

export function LevelBadge({
    level,
    isActive,
}: {
    level: AlertLevel;
    isActive: boolean;
}): ReactElement | null {
    const { t } = useTranslation('alerts');
    const styles = useStyles();
    const { colors } = useTheme();
    if (isActive && level === 'none') {
        return null;
    }
    const { icon, background, foreground, border } = isActive
        ? LEVEL_APPEARANCES[level]
        : ENDED_APPEARANCE;
    return (
        <View
            style={[
                styles.badge,
                { backgroundColor: colors[background], borderColor: colors[border] },
            ]}
        >
            <Icon name={icon} size={16} color={foreground} />
            <AppText variant="label" color={foreground}>
                {isActive && level !== 'none' ? t(`level.${level}`) : t('lifted')}
            </AppText>
        </View>
    );
}
