import type { CycleRouteKind } from '@waypost/common';

import type { CellParsers, ItemInput } from '../recordMapper';
import type { SourceRecord } from '../sourceRecord';

export interface AdapterOptions {
    routeKind?: CycleRouteKind;
}

/** What a collection's import does beyond mapping columns to the fields of its schema. */
export interface CollectionAdapter {
    cellParsers?: CellParsers;
    /** Runs before validation: derives required fields, or splits a record into several items. */
    adaptInput?(input: ItemInput, record: SourceRecord, options: AdapterOptions): ItemInput[];
    /** Runs on a valid draft. */
    finalizeDraft?(draft: ItemInput, record: SourceRecord): ItemInput;
}
