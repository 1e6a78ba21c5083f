import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { useGateways } from '../../providers/ServicesProvider';
import { useTheme, type ColorName } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { useControlStyles, useLayoutStyles } from './style';
import { Touchable } from './Touchable';

const BUTTON_COLORS = {
    primary: { background: 'primary', foreground: 'onPrimary' },
    danger: { background: 'red', foreground: 'white' },
    tonal: { background: 'iconTile', foreground: 'icon' },
    outline: { background: null, foreground: 'primary' },
} satisfies Record<string, { background: ColorName | null; foreground: ColorName }>;

export interface ButtonProps {
    label: string;
    onPress: () => void;
    variant?: keyof typeof BUTTON_COLORS;
    icon?: IconName;
    /** 48 points high instead of 56, for actions inside cards. */
    isCompact?: boolean;
    isDisabled?: boolean;
    /** Shows a spinner and ignores presses. */
    isBusy?: boolean;
    accessibilityLabel?: string;
    style?: StyleProp<ViewStyle>;
}

export function Button({
    label,
    onPress,
    variant = 'primary',
    icon,
    isCompact,
    isDisabled,
    isBusy,
    accessibilityLabel,
    style,
}: ButtonProps): ReactElement {
    const styles = useControlStyles();
    const layout = useLayoutStyles();
    const { colors } = useTheme();
    const { haptics } = useGateways();
    const { background, foreground } = BUTTON_COLORS[variant];

    function handlePress(): void {
        if (variant === 'primary' || variant === 'danger') {
            haptics.vibrate('impact');
        }
        onPress();
    }

    return (
        <Touchable
            aria-label={accessibilityLabel ?? label}
            aria-busy={isBusy}
            disabled={isDisabled || isBusy}
            onPress={handlePress}
            style={[
                styles.button,
                isCompact && styles.compactButton,
                {
                    backgroundColor: background ? colors[background] : 'transparent',
                    borderColor: colors[background ?? foreground],
                },
                style,
            ]}
        >
            {isBusy && <ActivityIndicator color={colors[foreground]} />}
            {icon && !isBusy && <Icon name={icon} size={isCompact ? 20 : 22} color={foreground} />}
            <AppText
                variant={isCompact ? 'label' : 'cardTitle'}
                color={foreground}
                align="center"
                style={layout.shrink}
            >
                {label}
            </AppText>
        </Touchable>
    );
}

/** An action that looks like a link, such as "See all". */
export function TextButton({
    label,
    onPress,
    accessibilityLabel,
    style,
}: Pick<ButtonProps, 'label' | 'onPress' | 'accessibilityLabel' | 'style'>): ReactElement {
    const styles = useControlStyles();
    return (
        <Touchable
            aria-label={accessibilityLabel ?? label}
            onPress={onPress}
            style={[styles.textButton, style]}
        >
            <AppText variant="label" color="link">
                {label}
            </AppText>
        </Touchable>
    );
}
