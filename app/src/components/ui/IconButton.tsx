import type { ReactElement } from 'react';

import { useTheme, type ColorName } from '../../theme';
import { Icon, type IconName } from './Icon';
import { useControlStyles } from './style';
import { Touchable } from './Touchable';

const ICON_BUTTON_COLORS = {
    plain: { background: null, foreground: 'text' },
    /** The square teal button that floats on a map. */
    map: { background: 'teal', foreground: 'white' },
    tonal: { background: 'iconTile', foreground: 'icon' },
    filled: { background: 'primary', foreground: 'onPrimary' },
} satisfies Record<string, { background: ColorName | null; foreground: ColorName }>;

interface IconButtonProps {
    icon: IconName;
    /** What a screen reader says. */
    label: string;
    onPress: () => void;
    variant?: keyof typeof ICON_BUTTON_COLORS;
    color?: ColorName;
    isSelected?: boolean;
    isDisabled?: boolean;
}

export function IconButton({
    icon,
    label,
    onPress,
    variant = 'plain',
    color,
    isSelected,
    isDisabled,
}: IconButtonProps): ReactElement {
    const styles = useControlStyles();
    const { colors } = useTheme();
    const { background, foreground } = ICON_BUTTON_COLORS[variant];
    return (
        <Touchable
            aria-label={label}
            aria-selected={isSelected}
            disabled={isDisabled}
            onPress={onPress}
            style={[
                styles.iconButton,
                variant !== 'map' && styles.roundIconButton,
                background && { backgroundColor: colors[background] },
            ]}
        >
            <Icon name={icon} color={color ?? foreground} />
        </Touchable>
    );
}
