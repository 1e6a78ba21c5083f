import { getPathLines, type CollectionName, type Path, type Position } from '@waypost/common';

import type { ItemInput } from './recordMapper';
import type { SourceRecord } from './sourceRecord';

type SourceTest = (record: SourceRecord, draft: ItemInput) => boolean;

/** A public data set whose licence requires a credit, which its files do not contain. */
export interface PublicSource {
    attribution: string;
    /** One matching item shows that an import derives from the data set. */
    matchesItem: SourceTest;
}

const AFCD_ATTRIBUTION = 'Agriculture, Fisheries and Conservation Department, via DATA.GOV.HK';
/** About 0.1 m. An independent survey of the same place differs by far more. */
const POSITION_TOLERANCE_DEGREES = 1e-6;

function getFirstPosition({ lat, lng, path, geometry }: ItemInput): unknown[] {
    if (path) {
        return getPathLines(path as Path)[0]?.[0] ?? [];
    }
    return geometry ? (geometry as { coordinates: unknown[] }).coordinates : [lng, lat];
}

/** For a publisher's own format. `name` is normalized. */
function matchColumn(name: string): SourceTest {
    return (record) => record.findCell([name]) !== undefined;
}

/** For a data set in Waypost's format, which only its values identify. */
function matchPositions(...knownPositions: Position[]): SourceTest {
    return (_record, draft) => {
        const [lng, lat] = getFirstPosition(draft);
        return knownPositions.some(
            ([knownLng, knownLat]) =>
                typeof lng === 'number' &&
                typeof lat === 'number' &&
                Math.hypot(lng - knownLng, lat - knownLat) < POSITION_TOLERANCE_DEGREES,
        );
    };
}

export const PUBLIC_SOURCES: Partial<Record<CollectionName, PublicSource>> = {
    trails: { attribution: AFCD_ATTRIBUTION, matchesItem: matchColumn('trailnameen') },
    parking: {
        attribution: 'Transport Department, via DATA.GOV.HK',
        matchesItem: matchColumn('parkingspace'),
    },
    'cycle-routes': {
        attribution: 'Denis Odinokov (hktrails), ODbL',
        // The starts of Tai Wai to Tai Mei Tuk and of the Dragon's Back trail.
        matchesItem: matchPositions([114.179034, 22.37375], [114.231943, 22.255074]),
    },
    'distance-posts': {
        attribution: AFCD_ATTRIBUTION,
        // M001 and H001.
        matchesItem: matchPositions([114.3268113, 22.3965094], [114.1490659, 22.2746329]),
    },
    amenities: {
        attribution: AFCD_ATTRIBUTION,
        // The toilet at Aberdeen's barbecue site, and Rotary Park Campsite.
        matchesItem: matchPositions([114.159635, 22.254415], [114.105095, 22.40507]),
    },
    terrain: {
        attribution: '© OpenStreetMap contributors (ODbL), Lands Department',
        // Tai Mo Shan and Lantau Peak.
        matchesItem: matchPositions([114.12705, 22.40859], [113.92238, 22.24777]),
    },
    facilities: {
        attribution: 'Lands Department and Hospital Authority, via DATA.GOV.HK',
        // Queen Mary Hospital and Prince of Wales Hospital.
        matchesItem: matchPositions([114.13118, 22.2704], [114.20129, 22.37994]),
    },
    consulates: {
        attribution: 'Wikidata, CC0; Ministry of Foreign Affairs of China',
        // Wikidata's ids.
        matchesItem: (_record, { id }) => /^Q\d+$/.test(String(id)),
    },
};
