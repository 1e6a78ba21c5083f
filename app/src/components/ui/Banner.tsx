import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '../../theme';
import { AppText } from './AppText';
import { TextButton } from './Button';
import { Icon, TONE_COLORS, type IconName, type Tone } from './Icon';
import { useCardStyles, useLayoutStyles } from './style';

interface BannerProps {
    icon: IconName;
    title: string;
    message?: string;
    tone?: Exclude<Tone, 'active'>;
    action?: { label: string; onPress: () => void };
}

export function Banner({
    icon,
    title,
    message,
    tone = 'neutral',
    action,
}: BannerProps): ReactElement {
    const styles = useCardStyles();
    const layout = useLayoutStyles();
    const { colors, isLargeText } = useTheme();
    const { background, foreground } = TONE_COLORS[tone];
    const actionButton = action && <TextButton {...action} />;
    return (
        <View
            aria-live="polite"
            style={[
                styles.banner,
                { backgroundColor: colors[tone === 'neutral' ? 'card' : background] },
            ]}
        >
            {!isLargeText && <Icon name={icon} size={22} color={foreground} />}
            <View style={layout.fill}>
                <AppText variant="label">{title}</AppText>
                {message ? <AppText variant="secondary">{message}</AppText> : null}
                {isLargeText && actionButton}
            </View>
            {!isLargeText && actionButton}
        </View>
    );
}
