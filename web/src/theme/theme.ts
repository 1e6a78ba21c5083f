import {
    colorsTuple,
    createTheme,
    defaultVariantColorsResolver,
    rem,
    type CSSVariablesResolver,
    type VariantColorsResolver,
} from '@mantine/core';
import { BRAND_COLORS, DARK_PALETTE, LIGHT_PALETTE, type Palette } from '@waypost/common';

import classes from './style.module.css';

const FONT_FAMILY =
    "'DM Sans Variable', 'PingFang HK', 'Noto Sans CJK HK', 'Microsoft JhengHei', sans-serif";

type CssVariables = Record<string, string>;

/** `{ secondaryText }` becomes `--wp-secondary-text`. */
function createColorVariables(colors: Record<string, string>): CssVariables {
    return Object.fromEntries(
        Object.entries(colors).map(([name, color]) => [
            `--wp-${name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`)}`,
            color,
        ]),
    );
}

/** Points the variants of a Mantine colour at the palette. */
function createVariantVariables(
    name: string,
    { filled, tile, text }: Record<'filled' | 'tile' | 'text', string>,
): CssVariables {
    const prefix = `--mantine-color-${name}`;
    return {
        [`${prefix}-filled`]: filled,
        [`${prefix}-filled-hover`]: `color-mix(in srgb, ${filled} 86%, black)`,
        [`${prefix}-light`]: tile,
        [`${prefix}-light-hover`]: `color-mix(in srgb, ${tile} 90%, ${text})`,
        [`${prefix}-light-color`]: text,
        [`${prefix}-outline`]: text,
        [`${prefix}-outline-hover`]: tile,
        [`${prefix}-text`]: text,
    };
}

function createSchemeVariables(palette: Palette): CssVariables {
    const hover = `color-mix(in srgb, ${palette.card} 94%, ${palette.icon})`;
    return {
        ...createColorVariables({ ...palette, hover }),
        ...createVariantVariables('brand', {
            filled: palette.primary,
            tile: palette.iconTile,
            text: palette.icon,
        }),
        ...createVariantVariables('red', {
            filled: BRAND_COLORS.red,
            tile: palette.dangerTile,
            text: palette.dangerText,
        }),
        '--mantine-primary-color-contrast': palette.onPrimary,
        '--mantine-color-body': palette.card,
        '--mantine-color-text': palette.text,
        '--mantine-color-dimmed': palette.secondaryText,
        '--mantine-color-placeholder': palette.secondaryText,
        '--mantine-color-anchor': palette.link,
        '--mantine-color-error': palette.dangerText,
        '--mantine-color-disabled': palette.divider,
        '--mantine-color-default': palette.card,
        '--mantine-color-default-hover': hover,
        '--mantine-color-default-color': palette.text,
        '--mantine-color-default-border': palette.inputBorder,
    };
}

export const resolveCssVariables: CSSVariablesResolver = () => ({
    variables: createColorVariables(BRAND_COLORS),
    light: createSchemeVariables(LIGHT_PALETTE),
    dark: createSchemeVariables(DARK_PALETTE),
});

const resolveVariantColors: VariantColorsResolver = (input) => {
    const colors = defaultVariantColorsResolver(input);
    const isPrimary = input.variant === 'filled' && input.color === 'brand';
    return isPrimary ? { ...colors, color: 'var(--wp-on-primary)' } : colors;
};

const MEDIUM_SIZE = { defaultProps: { size: 'md' } };
const CHOICE_PROPS = { size: 'md', iconColor: 'var(--wp-on-primary)' };
const DESCRIPTION_BELOW_INPUT = ['label', 'input', 'description', 'error'];

export const theme = createTheme({
    fontFamily: FONT_FAMILY,
    headings: {
        fontFamily: FONT_FAMILY,
        fontWeight: '700',
        sizes: {
            h1: { fontSize: rem(32), lineHeight: '1.2' },
            h2: { fontSize: rem(20), lineHeight: '1.3' },
            h3: { fontSize: rem(17), lineHeight: '1.35' },
        },
    },
    primaryColor: 'brand',
    colors: {
        brand: colorsTuple(BRAND_COLORS.teal),
        // The surfaces that Mantine's dark components use without going through a variable above.
        dark: [
            DARK_PALETTE.text,
            DARK_PALETTE.secondaryText,
            DARK_PALETTE.secondaryText,
            DARK_PALETTE.inputBorder,
            DARK_PALETTE.divider,
            DARK_PALETTE.iconTile,
            DARK_PALETTE.card,
            DARK_PALETTE.card,
            DARK_PALETTE.page,
            DARK_PALETTE.page,
        ],
    },
    variantColorResolver: resolveVariantColors,
    radius: { md: rem(10), lg: rem(12) },
    defaultRadius: 'md',
    cursorType: 'pointer',
    respectReducedMotion: true,
    components: {
        ActionIcon: { defaultProps: { size: rem(48), variant: 'subtle' } },
        Autocomplete: MEDIUM_SIZE,
        Button: {
            ...MEDIUM_SIZE,
            classNames: { root: classes.button, label: classes.buttonLabel },
        },
        Checkbox: {
            defaultProps: CHOICE_PROPS,
            classNames: { input: classes.choice, label: classes.choiceLabel },
        },
        Input: { classNames: { wrapper: classes.input } },
        InputWrapper: {
            defaultProps: { inputWrapperOrder: DESCRIPTION_BELOW_INPUT },
            classNames: { label: classes.inputLabel },
        },
        Menu: { classNames: { item: classes.menuItem } },
        Modal: {
            defaultProps: {
                centered: true,
                radius: 'lg',
                padding: 'lg',
                closeButtonProps: { 'aria-label': 'Close', size: 'xl' },
            },
            classNames: { title: classes.modalTitle },
        },
        MultiSelect: MEDIUM_SIZE,
        NativeSelect: MEDIUM_SIZE,
        NumberInput: { defaultProps: { size: 'md', hideControls: true } },
        PasswordInput: MEDIUM_SIZE,
        Radio: {
            defaultProps: CHOICE_PROPS,
            classNames: { radio: classes.choice, label: classes.choiceLabel },
        },
        RadioIndicator: { classNames: { indicator: classes.choiceIndicator } },
        Select: MEDIUM_SIZE,
        Table: {
            defaultProps: { verticalSpacing: 'sm', borderColor: 'var(--wp-divider)' },
            classNames: { th: classes.tableHeading },
        },
        Textarea: MEDIUM_SIZE,
        TextInput: MEDIUM_SIZE,
    },
});
