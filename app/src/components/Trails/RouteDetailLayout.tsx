import type { Path } from '@waypost/common';
import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Collection } from '../../providers/useCollection';
import { SPACING } from '../../theme';
import { RouteMap } from '../Map/RouteMap';
import { AppText, ResourceView, useBottomInset, useLayoutStyles } from '../ui';
import { FloatingTopBar } from './FloatingTopBar';
import { PANEL_OVERLAP, TOP_BAR_HEIGHT, useStyles } from './style';

/** Leaves room above the Start button for the finish time and the first weather warning. */
const MAP_HEIGHT_RATIO = 0.36;

interface RouteDetailLayoutProps {
    route: { name: string; path: Path };
    /** The collection that `route` is from, for its offline state and credit. */
    collection: Collection<'trails'> | Collection<'cycle-routes'>;
    subtitle: ReactNode;
    footer: ReactNode;
    onExpandMap: () => void;
}

/** The route's map, a panel that scrolls over the page with it, and a pinned main action. */
export function RouteDetailLayout({
    route,
    collection,
    subtitle,
    footer,
    onExpandMap,
    children,
}: PropsWithChildren<RouteDetailLayoutProps>): ReactElement {
    const { t } = useTranslation('trails');
    const styles = useStyles();
    const layout = useLayoutStyles();
    const insets = useSafeAreaInsets();
    const mapHeight = useWindowDimensions().height * MAP_HEIGHT_RATIO + PANEL_OVERLAP;
    const [isMapHidden, setIsMapHidden] = useState(false);
    const mapHiddenOffset = mapHeight - PANEL_OVERLAP - insets.top - TOP_BAR_HEIGHT;
    const attribution = collection.data?.attribution;
    return (
        <View style={styles.page}>
            <ScrollView
                scrollEventThrottle={32}
                onScroll={({ nativeEvent }) =>
                    setIsMapHidden(nativeEvent.contentOffset.y > mapHiddenOffset)
                }
            >
                <View style={{ height: mapHeight }}>
                    <RouteMap
                        route={route.path}
                        insets={{ top: insets.top + SPACING.xxl, bottom: PANEL_OVERLAP }}
                        onExpand={onExpandMap}
                    />
                </View>
                <View style={styles.panel}>
                    <View style={layout.tightColumn}>
                        <AppText variant="headline" role="heading">
                            {route.name}
                        </AppText>
                        {subtitle}
                    </View>
                    <ResourceView<object> resource={collection}>{() => children}</ResourceView>
                    {attribution ? (
                        <AppText variant="caption">{t('routeSource', { attribution })}</AppText>
                    ) : null}
                </View>
            </ScrollView>
            <FloatingTopBar title={isMapHidden ? route.name : null} />
            <View style={[styles.footer, { paddingBottom: useBottomInset() }]}>{footer}</View>
        </View>
    );
}
