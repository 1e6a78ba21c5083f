import type { ReactElement, ReactNode } from 'react';

import type { Resource } from '../../providers/useCollection';
import { CardList, ResourceView, SampleDataNotice } from '../ui';

interface ResultsViewProps<Item> {
    collection: Resource<{ isSample?: boolean }>;
    items: readonly Item[];
    renderItem: (item: Item) => ReactElement;
    /** Above the items of the list. */
    header: ReactNode;
    emptyState: ReactNode;
    /** Replaces the list while there are items. */
    map: ReactNode;
    /** The list returns to its top when this changes. */
    scrollResetKey?: unknown;
}

/** A collection as a list or a map. Its states scroll with the list, so they fit at any text size. */
export function ResultsView<Item extends { id: string }>({
    collection,
    items,
    renderItem,
    header,
    emptyState,
    map,
    scrollResetKey,
}: ResultsViewProps<Item>): ReactElement {
    if (map && items.length > 0) {
        return (
            <>
                {collection.data?.isSample && <SampleDataNotice />}
                {map}
            </>
        );
    }
    return (
        <CardList
            scrollResetKey={scrollResetKey}
            data={items}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => renderItem(item)}
            onRefresh={collection.refresh}
            header={
                <ResourceView resource={collection}>
                    {() => (items.length > 0 ? header : emptyState)}
                </ResourceView>
            }
        />
    );
}
