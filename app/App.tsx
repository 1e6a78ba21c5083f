import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashBoundary, ToastHost } from './src/components/ui';
import { AppNavigation, type NavigationRef } from './src/navigation/AppNavigation';
import { ServicesProvider, type AppDependencies } from './src/providers/ServicesProvider';
import { ThemeProvider } from './src/providers/ThemeProvider';

/** Slow storage must not keep Call 999 behind the splash screen. */
const SPLASH_SCREEN_TIMEOUT_MS = 1500;

interface AppProps extends AppDependencies {
    navigationRef: NavigationRef;
}

export function App({ services, viewGateways, navigationRef }: AppProps): ReactElement {
    useEffect(() => {
        const { clock, system } = services.gateways;
        void services.initialization.then(() => system.hideSplashScreen());
        return clock.setTimer(() => system.hideSplashScreen(), SPLASH_SCREEN_TIMEOUT_MS);
    }, [services]);

    useEffect(() => {
        let previousRouteKey: string | undefined;
        function countScreenView(): void {
            const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
            if (route && route.key !== previousRouteKey) {
                previousRouteKey = route.key;
                services.analytics.countScreenView(route.name);
            }
        }
        countScreenView();
        return navigationRef.addListener('state', countScreenView);
    }, [navigationRef, services]);

    return (
        <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <ServicesProvider services={services} viewGateways={viewGateways}>
                    <ThemeProvider>
                        <CrashBoundary>
                            <AppNavigation navigationRef={navigationRef} />
                            <ToastHost />
                        </CrashBoundary>
                    </ThemeProvider>
                </ServicesProvider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}
