import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '../../theme';
import type { AlertColors } from '../Alerts/appearance';
import { AppText, Icon, useLayoutStyles, type IconName } from '../ui';
import { useStyles } from './style';

interface WarningStripProps {
    icon: IconName;
    label: string;
    /** Defaults to white on the weather panel's own colour. */
    colors?: AlertColors;
    hasChevron?: boolean;
}

export function WarningStrip({ icon, label, colors, hasChevron }: WarningStripProps): ReactElement {
    const styles = useStyles();
    const layout = useLayoutStyles();
    const theme = useTheme();
    const foreground = colors?.foreground ?? 'white';
    return (
        <View
            style={[
                styles.strip,
                colors && {
                    backgroundColor: theme.colors[colors.background],
                    borderColor: theme.colors[colors.border],
                },
            ]}
        >
            <Icon name={icon} size={20} color={foreground} />
            <AppText variant="label" color={foreground} style={layout.fill}>
                {label}
            </AppText>
            {hasChevron && <Icon name="chevron-right" size={20} color={foreground} />}
        </View>
    );
}
