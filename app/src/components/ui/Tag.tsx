import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '../../theme';
import { AppText } from './AppText';
import { Icon, TONE_COLORS, type IconName, type Tone } from './Icon';
import { useCardStyles, useLayoutStyles } from './style';

interface TagProps {
    icon: IconName;
    label: string;
    tone?: Tone;
}

/** A status shown by word, shape and colour together. */
export function Tag({ icon, label, tone = 'neutral' }: TagProps): ReactElement {
    const styles = useCardStyles();
    const layout = useLayoutStyles();
    const { background, foreground } = TONE_COLORS[tone];
    return (
        <View style={[styles.tag, { backgroundColor: useTheme().colors[background] }]}>
            <Icon name={icon} size={16} color={foreground} />
            <AppText variant="label" color={foreground} style={layout.shrink}>
                {label}
            </AppText>
        </View>
    );
}
