import type { ImportPreview } from '@waypost/common';

import type { DirectoryImportResult } from './directoryImport.service';

const MAX_LISTED_REMOVAL_COUNT = 20;

function formatPreview(preview: ImportPreview): string[] {
    const { collection, added, changed, removed, kept, unchangedCount, ignoredColumns } = preview;
    const unlistedCount = removed.length - MAX_LISTED_REMOVAL_COUNT;
    return [
        `${collection}: ${added.length} added, ${changed.length} changed, ${removed.length} removed, ${unchangedCount} unchanged`,
        ...removed
            .slice(0, MAX_LISTED_REMOVAL_COUNT)
            .map(({ id, label }) => `  removed ${id}: ${label}`),
        ...(unlistedCount > 0 ? [`  removed ${unlistedCount} more`] : []),
        ...kept.map(
            ({ id, label, action, editedBy }) =>
                `  kept ${id} as ${action} by ${editedBy}: ${label}`,
        ),
        ...(ignoredColumns.length > 0 ? [`  ignored columns: ${ignoredColumns.join(', ')}`] : []),
        `  credit: ${preview.attribution ?? `none; state one in ${collection}/attribution.txt`}`,
    ];
}

export function formatImportReport({ previews, alerts }: DirectoryImportResult): string {
    const lines = previews.flatMap(formatPreview);
    if (alerts) {
        const { addedIds, changedIds, withdrawnIds } = alerts;
        lines.push(
            `alerts: ${addedIds.length} added, ${changedIds.length} changed, ${withdrawnIds.length} withdrawn`,
        );
    }
    return lines.join('\n');
}
