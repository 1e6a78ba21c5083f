import { CYCLE_ROUTE_KINDS, type LocalizedText, type Path } from '@waypost/common';

import type { SourceRecord } from '../sourceRecord';
import type { AdapterOptions, CollectionAdapter } from './collectionAdapter';
import { compactPath } from './compactGeometry';
import { formatRouteName } from './formatRouteName';

function findKind(record: SourceRecord, { routeKind }: AdapterOptions): unknown {
    const directoryNames = record.fileName.toLowerCase().split(/[\\/]/).slice(0, -1);
    const gpxType = String(record.findCell(['type'])?.value).toLowerCase();
    const kind =
        CYCLE_ROUTE_KINDS.find((candidate) => directoryNames.includes(candidate)) ??
        CYCLE_ROUTE_KINDS.find((candidate) => candidate === gpxType) ??
        routeKind;
    if (!kind) {
        throw record.createError(
            'kind',
            'is missing; choose the kind for the upload, or put the file in a directory named cycle or mtb',
        );
    }
    return kind;
}

export const cycleRouteAdapter: CollectionAdapter = {
    adaptInput: (input, record, options) => [
        { ...input, kind: input.kind ?? findKind(record, options) },
    ],
    finalizeDraft: (draft) => {
        const name = draft.name as LocalizedText;
        return {
            ...draft,
            name: name.en ? { ...name, en: formatRouteName(name.en) } : name,
            path: compactPath(draft.path as Path),
        };
    },
};
