export interface Variant {
    locale: string;
    colorScheme: 'light' | 'dark';
    textScale: 1 | 2;
    viewport: { width: number; height: number };
}

const STANDARD_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 680 };

/** Together these cover both themes, the three languages, 320 points and 200% text. */
export const VARIANTS = {
    light: { locale: 'en-HK', colorScheme: 'light', textScale: 1, viewport: STANDARD_PHONE },
    dark: { locale: 'zh-HK', colorScheme: 'dark', textScale: 1, viewport: STANDARD_PHONE },
    small: { locale: 'zh-CN', colorScheme: 'light', textScale: 1, viewport: SMALL_PHONE },
    large: { locale: 'en-HK', colorScheme: 'light', textScale: 2, viewport: SMALL_PHONE },
} satisfies Record<string, Variant>;
