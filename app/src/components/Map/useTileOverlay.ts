import { useEffect } from 'react';

import type { Camera } from '../../domain/map/viewport';
import type { TileOverlay } from '../../gateways/map.gateway';
import { useServices } from '../../providers/ServicesProvider';
import { useAppSelector } from '../../store/useAppSelector';

/** Live tiles, or else cached tiles, or else null. */
export function useTileOverlay(camera: Camera): TileOverlay | null {
    const { tiles } = useServices();
    const tileState = useAppSelector((state) => state.tiles);
    useEffect(() => tiles.watchServer(), [tiles]);
    return tiles.getTileOverlay(tileState, camera);
}
