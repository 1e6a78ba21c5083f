import regularUrl from '@expo-google-fonts/dm-sans/400Regular/DMSans_400Regular.ttf';
import mediumUrl from '@expo-google-fonts/dm-sans/500Medium/DMSans_500Medium.ttf';
import boldUrl from '@expo-google-fonts/dm-sans/700Bold/DMSans_700Bold.ttf';

import { FONT_FAMILY } from '../../app/src/theme';

const FONT_URLS_BY_WEIGHT = { 400: regularUrl, 500: mediumUrl, 700: boldUrl };

/** Declares the fonts that a phone build embeds. */
export function loadFonts(): void {
    const style = document.createElement('style');
    style.textContent = Object.entries(FONT_URLS_BY_WEIGHT)
        .map(
            ([weight, url]) =>
                `@font-face { font-family: '${FONT_FAMILY}'; font-weight: ${weight}; src: url('${url}'); }`,
        )
        .join('\n');
    document.head.append(style);
}
