import type { AttractionList, StoredAttraction } from '@waypost/common';

import { assignRanks } from '../assignRanks';

type ListEntry = Omit<StoredAttraction, 'list' | 'rank' | 'photoUrl'>;

export function defineList(list: AttractionList, entries: ListEntry[]): StoredAttraction[] {
    return assignRanks(entries.map((entry) => ({ ...entry, list, photoUrl: null })));
}
