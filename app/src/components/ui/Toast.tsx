import { toast, Toasts } from '@backpackapp-io/react-native-toast';
import type { ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { getTextStyle, RADIUS, useTheme } from '../../theme';

export function showToast(message: string): void {
    toast(message);
    AccessibilityInfo.announceForAccessibility(message);
}

export function ToastHost(): ReactElement {
    const theme = useTheme();
    const { teal, white } = theme.colors;
    return (
        <Toasts
            globalLimit={2}
            defaultStyle={{
                pressable: { backgroundColor: teal, borderRadius: RADIUS.card },
                text: { ...getTextStyle(theme, 'chip'), color: white },
            }}
        />
    );
}
