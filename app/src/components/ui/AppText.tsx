import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import {
    getMaxFontSizeMultiplier,
    getTextStyle,
    useTheme,
    type ColorName,
    type TextVariant,
} from '../../theme';

export interface AppTextProps extends TextProps {
    variant?: TextVariant;
    /** Defaults to `secondaryText` for the secondary and caption variants, otherwise to `text`. */
    color?: ColorName;
    align?: 'center' | 'right';
}

export function AppText({
    variant = 'body',
    color,
    align,
    style,
    ...textProps
}: AppTextProps): ReactElement {
    const theme = useTheme();
    const defaultColor =
        variant === 'secondary' || variant === 'caption' ? 'secondaryText' : 'text';
    return (
        <Text
            maxFontSizeMultiplier={getMaxFontSizeMultiplier(theme, variant)}
            style={[
                getTextStyle(theme, variant),
                { color: theme.colors[color ?? defaultColor], textAlign: align ?? 'left' },
                style,
            ]}
            {...textProps}
        />
    );
}
