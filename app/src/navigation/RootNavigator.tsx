import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { CrashBoundary } from '../components/ui';
import { FULL_SCREENS, IN_TAB_SCREENS, type ScreenEntry } from './routes';
import { TabBar } from './TabBar';
import { TABS } from './tabs';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

interface ScreenStackProps {
    screens: ScreenEntry[];
    initialRouteName: string;
}

/** Each screen has its own error boundary, so the tab bar and SOS outlive a failing screen. */
function ScreenStack({ screens, initialRouteName }: ScreenStackProps): ReactElement {
    return (
        <Stack.Navigator
            initialRouteName={initialRouteName}
            screenOptions={{ headerShown: false }}
            screenLayout={({ children }) => <CrashBoundary>{children}</CrashBoundary>}
        >
            {screens.map(([routeName, component]) => (
                <Stack.Screen key={routeName} name={routeName} component={component} />
            ))}
        </Stack.Navigator>
    );
}

/** Every tab can show every screen, so Back always returns to where the user came from. */
function TabNavigator(): ReactElement {
    return (
        <Tab.Navigator
            screenOptions={{ headerShown: false }}
            tabBar={(props) => <TabBar {...props} />}
        >
            {TABS.map(({ homeRouteName }) => (
                // SOS always opens on its first screen, where Call 999 is.
                <Tab.Screen
                    key={homeRouteName}
                    name={`${homeRouteName}Tab`}
                    options={{ popToTopOnBlur: homeRouteName === 'Sos' }}
                >
                    {() => (
                        <ScreenStack screens={IN_TAB_SCREENS} initialRouteName={homeRouteName} />
                    )}
                </Tab.Screen>
            ))}
        </Tab.Navigator>
    );
}

/** The in-tab screens are here too, so that a full screen can open them above itself. */
const ROOT_SCREENS: ScreenEntry[] = [['Tabs', TabNavigator], ...FULL_SCREENS, ...IN_TAB_SCREENS];

export function RootNavigator(): ReactElement {
    return <ScreenStack screens={ROOT_SCREENS} initialRouteName="Tabs" />;
}
