export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const PAGE_MARGIN = SPACING.lg;
export const RADIUS = { sm: 8, card: 12, sheet: 20, pill: 999 } as const;
export const MIN_TOUCH_SIZE = 48;
export const MAIN_ACTION_HEIGHT = 56;

/** Embedded at build time with its three weights, so that Chinese fallback text is bold too. */
export const FONT_FAMILY = 'DM Sans';

/** `maxScale` keeps text that is already large from filling the screen at large text sizes. */
export const TEXT_VARIANTS = {
    title: { fontSize: 32, lineHeight: 40, fontWeight: '700', maxScale: 1.3 },
    figure: { fontSize: 34, lineHeight: 42, fontWeight: '700', maxScale: 1.25 },
    poster: { fontSize: 44, lineHeight: 64, fontWeight: '700', maxScale: 1 },
    phrase: { fontSize: 19, lineHeight: 28, fontWeight: '700', maxScale: 1.7 },
    headline: { fontSize: 24, lineHeight: 30, fontWeight: '700', maxScale: 1.5 },
    section: { fontSize: 20, lineHeight: 26, fontWeight: '700', maxScale: 1.6 },
    header: { fontSize: 20, lineHeight: 26, fontWeight: '700', maxScale: 1.35 },
    cardTitle: { fontSize: 17, lineHeight: 22, fontWeight: '700', maxScale: 2 },
    body: { fontSize: 16, lineHeight: 23, fontWeight: '400', maxScale: 2 },
    bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '700', maxScale: 2 },
    topTab: { fontSize: 16, lineHeight: 22, fontWeight: '700', maxScale: 1.4 },
    input: { fontSize: 16, lineHeight: 23, fontWeight: '400', maxScale: 1.5 },
    secondary: { fontSize: 14, lineHeight: 19, fontWeight: '400', maxScale: 2 },
    label: { fontSize: 14, lineHeight: 19, fontWeight: '700', maxScale: 2 },
    chip: { fontSize: 14, lineHeight: 19, fontWeight: '500', maxScale: 2 },
    caption: { fontSize: 12, lineHeight: 16, fontWeight: '400', maxScale: 1.7 },
    tab: { fontSize: 12, lineHeight: 16, fontWeight: '500', maxScale: 1.2 },
} as const;
export type TextVariant = keyof typeof TEXT_VARIANTS;
