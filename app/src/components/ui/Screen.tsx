import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import {
    createContext,
    useContext,
    type PropsWithChildren,
    type ReactElement,
    type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PAGE_MARGIN } from '../../theme';
import { AppText } from './AppText';
import { TextButton } from './Button';
import { IconButton } from './IconButton';
import { useControlStyles, useLayoutStyles, useScreenStyles } from './style';
import { useRefreshControl } from './useRefreshControl';

export interface ScreenProps<RouteName extends keyof ReactNavigation.RootParamList> {
    route: { params: ReactNavigation.RootParamList[RouteName] };
}

/** The space under a screen's last element. The tab bar, where there is one, clears the home bar. */
export function useBottomInset(): number {
    const isInTabs = useContext(BottomTabBarHeightContext) !== undefined;
    const insets = useSafeAreaInsets();
    return isInTabs ? PAGE_MARGIN : Math.max(insets.bottom, PAGE_MARGIN);
}

const IsTabHomeContext = createContext(false);

interface HeaderProps {
    title: string;
    /** Controls at the right of the title. */
    headerActions?: ReactNode;
}

/** A large title on the first screen of a tab; a back button and a smaller title elsewhere. */
function Header({ title, headerActions }: HeaderProps): ReactElement {
    const { t } = useTranslation();
    const styles = useScreenStyles();
    const layout = useLayoutStyles();
    const navigation = useNavigation();
    const isTabHome = useContext(IsTabHomeContext);
    return (
        <View style={isTabHome ? styles.homeHeader : styles.header}>
            {!isTabHome && (
                <IconButton
                    icon="arrow-left"
                    label={t('back')}
                    onPress={() => navigation.goBack()}
                />
            )}
            <AppText
                variant={isTabHome ? 'title' : 'header'}
                role="heading"
                numberOfLines={2}
                style={layout.fill}
            >
                {title}
            </AppText>
            {headerActions}
        </View>
    );
}

interface ScreenLayoutProps extends HeaderProps {
    /** False when the content is a `CardList` or a map, which scrolls itself. */
    isScrollable?: boolean;
    /** The main actions, pinned at the bottom. */
    footer?: ReactNode;
    onRefresh?: () => Promise<unknown>;
}

/** The page: safe areas, header, keyboard avoidance, and children spaced 12 points apart. */
export function Screen({
    isScrollable = true,
    footer,
    onRefresh,
    children,
    ...headerProps
}: PropsWithChildren<ScreenLayoutProps>): ReactElement {
    const styles = useScreenStyles();
    const layout = useLayoutStyles();
    const insets = useSafeAreaInsets();
    const bottomInset = useBottomInset();
    const refreshControl = useRefreshControl(onRefresh);
    const { key: routeKey } = useRoute();
    const isTabHome = useNavigationState((state) => state.routes[0]?.key === routeKey);
    return (
        <IsTabHomeContext value={isTabHome}>
            <KeyboardAvoidingView
                behavior="padding"
                style={[styles.screen, { paddingTop: insets.top }]}
            >
                <Header {...headerProps} />
                {isScrollable ? (
                    <ScrollView
                        keyboardShouldPersistTaps="handled"
                        refreshControl={refreshControl}
                        contentContainerStyle={[
                            styles.content,
                            { paddingBottom: footer ? PAGE_MARGIN : bottomInset },
                        ]}
                    >
                        {children}
                    </ScrollView>
                ) : (
                    <View style={[styles.content, layout.fill]}>{children}</View>
                )}
                {footer ? (
                    <View style={[styles.footer, { paddingBottom: bottomInset }]}>{footer}</View>
                ) : null}
            </KeyboardAvoidingView>
        </IsTabHomeContext>
    );
}

interface SectionHeaderProps {
    title: string;
    action?: { label: string; onPress: () => void; accessibilityLabel?: string };
}

export function SectionHeader({ title, action }: SectionHeaderProps): ReactElement {
    const styles = useScreenStyles();
    const controlStyles = useControlStyles();
    const isTabHome = useContext(IsTabHomeContext);
    const layout = useLayoutStyles();
    return (
        <View style={styles.sectionHeader}>
            <AppText
                variant={isTabHome ? 'section' : 'cardTitle'}
                role="heading"
                style={layout.fill}
            >
                {title}
            </AppText>
            {action && <TextButton {...action} style={controlStyles.sectionAction} />}
        </View>
    );
}
