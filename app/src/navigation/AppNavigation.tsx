import {
    DarkTheme,
    DefaultTheme,
    NavigationContainer,
    type NavigationContainerRefWithCurrent,
    type Theme as NavigationTheme,
} from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';

import { SignalHost } from '../components/Sos/SignalHost';
import { DialogProvider } from '../components/ui';
import { useGateways } from '../providers/ServicesProvider';
import { useTheme, type Theme } from '../theme';
import { RootNavigator } from './RootNavigator';

export type NavigationRef = NavigationContainerRefWithCurrent<ReactNavigation.RootParamList>;

function createNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.page } };
}

export function AppNavigation({ navigationRef }: { navigationRef: NavigationRef }): ReactElement {
    const theme = useTheme();
    const { notifications } = useGateways();
    const [isReady, setIsReady] = useState(false);

    useEffect(() => {
        if (!isReady) {
            return undefined;
        }
        return notifications.onOpen((target) => {
            if (target.screen === 'AlertDetail') {
                navigationRef.navigate('AlertDetail', { alertId: target.alertId });
            } else {
                navigationRef.navigate(target.screen, undefined, { pop: true });
            }
        });
    }, [isReady, navigationRef, notifications]);

    return (
        <NavigationContainer
            ref={navigationRef}
            theme={createNavigationTheme(theme)}
            onReady={() => setIsReady(true)}
        >
            <SignalHost>
                <DialogProvider>
                    <RootNavigator />
                </DialogProvider>
            </SignalHost>
        </NavigationContainer>
    );
}
