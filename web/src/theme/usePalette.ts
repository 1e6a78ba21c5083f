import { useComputedColorScheme } from '@mantine/core';
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from '@waypost/common';

/** The current colours, for drawing on a canvas. Style sheets use the `--wp-*` variables. */
export function usePalette(): Palette {
    const colorScheme = useComputedColorScheme('light', { getInitialValueInEffect: false });
    return colorScheme === 'dark' ? DARK_PALETTE : LIGHT_PALETTE;
}
