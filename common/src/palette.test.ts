import { DARK_PALETTE, LIGHT_PALETTE } from './palette';

/** WCAG 2 relative luminance. */
function calculateLuminance(color: string) {
    const [red, green, blue] = color
        .match(/\w\w/g)
        .map((hex) => parseInt(hex, 16) / 255)
        .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(first: string, second: string) {
    const luminances = [first, second].map((color) => calculateLuminance(color) + 0.05);
    return Math.max(...luminances) / Math.min(...luminances);
}

describe.each([
    ['light', LIGHT_PALETTE],
    ['dark', DARK_PALETTE],
])('the %s palette', (_name, palette) => {
    it.each([
        ['secondaryText', 'page'],
        ['secondaryText', 'warningTile'],
        ['secondaryText', 'dangerTile'],
        ['link', 'page'],
        ['link', 'warningTile'],
        ['link', 'dangerTile'],
        ['warningText', 'page'],
        ['dangerText', 'page'],
        ['onPrimary', 'primary'],
        ['icon', 'iconTile'],
    ])('has a contrast of at least 4.5 for %s on %s', (foreground, background) => {
        expect(calculateContrast(palette[foreground], palette[background])).toBeGreaterThanOrEqual(
            4.5,
        );
    });
});
