import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { View } from 'react-native';

import { useBottomInset } from './Screen';
import { useScreenStyles } from './style';
import { useRefreshControl } from './useRefreshControl';

function Separator(): ReactElement {
    return <View style={useScreenStyles().listSeparator} />;
}

interface CardListProps<Item> extends Omit<FlashListProps<Item>, 'onRefresh'> {
    ref?: Ref<FlashListRef<Item>>;
    /** Content that scrolls away above the items. */
    header?: ReactNode;
    onRefresh?: () => Promise<unknown>;
}

/** A virtualized list of cards, for a `Screen` with `isScrollable={false}`. */
export function CardList<Item>({
    header,
    onRefresh,
    ...listProps
}: CardListProps<Item>): ReactElement {
    const styles = useScreenStyles();
    return (
        <FlashList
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
