export interface RankedGroup<Group, Item> {
    group: Group;
    items: Item[];
}

/** Returns the groups that have items, in the order of `groups`, each sorted by rank. */
export function groupByRank<Group extends string, Item extends { group: Group; rank: number }>(
    groups: readonly Group[],
    items: readonly Item[],
): RankedGroup<Group, Item>[] {
    return groups
        .map((group) => ({
            group,
            items: items
                .filter((item) => item.group === group)
                .sort((first, second) => first.rank - second.rank),
        }))
        .filter((rankedGroup) => rankedGroup.items.length > 0);
}
