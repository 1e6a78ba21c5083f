import { MINUTE_MS } from '../../domain/time';
import { useNow } from '../../providers/useNow';
import { useLocation } from '../Location/useLocation';
import type { MapPosition } from './RouteMap';

/** A dot for an older fix would show the user where they no longer are. */
const MAX_FIX_AGE_MS = 5 * MINUTE_MS;

/** The user's live position, or null without permission or a recent fix. */
export function useMapPosition(): MapPosition | null {
    const { fix } = useLocation();
    const nowMs = useNow();
    return fix && nowMs - fix.t <= MAX_FIX_AGE_MS ? fix : null;
}
