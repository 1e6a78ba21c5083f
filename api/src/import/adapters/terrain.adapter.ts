import type { StoredTerrainFeature } from '@waypost/common';

import type { CollectionAdapter } from './collectionAdapter';
import { roundPosition } from './compactGeometry';

/** About 1 m. Terrain is the largest download, and digits are most of it. */
const TERRAIN_DECIMAL_COUNT = 5;

type TerrainGeometry = StoredTerrainFeature['geometry'];

function compactGeometry(geometry: TerrainGeometry): TerrainGeometry {
    if (geometry.type === 'Point') {
        const coordinates = roundPosition(geometry.coordinates, TERRAIN_DECIMAL_COUNT);
        return { type: 'Point', coordinates };
    }
    const coordinates = geometry.coordinates.map((ring) =>
        ring.map((position) => roundPosition(position, TERRAIN_DECIMAL_COUNT)),
    );
    return { type: 'Polygon', coordinates };
}

export const terrainAdapter: CollectionAdapter = {
    adaptInput: (input, { geometry }) => {
        if (geometry?.type !== 'MultiPolygon' || !Array.isArray(geometry.coordinates)) {
            return [input];
        }
        return geometry.coordinates.map((coordinates, index) => ({
            ...input,
            id: input.id && `${String(input.id)}-${index + 1}`,
            geometry: { type: 'Polygon', coordinates },
        }));
    },
    finalizeDraft: (draft) => ({
        ...draft,
        geometry: compactGeometry(draft.geometry as TerrainGeometry),
    }),
};
