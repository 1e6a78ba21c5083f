import { StatusBar } from 'expo-status-bar';
import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';

import { useAppSelector } from '../store/useAppSelector';
import { createTheme, ThemeContext } from '../theme';

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
    const themePreference = useAppSelector((state) => state.settings.themePreference);
    const textScale = useAppSelector((state) => state.settings.textScale);
    const systemColorScheme = useColorScheme();
    const { fontScale } = useWindowDimensions();
    const isDark = (themePreference === 'system' ? systemColorScheme : themePreference) === 'dark';
    const theme = useMemo(
        () => createTheme(isDark, textScale, fontScale),
        [isDark, textScale, fontScale],
    );
    return (
        <ThemeContext value={theme}>
            <StatusBar style={isDark ? 'light' : 'dark'} />
            {children}
        </ThemeContext>
    );
}
