import { useMemo, type PropsWithChildren, type ReactElement } from 'react';

import { createTheme, ThemeContext, useTheme } from '../../theme';

/** Gives light text to content on the brand's dark teal, whatever the app's theme. */
export function DarkTheme({ children }: PropsWithChildren): ReactElement {
    const { textScale, isLargeText } = useTheme();
    const theme = useMemo(
        () => ({ ...createTheme(true, textScale, 1), isLargeText }),
        [textScale, isLargeText],
    );
    return <ThemeContext value={theme}>{children}</ThemeContext>;
}
