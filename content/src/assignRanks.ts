/** Numbers `items` from 1 in their order here, which the content service does not preserve. */
export function assignRanks<Item extends object>(items: Item[]): (Item & { rank: number })[] {
    return items.map((item, index) => ({ ...item, rank: index + 1 }));
}
