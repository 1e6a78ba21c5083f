import { doesTerrainCover, prepareTerrain, type Terrain } from '../../domain/map/terrain';
import type { Viewport } from '../../domain/map/viewport';
import { useCollection } from '../../providers/useCollection';

/** Both are null until the terrain has loaded, and where it has no data. */
export function useTerrain(viewport: Viewport): {
    terrain: Terrain | null;
    attribution: string | null;
} {
    const { items, data } = useCollection('terrain');
    const terrain = prepareTerrain(items);
    return doesTerrainCover(terrain, viewport)
        ? { terrain, attribution: data?.attribution ?? null }
        : { terrain: null, attribution: null };
}
