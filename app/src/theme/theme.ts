import { BRAND_COLORS, DARK_PALETTE, LIGHT_PALETTE, type Palette } from '@waypost/common';
import { createContext, useContext } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';

import { FONT_FAMILY, TEXT_VARIANTS, type TextVariant } from './tokens';

export type Colors = Palette & typeof BRAND_COLORS;
export type ColorName = keyof Colors;

export interface Theme {
    isDark: boolean;
    colors: Colors;
    /** The app's text size setting. The phone's own setting is applied natively on top of it. */
    textScale: number;
    /** True when text is large enough that side-by-side content should stack. */
    isLargeText: boolean;
}

const LARGE_TEXT_SCALE = 1.35;

export function createTheme(isDark: boolean, textScale: number, systemFontScale: number): Theme {
    return {
        isDark,
        colors: { ...BRAND_COLORS, ...(isDark ? DARK_PALETTE : LIGHT_PALETTE) },
        textScale,
        isLargeText: textScale * systemFontScale >= LARGE_TEXT_SCALE,
    };
}

export const ThemeContext = createContext(createTheme(false, 1, 1));

export function useTheme(): Theme {
    return useContext(ThemeContext);
}

export function getTextStyle(theme: Theme, variant: TextVariant): TextStyle {
    const { fontSize, lineHeight, fontWeight, maxScale } = TEXT_VARIANTS[variant];
    const scale = Math.min(theme.textScale, maxScale);
    return {
        fontFamily: FONT_FAMILY,
        fontWeight,
        fontSize: fontSize * scale,
        lineHeight: lineHeight * scale,
    };
}

/** The part of the variant's `maxScale` that remains for the phone's own text size setting. */
export function getMaxFontSizeMultiplier(theme: Theme, variant: TextVariant): number {
    return Math.max(1, TEXT_VARIANTS[variant].maxScale / theme.textScale);
}

/** Returns a hook that gives the styles for the current theme, built once for each theme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
    buildStyles: (theme: Theme) => Styles,
): () => Styles {
    const stylesByTheme = new WeakMap<Theme, Styles>();
    return function useStyles(): Styles {
        const theme = useTheme();
        const styles = stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
        stylesByTheme.set(theme, styles);
        return styles;
    };
}
