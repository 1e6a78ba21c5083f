import { COLLECTIONS, listComputedFields, type CollectionName, type Path } from '@waypost/common';

import type { ContentItem } from './itemText';
import {
    calculateDistanceKm,
    calculatePathAscentM,
    estimateWalkingMinutes,
    findTrailWaymarks,
    type Waymarks,
} from './routeFigures';

/** A valid item without its computed fields. `distanceKm` is a publisher's measured length. */
export type ItemDraft = ContentItem & { distanceKm?: number };

function measureRoute(draft: ItemDraft): { distanceKm: number; ascentM: number | null } {
    const path = draft.path as Path;
    return {
        distanceKm: draft.distanceKm ?? calculateDistanceKm(path),
        ascentM: calculatePathAscentM(path),
    };
}

function computeFields(
    name: CollectionName,
    draft: ItemDraft,
    storedItem: ContentItem | undefined,
    waymarks: Waymarks,
): object {
    if (name === 'cycle-routes') {
        return measureRoute(draft);
    }
    if (name === 'trails') {
        const figures = measureRoute(draft);
        const difficulty = draft.difficulty as number | null;
        return {
            ...figures,
            estMinutes: estimateWalkingMinutes({ ...figures, difficulty }),
            ...findTrailWaymarks(draft.path as Path, waymarks),
        };
    }
    // The remaining computed fields are reported separately, such as border waiting times.
    return Object.fromEntries(
        listComputedFields(name).map((field) => [field, storedItem?.[field] ?? null]),
    );
}

/** Adds the computed fields. The result has the schema's key order and no undefined value. */
export function completeItem(
    name: CollectionName,
    draft: ItemDraft,
    storedItem: ContentItem | undefined,
    waymarks: Waymarks,
): ContentItem {
    const item: ContentItem = { ...draft, ...computeFields(name, draft, storedItem, waymarks) };
    const fields = Object.keys(COLLECTIONS[name].schema.shape).filter(
        (field) => item[field] !== undefined,
    );
    return { id: item.id, ...Object.fromEntries(fields.map((field) => [field, item[field]])) };
}
