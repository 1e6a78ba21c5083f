import { Fragment, type ReactElement } from 'react';

import { groupByRank } from '../../domain/groupByRank';
import { RowGroup, SectionHeader } from '../ui';

interface GroupedRowsProps<Group, Item> {
    groups: readonly Group[];
    items: readonly Item[];
    getGroupTitle: (group: Group) => string;
    /** Must give its element a key. */
    renderRow: (item: Item) => ReactElement;
}

/** A heading and a card of rows for each group that has items. */
export function GroupedRows<Group extends string, Item extends { group: Group; rank: number }>({
    groups,
    items,
    getGroupTitle,
    renderRow,
}: GroupedRowsProps<Group, Item>): ReactElement[] {
    return groupByRank(groups, items).map((rankedGroup) => (
        <Fragment key={rankedGroup.group}>
            <SectionHeader title={getGroupTitle(rankedGroup.group)} />
            <RowGroup>{rankedGroup.items.map(renderRow)}</RowGroup>
        </Fragment>
    ));
}
