import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useBottomInset } from './Screen';
import { useScreenStyles } from './style';
import { useRefreshControl } from './useRefreshControl';

function Separator(): ReactElement {
    return <View style={useScreenStyles().listSeparator} />;
}

interface CardListProps<Item> extends Omit<FlashListProps<Item>, 'onRefresh'> {
    /** Content that scrolls away above the items. */
    header?: ReactNode;
    /** The list returns to its top when this changes, such as a search query. */
    scrollResetKey?: unknown;
    onRefresh?: () => Promise<unknown>;
}

/** A virtualized list of cards, for a `Screen` with `isScrollable={false}`. */
export function CardList<Item>({
    header,
    scrollResetKey,
    onRefresh,
    ...listProps
}: CardListProps<Item>): ReactElement {
    const styles = useScreenStyles();
    const listRef = useRef<FlashListRef<Item>>(null);
    useEffect(() => {
        listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }, [scrollResetKey]);
    return (
        <FlashList
            ref={listRef}
            ItemSeparatorComponent={Separator}
            ListHeaderComponent={header ? <View style={styles.listHeader}>{header}</View> : null}
            contentContainerStyle={{ paddingBottom: useBottomInset() }}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            refreshControl={useRefreshControl(onRefresh)}
            showsVerticalScrollIndicator={false}
            {...listProps}
        />
    );
}
