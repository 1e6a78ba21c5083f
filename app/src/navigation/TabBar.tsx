import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Icon, Touchable } from '../components/ui';
import { SPACING } from '../theme';
import { useStyles } from './style';
import { TABS } from './tabs';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles();

    function openTab(tabIndex: number): void {
        const route = state.routes[tabIndex];
        if (route) {
            // The stack of the focused tab returns to its first screen on this event.
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            navigation.navigate(route.name);
        }
    }

    return (
        <View
            role="tablist"
            style={[styles.tabBar, { paddingBottom: Math.max(insets.bottom, SPACING.sm) }]}
        >
            {TABS.map(({ homeRouteName, icon }, tabIndex) => {
                const isSelected = tabIndex === state.index;
                const isSos = homeRouteName === 'Sos';
                const color = isSelected ? 'mint' : 'white';
                const label = t(`tab.${homeRouteName}`);
                return (
                    <Touchable
                        key={homeRouteName}
                        role="tab"
                        aria-label={label}
                        aria-selected={isSelected}
                        onPress={() => openTab(tabIndex)}
                        style={styles.tab}
                    >
                        <View style={[styles.tabIcon, isSos && styles.sosTabIcon]}>
                            <Icon name={icon} size={26} color={isSos ? 'white' : color} />
                        </View>
                        <AppText variant="tab" color={color} numberOfLines={1}>
                            {label}
                        </AppText>
                    </Touchable>
                );
            })}
        </View>
    );
}
