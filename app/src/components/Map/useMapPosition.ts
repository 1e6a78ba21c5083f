import { useLocation } from '../Location/useLocation';
import type { MapPosition } from './RouteMap';

/** The user's live position, or null without permission or a fix. */
export function useMapPosition(): MapPosition | null {
    const { canLocate, fix } = useLocation();
    return canLocate ? fix : null;
}
