import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import type { Fix } from '../../domain/fix';
import type { LocationAccess } from '../../gateways/location.gateway';
import { useServices } from '../../providers/ServicesProvider';
import { canLocate } from '../../services/location/location.service';
import { useAppSelector } from '../../store/useAppSelector';

export interface LocationStatus {
    access: LocationAccess;
    /** True with the foreground permission and location services on. */
    canLocate: boolean;
    /** The latest fix, which can be old. Null before the first and without the permission. */
    fix: Fix | null;
}

/**
 * Follows the phone's position while the calling screen is focused, and re-renders for each fix.
 * It never requests the permission: show `LocationPrompt` for that.
 */
export function useLocation({ isWatching = true } = {}): LocationStatus {
    const { locationService } = useServices();
    const access = useAppSelector((state) => state.locationService.access);
    const isFocused = useIsFocused();
    // A screen under another one keeps its fix, so that a recording does not re-render it.
    const fix = useAppSelector(
        (state) => state.locationService.lastFix,
        (previousFix, nextFix) => previousFix === nextFix || !isFocused,
    );

    useEffect(
        () => (isWatching && isFocused ? locationService.watchPosition() : undefined),
        [locationService, isWatching, isFocused],
    );

    return { access, canLocate: canLocate(access), fix };
}
