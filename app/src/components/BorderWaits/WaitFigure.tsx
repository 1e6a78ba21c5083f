import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { BorderWait } from '../../domain/travel/borderWait';
import { useFormatter } from '../../providers/useFormatter';
import { useTheme } from '../../theme';
import { AppText, Icon, TONE_COLORS, useLayoutStyles, type IconName, type Tone } from '../ui';
import { useStyles } from './style';

const BAND_APPEARANCES: Record<BorderWait['band'], { icon: IconName; tone?: Tone }> = {
    under15: { icon: 'check-circle', tone: 'success' },
    under30: { icon: 'clock', tone: 'warning' },
    over30: { icon: 'alert', tone: 'danger' },
    closed: { icon: 'minus-circle' },
    maintenance: { icon: 'wrench' },
    unknown: { icon: 'help-circle-outline' },
};
const MUTED_COLORS = { background: 'page', foreground: 'secondaryText' } as const;

interface WaitFigureProps {
    label: string;
    wait: BorderWait;
    /** A stale wait is grey, so that an old "under 15 min" does not look like good news. */
    isStale: boolean;
}

export function WaitFigure({ label, wait, isStale }: WaitFigureProps): ReactElement {
    const { t } = useTranslation('travel');
    const styles = useStyles();
    const layout = useLayoutStyles();
    const formatter = useFormatter();
    const { colors } = useTheme();
    const { icon, tone } = BAND_APPEARANCES[wait.band];
    const { background, foreground } = tone && !isStale ? TONE_COLORS[tone] : MUTED_COLORS;
    const value =
        wait.minutes === null ? t(`border.${wait.band}`) : formatter.formatMinutes(wait.minutes);
    return (
        <View
            accessible
            aria-label={`${label} ${value}`}
            style={[styles.wait, { backgroundColor: colors[background] }]}
        >
            <View style={layout.tightRow}>
                <Icon name={icon} size={16} color={foreground} />
                <AppText variant="secondary" color={foreground}>
                    {label}
                </AppText>
            </View>
            <AppText variant="bodyStrong">{value}</AppText>
        </View>
    );
}
