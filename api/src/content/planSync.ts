import { isDeepStrictEqual } from 'node:util';

import type { ImportMode, ImportPreview, ItemReference } from '@waypost/common';

import type { ItemRow, ItemSource } from './interfaces/contentItem.entity';
import { getItemLabel, type ContentItem } from './itemText';
import { mapCooperatively } from './mapCooperatively';

/** Removing a larger share of a collection suggests incomplete files. */
const MAX_ROUTINE_REMOVAL_SHARE = 0.2;

export interface SyncOptions {
    source: Exclude<ItemSource, 'editor'>;
    mode: ImportMode;
    shouldOverwriteEdits?: boolean;
}

export type SyncSummary = Pick<
    ImportPreview,
    'added' | 'changed' | 'removed' | 'kept' | 'unchangedCount' | 'isLargeRemoval'
>;

export interface SyncPlan {
    summary: SyncSummary;
    rowsToWrite: ItemRow[];
}

function createReference(item: ContentItem): ItemReference {
    return { id: item.id, label: getItemLabel(item) };
}

export function listChangedFields(storedItem: ContentItem, item: ContentItem): string[] {
    return Object.keys({ ...storedItem, ...item }).filter(
        (field) => !isDeepStrictEqual(storedItem[field], item[field]),
    );
}

/** Sample items and real items never protect their rows against each other. */
function isSampleSwitch(row: ItemRow, { source }: SyncOptions): boolean {
    return source === 'sample' ? row.source === 'seed' : row.source === 'sample';
}

/** An editor's change outranks an import, and an import outranks what is loaded at start-up. */
function isProtected(row: ItemRow, options: SyncOptions): boolean {
    if (isSampleSwitch(row, options)) {
        return false;
    }
    if (row.editorAction) {
        return !options.shouldOverwriteEdits;
    }
    return row.source === 'import' && options.source !== 'import';
}

class SyncPlanner implements SyncPlan {
    readonly rowsToWrite: ItemRow[] = [];
    readonly summary: SyncSummary = {
        added: [],
        changed: [],
        removed: [],
        kept: [],
        unchangedCount: 0,
        isLargeRemoval: false,
    };

    constructor(private readonly options: SyncOptions) {}

    planItem(item: ContentItem, position: number, row: ItemRow | undefined): void {
        const fields = row && !row.isRemoved ? listChangedFields(row.item, item) : null;
        if (row && fields?.length === 0 && !isSampleSwitch(row, this.options)) {
            this.summary.unchangedCount += 1;
            this.planPosition(row, position);
        } else if (row && isProtected(row, this.options)) {
            this.reportKeptEdit(row);
            this.planPosition(row, position);
        } else {
            if (fields) {
                this.summary.changed.push({ ...createReference(item), fields });
            } else {
                this.summary.added.push(createReference(item));
            }
            this.write({ item, position, isRemoved: false }, row);
        }
    }

    planRemoval(row: ItemRow): void {
        if (isProtected(row, this.options)) {
            this.reportKeptEdit(row);
        } else {
            this.summary.removed.push(createReference(row.item));
            this.write({ item: row.item, position: row.position, isRemoved: true }, row);
        }
    }

    private reportKeptEdit({ item, editorAction, editedBy }: ItemRow): void {
        if (editorAction && editedBy) {
            this.summary.kept.push({ ...createReference(item), action: editorAction, editedBy });
        }
    }

    /** An import's order stays until the next import. */
    private planPosition(row: ItemRow, position: number): void {
        const isOrderProtected = row.source === 'import' && this.options.source !== 'import';
        if (row.position !== position && !isOrderProtected) {
            this.rowsToWrite.push({ ...row, position });
        }
    }

    private write(
        values: Pick<ItemRow, 'item' | 'position' | 'isRemoved'>,
        row: ItemRow | undefined,
    ): void {
        this.rowsToWrite.push({
            ...values,
            source: this.options.source,
            version: (row?.version ?? 0) + 1,
            editorAction: null,
            editedBy: null,
        });
    }
}

/** Works out how to bring a collection's `rows` in line with `items`. */
export async function planSync(
    rows: ItemRow[],
    items: ContentItem[],
    options: SyncOptions,
): Promise<SyncPlan> {
    const planner = new SyncPlanner(options);
    const rowsById = new Map(rows.map((row) => [row.item.id, row]));
    const firstFreePosition =
        rows.reduce((maximum, row) => Math.max(maximum, row.position), -1) + 1;
    await mapCooperatively(items, (item, index) => {
        const row = rowsById.get(item.id);
        const mergedPosition = row?.position ?? firstFreePosition + index;
        planner.planItem(item, options.mode === 'replace' ? index : mergedPosition, row);
    });

    if (options.mode === 'replace') {
        const itemIds = new Set(items.map((item) => item.id));
        const liveRows = rows.filter((row) => !row.isRemoved);
        liveRows
            .filter((row) => !itemIds.has(row.item.id))
            .forEach((row) => planner.planRemoval(row));

        const isReal = (id: string): boolean => rowsById.get(id)?.source !== 'sample';
        const removedCount = planner.summary.removed.filter(({ id }) => isReal(id)).length;
        const liveCount = liveRows.filter((row) => isReal(row.item.id)).length;
        planner.summary.isLargeRemoval = removedCount > liveCount * MAX_ROUTINE_REMOVAL_SHARE;
    }
    return planner;
}
