import { useQuery } from '@tanstack/react-query';
import { officeSettingsSchema, type OfficeSettings, type TerrainFeature } from '@waypost/common';
import { useState } from 'react';

import { requestJson } from '../../api/apiClient';
import { usePublishedCollection } from '../../api/content.api';

interface BaseMap {
    tiles: OfficeSettings['tiles'];
    terrain: TerrainFeature[] | null;
    /** The attribution of what is drawn, or the reason that nothing is. */
    caption: string;
    onTileError: () => void;
}

/** The operator's tiles if there are any. The terrain replaces them, or fills in when one fails. */
export function useBaseMap(): BaseMap {
    const [hasTileError, setHasTileError] = useState(false);
    const settings = useQuery({
        queryKey: ['settings'],
        queryFn: () => requestJson('/staff/settings', officeSettingsSchema),
        staleTime: Infinity,
    });
    const tiles = settings.data?.tiles ?? null;
    const isTerrainNeeded = !settings.isPending && (tiles === null || hasTileError);
    const terrain = usePublishedCollection('terrain', isTerrainNeeded);

    function describeTerrain(): string | undefined {
        if (terrain.isPending) {
            return 'Loading the map…';
        }
        if (terrain.isLoadingError) {
            return 'The background map could not be loaded';
        }
        if (terrain.data.items.length === 0) {
            return 'No background map has been imported';
        }
        return [terrain.data.isSample && 'Sample terrain', terrain.data.attribution]
            .filter(Boolean)
            .join(' · ');
    }

    return {
        tiles,
        terrain: isTerrainNeeded ? (terrain.data?.items ?? null) : null,
        caption: [tiles?.attribution, isTerrainNeeded && describeTerrain()]
            .filter(Boolean)
            .join(' · '),
        onTileError: () => setHasTileError(true),
    };
}
