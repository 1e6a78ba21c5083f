import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme, type ColorName } from '../../theme';
import { useCardStyles } from './style';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

interface IconProps {
    name: IconName;
    size?: number;
    color?: ColorName;
}

/** Decorative: the control around an icon carries the label. */
export function Icon({ name, size = 24, color = 'text' }: IconProps): ReactElement {
    return (
        <MaterialCommunityIcons
            name={name}
            size={size}
            color={useTheme().colors[color]}
            aria-hidden
        />
    );
}

export type Tone = 'neutral' | 'success' | 'warning' | 'danger' | 'active';

export const TONE_COLORS: Record<Tone, { background: ColorName; foreground: ColorName }> = {
    neutral: { background: 'iconTile', foreground: 'icon' },
    success: { background: 'iconTile', foreground: 'link' },
    warning: { background: 'warningTile', foreground: 'warningText' },
    danger: { background: 'dangerTile', foreground: 'dangerText' },
    active: { background: 'mint', foreground: 'teal' },
};

export function IconTile({
    name,
    tone = 'neutral',
}: {
    name: IconName;
    tone?: Tone;
}): ReactElement {
    const styles = useCardStyles();
    const { background, foreground } = TONE_COLORS[tone];
    return (
        <View style={[styles.iconTile, { backgroundColor: useTheme().colors[background] }]}>
            <Icon name={name} size={22} color={foreground} />
        </View>
    );
}
